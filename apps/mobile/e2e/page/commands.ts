// Runs in the page before the app. Polling here costs much less than polling from Node.
import type { CategoryId } from '../../src/rules/categories';
import { ScreenDriver, type ElementQuery } from '../../test/driver/screen-driver';
import { PLAYERS } from '../../test/players';
import { playSession, playTrial, startRun, waitForVerdict } from '../../test/players/session';
import { findAccessibilityFaults } from './accessibility-faults';
import { advanceTime, stopClock } from './clock';
import { describeElements, scrollToElement } from './elements';
import { findFoldFaults } from './fold-faults';
import { findLayoutFaults } from './layout-faults';
import { openRoute, setDeviceLanguage, waitForLayout } from './window';

class PageDriver extends ScreenDriver {
  advanceTime = advanceTime;

  async readElements(query: ElementQuery) {
    return describeElements(query);
  }

  tap(testId: string) {
    return window.clickMouse(scrollToElement(testId));
  }
}

const driver = new PageDriver();

/** Switches to each of `languageCodes`, and lists the screen's faults. `inView` has the test ids that must need no scrolling. */
async function findFaultsByLanguage(
  languageCodes: readonly string[],
  inView: string[],
  coveredIds?: string[],
): Promise<string[]> {
  const faults = [];
  for (const languageCode of languageCodes) {
    await setDeviceLanguage(languageCode);
    faults.push(
      ...[...findFoldFaults(inView), ...findLayoutFaults(coveredIds)].map(
        (fault) => `${languageCode}, ${fault}`,
      ),
    );
  }
  return faults;
}

const pageCommands = {
  stopClock,
  advanceTime,
  setDeviceLanguage,
  waitForLayout,
  openRoute,
  findAccessibilityFaults,
  findFaultsByLanguage,
  findFoldFaults,
  findLayoutFaults,
  pressControl: (testId: string) => driver.pressControl(testId),
  startRun: () => startRun(driver),
  waitForVerdict: () => waitForVerdict(driver),
  answerTrial: (categoryId: CategoryId, isCorrect: boolean) =>
    PLAYERS[categoryId].answerTrial(driver, isCorrect),
  guessAnswer: (categoryId: CategoryId) => PLAYERS[categoryId].guessAnswer(driver),
  playTrial: (categoryId: CategoryId, isCorrect?: boolean) =>
    playTrial(driver, PLAYERS[categoryId], isCorrect),
  playSession: (categoryId: CategoryId, missCount?: number) =>
    playSession(driver, PLAYERS[categoryId], missCount),
};

export type PageCommands = typeof pageCommands;

declare global {
  interface Window {
    pageCommands: PageCommands;
    /** Exposed by Node, so that a tap passes through Chromium's input pipeline. */
    clickMouse(point: { x: number; y: number }): Promise<void>;
  }
}

window.pageCommands = pageCommands;
