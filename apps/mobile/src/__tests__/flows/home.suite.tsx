import { screen, within } from '@testing-library/react-native';

import { CATEGORY_IDS } from '@/rules/categories';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';

test('offers the next level once the last played one is passed', async () => {
  const app = await launchApp({ sessions: [played({ date: '2026-06-09' })] });
  await app.tap({ text: 'Next: Level 2' });
  expect(screen.getByText('Memory · Level 2')).toBeOnTheScreen();
});

test('offers no next level after a failure', async () => {
  await launchApp({ sessions: [played({ date: '2026-06-09', correct: 6 })] });
  expect(screen.queryByTestId('continue-next')).not.toBeOnTheScreen();
});

test('shows the flame before there is a streak to keep', async () => {
  await launchApp();
  expect(screen.getByTestId('streak-chip')).toHaveAccessibleName('Streak: 0 days');
});

test('keeps the flame unlit until today has points', async () => {
  await launchApp({ sessions: [played({ date: '2026-06-09' })] });
  expect(screen.getByLabelText('Streak: 1 day. Earn points today to keep it.')).toBeOnTheScreen();
});

test('marks the premium games that a buyer has not tried as new', async () => {
  await launchApp({ premium: true, sessions: [played({ categoryId: 'speed', date: '2026-06-09' })] });
  const newIds = CATEGORY_IDS.filter((id) => within(screen.getByTestId(`tile-${id}`)).queryByText('New'));
  expect(newIds).toEqual(['attention', 'numeric', 'language', 'patterns', 'flexibility']);
});

test('a locked game leads to its free example', async () => {
  const app = await launchApp({ route: '/category/numeric' });
  await app.tap({ text: 'Try it free' });
  expect(screen.getByTestId('prompt')).toBeOnTheScreen();
});
