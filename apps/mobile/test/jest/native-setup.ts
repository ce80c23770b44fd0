import { resetDevice } from '../driver/device';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Idle tasks run at once, so that a screen is complete when it opens.
jest.mock('@/components/idle', () => ({ runWhenIdle: jest.fn((task) => void task()) }));

// The transformer compiles a `.jsonc` asset to its content.
jest.mock('@/services/json-asset', () => ({ readJsonAsset: jest.fn(async (content) => content) }));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: async () => {}, play() {}, pause() {}, release() {} })),
}));

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.json').expo;
  return { __esModule: true, ...constants, default: { ...constants.default, expoConfig } };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => {
  const { getLocales, useLocales } = jest.requireActual('../driver/device');
  return { ...jest.requireActual('expo-localization'), getLocales, useLocales };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// expo-router's testing library installs this mock again, so the hook that it lacks is added to the mock itself.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.requireActual('../driver/device').useReducedMotion,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Each export of `react-native` is a getter that calls `require`, which is slow in Jest. */
function memoizeGetters(moduleExports: object) {
  for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(moduleExports))) {
    let value: unknown;
    if (get) Object.defineProperty(moduleExports, name, { get: () => (value ??= get()) });
  }
}

memoizeGetters(jest.requireActual('react-native'));

// In development React captures a stack for up to 10,000 elements in each second of `performance.now()`.
// Short stacks and a constant clock keep that cheap. Fake timers install a `performance` of their own.
Error.stackTraceLimit = 10;
performance.now = () => 0;

beforeEach(resetDevice);
