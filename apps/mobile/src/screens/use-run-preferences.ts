import type { RunPreferences } from '@/runner/use-run';
import { usePlayer, usePlayerDispatch } from '@/state/hooks';

export function useRunPreferences(): RunPreferences {
  const dispatch = usePlayerDispatch();
  const { sound, haptics, relaxed } = usePlayer((state) => state.settings);
  return { sound, haptics, relaxed, nextSeed: () => dispatch((_, __, services) => services.nextSeed()) };
}
