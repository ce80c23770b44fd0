import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { getChoiceMark } from '../marks';
import type { LanguageTrial } from './items';

/** The words sorted under the names of their two groups. */
export function LanguagePicture({ trial, answer }: PictureProps<LanguageTrial, string>): ReactNode {
  const { outsider } = trial;
  const verdict = { phase: 'verdict', answer, reactionMs: null, correct: answer === outsider } as const;
  const groups = [
    { name: trial.sharedGroup, words: trial.words.filter((word) => word !== outsider) },
    { name: trial.outsiderGroup, words: [outsider] },
  ];
  return (
    <View style={styles.groups}>
      {groups.map(({ name, words }) => (
        <View key={name} style={styles.close}>
          <Text variant="label" color="language" align="center" maxScale={1.2}>
            {name}
          </Text>
          <View style={[layout.wrap, layout.centered, styles.close]}>
            {words.map((word) => (
              <ChoiceButton
                key={word}
                hue="language"
                mark={getChoiceMark(verdict, word, outsider)}
                style={styles.word}
              >
                <Text variant="label" maxScale={1.3}>
                  {word}
                </Text>
              </ChoiceButton>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.lg },
  close: { gap: space.sm },
  word: { borderRadius: radius.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
