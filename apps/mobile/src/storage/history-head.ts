import * as v from 'valibot';

import { carryoverSchema } from './schemas';
import { rowSchema } from './session-rows';

const headSchema = v.object({
  /** Identifies the content of the history. A summary is valid for one revision. */
  revision: v.string(),
  pages: v.array(v.object({ name: v.string(), latestOrderMs: v.number() })),
  /** The rows that don't fill a page yet. */
  recent: v.array(rowSchema),
  carryover: v.nullable(carryoverSchema),
  /** Name prefixes of the records that a reset or an uncommitted append has left to remove. */
  discardedPrefixes: v.array(v.string()),
});

/** The record whose write commits a session, an import or a reset. */
export type HistoryHead = v.InferOutput<typeof headSchema>;

export const HEAD_TYPE = { name: 'sessions', schema: headSchema, isMirrored: true };

export const EMPTY_HEAD: HistoryHead = {
  revision: '',
  pages: [],
  recent: [],
  carryover: null,
  discardedPrefixes: [],
};
