import { TapGuard } from '../tap-guard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createPoint = (x) => ({ id: 0, x, y: 0, timeMs: performance.now() });

test.each([
  { first: 'control', second: 'control', delayMs: 130, distance: 10, isBlocked: true },
  { first: 'control', second: 'board', delayMs: 349, distance: 40, isBlocked: true },
  { first: 'board', second: 'control', delayMs: 130, distance: 10, isBlocked: true },
  { first: 'board', second: 'board', delayMs: 130, distance: 0, isBlocked: false },
  { first: 'control', second: 'control', delayMs: 350, distance: 0, isBlocked: false },
  { first: 'control', second: 'control', delayMs: 0, distance: 41, isBlocked: false },
])(
  'a $second tap $delayMs ms and $distance pt from a $first tap has isBlocked $isBlocked',
  ({ first, second, delayMs, distance, isBlocked }) => {
    const guard = new TapGuard();
    guard.recordTap(createPoint(0), first);
    jest.advanceTimersByTime(delayMs);
    expect(guard.isBlocked(createPoint(distance), second)).toBe(isBlocked);
  },
);

test('blocks a second tap that is handled late', () => {
  const guard = new TapGuard();
  guard.recordTap(createPoint(0), 'control');
  const second = createPoint(0);
  jest.advanceTimersByTime(1000);
  expect(guard.isBlocked(second, 'control')).toBe(true);
});

test('blockUntilIdle lasts until the player stops tapping', () => {
  const guard = new TapGuard();
  guard.blockUntilIdle();
  const results = [500, 500, 500, 600].map((delayMs, index) => {
    jest.advanceTimersByTime(delayMs);
    const point = createPoint(100 * index);
    guard.recordTouchDown(point);
    return guard.isBlocked(point, 'control');
  });
  expect(results).toEqual([true, true, true, false]);
});
