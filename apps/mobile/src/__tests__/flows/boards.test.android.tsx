import { screen, within } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { PALETTES } from '@/theme/tokens';

import { launchApp } from '../../../test/driver/app-driver';
import { attentionPlayer } from '../../../test/players/attention';
import { watchSequence } from '../../../test/players/memory';
import { findUniqueIndex } from '../../../test/players/player';
import { startRun, waitForVerdict } from '../../../test/players/session';

const HIDDEN = { includeHiddenElements: true };

async function launchPractice(categoryId: string, level: number) {
  const app = await launchApp({
    route: `/practice/${categoryId}?level=${level}`,
    premium: true,
    sessions: 80,
  });
  await startRun(app);
  return app;
}

async function tapCells(app, cells: number[]) {
  for (const cell of cells) await app.tap(`cell-${cell}`);
}

/** Returns the cells that have a ring of the palette's `colorName`. The overlay has 100 units for each cell. */
function listRingedCells(colorName: string, side: number) {
  return screen
    .UNSAFE_queryAllByProps({ stroke: PALETTES.light[colorName], fill: PALETTES.light[colorName] })
    .map(({ props: { x, y } }) => Math.floor(y / 100) * side + Math.floor(x / 100));
}

describe('Memory', () => {
  /** Returns while the last of five lights is still on. */
  async function watchFirstTrial() {
    const app = await launchPractice('memory', 3);
    return { app, sequence: await watchSequence(app) };
  }

  async function listLitTiles(app) {
    const tiles = await app.readElements(/^cell-/);
    return tiles.flatMap(({ colors }, tile) => (colors[0] === PALETTES.light.memory ? [tile] : []));
  }

  const listPathNumbers = (scope) => scope.queryAllByText(/^\d$/, HIDDEN).map(({ props }) => props.children);

  /** Returns a list to which each loaded audio player appends its index when it plays. */
  function recordPlayedSounds() {
    const playedSounds = [];
    jest.mocked(createAudioPlayer).mock.results.forEach(({ value: player }, index) => {
      player.play = () => playedSounds.push(index);
    });
    return playedSounds;
  }

  test('tells the player to watch the lights', async () => {
    await launchPractice('memory', 3);
    expect(screen.getByText('Watch the lights')).toBeOnTheScreen();
  });

  test('plays no tone for a tap before the last light', async () => {
    const app = await launchPractice('memory', 3);
    const playedSounds = recordPlayedSounds();
    await tapCells(app, [0]);
    expect(playedSounds).toEqual([]);
  });

  test('ignores a tap before the last light', async () => {
    const app = await launchPractice('memory', 3);
    await tapCells(app, [0, 8, 1]);
    await tapCells(app, await watchSequence(app));
    expect(await waitForVerdict(app)).toBe('Correct');
  });

  test('counts a tap made while the last light is on', async () => {
    const { app, sequence } = await watchFirstTrial();
    expect(await listLitTiles(app)).toEqual([sequence.at(-1)]);
    await tapCells(app, sequence.slice(0, 1));
    await app.advanceTime(500);
    await tapCells(app, sequence.slice(1));
    expect(await waitForVerdict(app)).toBe('Correct');
  });

  test.each([
    ['first', [0, 1]],
    ['second', [1, 0]],
  ])('counts overlapping taps in touch-down order when the %s finger lifts first', async (_, liftOrder) => {
    const { app, sequence } = await watchFirstTrial();
    const fingers = [
      await app.putFingerDown(`cell-${sequence[0]}`),
      await app.putFingerDown(`cell-${sequence[1]}`),
    ];
    for (const index of liftOrder) await app.touchScreen.liftFinger(fingers[index]);
    await tapCells(app, sequence.slice(2));
    expect(await waitForVerdict(app)).toBe('Correct');
  });

  test('counts two consecutive taps on one tile once', async () => {
    const { app, sequence } = await watchFirstTrial();
    await tapCells(
      app,
      sequence.flatMap((tile) => [tile, tile]),
    );
    expect(await waitForVerdict(app)).toBe('Correct');
  });

  test("plays the tone of a tile's light on touch-down", async () => {
    const app = await launchPractice('memory', 3);
    const lightSounds = recordPlayedSounds();
    const [first, second] = await watchSequence(app);
    const tapSounds = recordPlayedSounds();
    await tapCells(app, [first]);
    const finger = await app.putFingerDown(`cell-${second}`);
    expect(tapSounds).toEqual([lightSounds[0], lightSounds[1]]);
    await app.touchScreen.liftFinger(finger);
  });

  test('plays no tone for a repeated tap', async () => {
    const { app, sequence } = await watchFirstTrial();
    const playedSounds = recordPlayedSounds();
    await tapCells(app, [sequence[0], sequence[0]]);
    expect(playedSounds).toHaveLength(1);
  });

  test('keeps the latest tap lit', async () => {
    const { app, sequence } = await watchFirstTrial();
    await app.advanceTime(500);
    await tapCells(app, sequence.slice(0, 2));
    expect(screen.getByText('Your turn')).toBeOnTheScreen();
    expect(await listLitTiles(app)).toEqual([sequence[1]]);
  });

  test('keeps the taps so far when the window is resized', async () => {
    const { app, sequence } = await watchFirstTrial();
    await tapCells(app, sequence.slice(0, 2));
    await app.resize(844, 390);
    await tapCells(app, sequence.slice(2));
    expect(await waitForVerdict(app)).toBe('Correct');
  });

  test('draws the numbered path after a right answer', async () => {
    const { app, sequence } = await watchFirstTrial();
    await tapCells(app, sequence);
    expect(screen.getByText('All 5 in order')).toBeOnTheScreen();
    expect(listPathNumbers(screen)).toEqual([1, 2, 3, 4, 5]);
  });

  test('ends the trial at the first wrong tap, and marks the expected tile', async () => {
    const { app, sequence } = await watchFirstTrial();
    await tapCells(app, [sequence[0], sequence[2]]);
    expect(screen.getByText('1 of 5 in order')).toBeOnTheScreen();
    expect(listRingedCells('good', 3)).toEqual([sequence[1]]);
    expect(listRingedCells('bad', 3)).toEqual([sequence[2]]);
  });

  test('replays the path in an explanation, one light at a time', async () => {
    const { app, sequence } = await watchFirstTrial();
    await tapCells(app, [sequence[1]]);
    await app.pressControl('replay');
    const solution = within(screen.getByTestId('solution'));
    await app.advanceTime(700);
    expect(listPathNumbers(solution)).toEqual([1, 2]);
    await app.advanceTime(3000);
    expect(listPathNumbers(solution)).toEqual([1, 2, 3, 4, 5]);
  });

  test("shows and announces a new sequence after a pause in the player's turn", async () => {
    const { app, sequence } = await watchFirstTrial();
    await app.pressControl('pause');
    await app.pressControl('resume');
    expect(screen.getByText('Watch a new sequence')).toBeOnTheScreen();
    const newSequence = await watchSequence(app);
    expect(newSequence).toHaveLength(5);
    expect(newSequence).not.toEqual(sequence);
  });

  test('plays the same sequence again as a hint', async () => {
    const { app, sequence } = await watchFirstTrial();
    await app.pressControl('hint');
    expect(screen.getByText('Here are the lights once more.')).toBeOnTheScreen();
    expect(await watchSequence(app)).toEqual(sequence);
  });
});

describe('Attention', () => {
  test('leaves only the quadrant of the odd shape enabled as a hint', async () => {
    const app = await launchPractice('attention', 4);
    await app.pressControl('hint');
    const cells = await app.readElements(/^cell-/);
    const oddCell = findUniqueIndex(cells.map(({ paths }) => paths[0]));
    const quadrantName = `${oddCell < 8 ? 'top' : 'bottom'} ${oddCell % 4 < 2 ? 'left' : 'right'}`;
    expect(screen.getByText(`Look in the ${quadrantName} quarter.`)).toBeOnTheScreen();
    expect(cells.filter(({ isDisabled }) => !isDisabled)).toHaveLength(4);
    expect(cells[oddCell].isDisabled).toBe(false);
  });

  test('marks the tapped shape and the odd shape after a miss', async () => {
    const app = await launchPractice('attention', 1);
    const cells = await app.readElements(/^cell-/);
    const oddCell = findUniqueIndex(cells.map(({ paths }) => paths[0]));
    await tapCells(app, [(oddCell + 1) % 9]);
    expect(listRingedCells('good', 3)).toEqual([oddCell]);
    expect(listRingedCells('bad', 3)).toEqual([(oddCell + 1) % 9]);
  });

  test('keeps its board when the window is resized', async () => {
    const app = await launchPractice('attention', 10);
    const cells = await app.readElements(/^cell-/);
    await app.resize(412, 430);
    expect(await app.readElements(/^cell-/)).toEqual(cells);
    await attentionPlayer.answerTrial(app, true);
    expect(await waitForVerdict(app)).toBe('Correct');
  });
});
