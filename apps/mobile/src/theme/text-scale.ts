import { useWindowDimensions } from 'react-native';

/** The player's text size, where 1 is the standard. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
