import { selectImportFile, SMALL_EXPORT } from './import-file';
import type { Phone } from './phone';
import { BLUNDERS } from './players';
import { begin, hearVerdict, playSession } from './players/player';

const TAB_NAMES = ['home', 'progress', 'achievements', 'settings'];

/** Navigates by test id, so it works in any language, and calls `onScreen` with the name of each screen. */
export class ScreenWalker {
  constructor(
    readonly phone: Phone,
    private readonly onScreen: (screenName: string) => Promise<void>,
  ) {}

  async selectTab(tabName: string) {
    await this.phone.tap(this.phone.page.getByRole('tab').nth(TAB_NAMES.indexOf(tabName)));
  }

  async tapControl(testId: string) {
    await this.phone.sees(this.phone.id(testId));
    await this.phone.tap(this.phone.id(testId).first());
  }

  async inspectScreen(screenName: string, animationMs = 300) {
    await this.phone.wait(animationMs);
    await this.onScreen(screenName);
  }

  async inspectLinkedScreen(testId: string) {
    await this.tapControl(testId);
    await this.inspectScreen(testId);
    await this.tapControl('back');
  }

  async inspectTabs() {
    for (const tabName of TAB_NAMES) {
      await this.selectTab(tabName);
      await this.inspectScreen(tabName);
    }
  }
}

async function visitNewPlayerScreens(walker: ScreenWalker) {
  const { phone } = walker;
  for (const path of ['/nowhere', '/result', '/play/speed/1', '/trend/speed', '/paywall?store=offline']) {
    await phone.open(path);
    await walker.inspectScreen(path);
  }

  await phone.open('/?store=pending');
  await walker.inspectLinkedScreen('tile-logic');
  await walker.inspectTabs();
  await walker.inspectLinkedScreen('language');
  await walker.inspectLinkedScreen('licences');

  await walker.tapControl('reset');
  await walker.inspectScreen('reset dialog');
  await walker.tapControl('cancel');

  await selectImportFile(phone, SMALL_EXPORT);
  await phone.sees(phone.id('cancel'));
  await walker.inspectScreen('import dialog');
  await walker.tapControl('cancel');

  await walker.tapControl('premium');
  await walker.inspectScreen('paywall', 1000);
  await walker.tapControl('buy');
  await walker.inspectScreen('pending purchase', 1000);
}

async function visitHistoryScreens(walker: ScreenWalker) {
  const { phone } = walker;
  await phone.open('/?sample=200');
  await walker.inspectTabs();
  await walker.selectTab('progress');
  for (const categoryId of ['memory', 'speed', 'flexibility']) {
    await walker.inspectLinkedScreen(`best-${categoryId}`);
  }

  await phone.open('/play/logic/10?from=circuit&seed=1');
  await walker.inspectScreen('countdown');
  await phone.pause();
  await walker.inspectScreen('pause');
  await phone.page.keyboard.press('Escape');
  await playSession(phone, BLUNDERS.logic);
  await walker.inspectScreen('result', 1500);
  await walker.inspectLinkedScreen('review');
  await phone.open('/circuit');
  await walker.inspectScreen('circuit');
}

/** Starts and ends on Home. */
export async function visitGame(walker: ScreenWalker, categoryId: string) {
  const { phone } = walker;
  const submitAnyAnswer = BLUNDERS[categoryId];
  await walker.tapControl(`tile-${categoryId}`);
  await walker.inspectScreen(`${categoryId} levels`);

  await walker.tapControl('how-to-play');
  await walker.inspectScreen(`${categoryId} example`);
  if (await phone.id('begin-example').count()) await walker.tapControl('begin-example');
  await submitAnyAnswer(phone);
  await hearVerdict(phone);
  await walker.inspectScreen(`${categoryId} example explanation`);
  await walker.tapControl('back');

  await walker.tapControl('practice');
  await begin(phone);
  await walker.inspectScreen(`${categoryId} stage`, categoryId === 'speed' ? 200 : 1100);
  await submitAnyAnswer(phone);
  await phone.sees(phone.id('verdict'));
  await walker.inspectScreen(`${categoryId} verdict`, 100);
  await hearVerdict(phone);
  if (await phone.id('solution').count()) await walker.inspectScreen(`${categoryId} explanation`);
  await walker.tapControl('finish');
  if (categoryId === 'memory') await walker.inspectScreen('practice summary');
  await walker.tapControl('to-category');
  await walker.tapControl('back');
}

async function visitAllGames(walker: ScreenWalker) {
  await walker.phone.open('/?sample=200&seed=1');
  for (const categoryId of Object.keys(BLUNDERS)) await visitGame(walker, categoryId);
}

/** Together, the groups cover every screen and stage. */
export const SCREEN_GROUPS = {
  'game screens': visitAllGames,
  'screens with history': visitHistoryScreens,
  'new player screens': visitNewPlayerScreens,
};
