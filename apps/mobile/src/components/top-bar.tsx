import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';

import { IconButton } from './ui/icon-button';
import { layout } from './layout';

/** A screen opened by a link has nothing behind it, so Back then leads Home. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Back, and any actions at the other end. */
export function TopBar({ isOnCover, children }: { isOnCover?: boolean; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.spread}>
      <IconButton
        testID="back"
        icon="arrow-left"
        directional
        isOnCover={isOnCover}
        label={t('common.back')}
        onPress={leaveScreen}
      />
      {children}
    </View>
  );
}
