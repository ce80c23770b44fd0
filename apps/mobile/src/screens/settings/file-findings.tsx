import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import type { IncomingProgress } from '@/state/transfer-actions';
import { space } from '@/theme/tokens';

/** What a file holds, shown before it is imported. */
export function FileFindings({ sessions, newCount }: IncomingProgress): ReactNode {
  const { t } = useTranslation();
  const { number, date } = useLocale();
  const findings = [
    [t('storage.import.found'), number(sessions.length)],
    [t('storage.import.new'), number(newCount)],
    [t('storage.import.first'), date(sessions[0].date, 'full')],
    [t('storage.import.last'), date(sessions[sessions.length - 1].date, 'full')],
  ];
  return (
    <>
      <View style={styles.findings}>
        {findings.map(([label, value]) => (
          <View key={label} accessible style={[layout.spread, styles.finding]}>
            <Text style={layout.shrink}>{label}</Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
      <Text color="muted">{t('storage.import.note')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  findings: { gap: space.sm },
  finding: { rowGap: 0 },
});
