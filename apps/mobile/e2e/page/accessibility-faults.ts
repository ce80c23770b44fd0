import type { AxeResults, RunOptions } from 'axe-core';

import { advanceTime } from './clock';
import { waitForRoot } from './window';

/** The caller injects `axe.source`. */
declare const axe: typeof import('axe-core');

/** Waits for `colorScheme` to render, and lists axe's serious and critical violations. */
export async function findAccessibilityFaults(colorScheme: string, options: RunOptions): Promise<string[]> {
  await waitForRoot(({ style }) => style.colorScheme === colorScheme);
  let isSettled = false;
  const scan: Promise<AxeResults> = axe
    .run({ ...options, preload: false, resultTypes: ['violations'], selectors: false })
    .finally(() => (isSettled = true));
  // axe yields through timers.
  while (!isSettled) await advanceTime(0);
  return (await scan).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}
