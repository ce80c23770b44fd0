import * as v from 'valibot';

import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import { EMPTY_HEAD } from './history-head';
import { achievementsSchema, dateSchema, levelRefFields, levelsSchema } from './schemas';
import type { VersionedStorage } from './versioned-storage';

/** Raise it when `applySessions` changes its results, so that stored summaries are rebuilt. */
const RULES_VERSION = 2;

// Validating ten years of entries would slow every launch, and the checksum already detects damage.
const largeSchema = v.instance(Object);
const ratingSchema = v.object({
  points: largeSchema,
  evidence: v.number(),
  placementIndex: v.nullable(v.number()),
});

/** The fields of `PlayerRecords`, by record name. A stored record that lacks one is rebuilt. */
const SUMMARY_FIELDS: Record<string, v.ObjectEntries> = {
  progress: {
    levels: levelsSchema,
    ratings: v.record(v.string(), ratingSchema),
    lastPlayed: v.nullable(v.object(levelRefFields)),
  },
  dailyPoints: { dailyPoints: largeSchema },
  achievements: { achievements: achievementsSchema, achievementDates: v.record(v.string(), dateSchema) },
};

export const SUMMARY_NAMES = Object.keys(SUMMARY_FIELDS);

const SUMMARY_TYPES = SUMMARY_NAMES.map((name) => ({
  name,
  schema: v.object({
    rulesVersion: v.optional(v.number()),
    revision: v.string(),
    fields: v.object(SUMMARY_FIELDS[name]),
  }),
}));

/** Stores the records derived from the history, so that launch needn't replay it. */
export class SummaryCache {
  /** The revision of each summary. Undefined until they have been read. */
  private revisions: string[] | undefined;

  constructor(private readonly storage: VersionedStorage) {}

  hasRevision(revision: string): boolean {
    return this.revisions?.every((stored) => stored === revision) ?? false;
  }

  /** Returns every valid field, whatever its revision. */
  async read(): Promise<PlayerRecords> {
    const summaries = await Promise.all(SUMMARY_TYPES.map((type) => this.storage.readRecord(type)));
    this.revisions = summaries.map(({ data }) =>
      data?.rulesVersion === RULES_VERSION ? data.revision : EMPTY_HEAD.revision,
    );
    return summaries.reduce((records, { data }) => ({ ...records, ...data?.fields }), NO_RECORDS);
  }

  async write(revision: string, records: PlayerRecords): Promise<void> {
    if (!this.revisions) await this.read();
    if (this.hasRevision(revision)) return;
    for (const type of SUMMARY_TYPES) {
      const entries = Object.entries(records).filter(([field]) => field in SUMMARY_FIELDS[type.name]);
      const summary = { rulesVersion: RULES_VERSION, revision, fields: Object.fromEntries(entries) };
      this.storage.writeRecord(type, summary, { isDeferred: true });
    }
    this.revisions = [revision];
  }

  clear(): void {
    for (const name of SUMMARY_NAMES) this.storage.enqueueWrite({ name, text: null });
    this.revisions = [EMPTY_HEAD.revision];
  }
}
