import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup } from '@/components/icon-row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { isPass, type Session } from '@/rules/session';

const LISTED = 8;

export function RecentList({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <RowGroup title={t('trends.recent')}>
      {sessions
        .slice(-LISTED)
        .reverse()
        .map(({ id, level, date, points, accuracy, relaxed }) => (
          <IconRow
            key={id}
            testID="recent-session"
            icon={isPass(accuracy) ? Check : RotateCcw}
            color={isPass(accuracy) ? 'good' : 'muted'}
            title={t('common.level', { level }) + (relaxed ? ` · ${t('settings.relaxed')}` : '')}
            detail={`${locale.date(date, 'dayAndMonth')} · ${t('common.points', { count: points })}`}
          >
            <Text variant="label" maxScale={1.3}>
              {locale.percent(accuracy)}
            </Text>
          </IconRow>
        ))}
    </RowGroup>
  );
}
