import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { CATEGORY_IDS, TOP_LEVEL } from '@/rules/categories';
import type { DayKey } from '@/rules/dates';
import { getCurrentRating } from '@/rules/rating';
import { useAppSelector } from '@/state/hooks';
import { selectRatings } from '@/state/records';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { space } from '@/theme/tokens';

import type { InCategory } from '../category-route';
import { useRatingFormat } from '../use-rating-format';

// In a 100 × 100 view box. Level 0 is a small hub, so that a beginner's shape still shows.
const HUB_RADIUS = 5;
const RIM_RADIUS = 51;
const RING_LEVELS = [0, TOP_LEVEL / 2, TOP_LEVEL];

/** The spokes are offset by half a step, so that two of them point at each side of the square. */
function getSpokePoint(spokeIndex: number, level: number): [x: number, y: number] {
  const distance = HUB_RADIUS + ((RIM_RADIUS - HUB_RADIUS) * level) / TOP_LEVEL;
  const angle = (2 * Math.PI * (spokeIndex + 0.5)) / CATEGORY_IDS.length;
  return [50 + distance * Math.sin(angle), 50 - distance * Math.cos(angle)];
}

function createPolygonPath(levels: number[]): string {
  return `M${levels.map((level, spokeIndex) => getSpokePoint(spokeIndex, level)).join('L')}Z`;
}

const GRID_PATH = [
  ...RING_LEVELS.map((level) => createPolygonPath(CATEGORY_IDS.map(() => level))),
  ...CATEGORY_IDS.map((_, index) => `M${getSpokePoint(index, 0)}L${getSpokePoint(index, TOP_LEVEL)}`),
].join('');

function WheelDrawing({ levels }: { levels: number[] }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.square}>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={GRID_PATH} fill="none" stroke={palette.line} strokeWidth={0.7} />
        <Path
          d={createPolygonPath(levels)}
          fill={withOpacity(palette.brand, 0.2)}
          stroke={palette.brand}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        {CATEGORY_IDS.map((categoryId, index) => {
          const [x, y] = getSpokePoint(index, levels[index]);
          return (
            levels[index] > 0 && <Circle key={categoryId} cx={x} cy={y} r={2.4} fill={palette[categoryId]} />
          );
        })}
      </Svg>
    </View>
  );
}

function SpokeLabel({ categoryId, rating }: InCategory & { rating: number | null }): ReactNode {
  const { t } = useTranslation();
  const formatRating = useRatingFormat();
  return (
    <View testID={`rating-${categoryId}`} accessible style={layout.shrink}>
      <Text variant="micro" color="muted" align="center" maxScale={1}>
        {t(`categories.${categoryId}.name`)}
      </Text>
      <Text variant="label" color={categoryId} align="center" maxScale={1.2}>
        {rating === null ? '–' : formatRating(rating)}
      </Text>
    </View>
  );
}

export function SkillWheel({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const histories = useAppSelector(selectRatings);
  const ratings = CATEGORY_IDS.map((categoryId) => getCurrentRating(histories[categoryId], today));
  // Clockwise from the top right.
  const labels = CATEGORY_IDS.map((categoryId, index) => (
    <SpokeLabel key={categoryId} categoryId={categoryId} rating={ratings[index]} />
  ));
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('progress.skills')}
      </Text>
      <Flow direction="ltr" style={styles.wheel}>
        <View style={styles.labelRow}>
          <View style={layout.fill}>{labels[7]}</View>
          <View style={layout.fill}>{labels[0]}</View>
        </View>
        <View style={styles.middleRow}>
          <View style={styles.labelColumn}>{[labels[6], labels[5]]}</View>
          <View style={styles.drawing}>
            <WheelDrawing levels={ratings.map((rating) => Math.min(rating ?? 0, TOP_LEVEL))} />
          </View>
          <View style={styles.labelColumn}>{[labels[1], labels[2]]}</View>
        </View>
        <View style={styles.labelRow}>
          <View style={layout.fill}>{labels[4]}</View>
          <View style={layout.fill}>{labels[3]}</View>
        </View>
      </Flow>
    </Card>
  );
}

const styles = StyleSheet.create({
  wheel: { marginHorizontal: -space.sm },
  labelRow: { flexDirection: 'row', alignSelf: 'center', width: '75%', maxWidth: 300, gap: space.xs },
  middleRow: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  labelColumn: { justifyContent: 'space-evenly', maxWidth: '36%' },
  // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
  drawing: { flex: 1, maxWidth: 280, alignSelf: 'center' },
  square: { width: '100%', aspectRatio: 1 },
});
