import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flow } from '@/components/flow';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LanguageContext } from '@/i18n/use-locale';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

export interface Licence {
  name: string;
  credits: { libraries: string[]; copyright: string }[];
  /** One line a paragraph. */
  terms: string;
}

const MAX_LISTED_LIBRARIES = 2;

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
        {terms.split('\n').map((paragraph, index) => (
          <Text key={index} variant="caption">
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
  const { tint } = usePalette();
  const [isOpen, setOpen] = useState(false);
  const libraries = [...new Set(credits.flatMap((credit) => credit.libraries))];
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={(isPressed) => [styles.header, isPressed && { backgroundColor: tint }]}
      >
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="muted">
              {libraries.length > MAX_LISTED_LIBRARIES
                ? t('about.projects', { count: libraries.length })
                : libraries.join(', ')}
            </Text>
          </View>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="muted" size={18} />
        </View>
      </Touchable>
      {isOpen && <LicenceText credits={credits} terms={terms} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { padding: space.lg, borderRadius: radius.lg },
  text: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
