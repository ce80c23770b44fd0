import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { getHostByTestId } from '../../../test/driver/host-tree';
import { PLAYERS } from '../../../test/players';
import { watchSequence } from '../../../test/players/memory';
import { playTrial, waitForVerdict } from '../../../test/players/session';
import { launchRun } from '../../../test/run-steps';

/** Longer than a finger that is down delays later taps. */
const REST_MS = 450;

const launchUnlockedRun = (route: string) => launchRun(route, { sessions: 80 });

async function restFinger(app, target) {
  const finger = await app.putFingerDown(target);
  await app.advanceTime(REST_MS);
  return finger;
}

/** Touches a target without tapping it, and returns its position. */
async function locateTarget(app, testId: string) {
  const finger = await app.putFingerDown(testId);
  await app.touchScreen.cancelFinger(finger);
  return finger;
}

/** Taps `element` at `position`, while another finger rests on it. */
async function tapWithSecondFinger(app, element, position) {
  await restFinger(app, element);
  await app.touchScreen.liftFinger(await app.touchScreen.putFingerDown(element, position));
}

describe('the next trial', () => {
  test.each([
    ['memory', 'cell-0'],
    ['memory', { text: 'Watch the lights' }],
    ['logic', 'option-0'],
    ['logic', 'slot-0'],
    ['logic', 'clue-0'],
    ['attention', 'time-left'],
  ])('of %s takes taps while a finger rests on %j', async (categoryId, target) => {
    const app = await launchUnlockedRun(`/play/${categoryId}/1`);
    await restFinger(app, target);
    await playTrial(app, PLAYERS[categoryId]);
    expect(await playTrial(app, PLAYERS[categoryId])).toBe('Correct');
  });

  test('takes taps while a finger that landed during the verdict rests on Check', async () => {
    const app = await launchUnlockedRun('/play/logic/1');
    await PLAYERS.logic.answerTrial(app, true);
    await app.putFingerDown('check');
    await waitForVerdict(app);
    expect(await playTrial(app, PLAYERS.logic)).toBe('Correct');
  });

  test('takes taps while a finger rests on a clue that it lacks', async () => {
    const app = await launchUnlockedRun('/play/logic/1');
    while (!(await app.isVisible('clue-2'))) await playTrial(app, PLAYERS.logic);
    await restFinger(app, 'clue-2');
    while (await app.isVisible('clue-2')) await playTrial(app, PLAYERS.logic);
    expect(await playTrial(app, PLAYERS.logic)).toBe('Correct');
  });

  test.each([
    ['memory', 4, 'cell-3', 'cell-15'],
    ['logic', 2, 'option-2', 'option-3'],
  ])('of %s takes taps on a board that grew under a finger', async (categoryId, level, testId, addedId) => {
    const app = await launchUnlockedRun(`/practice/${categoryId}?level=${level}`);
    await restFinger(app, testId);
    while (!(await app.isVisible(addedId))) await playTrial(app, PLAYERS[categoryId]);
    expect(await playTrial(app, PLAYERS[categoryId])).toBe('Correct');
  });

  test('of Logic ignores a tap that began in the previous trial', async () => {
    const app = await launchUnlockedRun('/play/logic/1');
    const finger = await restFinger(app, 'option-0');
    await playTrial(app, PLAYERS.logic);
    await app.touchScreen.liftFinger(finger);
    expect(screen.getByTestId('slot-0')).toHaveAccessibleName('Place 1: empty');
  });
});

describe("a replay of Memory's lights", () => {
  async function watchFirstTrial() {
    const app = await launchUnlockedRun('/practice/memory?level=1');
    return { app, sequence: await watchSequence(app) };
  }

  test('forgets the taps before it', async () => {
    const { app, sequence } = await watchFirstTrial();
    for (const tile of sequence.slice(0, 2)) await app.tap(`cell-${tile}`);
    await app.pressControl('hint');
    expect(await playTrial(app, PLAYERS.memory)).toBe('Correct');
  });

  test('ignores a tap that began before it', async () => {
    const { app, sequence } = await watchFirstTrial();
    const finger = await restFinger(app, `cell-${sequence[1]}`);
    await app.pressControl('hint');
    await watchSequence(app);
    await app.touchScreen.liftFinger(finger);
    expect(await app.isVisible('verdict')).toBe(false);
  });

  test('takes taps while a finger rests on the heading that the hint replaced', async () => {
    const { app } = await watchFirstTrial();
    await restFinger(app, await app.waitForText('Your turn'));
    await app.pressControl('hint');
    expect(await playTrial(app, PLAYERS.memory)).toBe('Correct');
  });
});

describe('while a finger rests on the board', () => {
  async function launchWithRestingFinger() {
    const app = await launchUnlockedRun('/practice/logic?level=1');
    await restFinger(app, 'slot-0');
    return app;
  }

  test('a clue takes a tick', async () => {
    const app = await launchWithRestingFinger();
    await app.tap('clue-0');
    expect(screen.getByTestId('clue-0')).toBeChecked();
  });

  test('Pause pauses', async () => {
    const app = await launchWithRestingFinger();
    await app.tap('pause');
    expect(await app.isVisible('resume')).toBe(true);
  });

  test('Pause sinks under the second finger', async () => {
    const app = await launchWithRestingFinger();
    const raisedStyle = screen.getByTestId('pause').props.style;
    await app.putFingerDown('pause');
    expect(screen.getByTestId('pause').props.style).not.toEqual(raisedStyle);
  });

  test('Resume resumes', async () => {
    const app = await launchWithRestingFinger();
    await app.setAppState('inactive');
    await app.pressControl('resume');
    expect(await app.isVisible('check')).toBe(true);
  });

  test('Hint shows a hint', async () => {
    const app = await launchWithRestingFinger();
    await app.tap('hint');
    expect(await app.isVisible('hint-text')).toBe(true);
  });

  test('a double tap on Hint shows the same hint as one finger does', async () => {
    const referenceApp = await launchUnlockedRun('/practice/logic?level=1');
    await referenceApp.tap('hint');
    const expected = await referenceApp.readElements('hint-text');

    const app = await launchWithRestingFinger();
    await app.doubleTap('hint');
    expect(await app.readElements('hint-text')).toEqual(expected);
  });

  test('Next shows a trial that takes taps', async () => {
    const app = await launchWithRestingFinger();
    await playTrial(app, PLAYERS.logic, false);
    expect(await playTrial(app, PLAYERS.logic)).toBe('Correct');
  });

  test('Next shows another example in How to play', async () => {
    const app = await launchApp({ route: '/how-to-play/logic' });
    await restFinger(app, 'slot-0');
    await playTrial(app, PLAYERS.logic);
    expect(await app.isVisible('check')).toBe(true);
  });

  test('Finish ends Practice', async () => {
    const app = await launchWithRestingFinger();
    await PLAYERS.logic.answerTrial(app, true);
    await app.tap('finish');
    expect(await app.isVisible('pause')).toBe(false);
  });
});

describe('a second finger', () => {
  test('does not press Finish under the pause sheet', async () => {
    const app = await launchUnlockedRun('/practice/logic?level=1');
    const position = await locateTarget(app, 'finish');
    await app.pressControl('pause');
    await tapWithSecondFinger(app, screen.getByText('Paused'), position);
    expect(await app.isVisible('resume')).toBe(true);
  });

  test('does not press Quit on a screen lower in the stack', async () => {
    const app = await launchUnlockedRun('/play/logic/1');
    await app.pressControl('pause');
    const position = await locateTarget(app, 'quit');
    await app.openRoute('/privacy');
    await tapWithSecondFinger(app, screen.getAllByRole('heading')[0], position);
    expect(screen.getByText('Privacy policy')).toBeOnTheScreen();
  });

  test('does not press Pause under a dialog', async () => {
    const app = await launchApp({ route: '/settings', sessions: 8 });
    await app.pressControl('reset');
    const backdrop = getHostByTestId('backdrop');
    await app.openRoute('/play/logic/1');
    const position = await locateTarget(app, 'pause');
    await tapWithSecondFinger(app, backdrop, position);
    expect(await app.isVisible('resume')).toBe(false);
  });

  test('does not tick a clue that is scrolled behind the header', async () => {
    const app = await launchUnlockedRun('/play/logic/1');
    const position = await locateTarget(app, 'clue-0');
    await tapWithSecondFinger(app, screen.getByTestId('trial-count'), position);
    expect(screen.getByTestId('clue-0')).not.toBeChecked();
  });
});

test('a finger that lifts from Finish during a pause does not end Practice', async () => {
  const app = await launchUnlockedRun('/practice/logic?level=1');
  const finger = await restFinger(app, 'finish');
  await app.setAppState('inactive');
  await app.touchScreen.liftFinger(finger);
  expect(await app.isVisible('resume')).toBe(true);
});

test('a screen reader activates Pause', async () => {
  const app = await launchUnlockedRun('/play/logic/1');
  fireEvent(screen.getByRole('button', { name: 'Pause' }), 'accessibilityAction');
  expect(await app.isVisible('resume')).toBe(true);
});
