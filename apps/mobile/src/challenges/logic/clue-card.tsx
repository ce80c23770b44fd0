import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';

import { layout } from '@/components/layout';
import { ChoiceButton } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { useTranslation } from '@/i18n/use-translation';
import type { Cue } from '@/rules/cues';
import { usePalette } from '@/theme/scheme';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { useTrialState } from '../use-trial-state';
import type { OrderClue } from './clues';
import { formatItemToken, ItemSentence } from './item-sentence';
import { formatClue } from './wording';

interface ClueCardProps {
  index: number;
  /** Without one, the card is hidden. */
  clue?: OrderClue;
  stageKey: number;
  viewportRef: RefObject<View | null>;
  isDense: boolean;
  isHinted: boolean;
  onCue(cue: Cue): void;
}

/** A clue that the player can tick off. The tick has no effect on the answer. */
export function ClueCard({
  index,
  clue,
  stageKey,
  viewportRef,
  isDense,
  isHinted,
  onCue,
}: ClueCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { sizeScale } = useWindowClass();
  const [isChecked, setIsChecked, getIsChecked] = useTrialState(stageKey, false);

  function toggleChecked(): void {
    setIsChecked(!getIsChecked());
    onCue('tap');
  }

  const buttonProps = { role: 'checkbox', hue: 'logic', viewportRef, onTap: toggleChecked } as const;
  if (!clue) return <ChoiceButton {...buttonProps} style={layout.hidden} />;
  return (
    <ChoiceButton
      {...buttonProps}
      testID={`clue-${index}`}
      aria-checked={isChecked}
      aria-label={formatClue(t, clue)}
      style={[
        styles.card,
        { minHeight: (TOUCH_SIZE + (isDense ? 0 : space.xs)) * sizeScale },
        isHinted && { backgroundColor: palette.warnTint, borderColor: palette.warn },
      ]}
    >
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'logic' : 'muted'}
        size={22 * sizeScale}
      />
      <ItemSentence
        text={formatClue(t, clue, formatItemToken)}
        variant={isDense ? 'caption' : 'body'}
        color={isChecked ? 'muted' : 'ink'}
        showsIcons
        style={layout.fill}
      />
    </ChoiceButton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.sm,
  },
});
