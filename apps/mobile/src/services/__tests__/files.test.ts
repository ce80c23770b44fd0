import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { chooseJsonFile } from '../file-choice';
import { handOverJsonFile } from '../files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('the share sheet gets the latest export, and the picker reads it back', async () => {
  await handOverJsonFile('progress.json', '{"an":"earlier export"}');
  await handOverJsonFile('progress.json', '{}');
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  const assets = [{ uri, name: 'progress.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const file = await chooseJsonFile();
  expect(file?.bytes).toBe(2);
  expect(await file?.text()).toBe('{}');
});

test('closing the picker chooses nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseJsonFile()).toBeNull();
});
