import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon, type IconSource } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColumnCount } from '@/components/use-column-count';
import { useTranslation } from '@/i18n/use-translation';
import { selectEndlessBest } from '@/state/endless';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { space } from '@/theme/tokens';

import type { InCategory } from '../category-route';

interface ModeLinkProps extends InCategory {
  testID: string;
  icon: IconSource;
  title: string;
  detail: string;
  href: Href;
}

function ModeLink({ categoryId, testID, icon, title, detail, href }: ModeLinkProps): ReactNode {
  return (
    <Card testID={testID} style={styles.link} onPress={() => router.navigate(href)}>
      <Icon icon={icon} color={categoryId} />
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

/** The links to Practice and Endless. */
export function ModeLinks({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const best = useAppSelector((state) => selectEndlessBest(state, categoryId, state.settings.relaxed));
  const endlessDetail =
    best === null ? t('category.endlessDetail') : t('category.endlessBest', { score: best });
  return (
    <Grid columnCount={useColumnCount([2])}>
      <ModeLink
        categoryId={categoryId}
        testID="practice"
        icon="dumbbell"
        title={t('practice.title')}
        detail={t('category.practiceDetail')}
        href={`/practice/${categoryId}`}
      />
      <ModeLink
        categoryId={categoryId}
        testID="endless"
        icon={isPremium ? 'infinity' : 'lock'}
        title={t('category.endless')}
        detail={isPremium ? endlessDetail : t('common.premium')}
        href={isPremium ? `/endless/${categoryId}` : '/paywall'}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 10,
    paddingEnd: space.xs,
  },
});
