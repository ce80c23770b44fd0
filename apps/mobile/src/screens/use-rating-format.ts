import { useLocale } from '@/i18n/use-locale';

/** Returns a function that formats a rating with at most one decimal. */
export function useRatingFormat(): (rating: number) => string {
  const { number } = useLocale();
  return (rating) => number(Math.round(10 * rating) / 10);
}
