// A zone with an offset and daylight saving time exposes date errors that UTC hides.
process.env.TZ = 'Europe/Berlin';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const TRANSFORMER = '<rootDir>/test/jest/transformer.js';
const FAIL_ON_CONSOLE = '<rootDir>/test/jest/fail-on-console.ts';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  'immer',
  '@reduxjs',
  'react-redux',
  'lucide-react-native',
];

const nodeProject = {
  displayName: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { [SOURCE_PATTERN]: TRANSFORMER },
  setupFilesAfterEnv: [FAIL_ON_CONSOLE],
  // Reading a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Reflect',
    'RegExp',
    'Set',
    'String',
    'Symbol',
    'WeakSet',
    'isNaN',
  ],
};

function createNativeProject(platform) {
  // The React Compiler is slow, so only one preset runs components as a release does.
  const transformer = [TRANSFORMER, { platform, usesReactCompiler: platform === 'android' }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx', `**/__tests__/**/*.test.{native,${platform}}.ts?(x)`],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/jest/lucide-icon.ts' },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { [SOURCE_PATTERN]: transformer, '\\.(mjs|jsonc)$': transformer },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/lib/commonjs/.*\\.js$',
    ],
    setupFilesAfterEnv: [FAIL_ON_CONSOLE, '<rootDir>/test/jest/native-setup.ts'],
    sandboxInjectedGlobals: [
      'Array',
      'Boolean',
      'Error',
      'JSON',
      'Map',
      'Math',
      'Number',
      'Object',
      'Set',
      'String',
    ],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  maxWorkers: '100%',
  testTimeout: 180_000,
};
