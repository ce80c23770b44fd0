import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { translatorFor } from '@/i18n/translator';
import { PALETTES } from '@/theme/tokens';

import { MemoryStage } from '../stage';

const trial = { side: 3, lightMs: 800, strokes: [[4], [2], [4]] };

function show(moment) {
  const heard = { onAnswer: jest.fn(), onCue: jest.fn() };
  render(
    <I18nextProvider i18n={translatorFor('en')}>
      <MemoryStage trial={trial} moment={moment} {...heard} />
    </I18nextProvider>,
  );
  return heard;
}

function tap(...tiles) {
  for (const tile of tiles) {
    fireEvent(screen.getByTestId(`cell-${tile}`), 'pressIn');
    fireEvent.press(screen.getByTestId(`cell-${tile}`));
  }
}

const tilesIn = (color) =>
  screen
    .getAllByRole('button')
    .flatMap(({ props }, tile) =>
      StyleSheet.flatten(props.style).backgroundColor === PALETTES.light[color] ? tile : [],
    );

it('lights the tile of the beat, and takes no taps meanwhile', () => {
  const { onAnswer, onCue } = show({ phase: 'step', stepIndex: 3 });
  tap(0);
  expect(screen.getByText('Watch the lights')).toBeVisible();
  expect(tilesIn('memory')).toEqual([2]);
  expect(onCue).not.toHaveBeenCalled();
  expect(onAnswer).not.toHaveBeenCalled();
});

it('lights and sounds each tap, and answers with the last', () => {
  const { onAnswer, onCue } = show({ phase: 'answer' });
  tap(4, 2);
  expect(screen.getByText('Your turn')).toBeVisible();
  expect(tilesIn('memory')).toEqual([2]);
  expect(onAnswer).not.toHaveBeenCalled();
  tap(4);
  expect(onCue.mock.calls.flat()).toEqual([4, 2, 4]);
  expect(onAnswer.mock.calls).toEqual([[[4, 2, 4]]]);
});

it('case 7: two taps in a row on one tile count once', () => {
  const { onAnswer } = show({ phase: 'answer' });
  tap(4, 4, 2, 2, 4, 4);
  expect(onAnswer.mock.calls).toEqual([[[4, 2, 4]]]);
});

it('ends the trial at the first wrong tap', () => {
  const { onAnswer } = show({ phase: 'answer' });
  tap(4, 7);
  expect(onAnswer.mock.calls).toEqual([[[4, 7]]]);
});

it('shows the tile that was due beside the wrong one', () => {
  show({ phase: 'verdict', answer: [4, 7], correct: false });
  expect(tilesIn('good')).toEqual([2]);
  expect(tilesIn('bad')).toEqual([7]);
  expect(screen.getByText('1 of 3 in order')).toBeVisible();
});
