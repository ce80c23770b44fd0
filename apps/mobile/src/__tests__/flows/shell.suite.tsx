import { act, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { displayToast } from '@/components/toasts';
import { runWhenIdle } from '@/components/idle';
import { readJsonAsset } from '@/services/json-asset';

import { launchApp } from '../../../test/driver/app-driver';

describe('links', () => {
  test.each([
    ['/', "Today's points"],
    ['/progress', 'Total points'],
    ['/progress', 'Personal bests and trends'],
    ['/achievements', 'First session'],
    ['/settings', 'Relaxed pace'],
    ['/language', 'Deutsch'],
    ['/licences', 'MIT'],
    ['/privacy', 'We collect nothing'],
    ['/category/memory', /^3 lights/],
    ['/trend/speed', 'Recent sessions'],
    ['/circuit', /^(Daily circuit|Circuit complete)$/],
    ['/play/numeric/1', /· Level 1$/],
    ['/practice/numeric', /· Practice$/],
  ])('%s shows "%s"', async (route, expectedText) => {
    await launchApp({ route, premium: true, sessions: 80 });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['/play/memory/2', 'Score 70% on level 1'],
    ['/play/speed/1?from=lesson', 'This level is part of Premium.'],
    ['/practice/speed', 'This level is part of Premium.'],
    ['/circuit', 'Daily circuit'],
    ['/result', 'No result to show'],
    ['/play/memory/11', "This page doesn't exist"],
    ['/category/chess', "This page doesn't exist"],
    ['/nowhere', "This page doesn't exist"],
  ])('%s tells a new player "%s"', async (route, expectedText) => {
    await launchApp({ route });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an unknown route leads to Home', async () => {
    const app = await launchApp({ route: '/nowhere' });
    await app.tap({ text: 'Go to Home' });
    expect(screen.getByTestId('continue')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test.each([
    ['/', 'tile-memory'],
    ['/settings', 'premium'],
    ['/settings', 'language'],
  ])('Back returns to %s after a tap on %s', async (route, testId) => {
    const app = await launchApp({ route });
    await app.tap(testId);
    expect(screen).not.toHavePathname(route);
    await app.pressBack();
    expect(screen).toHavePathname(route);
  });

  describe("the navigation bar's icons", () => {
    function getIconStyle() {
      return screen.UNSAFE_getAllByType(NavigationBar).at(-1).props.style;
    }

    test('follow the theme', async () => {
      const app = await launchApp({ route: '/settings' });
      expect(getIconStyle()).toBe('dark');
      await app.tap({ text: 'Dark' });
      expect(getIconStyle()).toBe('light');
    });

    test('are light in Speed, and dark again after it', async () => {
      const app = await launchApp({ route: '/category/speed' });
      await app.pressControl('try-free');
      expect(getIconStyle()).toBe('light');
      await app.pressControl('back');
      expect(getIconStyle()).toBe('dark');
    });
  });
}

test('a toast shown before the insets arrive clears the notch and the Close button', async () => {
  const app = await launchApp({ route: '/paywall' });
  await act(async () => displayToast('info', 'Early'));
  const inset = jest.replaceProperty(initialWindowMetrics.insets, 'top', 59);
  await app.resize(393, 852);
  inset.restore();
  expect(screen.getByTestId('toast')).toHaveStyle({ marginTop: 59 + 68 });
});

describe("Home's tiles", () => {
  const runAtOnce = jest.mocked(runWhenIdle).getMockImplementation();
  let idleTasks;
  beforeEach(() => {
    idleTasks = [];
    jest.mocked(runWhenIdle).mockImplementation((task) => void idleTasks.push(task));
  });
  afterEach(() => jest.mocked(runWhenIdle).mockImplementation(runAtOnce));

  test('mount at once only on the first screen', async () => {
    const app = await launchApp({ device: { width: 375, height: 667 } });
    expect(await app.readElements(/^tile-/)).toHaveLength(4);
  });

  test('are all mounted after the idle tasks', async () => {
    const app = await launchApp({ device: { width: 375, height: 667 } });
    await act(async () => idleTasks.forEach((task) => task()));
    expect(await app.readElements(/^tile-/)).toHaveLength(8);
  });
});

test('the app opens in English if the language pack is unreadable', async () => {
  jest.mocked(readJsonAsset).mockRejectedValueOnce(new Error('No space left on device'));
  // A loaded pack is not read again, so this is a language that no other flow selects.
  await launchApp({ settings: { language: 'tr' } });
  expect(screen.getByText("Today's points")).toBeOnTheScreen();
});

test('a rendering error shows an error screen that leads to Home', async () => {
  const app = await launchApp({ sessions: 20 });
  const [{ text: expectedPoints }] = await app.readElements('points-today');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  // Progress calls Math.sin while it renders the skill chart.
  const sine = jest.spyOn(Math, 'sin').mockImplementation(() => {
    throw new Error('Injected error');
  });
  await app.tap({ text: 'Progress' });
  sine.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await app.tap({ text: 'Go to Home' });
  expect(await app.waitForElements('points-today')).toMatchObject([{ text: expectedPoints }]);
  expect(screen).toHavePathname('/');
  expect(consoleError.mock.calls.filter((values) => !values.join().includes('Injected error'))).toEqual([]);
});
