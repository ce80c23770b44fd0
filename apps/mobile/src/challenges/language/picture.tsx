import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerKey } from '@/components/answer-key';
import { layout } from '@/components/layout';
import { Txt } from '@/components/txt';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { markFor } from '../marks';
import type { LanguageTrial } from './items';

/** The words sorted under the names of their two groups. */
export function LanguagePicture({ trial, answer }: PictureProps<LanguageTrial, string>): ReactNode {
  const { outsider } = trial;
  const verdict = { phase: 'verdict', answer, correct: answer === outsider } as const;
  const groups = [
    { name: trial.sharedGroup, words: trial.words.filter((word) => word !== outsider) },
    { name: trial.outsiderGroup, words: [outsider] },
  ];
  return (
    <View style={styles.groups}>
      {groups.map(({ name, words }) => (
        <View key={name} style={styles.close}>
          <Txt variant="label" color="language" align="center" maxScale={1.2}>
            {name}
          </Txt>
          <View style={[layout.wrap, layout.centered, styles.close]}>
            {words.map((word) => (
              <AnswerKey
                key={word}
                hue="language"
                mark={markFor(verdict, word, outsider)}
                style={styles.word}
              >
                <Txt variant="label" maxScale={1.3}>
                  {word}
                </Txt>
              </AnswerKey>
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
