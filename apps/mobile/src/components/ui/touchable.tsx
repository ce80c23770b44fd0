import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { toTouchPoint, type TouchPoint } from './touch-point';
import { useTouchTracker } from './touch-surface';

// React Native for Web otherwise delays the pressed state by 50 ms.
const NO_PRESS_DELAY = { delayPressIn: 0 };

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onPressIn' | 'style' | 'children'> {
  onPress(): void;
  /** Accepts quick consecutive taps, for targets that stay in place such as the bars of a chart. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle> | ((isPressed: boolean) => StyleProp<ViewStyle>);
  children?: ReactNode;
}

/** The base of every control outside a game's stage. It applies the double-tap guard. */
export function Touchable({ onPress, repeatable, style, ...props }: TouchableProps): ReactNode {
  const { guard } = useTouchTracker();
  const touchDownRef = useRef<TouchPoint | null>(null);

  function handlePress(): void {
    const kind = repeatable ? 'board' : 'control';
    // Null when a screen reader activates the control.
    const touchDown = touchDownRef.current;
    touchDownRef.current = null;
    if (touchDown) {
      if (guard.isBlocked(touchDown, kind)) return;
      guard.recordTap(touchDown, kind);
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      android_disableSound
      {...NO_PRESS_DELAY}
      {...props}
      onPressIn={({ nativeEvent }) => {
        touchDownRef.current = toTouchPoint(nativeEvent);
      }}
      onPress={handlePress}
      style={typeof style === 'function' ? ({ pressed }) => style(pressed) : style}
    />
  );
}
