import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTranslator } from '@/i18n/translator';

import { LanguageStage } from '../stage';

const trial = {
  words: ['zinc', 'bronze', 'tin', 'lead'],
  outsider: 'bronze',
  sharedSentence: 'The others are pure metals.',
};

function renderStage(moment, hintCount) {
  render(
    <I18nextProvider i18n={createTranslator('en')}>
      <LanguageStage trial={trial} moment={moment} hintCount={hintCount} onAnswer={jest.fn()} />
    </I18nextProvider>,
  );
}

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
