import type { Billing } from './billing';
import type { Usage } from './usage';

/** What an entry point hands to the app. */
export interface Services {
  billing: Billing;
  usage: Usage;
  /** The seed of the next run's puzzles. */
  nextSeed(): number;
}

export function freshSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}
