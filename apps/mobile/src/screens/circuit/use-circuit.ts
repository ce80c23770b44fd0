import { circuitOn, type CircuitStep } from '@/rules/circuit';
import { dayOf } from '@/rules/dates';
import { usePlayer } from '@/state/hooks';

import { useToday } from '../use-today';

export function useCircuit(): CircuitStep[] {
  const today = useToday();
  const records = usePlayer((state) => state.records);
  const { premium, purchasedAt } = usePlayer((state) => state.entitlement);
  // The circuit holds still all day, so a purchase widens it from tomorrow.
  const boughtToday = purchasedAt !== null && dayOf(purchasedAt) === today;
  return circuitOn(records, premium && !boughtToday, today);
}
