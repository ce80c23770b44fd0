import { CATEGORY_IDS, type CategoryId } from '../src/rules/categories';
import type { ScreenWalker } from './screen-walker';

const EXPORT_PATH = `${__dirname}/../test/fixtures/export-v1.json`;
const RESULT_OPTIONS = { animationMs: 1500, inView: ['review', 'main-action'] };

async function visitNewPlayerScreens(walker: ScreenWalker) {
  const { driver } = walker;
  await driver.loadUrl('/nowhere?store=offline&seed=1');
  for (const path of ['/nowhere', '/result', '/play/speed/1', '/trend/speed', '/paywall']) {
    await walker.inspectRoute(path);
  }
  await driver.pressControl('try-patterns');
  await walker.inspectScreen('locked example', { inView: ['example', 'unlock'] });

  await driver.run('openRoute', '/');
  await walker.inspectLinkedScreen('tile-logic');
  await walker.inspectLinkedScreen('tile-speed');
  await walker.inspectTabs();

  // A page load unmounts the other tabs, which would render again for each language.
  await driver.loadUrl('/settings?store=pending');
  await walker.inspectLinkedScreen('language');
  await walker.inspectLinkedScreen('privacy');
  await walker.inspectLinkedScreen('licences');

  await walker.pressAndInspect('reset', 'reset dialog');
  await driver.pressControl('cancel');

  await driver.selectImportFile(EXPORT_PATH);
  await driver.waitForElements('cancel');
  await walker.inspectScreen('import dialog');
  await driver.pressControl('cancel');

  await walker.pressAndInspect('premium', 'paywall');
  await walker.pressAndInspect('buy', 'pending purchase');
}

async function visitHistoryScreens(walker: ScreenWalker) {
  const { driver } = walker;
  await driver.loadUrl('/?sample=200&seed=1');
  for (const path of ['/trend/memory', '/trend/speed', '/trend/flexibility', '/circuit']) {
    await walker.inspectRoute(path);
  }
  await driver.run('openRoute', '/');
  await walker.inspectTabs();
}

/** Plays the open level in English, which the simulated players read. */
async function playLevel({ driver }: ScreenWalker, missCount: number) {
  await driver.run('setDeviceLanguage', 'en');
  const categoryId = await driver.page.evaluate(() => location.pathname.split('/')[2]);
  await driver.run('playSession', categoryId, missCount);
}

async function visitSessionScreens(walker: ScreenWalker) {
  const { driver } = walker;
  await driver.loadUrl('/play/logic/10?from=circuit&sample=200&seed=1');
  await walker.inspectScreen('countdown', { inView: ['countdown'] });
  await driver.run('setDeviceLanguage', 'en');
  await driver.run('answerTrial', 'logic', false);
  await driver.waitForElements('solution');
  await walker.inspectScreen('explanation', { inView: ['next'] });
  await driver.pauseRun();
  await walker.inspectScreen('pause', { inView: ['resume', 'restart', 'quit'] });
  await driver.pressControl('restart');
  await playLevel(walker, 5);
  await walker.inspectScreen('failed circuit step', { inView: ['review', 'onward'] });
  await walker.inspectLinkedScreen('review');

  // Time-outs on a passed level give Result the most buttons.
  await driver.run('openRoute', '/play/numeric/9');
  await driver.advanceTime(600_000);
  await driver.waitForElements('tip');
  await walker.inspectScreen('timed-out result', RESULT_OPTIONS);

  await walker.inspectRoute('/endless/attention');
  await driver.run('startRun');
  await driver.run('playTrial', 'attention');
  await walker.inspectScreen('endless', { inView: ['lives'] });
  for (let missCount = 0; missCount < 3; missCount += 1) await driver.run('playTrial', 'attention', false);
  await driver.waitForElements('to-category');
  await walker.inspectScreen('endless summary', { animationMs: 1500 });

  await driver.run('openRoute', '/circuit');
  await driver.pressControl('onward');
  for (let stepIndex = 0; !(await driver.isVisible('trophy')); stepIndex += 1) {
    await playLevel(walker, 0);
    if (stepIndex === 0) await walker.inspectScreen('perfect result', { inView: ['onward'] });
    await driver.pressControl('onward');
  }
  await walker.inspectScreen('finished circuit', { animationMs: 1500, inView: ['trophy'] });
  await walker.inspectRoute('/');
}

async function visitPassedResults(walker: ScreenWalker) {
  const { driver } = walker;
  const milestoneUrls = {
    'new rank': '/play/attention/2?sample=3&seed=1',
    'finished game': '/play/attention/10?sample=74&seed=1',
    '80th level': '/play/flexibility/10?sample=79&seed=1',
  };
  for (const [milestoneName, url] of Object.entries(milestoneUrls)) {
    await driver.loadUrl(url);
    await playLevel(walker, 1);
    await driver.waitForElements('milestone');
    await walker.inspectScreen(milestoneName, RESULT_OPTIONS);
    await driver.page.evaluate(() => localStorage.clear());
  }
}

export async function visitStages(walker: ScreenWalker, categoryId: CategoryId) {
  const { driver } = walker;
  const dealingMs = categoryId === 'flexibility' ? 1100 : 200;
  await driver.run('openRoute', `/how-to-play/${categoryId}`);
  await driver.waitForElements('start');
  if (await driver.isVisible('begin-example')) {
    await walker.inspectScreen(`${categoryId} rule`, { inView: ['begin-example', 'start'] });
    await driver.pressControl('begin-example');
  }
  await walker.inspectScreen(`${categoryId} example`, {
    animationMs: dealingMs,
    inView: ['example', 'start'],
  });
  await driver.run('guessAnswer', categoryId);
  await driver.run('waitForVerdict');
  await walker.inspectScreen(`${categoryId} example explanation`, { inView: ['next', 'start'] });

  await driver.run('openRoute', `/practice/${categoryId}`);
  if (categoryId === 'memory') await walker.inspectScreen('practice countdown', { inView: ['countdown'] });
  await driver.run('startRun');
  await walker.inspectScreen(`${categoryId} stage`, { animationMs: dealingMs });
  if (await driver.isVisible('hint')) {
    await driver.waitUntil(async () => !(await driver.readElements('hint'))[0].isDisabled, 500);
    await driver.tap('hint');
    await walker.inspectScreen(`${categoryId} hint`);
  }
  await driver.run('guessAnswer', categoryId);
  await driver.waitForElements('verdict');
  await walker.inspectScreen(`${categoryId} verdict`, { animationMs: 100 });
  await driver.run('waitForVerdict');
  if (await driver.isVisible('solution')) await walker.inspectScreen(`${categoryId} explanation`);
  await driver.pressControl('finish');
  await driver.waitForElements('to-category');
  if (categoryId === 'memory') await walker.inspectScreen('practice summary');
}

async function visitGames(walker: ScreenWalker, categoryIds: CategoryId[]) {
  await walker.driver.loadUrl('/?sample=200&seed=1');
  for (const categoryId of categoryIds) {
    await walker.inspectRoute(`/category/${categoryId}`);
    await visitStages(walker, categoryId);
  }
}

/** Together, the groups cover every screen and stage. The longest come first, to balance the workers. */
export const SCREEN_GROUPS = {
  'the first four games': (walker: ScreenWalker) => visitGames(walker, CATEGORY_IDS.slice(0, 4)),
  'the last four games': (walker: ScreenWalker) => visitGames(walker, CATEGORY_IDS.slice(4)),
  'new player screens': visitNewPlayerScreens,
  'session screens': visitSessionScreens,
  'screens with history': visitHistoryScreens,
  'passed results': visitPassedResults,
};
