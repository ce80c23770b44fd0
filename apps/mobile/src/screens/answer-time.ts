import type { TFunction } from 'i18next';

/** Returns "412 ms", "1.4 s" or "19 s". */
export function formatAnswerTime(t: TFunction, durationMs: number): string {
  if (durationMs < 1000) return t('common.milliseconds', { ms: durationMs });
  const decimalCount = durationMs < 10_000 ? 1 : 0;
  return t('common.seconds', { seconds: Number((durationMs / 1000).toFixed(decimalCount)) });
}
