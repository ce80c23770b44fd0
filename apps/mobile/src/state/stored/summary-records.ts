import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import { ACHIEVEMENT_IDS } from '@/rules/achievements';
import type { DailyPoints } from '@/rules/daily-points';

import { EMPTY_SUMMARY, summaryAfter, withEarlierGains, type HistorySummary } from '../summary';
import { countSchema, levelRefFields } from './fields';
import { dropUnlistedPages, stampSchema, type HistoryHead, type Stamp } from './history-head';
import { readAllSessions, type OnHeadway } from './history-reading';
import { fromRow } from './session-rows';
import { orFault, StorageFault, type RecordType, type Shelf } from './shelf';

type Part = Partial<HistorySummary> & { stamp: Stamp };

const levelsSchema = v.record(
  v.string(),
  v.object({
    ...levelRefFields,
    bestAccuracy: v.pipe(countSchema, v.maxValue(100)),
    bestPoints: countSchema,
    plays: countSchema,
    lastPlayedAt: v.string(),
    fastestPassMs: v.optional(
      v.object({ standard: v.nullable(v.number()), relaxed: v.nullable(v.number()) }),
      { standard: null, relaxed: null },
    ),
    consecutiveFailures: v.optional(countSchema, 0),
  }),
);

// One pass and no copy: `v.record` over ten years of days would slow every launch.
const dailyPointsSchema = v.custom<DailyPoints>(
  (days) => typeof days === 'object' && days !== null && Object.values(days).every(Number.isSafeInteger),
);

function partType(
  name: string,
  fields: { [Field in keyof HistorySummary]?: v.GenericSchema<unknown, HistorySummary[Field]> },
): RecordType<Part> & { fields: (keyof HistorySummary)[] } {
  const schema = v.object({ stamp: stampSchema, ...(fields as object) });
  return { name, version: 1, schema, fields: Object.keys(fields) as (keyof HistorySummary)[] };
}

const PARTS = [
  partType('progress', {
    levels: levelsSchema,
    daybreak: v.nullable(v.object({ date: v.string(), levels: levelsSchema })),
    lastPlayed: v.nullable(v.object(levelRefFields)),
  }),
  partType('dailyPoints', { dailyPoints: dailyPointsSchema }),
  partType('achievements', {
    achievements: v.record(v.picklist(ACHIEVEMENT_IDS), v.pipe(v.string(), v.isoTimestamp())),
  }),
];

/** The usual way, which reads no page. Null unless the parts agree and the head holds all that they lack. */
function caughtUp(parts: Part[], { stamp, recent }: HistoryHead): HistorySummary | null {
  if (parts.length < PARTS.length) return null;
  const { count } = parts[0].stamp;
  const behind = stamp.count - count;
  const agree = parts.every((part) => shallowEqual(part.stamp, { ...stamp, count }));
  if (!agree || behind < 0 || behind > recent.length) return null;
  const stored = parts.reduce((all, { stamp: _, ...fields }) => ({ ...all, ...fields }), EMPTY_SUMMARY);
  return summaryAfter(stored, recent.slice(recent.length - behind).map(fromRow));
}

/**
 * The summary of a history, and a function that stores it.
 * A part that could not be read, or is of a newer version, is worked out afresh and never written.
 */
export async function readSummary(
  shelf: Shelf,
  head: HistoryHead,
  onHeadway?: OnHeadway,
): Promise<{ summary: HistorySummary; store(): Promise<void> }> {
  const { stamp } = head;
  const found = await Promise.all(PARTS.map((type) => orFault(shelf.read(type))));
  const sinceReset = found.filter(
    (part): part is Part =>
      part !== null && !(part instanceof StorageFault) && part.stamp.resetAt >= stamp.resetAt,
  );
  const quick = caughtUp(sinceReset, head);
  const summary =
    quick ??
    sinceReset.reduce(
      withEarlierGains,
      summaryAfter(EMPTY_SUMMARY, await readAllSessions(shelf, head, onHeadway)),
    );

  async function store(): Promise<void> {
    // First, so that a kill part-way leaves old stamps and the next launch finishes the job.
    if (!quick) await dropUnlistedPages(shelf);
    for (const [index, type] of PARTS.entries()) {
      const part = found[index];
      if (part instanceof StorageFault || shallowEqual(part?.stamp, stamp)) continue;
      const fields = Object.fromEntries(type.fields.map((field) => [field, summary[field]]));
      await shelf.write(type, { stamp, ...fields });
    }
    const fault = found.find((part) => part instanceof StorageFault);
    if (fault) throw fault;
  }
  return { summary, store };
}
