import { Platform } from 'react-native';

export type Cancel = () => void;

export interface RunClock {
  now(): number;
  /** When the touch or key press being handled happened. */
  inputTime(): number;
  after(ms: number, then: () => void): Cancel;
  nextFrame(then: (frameTime: number) => void): Cancel;
}

export const deviceClock: RunClock = {
  now: () => performance.now(),
  // Browsers stamp an event before it queues. Gesture Handler's events on phones carry no time.
  inputTime: () => (Platform.OS === 'web' && window.event ? window.event.timeStamp : performance.now()),
  after(ms, then) {
    const timer = setTimeout(then, ms);
    return () => clearTimeout(timer);
  },
  nextFrame(then) {
    const frame = requestAnimationFrame(then);
    return () => cancelAnimationFrame(frame);
  },
};
