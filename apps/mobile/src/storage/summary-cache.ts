import * as v from 'valibot';

import { CATEGORY_IDS } from '@/rules/categories';
import type { DailyPoints } from '@/rules/daily-points';
import type { RatingPoint } from '@/rules/rating';
import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import { EMPTY_HEAD } from './history-head';
import { achievementsSchema, countSchema, levelRefFields, levelsSchema } from './schemas';
import { StoredRecord, type RecordType } from './stored-record';
import type { TextStorage } from './text-storage';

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

interface Summary {
  revision: string;
  fields: Partial<PlayerRecords>;
}

const SUMMARY_TYPES = SUMMARY_NAMES.map((name): RecordType<Summary> => {
  const fields = v.object(SUMMARY_FIELDS[name] as v.ObjectEntries);
  return { name, schema: v.object({ revision: v.string(), fields }), kind: 'cache' };
});

/** Stores the records derived from the history, so that launch needn't replay it. */
export class SummaryCache {
  private summaries: StoredRecord<Summary>[] | undefined;

  constructor(private readonly storage: TextStorage) {}

  /** Returns every valid field. `revision` is absent unless all fields are valid and from the same revision. */
  async read(): Promise<{ revision?: string; records: PlayerRecords }> {
    const parts = (await this.getSummaries()).map(({ data }) => data);
    const records = parts.reduce((merged, part) => ({ ...merged, ...part?.fields }), NO_RECORDS);
    const revision = parts[0]?.revision;
    return parts.every((part) => part?.revision === revision) ? { revision, records } : { records };
  }

  async write(revision: string, records: PlayerRecords): Promise<void> {
    for (const summary of await this.getSummaries()) {
      if (revision === summary.data?.revision || revision === EMPTY_HEAD.revision) continue;
      const entries = Object.entries(records).filter(([field]) => field in SUMMARY_FIELDS[summary.type.name]);
      await summary.write({ revision, fields: Object.fromEntries(entries) });
    }
  }

  async clear(): Promise<void> {
    this.summaries = SUMMARY_TYPES.map((type) => new StoredRecord(this.storage, type));
    await this.storage.removeByPrefix(SUMMARY_NAMES);
  }

  private async getSummaries(): Promise<StoredRecord<Summary>[]> {
    this.summaries ??= await Promise.all(SUMMARY_TYPES.map((type) => StoredRecord.read(this.storage, type)));
    return this.summaries;
  }
}
