import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Flow } from '@/components/flow';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { LanguageContext } from '@/i18n/use-locale';
import { radius, space } from '@/theme/tokens';

export interface Licence {
  name: string;
  credits: { libraries: string[]; copyright: string }[];
  /** One line a paragraph. */
  terms: string;
}

const MOST_NAMED = 2;

function LicenceText({ credits, terms }: Omit<Licence, 'name'>): ReactNode {
  return (
    <LanguageContext value="en">
      <Flow direction="ltr" style={styles.text}>
        {credits.map(({ libraries, copyright }) => (
          <View key={copyright}>
            <Text variant="caption" bold>
              {libraries.join(', ')}
            </Text>
            {copyright !== '' && (
              <Text variant="caption" color="muted">
                {copyright}
              </Text>
            )}
          </View>
        ))}
        {terms.split('\n').map((paragraph, place) => (
          <Text key={place} variant="caption">
            {paragraph}
          </Text>
        ))}
      </Flow>
    </LanguageContext>
  );
}

/** A licence's name, which opens to show its copyright holders and terms. */
export function LicenceCard({ name, credits, terms }: Licence): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const libraries = [...new Set(credits.flatMap((credit) => credit.libraries))];
  return (
    <Card style={styles.card}>
      <TouchableRipple
        role="button"
        aria-expanded={isOpen}
        borderless
        onPress={() => setOpen(!isOpen)}
        style={styles.header}
      >
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="muted">
              {libraries.length > MOST_NAMED
                ? t('about.projects', { count: libraries.length })
                : libraries.join(', ')}
            </Text>
          </View>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="muted" size={18} />
        </View>
      </TouchableRipple>
      {isOpen && <LicenceText credits={credits} terms={terms} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { padding: space.lg, borderRadius: radius.lg },
  text: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
