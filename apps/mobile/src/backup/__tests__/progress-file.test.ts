import { createPickedFile, pastSessions } from '../../../test/stored-player';
import { parseProgressFile, serializeProgress } from '../progress-file';

const sessions = pastSessions(8);
const progress = { sessions, carryover: null, endlessBests: { 'logic:relaxed': 9 } };
const validText = serializeProgress(progress, new Date(0));
const overflowingCarryover = {
  levels: {},
  achievements: {},
  dailyPoints: { '2025-06-10': Number.MAX_SAFE_INTEGER },
};

const editFile = (changes: object) => JSON.stringify({ ...JSON.parse(validText), ...changes });

describe('a file', () => {
  const reversedKeys = [
    ...Object.keys(JSON.parse(validText)),
    ...Object.keys(sessions[0]),
    'logic:relaxed',
  ].reverse();

  test.each([
    ['a byte-order mark', `\uFEFF${validText}`],
    ['indents and CRLF', `${JSON.stringify(JSON.parse(validText), null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(JSON.parse(validText), reversedKeys)],
    ['reordered and repeated sessions', editFile({ sessions: [...sessions, sessions[2]].reverse() })],
    ['times with an offset', validText.replaceAll('Z"', '+00:00"')],
  ])('reads the same with %s', async (_, text) => {
    expect(await parseProgressFile(createPickedFile(text))).toEqual(progress);
  });

  test.each([
    ['incomplete', createPickedFile(validText.slice(0, -40))],
    ['incomplete', createPickedFile('')],
    ['incomplete', createPickedFile(editFile({ sessions: undefined }))],
    ['foreign', createPickedFile('{"version":1,"sessions":[]}')],
    ['foreign', createPickedFile('null')],
    ['foreign', createPickedFile('date;points\n2026-01-01;80')],
    ['newer', createPickedFile(editFile({ version: 2, sessions: 'packed' }))],
    ['incomplete', createPickedFile(editFile({ endlessBests: { 'logic:standard': -1 } }))],
    ['incomplete', createPickedFile(editFile({ carryover: overflowingCarryover }))],
    ['encoding', createPickedFile(Buffer.from(`\uFEFF${validText}`, 'utf16le').toString())],
    ['encoding', createPickedFile(Buffer.from(validText, 'utf16le').swap16().toString())],
    ['tooLarge', { ...createPickedFile(validText), size: 50_000_001 }],
    ['unreadable', { size: 10, text: () => Promise.reject(new Error('Gone')) }],
  ])('is rejected as %s', async (reason, file) => {
    await expect(parseProgressFile(file)).rejects.toMatchObject({ reason });
  });

  test.each([
    ['id', ''],
    ['id', 'a","b'],
    ['id', 'x'.repeat(37)],
    ['id', sessions[0].id],
    ['categoryId', 'chess'],
    ['level', 11],
    ['level', '1'],
    ['correct', 11],
    ['correct', -1],
    ['total', 0],
    ['total', 5000],
    ['accuracy', 1],
    ['points', 99_999],
    ['avgReactionMs', -5],
    ['measure', 1e300],
    ['startedAt', '2030-01-01T00:00:00.000Z'],
    ['endedAt', '2026-02-30T10:00:00.000Z'],
    ['endedAt', '9999-12-31T23:00:00.000Z'],
    ['date', '2025-01-01'],
    ['relaxed', undefined],
    ['orderOffsetMs', -1],
  ])('is rejected, naming the position, when a session has the %s %j', async (field, value) => {
    const text = editFile({ sessions: [sessions[0], { ...sessions[1], [field]: value }] });
    await expect(parseProgressFile(createPickedFile(text))).rejects.toMatchObject({
      reason: 'badSession',
      details: { position: 2, field },
    });
  });

  test.each(['[', '{"a":', '[],', '0,'])(
    'of millions of %s is rejected before it is parsed',
    async (token) => {
      const file = createPickedFile(validText.replace('"sessions":[', `$&${token.repeat(4e6)}`));
      // A failed parse would give the reason "incomplete".
      await expect(parseProgressFile(file)).rejects.toMatchObject({ reason: 'foreign' });
    },
  );
});
