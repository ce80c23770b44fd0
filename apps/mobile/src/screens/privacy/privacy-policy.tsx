import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Page } from '@/components/page';
import { TopBar } from '@/components/top-bar';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';

import { SupportRow } from '../settings/support-row';

const SECTIONS = [
  { id: 'collection', icon: ShieldCheck, color: 'good' },
  { id: 'storage', icon: Smartphone, color: 'brand' },
  { id: 'purchases', icon: Crown, color: 'patterns' },
  { id: 'diagnostics', icon: 'chart-column', color: 'flexibility' },
  { id: 'copies', icon: 'upload', color: 'speed' },
  { id: 'retention', icon: Hourglass, color: 'attention' },
  { id: 'deletion', icon: 'trash', color: 'bad' },
] as const;

export function PrivacyPolicy(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Page>
      <TopBar />
      <Text role="heading" variant="title">
        {t('privacy.title')}
      </Text>
      {SECTIONS.map(({ id, icon, color }) => (
        <Card key={id}>
          <View style={layout.row}>
            {!isNarrow && <IconTile icon={icon} color={color} />}
            <Text role="heading" variant="label" style={layout.fill}>
              {t(`privacy.${id}.title`)}
            </Text>
          </View>
          <Text color="muted">{t(`privacy.${id}.body`)}</Text>
        </Card>
      ))}
      <SupportRow />
    </Page>
  );
}
