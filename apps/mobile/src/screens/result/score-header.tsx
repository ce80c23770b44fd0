import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Appear } from '@/components/appear';
import { Star, StarGroup } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { range } from '@/rules/arithmetic';
import { countAnswersToPass } from '@/rules/failure';
import { isPass } from '@/rules/session';
import { countStars, STARS_PER_LEVEL } from '@/rules/stars';
import type { LastResult } from '@/state/last-result';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { formatLevelTitle } from '../level-links';
import { CONFETTI_INSET, MarginConfetti } from './confetti';

export const STAR_INTERVAL_MS = 220;

const PASS_HEADLINES = ['result.oneStar', 'result.twoStars', 'result.threeStars'] as const;

function getHeadline({ session, gains: { previousBest } }: LastResult, t: TFunction): string {
  if (isPass(session.accuracy)) return t(PASS_HEADLINES[countStars(session.accuracy) - 1]);
  if (previousBest !== null && isPass(previousBest)) return t('result.belowBest');
  return t('result.answersToPass', { count: countAnswersToPass(session) });
}

function ResultStars({ count, size }: { count: number; size: number }): ReactNode {
  return (
    <StarGroup earned={count} style={styles.stars}>
      {range(STARS_PER_LEVEL).map((index) => {
        const starSize = index === 1 ? 1.3 * size : size;
        return index < count ? (
          <Appear
            key={index}
            fromScale={2.2}
            delayMs={index * STAR_INTERVAL_MS}
            durationMs={STAR_INTERVAL_MS}
          >
            <Star size={starSize} />
          </Appear>
        ) : (
          <Star key={index} size={starSize} isEarned={false} outlineColor={count > 0 ? 'onCover' : 'muted'} />
        );
      })}
    </StarGroup>
  );
}

/** The outcome of a session. A pass is drawn for the game's gradient, and a failure for the page. */
export function ScoreHeader({ result }: { result: LastResult }): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  const { isCompact, sizeScale } = useWindowClass();
  const { accuracy, correct, total } = result.session;
  const isPassed = isPass(accuracy);
  const headline = getHeadline(result, t);
  const [color, secondaryColor] = isPassed ? (['onCover', 'onCover'] as const) : (['ink', 'muted'] as const);
  const starSize = isPassed && !isCompact ? 56 : 28;
  return (
    <View style={isCompact ? styles.compactHeader : isPassed && styles.header}>
      {isPassed && <MarginConfetti />}
      <Text variant="caption" color={secondaryColor} align="center" style={isPassed && styles.title}>
        {formatLevelTitle(t, result.session)}
        {result.session.relaxed && ` · ${t('settings.relaxed')}`}
      </Text>
      <ResultStars count={countStars(accuracy)} size={starSize * sizeScale} />
      <Announced role="alert" message={`${percent(accuracy)}. ${headline}`}>
        <Text testID="accuracy" variant={isCompact ? 'display' : 'hero'} color={color} align="center">
          {percent(accuracy)}
        </Text>
        <Text role="heading" variant={isCompact ? 'label' : 'heading'} color={color} align="center">
          {headline}
        </Text>
      </Announced>
      <Text variant="caption" color={secondaryColor} align="center">
        {t('result.correctOf', { correct, total })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.lg },
  compactHeader: { paddingVertical: space.sm },
  title: { paddingHorizontal: CONFETTI_INSET },
  stars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'center',
    gap: space.xs,
    marginTop: space.xs,
  },
});
