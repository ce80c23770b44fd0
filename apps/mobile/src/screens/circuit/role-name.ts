import type { TFunction } from 'i18next';

import type { CircuitStep } from '@/rules/circuit';

export function getRoleName(t: TFunction, { role, previousBest }: CircuitStep): string {
  return t(`circuit.roles.${role === 'best' && previousBest === null ? 'firstStar' : role}`);
}
