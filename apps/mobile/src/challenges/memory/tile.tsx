import { memo, use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getLipStyle, LIP_HEIGHT } from '@/components/ui/lip';
import { TouchTarget } from '@/components/ui/touch-target';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { SchemeContext, usePalette } from '@/theme/scheme';

import { getCellPosition } from '../cell-position';
import { getCellStyle } from '../square-grid';

/** Omitted in an explanation. */
export interface TileInput {
  isEnabled: boolean;
  onTouchDown(tile: number): void;
  onTap(tile: number, touchTimeMs: number): void;
}

interface LightTileProps {
  tile: number;
  side: number;
  isLit: boolean;
  input?: TileInput;
}

export const LightTile = memo(function LightTile({ tile, side, isLit, input }: LightTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const unlitColor = use(SchemeContext) === 'dark' ? palette.tint : palette.card;

  function getStyle(isPressed: boolean): StyleProp<ViewStyle> {
    // A tile rises as soon as its tap has lit it. A second tap on it is ignored.
    const isSunk = isPressed && !isLit;
    const isRaised = input?.isEnabled && !isSunk;
    const litStyle: ViewStyle = {
      backgroundColor: palette.memory,
      boxShadow: [
        { offsetX: 0, offsetY: isRaised ? LIP_HEIGHT : 0, color: palette.brandLip },
        { offsetX: 0, offsetY: 0, blurRadius: 24, color: withOpacity(palette.memory, 0.5) },
      ],
    };
    return [
      input?.isEnabled && getLipStyle(palette.tintLip, isSunk),
      isLit || (isPressed && input?.isEnabled) ? litStyle : { backgroundColor: unlitColor },
      getCellStyle(side),
    ];
  }

  if (!input) return <View style={getStyle(false)} />;
  return (
    <TouchTarget
      testID={`cell-${tile}`}
      aria-label={t('common.place', getCellPosition(tile, side))}
      disabled={!input.isEnabled}
      onTouchDown={() => input.onTouchDown(tile)}
      onTap={(touchTimeMs) => input.onTap(tile, touchTimeMs)}
      style={getStyle}
    />
  );
});
