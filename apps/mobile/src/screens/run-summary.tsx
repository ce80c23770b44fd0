import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { CoverPage } from '@/components/cover-page';
import { Button } from '@/components/ui/button';
import { CoverIllustration } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { InCategory } from './category-route';
import { MarginConfetti } from './result/confetti';

interface RunSummaryProps extends InCategory {
  title: string;
  score: string;
  headline: string;
  hasConfetti?: boolean;
  mainAction: { testID: string; label: string; onPress(): void };
  children: ReactNode;
}

/** The end screen of Practice and of Endless. */
export function RunSummary({
  categoryId,
  title,
  score,
  headline,
  hasConfetti,
  mainAction,
  children,
}: RunSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, sizeScale } = useWindowClass();
  const header = (
    <View style={isCompact ? styles.compactHeader : styles.header}>
      {hasConfetti && <MarginConfetti />}
      <Text variant="caption" color="onCover" align="center">
        {title}
      </Text>
      <Announced role="alert" message={`${score}. ${headline}`}>
        <Text testID="run-score" variant="hero" color="onCover" align="center">
          {score}
        </Text>
        <Text role="heading" variant="heading" color="onCover" align="center">
          {headline}
        </Text>
      </Announced>
      {!isCompact && (
        <CoverIllustration
          categoryId={categoryId}
          style={[styles.illustration, { width: 208 * sizeScale, height: 130 * sizeScale }]}
        />
      )}
    </View>
  );
  const footer = (
    <>
      <Button {...mainAction} />
      <Button
        testID="to-category"
        compact
        tone="soft"
        label={t('result.backToCategory')}
        onPress={() => router.dismissTo(`/category/${categoryId}`)}
      />
    </>
  );
  return (
    <CoverPage categoryId={categoryId} header={header} footer={footer}>
      {children}
    </CoverPage>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xl, gap: space.sm },
  compactHeader: { paddingVertical: space.md },
  illustration: { alignSelf: 'center' },
});
