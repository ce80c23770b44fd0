import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/layout';
import { leaveScreen } from '@/components/top-bar';
import { Text } from '@/components/ui/text';
import { useTextScale } from '@/theme/text-scale';
import { space } from '@/theme/tokens';

import { EmblemRing, EmblemStrip } from './emblem-ring';

// What the words, benefits and buttons need at standard text size. The ring gets the rest.
const TEXT_HEIGHT = 460;
const RING_SIZE = { min: 160, max: 264 };

export function Headline({ owned }: { owned: boolean }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const spare = useSafeAreaFrame().height - top - bottom - TEXT_HEIGHT * useTextScale();
  const hasRoom = spare >= RING_SIZE.min;
  const align = hasRoom ? 'center' : 'start';
  const close = <IconButton icon={X} label={t('common.close')} onPress={leaveScreen} />;
  const words = (
    <View style={!hasRoom && layout.fill}>
      <Text role="heading" variant={hasRoom ? 'title' : 'heading'} align={align}>
        {t(owned ? 'paywall.owned' : 'paywall.title')}
      </Text>
      <Text variant={hasRoom ? 'body' : 'caption'} color="muted" align={align}>
        {t(owned ? 'paywall.ownedBody' : 'paywall.subtitle')}
      </Text>
    </View>
  );

  if (hasRoom) {
    return (
      <View style={styles.tall}>
        <View style={styles.corner}>{close}</View>
        <EmblemRing icon={owned ? Check : Crown} size={Math.min(spare, RING_SIZE.max)} />
        {words}
      </View>
    );
  }
  return (
    <>
      <View style={[layout.row, styles.short]}>
        {words}
        {close}
      </View>
      <EmblemStrip />
    </>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  corner: { position: 'absolute', top: 0, end: 0, zIndex: 1 },
  short: { alignItems: 'flex-start' },
});
