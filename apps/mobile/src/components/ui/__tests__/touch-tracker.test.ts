import { TouchTracker } from '../touch-tracker';

let tracker;
let taps;

beforeEach(() => {
  jest.useFakeTimers();
  tracker = new TouchTracker();
  taps = [];
});
afterEach(() => jest.useRealTimers());

function startTouch(
  id,
  { x = 100 * id, timeMs = performance.now(), kind = 'board', tapsOnTouchDown = false } = {},
) {
  const point = { id, x, y: 0, timeMs };
  tracker.startTouch(point, {
    kind,
    tapsOnTouchDown,
    setPressed() {},
    onTap: (timeMs) => taps.push({ id, timeMs }),
  });
  return point;
}

const listTapIds = () => taps.map(({ id }) => id);

test('reports a tap on release, with the touch-down time', () => {
  const point = startTouch(1);
  jest.advanceTimersByTime(90);
  expect(taps).toEqual([]);
  tracker.endTouch({ ...point, timeMs: point.timeMs + 90 });
  expect(taps).toEqual([{ id: 1, timeMs: point.timeMs }]);
});

test('reports a tap on touch-down if the handler asks for it', () => {
  startTouch(1, { tapsOnTouchDown: true });
  expect(listTapIds()).toEqual([1]);
});

test.each([
  ['first', [0, 1]],
  ['second', [1, 0]],
])('keeps touch-down order when the %s finger lifts first', (_, releaseOrder) => {
  const points = [startTouch(1), startTouch(2)];
  for (const index of releaseOrder) tracker.endTouch(points[index]);
  expect(listTapIds()).toEqual([1, 2]);
});

test('a resting finger does not delay another tap', () => {
  startTouch(1);
  jest.advanceTimersByTime(400);
  tracker.endTouch(startTouch(2));
  expect(listTapIds()).toEqual([2]);
});

test('a long press still counts on release', () => {
  const point = startTouch(1);
  jest.advanceTimersByTime(900);
  tracker.endTouch(point);
  expect(listTapIds()).toEqual([1]);
});

test('a finger that slides away and back is no tap', () => {
  const point = startTouch(1);
  tracker.moveTouch({ ...point, y: 30 });
  tracker.endTouch(point);
  expect(taps).toEqual([]);
});

test('a cancelled touch releases the taps that waited for it', () => {
  const first = startTouch(1);
  tracker.endTouch(startTouch(2));
  tracker.cancelTouch(first);
  expect(listTapIds()).toEqual([2]);
});

test('quick taps on the same spot of a board all count', () => {
  tracker.endTouch(startTouch(1));
  tracker.endTouch(startTouch(1));
  expect(listTapIds()).toEqual([1, 1]);
});

describe('waitForTaps', () => {
  test('calls back after the tap in progress is delivered', () => {
    const point = startTouch(1);
    tracker.waitForTaps(() => taps.push({ id: 'callback' }));
    tracker.endTouch(point);
    expect(listTapIds()).toEqual([1, 'callback']);
  });

  test('stops waiting for a finger that stays down', () => {
    const callback = jest.fn();
    startTouch(1);
    tracker.waitForTaps(callback);
    jest.advanceTimersByTime(400);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});

test('counts only the later of two overlapping taps on controls', () => {
  const points = [1, 2].map((id) => startTouch(id, { kind: 'control' }));
  points.forEach((point) => tracker.endTouch(point));
  expect(listTapIds()).toEqual([2]);
});

describe('a reset of the board', () => {
  test('discards a tap that waits for an earlier finger', () => {
    startTouch(1);
    tracker.endTouch(startTouch(2));
    tracker.resetBoard();
    jest.runAllTimers();
    expect(taps).toEqual([]);
  });

  test('discards an earlier touch whose events arrive after it', () => {
    tracker.resetBoard();
    tracker.endTouch(startTouch(1, { timeMs: performance.now() - 10 }));
    expect(taps).toEqual([]);
  });

  test('keeps a tap on a control', () => {
    const point = startTouch(1, { kind: 'control' });
    tracker.resetBoard();
    tracker.endTouch(point);
    expect(listTapIds()).toEqual([1]);
  });
});
