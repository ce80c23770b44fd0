import { expect, test } from './fixtures';
import { PLAYERS } from './players';
import { begin, hearVerdict, playSession } from './players/player';

async function tour(phone) {
  for (const tab of ['Progress', 'Achievements', 'Settings', 'Home']) await phone.tab(tab);
  for (const [game, player] of Object.entries(PLAYERS)) {
    await phone.id(`tile-${game}`).click();
    await phone.id('level-1').click();
    await begin(phone);
    await player(phone, true);
    expect(await hearVerdict(phone)).toBe('Correct');
    await phone.pause();
    await phone.button('Quit').click();
    await phone.button('Back').click();
  }
  await phone.id('tile-logic').click();
  await phone.id('level-1').click();
  await playSession(phone, PLAYERS.logic, 1);
  await phone.id('review').click();
  await expect(phone.id('solution')).toHaveCount(1);
}

test("a full run asks for nothing but the app's own files", async ({ phone, context, baseURL }) => {
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(baseURL, '')}`),
  );
  await phone.open('/?sample=80');
  await tour(phone);
  expect(
    requests.filter((request) => !/^GET \/(_expo\/static\/|assets\/|favicon)[^?]*$/.test(request)),
  ).toEqual(['GET /?sample=80']);
});

test('play goes on with the network cut', async ({ phone, context, consoleErrors }) => {
  await phone.open('/?sample=80');
  await context.setOffline(true);
  await tour(phone);
  // A browser fetches sounds on first play and reports that it can't. On a phone they are in the app.
  expect(consoleErrors.splice(0).filter((error) => !error.includes('ERR_INTERNET_DISCONNECTED'))).toEqual([]);
});
