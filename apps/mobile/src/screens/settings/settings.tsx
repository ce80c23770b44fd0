import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Snail from 'lucide-react-native/icons/snail';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup } from '@/components/icon-row';
import { Page } from '@/components/page';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useAppSelector } from '@/state/hooks';

import { About } from './about';
import { AppearanceChoice } from './appearance-choice';
import { BackupRows } from './backup-rows';
import { PurchaseRows } from './purchase-rows';
import { ResetRow } from './reset-row';
import { SwitchRow } from './switch-row';

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  const { language, name } = useLocale();
  const isChosen = useAppSelector((state) => state.settings.language === language);
  return (
    <Page inTabs>
      <Text role="heading" variant="title">
        {t('tabs.settings')}
      </Text>
      <RowGroup>
        <IconRow
          testID="language"
          icon={Globe}
          title={t('settings.language')}
          detail={isChosen ? name : t('settings.system')}
          onPress={() => router.navigate('/language')}
        />
        <AppearanceChoice />
      </RowGroup>
      <RowGroup>
        <SwitchRow setting="sound" icon={Volume} />
        <SwitchRow setting="haptics" icon={Vibrate} />
        <SwitchRow setting="relaxed" icon={Snail} detail={t('settings.relaxedDetail')} />
      </RowGroup>
      <RowGroup>
        <PurchaseRows />
      </RowGroup>
      <RowGroup>
        <BackupRows />
        <ResetRow />
      </RowGroup>
      <About />
    </Page>
  );
}
