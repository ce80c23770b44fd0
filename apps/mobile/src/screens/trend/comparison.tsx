import type { TFunction } from 'i18next';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Equal from 'lucide-react-native/icons/equal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale, type ActiveLocale } from '@/i18n/use-locale';
import { mean } from '@/rules/arithmetic';
import type { Session } from '@/rules/session';
import { compareAlike, SESSIONS_FOR_A_TREND, type Reading, type Yardstick } from '@/rules/trends';
import type { ColorName } from '@/theme/tokens';

import { LinePlot } from './line-plot';

const AVERAGED = 5;

// No arrows: for times and false taps, better is down.
const VERDICT_LOOKS = {
  improving: { icon: Sparkles, color: 'good' },
  slipping: { icon: CloudSun, color: 'warn' },
  steady: { icon: Equal, color: 'muted' },
  tooFew: { icon: Hourglass, color: 'muted' },
} as const;

function withUnit(yardstick: Yardstick, value: number, t: TFunction, locale: ActiveLocale): string {
  switch (yardstick) {
    case 'accuracy':
      return locale.percent(value);
    case 'reactionTime':
    case 'switchCost':
      return t('trends.milliseconds', { ms: Math.round(value) });
    case 'puzzleTime':
      return t('common.seconds', { seconds: Math.round(value / 100) / 10 });
    default:
      return locale.number(Math.round(value * 10) / 10);
  }
}

function ReadingRow({
  reading: { yardstick, values, verdict },
  hue,
}: {
  reading: Reading;
  hue: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const write = (value: number): string => withUnit(yardstick, value, t, locale);
  const lately = mean(values.slice(-AVERAGED));
  const { icon, color } = VERDICT_LOOKS[verdict];
  return (
    <View testID={`trend-${yardstick}`}>
      <Text variant="caption" color="muted">
        {t(`trends.yardsticks.${yardstick}`)}
      </Text>
      <View style={layout.spread}>
        <Text variant="heading">{lately !== null && write(lately)}</Text>
        <View style={layout.tightRow}>
          <Icon icon={icon} color={color} size={16} />
          <Text variant="caption" bold color={color} style={layout.shrink}>
            {t(`trends.verdicts.${verdict}`)}
          </Text>
        </View>
      </View>
      {verdict !== 'tooFew' && new Set(values).size > 1 && (
        <LinePlot values={values} height={56} hue={hue} write={write} />
      )}
    </View>
  );
}

/** The player against their own earlier sessions at one level and pace. */
export function Comparison({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation();
  const { level, relaxed, sessionCount, readings } = compareAlike(sessions);
  const missing = SESSIONS_FOR_A_TREND - sessionCount;
  return (
    <Card>
      <View>
        <Text role="heading" variant="label">
          {t('trends.title', { level })}
          {relaxed && ` · ${t('settings.relaxed')}`}
        </Text>
        <Text variant="caption" color="muted">
          {missing > 0
            ? t('trends.needMore', { count: missing })
            : t('trends.basis', { count: sessionCount })}
        </Text>
      </View>
      {readings.map((reading) => (
        <ReadingRow key={reading.yardstick} reading={reading} hue={sessions[0].categoryId} />
      ))}
      {sessionCount > 1 && (
        <Text variant="micro" color="muted">
          {t('trends.averages')}
        </Text>
      )}
    </Card>
  );
}
