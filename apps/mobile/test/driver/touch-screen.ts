// Sends touches as React Native does: the responder negotiation first, then the bubbling `onTouch` events.
import { act } from '@testing-library/react-native';
import { Platform, StyleSheet, View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { listHostAncestors } from './host-tree';

interface Position {
  x: number;
  y: number;
}

interface Finger extends Position {
  id: number;
  /** The views that receive this finger's events, from the target up to the root. */
  path: ReactTestInstance[];
}

/** Jest has no layout, so each touched view gets a square of its own with this side. */
const VIEW_SIZE = 100;
const OFF_SCREEN = { x: -VIEW_SIZE, y: -VIEW_SIZE };
const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];

/** Each touched view with its centre, by the view's ref. */
const placements = new WeakMap<object, { view: ReactTestInstance; center: Position }>();
/** The refs of the views under the latest finger, all of which contain it. */
let latestHit = { refs: new WeakSet<object>(), position: OFF_SCREEN };
let positionCount = 0;

/** A ref to the mocked View holds the class instance above the host element. */
function getRef(view: ReactTestInstance) {
  return view.parent?.instance ?? view;
}

function getCenter(ref: object) {
  if (latestHit.refs.has(ref)) return latestHit.position;
  const placement = placements.get(ref);
  return placement && isDisplayed(placement.view) ? placement.center : OFF_SCREEN;
}

View.prototype.getBoundingClientRect = function () {
  const { x, y } = getCenter(this);
  const margin = VIEW_SIZE / 2;
  return { left: x - margin, right: x + margin, top: y - margin, bottom: y + margin };
};

/** Moves `view` to `position`. By default it keeps its position, or gets an unused one. */
function positionView(view: ReactTestInstance, position?: Position) {
  const ref = getRef(view);
  positionCount += 1;
  const { x, y } = position ?? placements.get(ref)?.center ?? { x: VIEW_SIZE, y: VIEW_SIZE * positionCount };
  placements.set(ref, { view, center: { x, y } });
  return { x, y };
}

/** A view under `display: none` has no layout. One that is only covered keeps it. */
function isDisplayed(view: ReactTestInstance) {
  return listHostAncestors(view).every(({ props }) => StyleSheet.flatten(props.style)?.display !== 'none');
}

function getPointerEvents({ props }: ReactTestInstance) {
  return StyleSheet.flatten(props.style)?.pointerEvents ?? props.pointerEvents;
}

/** Returns the view that a touch on `element` hits, then its ancestors. */
function getHitPath(element: ReactTestInstance) {
  const views = listHostAncestors(element);
  const modes = views.map(getPointerEvents);
  const firstIndex = Math.max(modes.lastIndexOf('box-only'), modes.lastIndexOf('none') + 1);
  return views.slice(modes.findIndex((mode, index) => index >= firstIndex && mode !== 'box-none'));
}

/** A touch whose view was unmounted gets no more events. */
function hasMountedTarget({ path }: Finger) {
  return listHostAncestors(path[0]).length === path.length;
}

export class TouchScreen {
  private fingers: Finger[] = [];
  private responder: { view: ReactTestInstance; finger: Finger } | null = null;

  /** With `position`, `element` is taken to be there. */
  async putFingerDown(element: ReactTestInstance, position?: Position) {
    const hitPath = getHitPath(element);
    // Android sends every later finger to the first finger's view, even an unmounted one, until all have lifted.
    const path = Platform.OS === 'android' ? (this.fingers[0]?.path ?? hitPath) : hitPath;
    const id = Math.max(-1, ...this.fingers.map((other) => other.id)) + 1;
    latestHit = { refs: new WeakSet(hitPath.map(getRef)), position: positionView(hitPath[0], position) };
    const finger = { id, path, ...latestHit.position };
    this.fingers.push(finger);
    await this.dispatchEvent(finger, 'onTouchStart', (event) => {
      const view = !this.responder && path.find(({ props }) => props.onStartShouldSetResponder?.(event));
      if (!view) return;
      this.responder = { view, finger };
      view.props.onResponderGrant?.(event);
    });
    return finger;
  }

  async moveFinger(finger: Finger, { x = 0, y = 0 }: Partial<Position>) {
    finger.x += x;
    finger.y += y;
    const responder = this.getResponder(finger);
    await this.dispatchEvent(finger, 'onTouchMove', (event) => responder?.props.onResponderMove?.(event));
  }

  async liftFinger(finger: Finger) {
    const responder = this.removeFinger(finger);
    await this.dispatchEvent(finger, 'onTouchEnd', (event) => {
      responder?.props.onResponderRelease?.(event);
      const [{ type, props }] = finger.path;
      if (SWITCH_TYPES.includes(type)) props.onChange({ nativeEvent: { value: !(props.value ?? props.on) } });
    });
  }

  /** The system takes the touch, as it does when a scroll starts. */
  async cancelFinger(finger: Finger) {
    const responder = this.removeFinger(finger);
    await this.dispatchEvent(finger, 'onTouchCancel', (event) =>
      responder?.props.onResponderTerminate?.(event),
    );
  }

  private getResponder(finger: Finger) {
    return this.responder?.finger === finger ? this.responder.view : null;
  }

  /** Returns the view that was the responder for `finger`. */
  private removeFinger(finger: Finger) {
    const responder = this.getResponder(finger);
    if (responder) this.responder = null;
    this.fingers = this.fingers.filter((other) => other !== finger);
    return responder;
  }

  private createEvent(finger: Finger) {
    const timestamp = performance.now();
    const toTouch = ({ id, x, y }: Finger) => ({ identifier: id, pageX: x, pageY: y, timestamp });
    const touch = toTouch(finger);
    const { x, y } = positionView(finger.path[0]);
    return {
      nativeEvent: { ...touch, changedTouches: [touch], touches: this.fingers.map(toTouch) },
      currentTarget: {
        measure: (callback) => callback(0, 0, VIEW_SIZE, VIEW_SIZE, x - VIEW_SIZE / 2, y - VIEW_SIZE / 2),
      },
      persist() {},
      isStopped: false,
      stopPropagation() {
        this.isStopped = true;
      },
    };
  }

  private async dispatchEvent(finger: Finger, handlerName: string, notifyResponder: (event) => void) {
    if (!hasMountedTarget(finger)) return;
    const event = this.createEvent(finger);
    await act(async () => {
      notifyResponder(event);
      for (const { props } of finger.path) if (!event.isStopped) props[handlerName]?.(event);
    });
  }
}
