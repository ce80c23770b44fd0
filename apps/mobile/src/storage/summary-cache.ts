import * as v from 'valibot';

import { CATEGORY_IDS } from '@/rules/categories';
import type { DailyPoints } from '@/rules/daily-points';
import type { RatingPoint } from '@/rules/rating';
import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import { EMPTY_HEAD } from './history-records';
import { achievementsSchema, countSchema, levelRefFields, levelsSchema } from './schemas';
import type { RecordType, VersionedStorage } from './versioned-storage';

// One pass and no copy: `v.record` over ten years of days would slow every launch.
const dailyPointsSchema = v.custom<DailyPoints>(
  (days) => typeof days === 'object' && days !== null && Object.values(days).every(Number.isSafeInteger),
);

// Likewise for about a thousand rating points.
const ratingPointsSchema = v.custom<RatingPoint[]>(
  (points) =>
    Array.isArray(points) &&
    points.every((point) => Array.isArray(point) && point.length === 3 && point.every(Number.isFinite)),
);

const ratingsSchema = v.record(
  v.picklist(CATEGORY_IDS),
  v.object({ points: ratingPointsSchema, evidence: v.number(), placementIndex: v.nullable(countSchema) }),
);

type FieldSchemas = { [Field in keyof PlayerRecords]?: v.GenericSchema<unknown, PlayerRecords[Field]> };

/** The fields of `PlayerRecords`, by record name. A stored record that lacks one is rebuilt. */
const SUMMARY_FIELDS: Record<string, FieldSchemas> = {
  progress: {
    levels: levelsSchema,
    ratings: ratingsSchema,
    lastPlayed: v.nullable(v.object(levelRefFields)),
  },
  dailyPoints: { dailyPoints: dailyPointsSchema },
  achievements: {
    achievements: achievementsSchema,
    achievementDates: v.record(v.string(), v.pipe(v.string(), v.isoDate())),
  },
};

export const SUMMARY_NAMES = Object.keys(SUMMARY_FIELDS);

function getSummaryRecord(name: string): RecordType<{ revision: string; fields: Partial<PlayerRecords> }> {
  const fields = v.object(SUMMARY_FIELDS[name] as v.ObjectEntries);
  return { name, schema: v.object({ revision: v.string(), fields }), kind: 'cache' };
}

/** Stores the records derived from the history, so that launch needn't replay it. */
export class SummaryCache {
  private storedRevision: string | null = null;

  constructor(private readonly storage: VersionedStorage) {}

  /** Returns every valid field. `revision` is null unless all fields are valid and from the same revision. */
  async read(): Promise<{ revision: string | null; records: PlayerRecords }> {
    const parts = await Promise.all(SUMMARY_NAMES.map((name) => this.storage.read(getSummaryRecord(name))));
    const revision = parts[0]?.revision ?? null;
    this.storedRevision = parts.every((part) => part?.revision === revision) ? revision : null;
    const records = parts.reduce((merged, part) => ({ ...merged, ...part?.fields }), NO_RECORDS);
    return { revision: this.storedRevision, records };
  }

  async write(revision: string, records: PlayerRecords): Promise<void> {
    if (revision === this.storedRevision || revision === EMPTY_HEAD.revision) return;
    for (const name of SUMMARY_NAMES) {
      const entries = Object.entries(records).filter(([field]) => field in SUMMARY_FIELDS[name]);
      await this.storage.write(getSummaryRecord(name), { revision, fields: Object.fromEntries(entries) });
    }
    this.storedRevision = revision;
  }

  async clear(): Promise<void> {
    this.storedRevision = null;
    await this.storage.removeByPrefix(SUMMARY_NAMES);
  }
}
