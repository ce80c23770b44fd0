import { useRef, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { HAS_OWN_HIT_TEST } from './touch-events';
import { toTouchPoint, type TouchPoint } from './touch-point';
import { useTouchTracker } from './touch-surface';
import { TouchTarget } from './touch-target';

// React Native for Web otherwise delays the pressed state by 50 ms.
const NO_PRESS_DELAY = { delayPressIn: 0 };

export interface TouchableProps extends Omit<ViewProps, 'style'> {
  onPress(): void;
  /** Accepts quick consecutive taps, for targets that stay in place such as the bars of a chart. */
  repeatable?: boolean;
  /**
   * Works while other fingers rest on the screen. The hit test ignores what covers the control,
   * so it must be hidden or unmounted while another screen is on top.
   */
  multiTouch?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle> | ((isPressed: boolean) => StyleProp<ViewStyle>);
}

function GuardedPressable({ onPress, repeatable, style, ...props }: TouchableProps): ReactNode {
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

/** The base of every control. It applies the double-tap guard. */
export function Touchable({ multiTouch, ...props }: TouchableProps): ReactNode {
  if (!multiTouch || !HAS_OWN_HIT_TEST) return <GuardedPressable {...props} />;
  const { onPress, repeatable, ...targetProps } = props;
  return <TouchTarget {...targetProps} kind={repeatable ? 'board' : 'control'} onTap={() => onPress()} />;
}
