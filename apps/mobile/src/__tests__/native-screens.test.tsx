// Renders the app on React Native's own components, which reject some code that the browser accepts.
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Provider } from 'react-redux';

import { CATEGORY_IDS } from '@/rules/categories';
import { AppProviders } from '@/screens/shell/app-providers';
import { premiumConfirmed } from '@/state/entitlement';
import { mergeSessions } from '@/state/history';

import { openTestStore } from '../../test/open-test-store';
import { pastSessions, PURCHASE_TIME } from '../../test/stored-player';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ seekTo: async () => {}, play: () => {}, pause: () => {} }),
}));

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

const STEP_MS = 500;

let store;

beforeAll(async () => {
  store = await openTestStore();
  store.dispatch(premiumConfirmed(PURCHASE_TIME));
  await store.dispatch(mergeSessions(pastSessions(80)));
});

async function renderRoute(initialUrl: string) {
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <AppProviders>{children}</AppProviders>
    </Provider>
  );
  renderRouter('src/app', { initialUrl, wrapper });
  await advanceTime(STEP_MS);
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test.each([
  ['/', "Today's points"],
  ['/progress', 'Personal bests'],
  ['/achievements', 'First session'],
  ['/settings', 'Relaxed pace'],
  ['/language', 'Deutsch'],
  ['/licences', 'MIT'],
  ['/category/memory', '3 lights on a 3×3 board'],
  ['/trend/speed', 'Recent sessions'],
  ['/circuit', 'Daily circuit'],
  ['/paywall', 'Premium is yours'],
  ['/play/numeric/1', 'Get ready'],
  ['/practice/numeric', 'Get ready'],
])('%s shows "%s"', async (path, expectedText) => {
  await renderRoute(path);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(CATEGORY_IDS)('the %s example ends in an explanation', async (categoryId) => {
  await renderRoute(`/how-to-play/${categoryId}`);
  for (let stepIndex = 0; stepIndex < 30 && !screen.queryByTestId('solution'); stepIndex += 1) {
    for (const control of screen.queryAllByTestId(/^(begin-example|option-|cell-)/)) fireEvent.press(control);
    for (const area of screen.queryAllByTestId('touch-area')) fireEvent(area, 'accessibilityAction');
    await advanceTime(STEP_MS);
  }
  expect(screen.getByText('Right answer')).toBeOnTheScreen();
});

test('each switch in Settings has a native accessibility label', async () => {
  await renderRoute('/settings');
  const labels = screen.getAllByRole('switch').map((element) => element.props.accessibilityLabel);
  expect(labels).toEqual(['Sound', 'Haptics', 'Relaxed pace']);
});

test('a session pauses when a link opens another screen over it', async () => {
  await renderRoute('/play/numeric/1');
  act(() => router.push('/licences'));
  await advanceTime(STEP_MS);
  act(() => router.back());
  await advanceTime(STEP_MS);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
