import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Appear } from '@/components/appear';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { CardSymbols } from './card-symbols';
import { cardInWords, KEY_CARDS } from './cards';
import { KeyRow } from './key-row';
import { RULE_ICONS, RuleSign } from './rule-sign';
import type { FlexibilityTrial } from './rules';

export function FlexibilityStage({
  trial,
  moment,
  onAnswer,
}: StageProps<FlexibilityTrial, number>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  const faceDown = moment.phase === 'step';
  const heading = t(trial.kind === 'switch' ? 'flexibility.headings.switch' : 'flexibility.headings.first');
  const order = t(`flexibility.rules.${trial.rule}.order`);
  const card = cardInWords(trial.card, t);

  return (
    <View style={[layout.fill, styles.stage]}>
      <Announced
        message={faceDown ? `${heading}. ${order}` : `${order}. ${card}`}
        style={[
          layout.fill,
          layout.centered,
          styles.table,
          { backgroundColor: withOpacity(palette.flexibility) },
        ]}
      >
        <RuleSign rule={trial.rule} variant="heading" />
        <View style={styles.deck}>
          <View
            style={[styles.card, styles.beneath, { backgroundColor: withOpacity(palette.flexibility, 0.3) }]}
          />
          {faceDown ? (
            <View style={[styles.card, layout.centered, { backgroundColor: palette.flexibility }]}>
              <Appear fromScale={0.6} fromOpacity={1} style={styles.back}>
                <Icon icon={RULE_ICONS[trial.rule]} color="onBrand" size={88} />
                <Text variant="title" color="onBrand" align="center" maxScale={1}>
                  {heading}
                </Text>
              </Appear>
            </View>
          ) : (
            <View
              accessible
              testID="dealt-card"
              role="img"
              aria-label={card}
              style={[
                styles.card,
                styles.face,
                { backgroundColor: palette.card, borderColor: palette.flexibility },
              ]}
            >
              <CardSymbols card={trial.card} margin={space.lg} />
            </View>
          )}
        </View>
      </Announced>
      <KeyRow trial={trial} moment={moment} onAnswer={onAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.lg },
  table: { gap: space.lg, padding: space.lg, paddingBottom: space.xl, borderRadius: radius.lg },
  deck: { flex: 1, width: '70%', maxWidth: 240, maxHeight: 300 },
  card: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.lg },
  beneath: { transform: [{ rotate: '-4deg' }] },
  face: { borderWidth: 2 },
  back: { alignSelf: 'stretch', alignItems: 'center', gap: space.md, padding: space.sm },
});
