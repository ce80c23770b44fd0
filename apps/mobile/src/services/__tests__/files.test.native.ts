import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { chooseJsonFile } from '../file-choice';
import { saveJsonFile, shareJsonFile } from '../files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const name = 'progress.json';

test('the share sheet gets the latest export, and the picker reads it back', async () => {
  await shareJsonFile!({ name, text: '{"an":"earlier export"}' });
  await shareJsonFile!({ name, text: '{}' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });

  const file = await chooseJsonFile();
  expect(file?.size).toBe(2);
  expect(await file?.text()).toBe('{}');
});

test('cancelling the document picker chooses nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseJsonFile()).toBeNull();
});

test('saving twice into one directory keeps both files', async () => {
  const directory = new Directory(Paths.document, 'backups');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  await saveJsonFile({ name, text: '1' });
  expect(await saveJsonFile({ name, text: '2' })).toBe(true);
  expect(await new File(directory, name).text()).toBe('1');
  expect(await new File(directory, 'progress-2.json').text()).toBe('2');
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s is a cancellation, not a failure',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
    expect(await saveJsonFile({ name, text: '{}' })).toBe(false);
  },
);

test('any other error of the directory picker is a failure', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));
  await expect(saveJsonFile({ name, text: '{}' })).rejects.toThrow('No activity');
});

test('the document picker offers the types that mail and cloud apps give a JSON file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await chooseJsonFile();
  const [{ type }] = jest.mocked(getDocumentAsync).mock.lastCall!;
  expect(type).toEqual(['application/json', 'text/plain', 'application/octet-stream']);
});
