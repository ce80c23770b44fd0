import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageStyle,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import type { CategoryId } from '@/rules/categories';
import { GAME_COLORS } from '@/theme/tokens';

import { getGradientStyle } from './gradient';

const ILLUSTRATIONS: Record<CategoryId, number> = {
  memory: require('../../../assets/images/covers/memory.png'),
  logic: require('../../../assets/images/covers/logic.png'),
  attention: require('../../../assets/images/covers/attention.png'),
  speed: require('../../../assets/images/covers/speed.png'),
  numeric: require('../../../assets/images/covers/numeric.png'),
  language: require('../../../assets/images/covers/language.png'),
  patterns: require('../../../assets/images/covers/patterns.png'),
  flexibility: require('../../../assets/images/covers/flexibility.png'),
};

/** Returns a game's gradient, dark enough everywhere for `onCover` text. */
export function getCoverBackground(categoryId: CategoryId): ViewStyle {
  const { base, dark } = GAME_COLORS[categoryId];
  return { backgroundColor: base, ...getGradientStyle(`linear-gradient(180deg, ${base} 20%, ${dark})`) };
}

/** A translucent disc in the top corner of a cover, which must clip it. */
export function CoverHighlight(): ReactNode {
  return <View style={styles.highlight} />;
}

interface IllustrationProps {
  categoryId: CategoryId;
  /** Must set a width and a height. The image's aspect ratio is 8:5. */
  style: StyleProp<ImageStyle>;
}

/** A game's illustration on a transparent background. Align it to the bottom edge, where Logic's is cropped. */
export function CoverIllustration({ categoryId, style }: IllustrationProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={ILLUSTRATIONS[categoryId]}
      resizeMode="contain"
      fadeDuration={0}
      style={style}
    />
  );
}

/** A game's illustration on its gradient. `style` sets the size, and children lie over it. */
export function CategoryCover({
  categoryId,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { categoryId: CategoryId }): ReactNode {
  const { light, base, dark } = GAME_COLORS[categoryId];
  const gradient = getGradientStyle(`linear-gradient(200deg, ${light}, ${dark})`);
  return (
    <View style={[styles.cover, { backgroundColor: base }, gradient, style]}>
      <CoverHighlight />
      <CoverIllustration categoryId={categoryId} style={styles.illustration} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  highlight: {
    position: 'absolute',
    bottom: '45%',
    end: '-25%',
    width: '70%',
    aspectRatio: 1,
    borderRadius: '50%',
    backgroundColor: '#FFFFFF10',
  },
  illustration: { position: 'absolute', width: '100%', height: '100%' },
});
