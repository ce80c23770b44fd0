import type { RunPreferences } from '@/runner/use-run';
import { useAppSelector, useAppDispatch } from '@/state/hooks';

export function useRunPreferences(): RunPreferences {
  const dispatch = useAppDispatch();
  const { sound, haptics, relaxed } = useAppSelector((state) => state.settings);
  return { sound, haptics, relaxed, nextSeed: () => dispatch((_, __, services) => services.nextSeed()) };
}
