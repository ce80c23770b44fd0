// Browsers send no touch events for a mouse. Pointer events cover both, and target each finger correctly.
import type { PointerEvent, ViewProps } from 'react-native';

import type { TouchPoint } from './touch-point';
import type { TouchHandler, TouchTracker } from './touch-tracker';

export const HAS_OWN_HIT_TEST = false;

function getPoint({ nativeEvent, timeStamp }: PointerEvent): TouchPoint {
  return { id: nativeEvent.pointerId, x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
}

export function getSurfaceEventProps(tracker: TouchTracker): ViewProps {
  return {
    onPointerDown: (event) => tracker.guard.recordTouchDown(getPoint(event)),
    onPointerMove: (event) => tracker.moveTouch(getPoint(event)),
    onPointerUp: (event) => tracker.endTouch(getPoint(event)),
    onPointerCancel: (event) => tracker.cancelTouch(getPoint(event)),
  };
}

export function getTargetEventProps(
  tracker: TouchTracker,
  handler: TouchHandler,
): ViewProps & { onClick(event: UIEvent): void } {
  return {
    onPointerDown: (event) => tracker.startTouch(getPoint(event), handler),
    // A click with a `detail` of 0 comes from assistive technology and has no pointer events.
    onClick({ detail, timeStamp }) {
      if (detail === 0) handler.onTap(timeStamp);
    },
  };
}
