import type { GestureResponderEvent, ViewProps } from 'react-native';

import { toTouchPoint, type TouchPoint } from './touch-point';
import type { TouchHandler, TouchTracker } from './touch-tracker';

/** Whether the app finds the target of a later finger itself. */
export const HAS_OWN_HIT_TEST = true;

function listChangedPoints({ nativeEvent }: GestureResponderEvent): TouchPoint[] {
  return nativeEvent.changedTouches.map(toTouchPoint);
}

/**
 * The event's target is reliable only for a single finger: Android sends every later finger to the first
 * finger's view (`JSTouchDispatcher`), and iOS sends simultaneous fingers to each other's views.
 */
function isMultiTouch({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent.touches.length > 1;
}

export function getSurfaceEventProps(tracker: TouchTracker): ViewProps {
  return {
    onTouchStart(event) {
      for (const point of listChangedPoints(event)) {
        tracker.guard.recordTouchDown(point);
        const handler = isMultiTouch(event) && tracker.findHandler(point);
        if (handler) tracker.startTouch(point, handler);
      }
    },
    onTouchMove: (event) => listChangedPoints(event).forEach((point) => tracker.moveTouch(point)),
    onTouchEnd: (event) => listChangedPoints(event).forEach((point) => tracker.endTouch(point)),
    onTouchCancel: (event) => listChangedPoints(event).forEach((point) => tracker.cancelTouch(point)),
  };
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function getTargetEventProps(tracker: TouchTracker, handler: TouchHandler): ViewProps {
  const activate = (): void => handler.onTap(performance.now());
  return {
    onTouchStart(event) {
      if (!isMultiTouch(event)) tracker.startTouch(listChangedPoints(event)[0], handler);
    },
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
  };
}
