import { bundleFaults } from '../bundle-faults';

const app = ['/apps/mobile/index.ts', '/apps/mobile/src/launch.tsx', '/node_modules/some/dev/index.js'];
const billing = '/apps/mobile/store-billing/index.ts';

test("a bundle with store billing passes, whatever a library's folders are called", () => {
  expect(bundleFaults([...app, billing])).toEqual([]);
});

test.each(['dev', 'test', 'e2e', 'bench', 'scripts', 'src/state/__tests__'])('%s must not ship', (folder) => {
  const stray = `/apps/mobile/${folder}/stray.ts`;
  expect(bundleFaults([...app, billing, stray])).toEqual([`holds ${stray}`]);
});

test('a bundle without store billing fails', () => {
  expect(bundleFaults(app)).toEqual(['lacks store-billing']);
});
