import type { Billing } from './billing';
import type { Usage } from './usage';

/** The part of AsyncStorage that the app uses. Its batch calls are left out: they aren't atomic everywhere. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** What an entry point hands to the app. */
export interface Services {
  billing: Billing;
  storage: KeyValueStore;
  usage: Usage;
  /** The seed of the next run's puzzles. */
  nextSeed(): number;
}

export function freshSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}
