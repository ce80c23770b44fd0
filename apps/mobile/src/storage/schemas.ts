import * as v from 'valibot';

import { ACHIEVEMENT_IDS } from '@/rules/achievements';
import { CATEGORY_IDS, LEVEL_NUMBERS } from '@/rules/categories';
import { CIRCUIT_ROLES } from '@/rules/circuit-planner';
import { ENDLESS_KEYS } from '@/rules/endless-bests';
import { levelKey } from '@/rules/levels';

/** The maximum keeps sums exact: a rounded sum could make a stored record invalid. */
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1e15));

/** `Date.parse` alone would read 30 February as 2 March. */
export function startsWithValidDate(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

export const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(startsWithValidDate));

export const levelRefFields = { categoryId: v.picklist(CATEGORY_IDS), level: v.picklist(LEVEL_NUMBERS) };

const accuracySchema = v.pipe(countSchema, v.maxValue(100));

const levelProgressSchema = v.object({
  ...levelRefFields,
  bestAccuracy: accuracySchema,
  bestPoints: countSchema,
  plays: countSchema,
  lastPlayedAt: v.pipe(v.string(), v.isoTimestamp()),
  fastestPassMs: v.object({ standard: v.nullable(v.number()), relaxed: v.nullable(v.number()) }),
  consecutiveFailures: countSchema,
});

export const levelsSchema = v.pipe(
  v.record(v.string(), levelProgressSchema),
  v.check((levels) => Object.entries(levels).every(([key, level]) => key === levelKey(level))),
);

export const achievementsSchema = v.record(v.picklist(ACHIEVEMENT_IDS), v.pipe(v.string(), v.isoTimestamp()));

export const carryoverSchema = v.object({
  levels: levelsSchema,
  dailyPoints: v.record(dateSchema, countSchema),
  achievements: achievementsSchema,
});

export const endlessBestsSchema = v.record(v.picklist(ENDLESS_KEYS), countSchema);

const circuitStepSchema = v.object({
  ...levelRefFields,
  role: v.picklist(CIRCUIT_ROLES),
  previousBest: v.nullable(accuracySchema),
  accuracy: v.nullable(accuracySchema),
});

export const circuitSchema = v.nullable(
  v.object({
    date: dateSchema,
    isPremium: v.boolean(),
    isSwapUsed: v.boolean(),
    steps: v.pipe(v.array(circuitStepSchema), v.length(CIRCUIT_ROLES.length)),
  }),
);

export const recentWordsSchema = v.array(v.string());

export const entitlementSchema = v.object({
  premium: v.boolean(),
  productId: v.string(),
  purchasedAt: v.nullable(v.string()),
  /** When the store last confirmed the purchase or its refund. */
  lastVerifiedAt: v.nullable(v.string()),
});

export const settingsSchema = v.object({
  language: v.string(),
  appearance: v.picklist(['system', 'light', 'dark']),
  sound: v.boolean(),
  haptics: v.boolean(),
  relaxed: v.boolean(),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
