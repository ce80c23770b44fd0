import { observeCommits } from '../../../test/render-counts';

import { CATEGORY_IDS, type CategoryId } from '@/rules/categories';

import { launchApp } from '../../../test/driver/app-driver';
import { readHosts } from '../../../test/driver/host-tree';
import { PLAYERS } from '../../../test/players';
import { playTrial, startRun } from '../../../test/players/session';

const MAX_VERDICT_RENDERS = 10;
/** The second commit holds the stage's marks, its solution and the trial bar. */
const MAX_MARK_RENDERS: Record<CategoryId, number> = {
  memory: 150,
  logic: 25,
  attention: 45,
  speed: 30,
  numeric: 55,
  language: 37,
  patterns: 90,
  flexibility: 40,
};

test.each(CATEGORY_IDS)('a verdict in %s level 10 stays within its render budget', async (categoryId) => {
  const app = await launchApp({ route: `/play/${categoryId}/10`, premium: true, sessions: 80 });
  await startRun(app);
  for (const isCorrect of [true, false]) {
    const renderCounts: number[] = [];
    await observeCommits(
      () => playTrial(app, PLAYERS[categoryId], isCorrect),
      (renderCount) => readHosts('verdict').length > 0 && renderCounts.push(renderCount),
    );
    expect(renderCounts).toHaveLength(2);
    expect(renderCounts[0]).toBeLessThanOrEqual(MAX_VERDICT_RENDERS);
    expect(renderCounts[1]).toBeLessThanOrEqual(MAX_MARK_RENDERS[categoryId]);
  }
});
