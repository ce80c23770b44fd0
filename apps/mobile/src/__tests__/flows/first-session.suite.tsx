import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';

test('Home shows the flame before there is a streak to keep', async () => {
  await launchApp();
  expect(screen.getByTestId('streak-chip')).toHaveAccessibleName('Streak: 0 days');
});

test("Memory's countdown names Relaxed pace, although it has no time limit", async () => {
  await launchApp({ route: '/play/memory/1?from=lesson', settings: { relaxed: true } });
  expect(screen.getByText('No time limit · Relaxed pace')).toBeOnTheScreen();
});
