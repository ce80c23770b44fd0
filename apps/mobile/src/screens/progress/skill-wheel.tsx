import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { Flow } from '@/components/flow';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { CATEGORY_IDS, TOP_LEVEL } from '@/rules/categories';
import { highestPassed } from '@/rules/levels';
import { useAppSelector } from '@/state/hooks';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';

const RINGS = [0, 5, TOP_LEVEL];
const LABEL_LEVEL = 13.4;
const LABEL_SIZE = 40;

/** A place on a spoke, in hundredths of the picture. Level 0 is a small hub, so a beginner's shape still shows. */
function spot(spoke: number, level: number): { x: number; y: number } {
  const reach = 4 + 2.9 * level;
  const angle = (2 * Math.PI * spoke) / CATEGORY_IDS.length;
  return { x: 50 + reach * Math.sin(angle), y: 50 - reach * Math.cos(angle) };
}

function outline(levels: number[]): string {
  return levels
    .map((level, spoke) => spot(spoke, level))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

export function SkillWheel(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const levels = useAppSelector((state) => state.records.levels);
  const passed = CATEGORY_IDS.map((categoryId) => highestPassed(levels, categoryId));
  const inWords = CATEGORY_IDS.map(
    (categoryId, spoke) => `${t(`categories.${categoryId}.name`)}: ${passed[spoke]}`,
  );
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('trends.skills')}
      </Text>
      <Flow
        direction="ltr"
        accessible
        role="img"
        aria-label={inWords.join(t('common.listSeparator'))}
        style={styles.wheel}
      >
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          {RINGS.map((ring) => (
            <Polygon
              key={ring}
              points={outline(passed.map(() => ring))}
              fill="none"
              stroke={palette.line}
              strokeWidth={0.4}
            />
          ))}
          {CATEGORY_IDS.map((categoryId, spoke) => {
            const [hub, rim] = [spot(spoke, 0), spot(spoke, TOP_LEVEL)];
            return (
              <Line
                key={categoryId}
                x1={hub.x}
                y1={hub.y}
                x2={rim.x}
                y2={rim.y}
                stroke={palette.line}
                strokeWidth={0.4}
              />
            );
          })}
          <Polygon
            points={outline(passed)}
            fill={withOpacity(palette.brand, 0.2)}
            stroke={palette.brand}
            strokeWidth={0.7}
            strokeLinejoin="round"
          />
          {CATEGORY_IDS.map((categoryId, spoke) => {
            const { x, y } = spot(spoke, passed[spoke]);
            return (
              passed[spoke] > 0 && (
                <Circle key={categoryId} cx={x} cy={y} r={1.5} fill={palette[categoryId]} />
              )
            );
          })}
        </Svg>
        {CATEGORY_IDS.map((categoryId, spoke) => {
          const { x, y } = spot(spoke, LABEL_LEVEL);
          return (
            <View key={categoryId} style={[layout.centered, styles.label, { left: `${x}%`, top: `${y}%` }]}>
              <Icon icon={CATEGORY_ICONS[categoryId]} color={categoryId} size={20} />
              <Text variant="micro" bold color={categoryId} maxScale={1.2}>
                {passed[spoke]}
              </Text>
            </View>
          );
        })}
      </Flow>
    </Card>
  );
}

const styles = StyleSheet.create({
  wheel: { width: '100%', maxWidth: 300, aspectRatio: 1, alignSelf: 'center' },
  label: { position: 'absolute', width: LABEL_SIZE, height: LABEL_SIZE, margin: -LABEL_SIZE / 2 },
});
