import type { NativeTouchEvent } from 'react-native';

/** A touch in window coordinates. `timeMs` is the system's timestamp, on the clock of `performance.now()`. */
export interface TouchPoint {
  id: number;
  x: number;
  y: number;
  timeMs: number;
}

export function toTouchPoint({ identifier, pageX, pageY, timestamp }: NativeTouchEvent): TouchPoint {
  return { id: Number(identifier), x: pageX, y: pageY, timeMs: timestamp };
}

export function getDistance(from: TouchPoint, to: TouchPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
