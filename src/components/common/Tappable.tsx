import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, View, ViewStyle } from 'react-native';

import { TOUCH_TARGET, color } from '@/constants/theme';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

// Shared by every control, because the second tap may land on whatever the first one brought up.
let lastTap = { at: -Infinity, x: 0, y: 0 };

function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  // A key press in a browser comes with no native event.
  if (!nativeEvent) return false;
  const tap = { at: performance.now(), x: nativeEvent.pageX, y: nativeEvent.pageY };
  // A browser counts the clicks itself.
  const { detail } = nativeEvent as { detail?: number };
  const samePlace =
    detail === undefined
      ? Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_DISTANCE
      : detail > 1;
  if (samePlace && tap.at - lastTap.at < DOUBLE_TAP_MS) return true;
  lastTap = tap;
  return false;
}

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Takes the keyboard focus in a browser, so that Enter presses it. */
  takeFocus?: boolean;
}

export function Tappable({ onPress, style, takeFocus, ...rest }: TappableProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (takeFocus && Platform.OS === 'web') view.current?.focus();
  }, [takeFocus]);
  return (
    <Pressable
      ref={view}
      role="button"
      {...rest}
      onPress={(event) => isSecondTap(event) || onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, outlineColor: color.blue500, outlineOffset: 2 },
  pressed: { opacity: 0.65 },
});
