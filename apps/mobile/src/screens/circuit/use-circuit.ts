import type { Circuit } from '@/rules/circuit';
import type { DayKey } from '@/rules/dates';
import { selectCircuit } from '@/state/circuit';
import { useAppSelector } from '@/state/hooks';

export function useCircuit(date: DayKey): Circuit {
  return useAppSelector((state) => selectCircuit(state, date));
}
