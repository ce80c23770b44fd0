import { circuitOn, type CircuitStep } from '@/rules/circuit';
import { useAppSelector } from '@/state/hooks';

import { useToday } from '../use-today';

export function useCircuit(): CircuitStep[] {
  const today = useToday();
  const records = useAppSelector((state) => state.records);
  const entitlement = useAppSelector((state) => state.entitlement);
  return circuitOn(records, entitlement, today);
}
