// Jest loads the app again for each test file, which takes seconds, so the short flows share one.
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

// Testing Library registers its cleanup when it is first imported, which must be outside any `describe`.
import '@testing-library/react-native';

const SUITE_SUFFIX = '.suite.tsx';

// A mock's recorded calls would retain every unmounted tree.
afterEach(() => jest.clearAllMocks());

for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith(SUITE_SUFFIX))) {
  describe(basename(fileName, SUITE_SUFFIX), () => void jest.requireActual(`./${fileName}`));
}
