import { circuitOn, type CircuitStep } from '@/rules/circuit';
import { usePlayer } from '@/state/hooks';

import { useToday } from '../use-today';

export function useCircuit(): CircuitStep[] {
  const today = useToday();
  const records = usePlayer((state) => state.records);
  const entitlement = usePlayer((state) => state.entitlement);
  return circuitOn(records, entitlement, today);
}
