import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { TOP_LEVEL } from '@/rules/categories';
import type { Session } from '@/rules/session';

import { LinePlot } from './line-plot';

export function OverTime({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation();
  const { number, percent, date, rightToLeft } = useLocale();
  const hue = sessions[0].categoryId;
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('trends.accuracyOverTime')}
      </Text>
      <LinePlot
        values={sessions.map(({ accuracy }) => accuracy)}
        scale={[0, 100]}
        height={104}
        hue={hue}
        write={percent}
      />
      <Text role="heading" variant="label">
        {t('trends.levelOverTime')}
      </Text>
      <LinePlot
        values={sessions.map(({ level }) => level)}
        scale={[1, TOP_LEVEL]}
        height={88}
        hue={hue}
        write={number}
      />
      <Flow direction="ltr" style={layout.spread}>
        {[sessions[0], sessions[sessions.length - 1]].map((end, index) => (
          <Flow key={index} direction={rightToLeft ? 'rtl' : 'ltr'}>
            <Text variant="micro" color="muted">
              {date(end.date, 'full')}
            </Text>
          </Flow>
        ))}
      </Flow>
    </Card>
  );
}
