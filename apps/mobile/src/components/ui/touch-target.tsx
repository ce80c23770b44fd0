import { startTransition, useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { TargetKind } from './tap-guard';
import { getTargetEventProps } from './touch-events';
import type { TouchPoint } from './touch-point';
import { useTouchTracker } from './touch-surface';
import type { TouchHandler } from './touch-tracker';

export interface TouchTargetProps extends Omit<ViewProps, 'style'> {
  /** Overlapping taps can arrive before the next render, so accumulate them in a ref or a state updater. */
  onTap(touchTimeMs: number): void;
  /** Called when a finger lands, for immediate feedback. The touch may still be cancelled. */
  onTouchDown?(): void;
  /** Calls `onTap` when a finger lands and not when it lifts. */
  tapsOnTouchDown?: boolean;
  kind?: TargetKind;
  /** The frame of the list that the target scrolls in. Outside it, the target takes no touch. */
  viewportRef?: RefObject<View | null>;
  disabled?: boolean;
  style?: StyleProp<ViewStyle> | ((isPressed: boolean) => StyleProp<ViewStyle>);
}

function isInView(view: View | null, { x, y }: TouchPoint): boolean {
  const rect = view?.getBoundingClientRect();
  return rect !== undefined && x >= rect.left && x < rect.right && y >= rect.top && y < rect.bottom;
}

/** A tappable part of a game. Unlike a `Pressable`, it works while other fingers are on the screen. */
export function TouchTarget({
  onTap,
  onTouchDown,
  tapsOnTouchDown = false,
  kind = 'board',
  viewportRef,
  disabled = false,
  style,
  ...viewProps
}: TouchTargetProps): ReactNode {
  const tracker = useTouchTracker();
  const [isPressed, setIsPressed] = useState(false);
  const viewRef = useRef<View>(null);
  // A touch outlasts the render in which it started, so the handler reads the latest props.
  const propsRef = useRef({ onTap, onTouchDown, disabled });
  useLayoutEffect(() => {
    propsRef.current = { onTap, onTouchDown, disabled };
  });

  const [handler] = useState<TouchHandler>(() => ({
    kind,
    tapsOnTouchDown,
    containsPoint: (point) =>
      isInView(viewRef.current, point) && (!viewportRef || isInView(viewportRef.current, point)),
    setPressed(isDown) {
      // A release renders together with the stage's verdict, so a pressed answer turns straight into a marked one.
      if (!isDown) return startTransition(() => setIsPressed(false));
      setIsPressed(true);
      propsRef.current.onTouchDown?.();
    },
    onTap(touchTimeMs) {
      if (viewRef.current && !propsRef.current.disabled) propsRef.current.onTap(touchTimeMs);
    },
  }));
  useLayoutEffect(() => (disabled ? undefined : tracker.addHandler(handler)), [tracker, handler, disabled]);

  return (
    <View
      ref={viewRef}
      accessible
      role="button"
      aria-disabled={disabled}
      style={[styles.target, typeof style === 'function' ? style(isPressed) : style]}
      {...(!disabled && getTargetEventProps(tracker, handler))}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  // If a child received the touch and then unmounted, the touch would get no end event.
  target: { pointerEvents: 'box-only', userSelect: 'none' },
});
