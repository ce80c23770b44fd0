import { LEVEL_NUMBERS } from '@/rules/categories';

/** Returns undefined unless the route parameter `value` is a level from 1 to 10. */
export function parseLevelParam(value: unknown): number | undefined {
  return LEVEL_NUMBERS.find((level) => String(level) === value);
}
