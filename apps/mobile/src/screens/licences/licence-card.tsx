import { useFonts } from 'expo-font';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flow } from '@/components/flow';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { isolateDirection } from '@/i18n/format';
import { LanguageContext } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { TYPEFACES } from '@/theme/fonts';
import { space } from '@/theme/tokens';

export interface Licence {
  name: string;
  credits: { libraries: string[]; copyright: string }[];
  /** One line a paragraph. */
  terms: string;
}

const MAX_LISTED_LIBRARIES = 2;

function LicenceText({ credits, terms }: Omit<Licence, 'name'>): ReactNode {
  // The text is English, and only the active language's font loads at launch.
  const [isFontLoaded, fontError] = useFonts(TYPEFACES.nunito.files);
  if (!isFontLoaded && !fontError) return null;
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

/** A licence's name, which expands to show its copyright holders and terms. */
export function LicenceCard({ name, credits, terms }: Licence): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const libraries = [...new Set(credits.flatMap((credit) => credit.libraries))];
  return (
    <>
      <Card aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={layout.row}>
        <View style={layout.fill}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {libraries.length > MAX_LISTED_LIBRARIES
              ? t('about.projects', { count: libraries.length })
              : isolateDirection(libraries.join(', '))}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
      </Card>
      {isExpanded && (
        <Card>
          <LicenceText credits={credits} terms={terms} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.md },
});
