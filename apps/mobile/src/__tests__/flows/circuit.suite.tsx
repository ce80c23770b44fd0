import { act, screen, within } from '@testing-library/react-native';

import { selectCircuit } from '@/state/circuit';
import { finishSession } from '@/state/progress-actions';

import { launchApp } from '../../../test/driver/app-driver';
import exportedProgress from '../../../test/fixtures/export-v1.json';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession } from '../../../test/players/session';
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

test('leads from a step on Home, through its Result, to the next step', async () => {
  const app = await launchApp();
  await app.tap(screen.getByLabelText('Warm-up, Memory · Level 1'));
  await playSession(app, PLAYERS.memory);
  await app.tap({ text: 'Next: Logic · Level 1' });
  expect(screen).toHavePathname('/play/logic/1');
});

test('counts and marks a played step on Home', async () => {
  const app = await launchApp();
  await recordSteps(app, [0], 10);
  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Played$/)).toHaveAccessibleName('Warm-up, Memory · Level 1, Played');
});

test('resets at midnight while Home is open', async () => {
  const app = await launchApp({ now: '2026-06-10T23:59:50+02:00' });
  await recordSteps(app, [0, 1, 2], 10);
  expect(screen.getByText('Circuit complete')).toBeOnTheScreen();
  await app.advanceTime(70_000);
  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test("shows each step's accuracy in its summary", async () => {
  const app = await launchApp({ route: '/circuit' });
  for (const [index, correct] of [10, 8, 9].entries()) await recordSteps(app, [index], correct);
  const accuracies = screen
    .getAllByTestId('circuit-step')
    .map((step) => within(step).getByText(/^\d+%$/).props.children);
  expect(accuracies).toEqual(['100%', '80%', '90%']);
});

test('leads from its summary to Home', async () => {
  const app = await launchApp({ route: '/circuit' });
  await recordSteps(app, [0, 1, 2], 10);
  await app.tap({ text: 'Done' });
  expect(screen).toHavePathname('/');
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
