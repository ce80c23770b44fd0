const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const games = ['memory', 'logic', 'attention', 'speed', 'numeric', 'language', 'patterns', 'flexibility'];

const presentation = ['components', 'theme', 'i18n', 'rules'];
const mayImport = {
  app: ['screens'],
  screens: ['runner', 'modes', 'challenges', 'backup', 'state', 'storage', 'services', ...presentation],
  runner: ['modes', 'challenges', 'services', ...presentation],
  modes: ['rules', 'challenges/challenge.ts'],
  challenges: presentation,
  components: ['theme', 'i18n', 'rules'],
  backup: ['state', 'storage', 'services', 'rules'],
  state: ['storage', 'services', 'rules', 'challenges/challenge.ts'],
  storage: ['services', 'rules'],
  services: ['rules'],
  theme: ['rules'],
  i18n: ['services', 'rules'],
  rules: [],
};

const zones = [
  ...Object.entries(mayImport).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
  })),
  ...games.map((game) => ({
    target: `./src/challenges/${game}`,
    from: games.filter((other) => other !== game).map((other) => `./src/challenges/${other}`),
  })),
  { target: './src', from: './store-billing' },
  { target: ['./src', './store-billing', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

// These bypass the double-tap guard, and play Android's touch click with Sound off.
const unguardedControls = Object.entries({
  'react-native': '^(Pressable|Touchable\\w+|Button)$',
  'react-native-gesture-handler': '^(Pressable|Touchable\\w+|\\w+Button)$',
  '@gorhom/bottom-sheet': '^Touchable',
  'expo-router': '^Link$',
}).map(([name, importNamePattern]) => ({ group: [name], importNamePattern }));
const paperControls = {
  group: ['react-native-paper'],
  allowImportNames: ['DefaultTheme', 'MD3Theme', 'Switch', 'ThemeProvider'],
};
const restrictedImports = [...unguardedControls, paperControls].map((pattern) => ({
  ...pattern,
  message: 'Use Touchable, or a control built on it, from src/components/ui.',
}));

const tests = ['**/__tests__/**', 'e2e/**', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', '**/expo-env.d.ts'] },
  expo,
  { settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } } },
  { files: ['*.config.js', '**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/i18n/language-assets.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.jsonc$'] }] },
  },
  {
    files: ['src/{state,storage,backup}/**/*.ts'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/components/ui/{touchable,dialog}.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: restrictedImports }] },
  },
]);
