import { readFileSync } from 'node:fs';

import stored from '../../../test/fixtures/stored-v1.json';
import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import { fileOf } from '../../../test/stored-player';
import { loadAllSessions, mergeSessions } from '../history';
import { selectTotalPoints } from '../stats';
import { inspectProgressFile } from '../transfer-actions';

// These files stand for what players already have. Never regenerate them; add new ones beside them.
const exported = readFileSync(require.resolve('../../../test/fixtures/export-v1.json'), 'utf8');

test('stored records of version 1 open as they are', async () => {
  const storage = new StandInStorage(Object.entries(stored));
  const store = await openTestStore({ storage });
  const sessions = await store.dispatch(loadAllSessions());

  expect(sessions).toHaveLength(122);
  expect(sessions.slice(0, 16)).toEqual(JSON.parse(exported).sessions);
  expect(selectTotalPoints(store.getState())).toBe(89840);
  expect(store.getState()).toMatchObject({
    settings: { language: 'de', lastCategoryId: 'logic' },
    entitlement: { premium: true },
    saving: { fault: null, foundDamage: false },
  });
  expect(Object.fromEntries(storage.values)).toEqual(stored);
});

test('an export of version 1 imports', async () => {
  const store = await openTestStore();
  const { sessions } = await store.dispatch(inspectProgressFile(fileOf(exported)));
  expect(await store.dispatch(mergeSessions(sessions))).toBe(16);
  expect(selectTotalPoints(store.getState())).toBe(3480);
});
