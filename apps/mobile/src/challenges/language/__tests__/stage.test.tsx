import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTranslator } from '@/i18n/translator';
import { TranslatorContext } from '@/i18n/use-translation';

import { LanguageStage } from '../stage';

const trial = {
  words: ['zinc', 'bronze', 'tin', 'lead'],
  outsider: 'bronze',
  sharedSentence: 'The others are pure metals.',
};

function renderStage(moment, hintCount) {
  render(
    <TranslatorContext value={createTranslator('en')}>
      <LanguageStage trial={trial} moment={moment} hintCount={hintCount} onAnswer={jest.fn()} />
    </TranslatorContext>,
  );
}

test('announces the words', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  renderStage({ phase: 'answer' }, 0);
  expect(announce).toHaveBeenCalledWith('zinc, bronze, tin, lead');
});

test('hides the shared group while the trial is open', () => {
  renderStage({ phase: 'answer' }, 0);
  expect(screen.queryByText(/pure metals/)).toBeNull();
});

test('names the shared group as a hint', () => {
  renderStage({ phase: 'answer' }, 1);
  expect(screen.getByTestId('hint-text')).toHaveTextContent(
    'One word is the exception. The others are pure metals.',
  );
});

test('names the shared group after a right answer', () => {
  renderStage({ phase: 'verdict', answer: 'bronze', correct: true, reactionMs: 3000 }, 0);
  expect(screen.getByText('The others are pure metals.')).toBeOnTheScreen();
});
