import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Panel } from '@/components/panel';
import { PremiumTag } from '@/components/premium-tag';
import { Txt } from '@/components/txt';
import { useCramped } from '@/components/use-cramped';
import { useLocale } from '@/i18n/use-locale';
import type { LevelRef } from '@/rules/categories';
import { progressAt } from '@/rules/levels';
import { isPass, PASS_MARK } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { usePlayer } from '@/state/hooks';
import { usePalette } from '@/theme/scheme';
import { radius, space, wash } from '@/theme/tokens';

import { playHref } from '../level-links';

function PassedScore({ accuracy }: { accuracy: number }): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  return (
    <View
      role="img"
      aria-label={`${t('category.passed')}. ${t('category.best', { accuracy })}`}
      style={layout.tightRow}
    >
      <Glyph icon={Check} color="good" size={16} />
      <Txt variant="label" color="good">
        {percent(accuracy)}
      </Txt>
    </View>
  );
}

/** `isFrontier` marks the highest level that the player may play. */
export function LevelRow({ categoryId, level, isFrontier }: LevelRef & { isFrontier: boolean }): ReactNode {
  const { t } = useTranslation();
  const hue = usePalette()[categoryId];
  const cramped = useCramped();
  const target = { categoryId, level };
  const access = usePlayer((state) => selectAccess(state, target));
  const best = usePlayer((state) => progressAt(state.records.levels, target)?.bestAccuracy);
  const passed = best !== undefined && isPass(best);
  const isNext = isFrontier && !passed;
  const challenge = CHALLENGES[categoryId];
  const open = (): void => router.navigate(access === 'open' ? playHref(target) : '/paywall');

  return (
    <Panel
      testID={`level-${level}`}
      onPress={access === 'unearned' ? undefined : open}
      contentStyle={[cramped ? styles.stacked : layout.row, styles.row, isNext && { borderColor: hue }]}
    >
      {!cramped && (
        <View aria-hidden style={[layout.centered, styles.number, { backgroundColor: wash(hue) }]}>
          <Txt variant="label" color={categoryId} maxScale={1.3}>
            {level}
          </Txt>
        </View>
      )}
      <View style={cramped ? styles.wide : layout.fill}>
        <Txt variant="label">{t('common.level', { level })}</Txt>
        <Txt variant="caption" color="muted">
          {challenge.summarize(challenge.levels[level - 1], t)}
        </Txt>
        {access === 'unearned' && (
          <Txt variant="caption" color="muted">
            {t('category.unearned', { mark: PASS_MARK, level: level - 1 })}
          </Txt>
        )}
        {best !== undefined && !passed && (
          <Txt variant="caption" color="muted">
            {t('category.best', { accuracy: best })}
          </Txt>
        )}
      </View>
      {access === 'premium' && <PremiumTag />}
      {access === 'unearned' && !cramped && <Glyph icon={Lock} color="muted" size={18} />}
      {access === 'open' && passed && <PassedScore accuracy={best} />}
      {isNext && (
        <View style={[styles.play, { backgroundColor: hue }]}>
          <Txt variant="label" color="onBrand">
            {t('common.play')}
          </Txt>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.lg },
  stacked: { alignItems: 'flex-start' },
  wide: { alignSelf: 'stretch' },
  number: { width: 40, height: 40, borderRadius: radius.sm },
  play: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.pill },
});
