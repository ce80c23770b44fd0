import type { ScaledSize } from 'react-native';

export function getFontScale({ fontScale }: ScaledSize): number {
  return fontScale;
}
