import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { ChoiceButton, type Mark } from '@/components/ui/choice-button';
import { Text } from '@/components/ui/text';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import type { LanguageTrial } from './generator';

function WordChip({ word, mark }: { word: string; mark: Mark | undefined }): ReactNode {
  return (
    <ChoiceButton hue="language" mark={mark} style={[styles.chip, mark && styles.markedChip]}>
      <Text variant="caption" bold maxScale={1.3}>
        {word}
      </Text>
    </ChoiceButton>
  );
}

/** The words that belong together on one panel, with the outsider outside it. */
export function LanguagePicture({ trial, answer }: PictureProps<LanguageTrial, string>): ReactNode {
  const backgroundColor = withOpacity(usePalette().language, 0.2);
  const members = trial.words.filter((word) => word !== trial.outsider);
  return (
    <View style={styles.picture}>
      <View style={[layout.wrap, layout.centered, styles.members, { backgroundColor }]}>
        {members.map((word) => (
          <WordChip key={word} word={word} mark={word === answer ? 'wrong' : undefined} />
        ))}
      </View>
      <WordChip word={trial.outsider} mark="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', gap: space.sm },
  members: { alignSelf: 'stretch', gap: space.sm, padding: space.sm, borderRadius: radius.lg },
  chip: { borderRadius: radius.sm, paddingHorizontal: space.sm, paddingVertical: space.xs },
  // Keeps the last letter clear of the badge.
  markedChip: { paddingEnd: space.xl },
});
