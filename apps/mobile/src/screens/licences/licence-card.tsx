import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Flow } from '@/components/flow';
import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Panel } from '@/components/panel';
import { Txt } from '@/components/txt';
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
            <Txt variant="caption" bold>
              {libraries.join(', ')}
            </Txt>
            {copyright !== '' && (
              <Txt variant="caption" color="muted">
                {copyright}
              </Txt>
            )}
          </View>
        ))}
        {terms.split('\n').map((paragraph, place) => (
          <Txt key={place} variant="caption">
            {paragraph}
          </Txt>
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
    <Panel contentStyle={styles.card}>
      <TouchableRipple
        role="button"
        aria-expanded={isOpen}
        borderless
        onPress={() => setOpen(!isOpen)}
        style={styles.header}
      >
        <View style={layout.row}>
          <View style={layout.fill}>
            <Txt variant="label">{name}</Txt>
            <Txt variant="caption" color="muted">
              {libraries.length > MOST_NAMED
                ? t('about.projects', { count: libraries.length })
                : libraries.join(', ')}
            </Txt>
          </View>
          <Glyph icon={isOpen ? ChevronUp : ChevronDown} color="muted" size={18} />
        </View>
      </TouchableRipple>
      {isOpen && <LicenceText credits={credits} terms={terms} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { padding: space.lg, borderRadius: radius.lg },
  text: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
