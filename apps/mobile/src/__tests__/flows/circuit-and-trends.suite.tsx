import { act, screen } from '@testing-library/react-native';

import { selectCircuit } from '@/state/circuit';
import { finishSession } from '@/state/progress-actions';

import { launchApp } from '../../../test/driver/app-driver';
import exportedProgress from '../../../test/fixtures/export-v1.json';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession, startRun } from '../../../test/players/session';
import { importText } from '../../../test/stored-player';

const TODAY = '2026-06-10';

/** Records a session for each of the steps at `stepIndexes`, without playing it on screen. */
async function recordSteps(app, stepIndexes, correct) {
  for (const index of stepIndexes) {
    const { categoryId, level } = selectCircuit(app.store.getState(), TODAY).steps[index];
    const session = played({ categoryId, level, correct, startedAt: new Date().toISOString() });
    await act(async () => app.store.dispatch(finishSession(session, [])));
  }
}

async function readStepTexts(app) {
  return (await app.readElements('circuit-step')).map(({ text }) => text);
}

describe('the circuit', () => {
  test('leads from a step on Home, through its Result, to the next step', async () => {
    const app = await launchApp();
    await app.tap(screen.getByLabelText('Warm-up, Memory · Level 1'));
    await playSession(app, PLAYERS.memory);
    await app.tap({ text: 'Next: Logic · Level 1' });
    expect(screen).toHavePathname('/play/logic/1');
  });

  test('is complete when its last step ends after midnight', async () => {
    const app = await launchApp({ now: '2026-06-10T23:59:57+02:00' });
    await recordSteps(app, [0, 1], 10);
    await app.tap(screen.getAllByTestId('circuit-step')[2]);
    await playSession(app, PLAYERS.memory);
    await app.tap({ text: 'Finish circuit' });
    expect(screen.getByRole('heading', { name: 'Circuit complete' })).toBeOnTheScreen();
  });

  test('keeps its results after a worse replay, an import and a relaunch', async () => {
    const app = await launchApp({ route: '/circuit' });
    await recordSteps(app, [0, 1, 2], 9);
    const finishedTexts = await readStepTexts(app);
    await recordSteps(app, [0], 2);
    jest.useFakeTimers({ now: Date.now(), advanceTimers: 1 });
    await act(() => importText(app.store, JSON.stringify(exportedProgress)));

    const relaunchedApp = await app.relaunch();
    await relaunchedApp.tap({ text: 'Circuit complete' });
    expect(await readStepTexts(relaunchedApp)).toEqual(finishedTexts);
  });

  test('stores one swap, and offers no second', async () => {
    const app = await launchApp({ route: '/circuit', premium: true });
    const [warmUp, best, stretch] = await readStepTexts(app);
    await app.tap('swap-stretch');

    const relaunchedApp = await app.relaunch({ route: '/circuit' });
    expect(await readStepTexts(relaunchedApp)).toEqual([warmUp, best, expect.not.stringContaining(stretch)]);
    expect(screen.queryAllByTestId(/^swap-/)).toHaveLength(0);
  });

  test('says that the streak needs points, without a trophy, after 0% on every step', async () => {
    await recordSteps(await launchApp({ route: '/circuit' }), [0, 1, 2], 0);
    expect(screen.getByText(/your streak needs them/)).toBeOnTheScreen();
    expect(screen.queryByTestId('trophy')).not.toBeOnTheScreen();
  });
});

describe('a trend page', () => {
  const createLogicSession = (level, seconds, date) =>
    played({ categoryId: 'logic', level, avgReactionMs: 1000 * seconds, date });
  const SESSIONS = [
    createLogicSession(1, 8, '2026-06-01'),
    createLogicSession(2, 24, '2026-06-02'),
    createLogicSession(2, 16, '2026-06-03'),
  ];

  test('opens from Progress with the rating and the verdict on recent play', async () => {
    const sessions = [4, 4, 4, 4, 10, 10, 10, 10].map((correct, index) =>
      played({ correct, date: `2026-06-0${index + 1}` }),
    );
    const app = await launchApp({ route: '/progress', sessions });
    await app.tap('best-memory');
    expect(screen.getByText('You play at level 2.1')).toBeOnTheScreen();
    expect(screen.getByTestId('recent-verdict')).toHaveTextContent('Improving');
  });

  test("opens from its game's page", async () => {
    const app = await launchApp({ route: '/category/logic', sessions: SESSIONS });
    await app.tap('trend');
    expect(screen).toHavePathname('/trend/logic');
  });

  test('shows the times of the level last played, then of a picked level', async () => {
    const app = await launchApp({ route: '/trend/logic', sessions: SESSIONS });
    expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(
      /^Time per puzzle20\ss.*Jun 2, 2026Jun 3, 2026$/,
    );
    await app.tap('metric-level-previous');
    expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(/^Time per puzzle8\ss$/);
  });

  test('omits a session that is dated in the future', async () => {
    await launchApp({
      route: '/trend/logic',
      sessions: [...SESSIONS, createLogicSession(3, 50, '2031-01-01')],
    });
    expect(screen.getAllByTestId('recent-session')).toHaveLength(3);
    expect(screen.getByTestId('metric-level')).toHaveTextContent('Level 2');
  });

  test('shows a switch cost just under zero as 0 ms', async () => {
    const sessions = [-1, 0, 0].map((measure) => played({ categoryId: 'flexibility', measure }));
    await launchApp({ route: '/trend/flexibility', sessions });
    expect(screen.getByTestId('trend-switchCost')).toHaveTextContent(/switch0\sms/);
  });
});

describe('Progress', () => {
  test('gives the date and the points of a tapped bar', async () => {
    const app = await launchApp({ route: '/progress', sessions: [played({ date: '2026-06-03' })] });
    await app.tap('day-2026-06-03');
    expect(screen.getByTestId('selected-day')).toHaveTextContent('Jun 3, 202670 points');
  });

  test('names no best day after 14 days without play', async () => {
    await launchApp({ route: '/progress', sessions: [played({ date: '2026-05-01' })] });
    expect(screen.getByText('Last 14 days')).toBeOnTheScreen();
    expect(screen.queryByText(/Best day/)).not.toBeOnTheScreen();
  });
});

test('Practice starts at the rating, not at the highest unlocked level', async () => {
  const sessions = [played({ level: 6, correct: 7 })];
  await startRun(await launchApp({ route: '/practice/memory', premium: true, sessions }));
  expect(screen.getByTestId('practice-level')).toHaveTextContent('Level 6');
});
