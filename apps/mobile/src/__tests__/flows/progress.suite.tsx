import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';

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
