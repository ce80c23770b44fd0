import type { Phone } from './phone';
import { BLUNDERS } from './players';
import { begin, hearVerdict, playSession } from './players/player';

/** Visits every screen and stage in whatever language is on, and stops at each for `inspect`. */
export async function tour(phone: Phone, inspect: (screen: string) => Promise<void>) {
  const { page } = phone;
  const tab = (place: number) => phone.tap(page.getByRole('tab').nth(place));
  async function press(testId: string) {
    await phone.sees(phone.id(testId));
    await phone.tap(phone.id(testId).first());
  }
  async function stop(screen: string, settleMs = 300) {
    await phone.wait(settleMs);
    await inspect(screen);
  }
  async function peek(testId: string) {
    await press(testId);
    await stop(testId);
    await press('back');
  }
  async function tabs(player: string) {
    for (const [place, screen] of ['home', 'progress', 'achievements', 'settings'].entries()) {
      await tab(place);
      await stop(`${player} ${screen}`);
    }
  }

  for (const address of ['/nowhere', '/result', '/play/speed/1', '/trend/speed', '/paywall?store=offline']) {
    await phone.open(address);
    await stop(address);
  }

  await phone.open('/?store=pending');
  await tabs('new');
  await peek('language');
  await peek('licences');
  await press('reset');
  await stop('reset');
  await press('cancel');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('import')]);
  await chooser.setFiles(`${__dirname}/../test/fixtures/export-v1.json`);
  await phone.sees(phone.id('cancel'));
  await stop('import');
  await press('cancel');
  await tab(0);
  await peek('tile-logic');
  await tab(3);
  await press('premium');
  await stop('paywall', 1000);
  await press('buy');
  await stop('paywall waiting', 1000);

  await phone.open('/?sample=200&seed=1');
  await tabs('seasoned');
  await tab(1);
  for (const game of ['memory', 'speed', 'flexibility']) await peek(`best-${game}`);
  await tab(0);

  for (const [game, blunder] of Object.entries(BLUNDERS)) {
    await press(`tile-${game}`);
    await stop(`${game} levels`);
    await press('how-to-play');
    await stop(`${game} lesson`);
    if (await phone.id('begin-example').count()) await press('begin-example');
    await blunder(phone);
    await hearVerdict(phone);
    await stop(`${game} lesson explained`);
    await press('back');

    await press('practice');
    await begin(phone);
    await stop(`${game} stage`, game === 'speed' ? 200 : 1100);
    await blunder(phone);
    await phone.sees(phone.id('verdict'));
    await stop(`${game} verdict`, 100);
    await hearVerdict(phone);
    if (await phone.id('solution').count()) await stop(`${game} explained`);
    await press('finish');
    if (game === 'memory') await stop('practice summary');
    await press('to-category');
    await press('back');
  }

  await phone.open('/play/logic/10?from=circuit&seed=1');
  await stop('countdown');
  await phone.pause();
  await stop('pause');
  await page.keyboard.press('Escape');
  await playSession(phone, BLUNDERS.logic);
  await stop('result', 1500);
  await peek('review');
  await phone.open('/circuit');
  await stop('circuit');
}
