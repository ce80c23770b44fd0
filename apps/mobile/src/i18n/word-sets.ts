/** How an item's outsider relates to the other words, from the easiest to the hardest. */
export type Tier = 'unrelated' | 'related' | 'fine' | 'subtle' | 'meaning';

/** Comma-separated references: `@id` for a group or class, otherwise a concept or, in a word set, a word. */
type ReferenceList = string;

interface Membership {
  is?: ReferenceList;
  maybe?: ReferenceList;
}

export interface Taxonomy {
  /** A class singles out the only word that is not in it. */
  classes: Record<string, Membership>;
  /** A trait is a class that also singles out the only word that is in it. */
  traits: Record<string, Membership>;
  /** For each tier, the outsiders of each group or class that an item can be about. */
  lures: Partial<Record<Tier, Record<string, ReferenceList>>>;
}

/** `words/facts.json`, which holds for every language. */
export interface Facts extends Taxonomy {
  /** The comma-separated concepts of each group. A concept is in one group. */
  groups: Record<string, string>;
}

/** A language's file in `words/`. Its taxonomy extends that of the facts. See docs/languages.md. */
export interface WordSet extends Taxonomy {
  /** Replaces `~` in a shared sentence. */
  others: string;
  /** `words|outsider sentence|shared sentence` for each group or class. */
  entries: Record<string, string>;
}
