import { PLAYERS } from '../test/players';
import { playSession, playTrial, startRun, waitForVerdict } from '../test/players/session';
import type { BrowserDriver } from './browser-driver';

const TAB_NAMES = ['home', 'progress', 'achievements', 'settings'];
const EXPORT_PATH = `${__dirname}/../test/fixtures/export-v1.json`;

/** Navigates by test id, so it works in any language, and calls `onScreen` with the name of each screen. */
export class ScreenWalker {
  constructor(
    readonly driver: BrowserDriver,
    private readonly onScreen: (screenName: string) => Promise<void>,
  ) {}

  async inspectScreen(screenName: string, animationMs = 0) {
    await this.driver.advanceTime(animationMs);
    await this.onScreen(screenName);
  }

  async pressAndInspect(testId: string, screenName: string, animationMs = 0) {
    await this.driver.pressControl(testId);
    await this.inspectScreen(screenName, animationMs);
  }

  async inspectLinkedScreen(testId: string) {
    await this.pressAndInspect(testId, testId);
    await this.driver.pressControl('back');
  }

  async inspectTabs() {
    for (const [index, tabName] of TAB_NAMES.entries()) {
      await this.driver.selectTab(index);
      await this.inspectScreen(tabName, 300);
    }
  }
}

async function visitNewPlayerScreens(walker: ScreenWalker) {
  const { driver } = walker;
  for (const url of ['/nowhere', '/result', '/play/speed/1', '/trend/speed', '/paywall?store=offline']) {
    await driver.loadUrl(url);
    await walker.inspectScreen(url, 300);
  }

  await driver.loadUrl('/');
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
  await walker.inspectScreen('import dialog', 300);
  await driver.pressControl('cancel');

  await walker.pressAndInspect('premium', 'paywall', 700);
  await walker.pressAndInspect('buy', 'pending purchase', 700);
}

async function visitHistoryScreens(walker: ScreenWalker) {
  const { driver } = walker;
  await driver.loadUrl('/?sample=200');
  await walker.inspectTabs();
  await driver.loadUrl('/progress');
  for (const categoryId of ['memory', 'speed', 'flexibility']) {
    await walker.inspectLinkedScreen(`best-${categoryId}`);
  }
  await driver.loadUrl('/circuit');
  await walker.inspectScreen('circuit', 300);
}

async function visitSessionScreens(walker: ScreenWalker) {
  const { driver } = walker;
  await driver.loadUrl('/play/logic/10?from=circuit&sample=200&seed=1');
  await walker.inspectScreen('countdown', 300);
  await driver.pauseRun();
  await walker.inspectScreen('pause');
  await driver.pressControl('resume');
  await playSession(driver, { answerTrial: PLAYERS.logic.guessAnswer });
  await walker.inspectScreen('failed result');
  await walker.inspectLinkedScreen('review');

  // Attention's player reads no text, so it can pass in any language.
  await driver.loadUrl('/play/attention/1?seed=1');
  await playSession(driver, PLAYERS.attention, 1);
  await walker.inspectScreen('passed result');

  await driver.loadUrl('/endless/attention?seed=1');
  await startRun(driver);
  await playTrial(driver, PLAYERS.attention);
  await walker.inspectScreen('endless', 200);
  for (let missCount = 0; missCount < 3; missCount += 1) await playTrial(driver, PLAYERS.attention, false);
  await walker.inspectScreen('endless summary', 1500);
}

/** Starts and ends on the game's Category screen. */
export async function visitStages(walker: ScreenWalker, categoryId: string) {
  const { driver } = walker;
  const player = PLAYERS[categoryId];
  await walker.pressAndInspect('how-to-play', `${categoryId} example`);
  if (await driver.isVisible('begin-example')) await driver.pressControl('begin-example');
  await player.guessAnswer(driver);
  await waitForVerdict(driver);
  await walker.inspectScreen(`${categoryId} example explanation`, 300);
  await driver.pressControl('back');

  await driver.pressControl('practice');
  await startRun(driver);
  await walker.inspectScreen(`${categoryId} stage`, categoryId === 'flexibility' ? 1100 : 200);
  await player.guessAnswer(driver);
  await driver.waitForElements('verdict');
  await walker.inspectScreen(`${categoryId} verdict`, 100);
  await waitForVerdict(driver);
  if (await driver.isVisible('solution')) await walker.inspectScreen(`${categoryId} explanation`, 300);
  await driver.pressControl('finish');
  if (categoryId === 'memory') await walker.inspectScreen('practice summary');
  await driver.pressControl('to-category');
}

async function visitGames(walker: ScreenWalker, categoryIds: string[]) {
  await walker.driver.loadUrl('/?sample=200&seed=1');
  for (const categoryId of categoryIds) {
    await walker.pressAndInspect(`tile-${categoryId}`, `${categoryId} levels`);
    await visitStages(walker, categoryId);
    await walker.driver.pressControl('back');
  }
}

/** Together, the groups cover every screen and stage. They take about equally long, to balance the workers. */
export const SCREEN_GROUPS = {
  'the first four games': (walker: ScreenWalker) => visitGames(walker, Object.keys(PLAYERS).slice(0, 4)),
  'the last four games': (walker: ScreenWalker) => visitGames(walker, Object.keys(PLAYERS).slice(4)),
  'session screens': visitSessionScreens,
  'screens with history': visitHistoryScreens,
  'new player screens': visitNewPlayerScreens,
};
