import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { range } from '@/rules/arithmetic';
import { STARS_PER_LEVEL } from '@/rules/stars';
import { usePalette } from '@/theme/scheme';
import type { ColorName } from '@/theme/tokens';

import { layout } from '../layout';
import { Text } from './text';

const LARGE_SIZE = 40;

interface StarProps {
  size?: number;
  /** An unearned star is an outline, so it differs in shape as well as in colour. */
  isEarned?: boolean;
  outlineColor?: ColorName;
}

function getStarImage(isEarned: boolean, size: number): number {
  if (!isEarned) return require('../../../assets/images/star-empty.png');
  return size < LARGE_SIZE
    ? require('../../../assets/images/star.png')
    : require('../../../assets/images/star-large.png');
}

export function Star({ size = 16, isEarned = true, outlineColor = 'muted' }: StarProps): ReactNode {
  const palette = usePalette();
  return (
    <Image
      aria-hidden
      source={getStarImage(isEarned, size)}
      tintColor={isEarned ? undefined : palette[outlineColor]}
      fadeDuration={0}
      style={{ width: size, height: size, opacity: isEarned ? 1 : 0.45 }}
    />
  );
}

interface StarGroupProps extends Pick<ViewProps, 'style' | 'children'> {
  earned: number;
  total?: number;
}

/** Screen readers say the count in place of the children. */
export function StarGroup({ earned, total = STARS_PER_LEVEL, ...viewProps }: StarGroupProps): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t('stars.earned', { earned, total })} {...viewProps} />;
}

/** A level's three stars. */
export function StarRow({ count, ...starProps }: Omit<StarProps, 'isEarned'> & { count: number }): ReactNode {
  return (
    <StarGroup earned={count} style={styles.row}>
      {range(STARS_PER_LEVEL).map((index) => (
        <Star key={index} isEarned={index < count} {...starProps} />
      ))}
    </StarGroup>
  );
}

interface StarCountProps {
  earned: number;
  total: number;
  /** Shows "7 of 30" instead of "7". */
  showsTotal?: boolean;
  color?: ColorName;
}

export function StarCount({ earned, total, showsTotal, color = 'muted' }: StarCountProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StarGroup earned={earned} total={total} style={layout.tightRow}>
      <Star size={showsTotal ? 20 : 15} />
      <Text variant={showsTotal ? 'label' : 'caption'} color={color} style={layout.shrink}>
        {showsTotal ? t('stars.ofTotal', { earned, total }) : earned}
      </Text>
    </StarGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
