import { act, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { Flow } from '@/components/flow';
import { TouchSurface } from '@/components/ui/touch-surface';
import { createTranslator } from '@/i18n/translator';
import { TranslatorContext } from '@/i18n/use-translation';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { WindowProvider } from '@/theme/window-class';

import { logic } from '..';
import { updateDevice } from '../../../../test/driver/device';
import { listHostAncestors } from '../../../../test/driver/host-tree';
import { TouchScreen } from '../../../../test/driver/touch-screen';
import { FIVE_ITEM_PUZZLE } from '../../../../test/logic-puzzles';

const translator = createTranslator('en');
const { t } = translator;
const WRONG_ORDER = ['heart', 'moon', 'fish', 'leaf', 'sun'];
const touchScreen = new TouchScreen();

function Providers({ children }) {
  return (
    <TranslatorContext value={translator}>
      <WindowProvider>
        <TouchSurface>{children}</TouchSurface>
      </WindowProvider>
    </TranslatorContext>
  );
}

function renderStage(direction = 'ltr') {
  const callbacks = { onAnswer: jest.fn(), onCue: jest.fn() };
  const createStage = (props) => (
    <Flow direction={direction}>
      <logic.Stage
        trial={FIVE_ITEM_PUZZLE}
        stageKey={1}
        moment={{ phase: 'answer' }}
        hintCount={0}
        {...callbacks}
        {...props}
      />
    </Flow>
  );
  render(createStage(), { wrapper: Providers });
  return { ...callbacks, setProps: (props) => screen.rerender(createStage(props)) };
}

/** `target` is a test id, or the name of an item in the tray. */
const putFingerDown = (target) =>
  touchScreen.putFingerDown(screen.queryByTestId(target) ?? screen.getByLabelText(target));

async function tapTargets(...targets) {
  for (const target of targets) await touchScreen.liftFinger(await putFingerDown(target));
}

describe('the board', () => {
  test('submits the arrangement on Check, and not before', async () => {
    const { onAnswer } = renderStage();
    await tapTargets('slot-3', 'Leaf', 'Fish', 'Moon', 'check', 'Heart', 'Sun', 'slot-0', 'slot-1', 'check');
    expect(onAnswer.mock.calls).toEqual([[FIVE_ITEM_PUZZLE.order, expect.any(Number)]]);
  });

  test('applies overlapping taps in touch-down order', async () => {
    renderStage();
    const slotFinger = await putFingerDown('slot-3');
    await tapTargets('Leaf');
    await touchScreen.liftFinger(slotFinger);
    expect(screen.getByTestId('slot-3')).toHaveAccessibleName('Place 4: Leaf');
  });

  test('returns every item to the tray on Clear', async () => {
    renderStage();
    await tapTargets('Sun', 'Moon', 'clear');
    expect(screen.getAllByLabelText(/^Place \d: empty$/)).toHaveLength(5);
  });

  test('ignores taps during the verdict', async () => {
    renderStage().setProps({ moment: { phase: 'verdict', answer: null, correct: false } });
    await tapTargets('Sun');
    expect(screen.getByTestId('slot-0')).toHaveAccessibleName('Place 1: empty');
  });

  test('toggles the tick of a clue', async () => {
    renderStage();
    await tapTargets('clue-0', 'clue-1', 'clue-0');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Sun is directly after Leaf.',
    );
  });

  test('keeps placements and ticks through a resize', async () => {
    renderStage();
    await tapTargets('slot-3', 'Leaf', 'clue-0');
    await act(async () => updateDevice({ width: 844, height: 390 }));
    expect(screen.getByTestId('slot-3')).toHaveAccessibleName('Place 4: Leaf');
    expect(screen.getByTestId('clue-0')).toBeChecked();
  });

  test('runs from right to left in a right-to-left language', () => {
    renderStage('rtl');
    const directions = listHostAncestors(screen.getByTestId('slot-0')).flatMap(
      ({ props }) => StyleSheet.flatten(props.style)?.direction ?? [],
    );
    expect(directions).toEqual(['rtl']);
  });
});

describe('a restart of the same trial', () => {
  test('starts from an empty board', async () => {
    const { setProps } = renderStage();
    await tapTargets('Sun');
    setProps({ stageKey: 2 });
    await tapTargets('Moon');
    expect(screen.getByTestId('slot-0')).toHaveAccessibleName('Place 1: Moon');
  });

  test('clears the ticks', async () => {
    const { setProps } = renderStage();
    await tapTargets('clue-0');
    setProps({ stageKey: 2 });
    expect(screen.getByTestId('clue-0')).not.toBeChecked();
  });

  test('removes the hint', () => {
    const { setProps } = renderStage();
    setProps({ hintCount: 1 });
    setProps({ stageKey: 2, hintCount: 0 });
    expect(screen.queryByTestId('hint-text')).toBeNull();
  });

  test('scrolls to the first clue', () => {
    const { setProps } = renderStage();
    const scrollTo = jest.mocked(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).mockClear();
    setProps({ stageKey: 2 });
    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });
});

describe('a hint', () => {
  const expectHint = (text) => expect(screen.getByTestId('hint-text')).toHaveTextContent(text);

  test('skips the deductions that the player has made', async () => {
    const { setProps } = renderStage();
    await tapTargets('slot-3', 'Leaf');
    setProps({ hintCount: 1 });
    expectHint('“Sun is directly after Leaf.” Leaf is in place 4, so Sun is in place 5.');
  });

  test('corrects a misplaced item', async () => {
    const { setProps } = renderStage();
    await tapTargets('Leaf');
    setProps({ hintCount: 1 });
    expectHint(/Leaf goes in place 4/);
  });

  test('advances by one step on each press', () => {
    const { setProps } = renderStage();
    for (const hintCount of [1, 2, 3]) setProps({ hintCount });
    expectHint(/Fish is not in place 1/);
  });

  test('does not advance when the player follows it', async () => {
    renderStage().setProps({ hintCount: 1 });
    await tapTargets('slot-3', 'Leaf');
    expectHint(/Leaf goes in place 4/);
  });

  test('points to Check once the order is right', async () => {
    const { setProps } = renderStage();
    await tapTargets('Moon', 'Fish', 'Heart', 'Leaf', 'Sun');
    setProps({ hintCount: 1 });
    expectHint('Every item is in its place. Tap Check.');
  });
});

describe('the explanation', () => {
  const renderPicture = () =>
    render(<logic.Picture trial={FIVE_ITEM_PUZZLE} answer={WRONG_ORDER} />, { wrapper: Providers });

  test('lists every step with its clue', () => {
    renderPicture();
    const steps = screen.getAllByTestId('solver-step');
    expect(steps).toHaveLength(7);
    expect(steps[1]).toHaveTextContent(
      'Sun is directly after Leaf.Leaf is in place 4, so Sun is in place 5.',
    );
  });

  test('marks only the clue that the answer breaks', () => {
    renderPicture();
    const labels = screen.getAllByLabelText(/your order$/).map(({ props }) => props['aria-label']);
    expect(labels).toEqual([...Array(3).fill('Fits your order'), 'Broken by your order']);
  });

  test('quotes the clue that the answer breaks', () => {
    expect(logic.explain(FIVE_ITEM_PUZZLE, WRONG_ORDER, t)).toEqual({
      given: 'Heart, Moon, Fish, Leaf, Sun',
      right: 'Moon, Fish, Heart, Leaf, Sun',
      why: ['Your order breaks this clue: “Heart is not in place 1.”'],
    });
  });

  test('confirms the right order', () => {
    expect(logic.explain(FIVE_ITEM_PUZZLE, FIVE_ITEM_PUZZLE.order, t).why).toEqual([
      'This is the only order that fits every clue.',
    ]);
  });
});

describe('the level descriptions', () => {
  test('summarize each level differently', () => {
    const summaries = logic.levels.map((level) => logic.summarize(level, t));
    expect(summaries[0]).toBe('3 items · fixed places');
    expect(new Set(summaries).size).toBe(10);
  });

  test('announce a new item on exactly the levels that add one', () => {
    const getItemCount = (level) => logic.levels[level - 1].params.itemCount;
    for (const level of LEVEL_NUMBERS.slice(1))
      expect(/^A \w+ item$/.test(logic.describeLevelChange(level, t))).toBe(
        getItemCount(level) > getItemCount(level - 1),
      );
  });
});
