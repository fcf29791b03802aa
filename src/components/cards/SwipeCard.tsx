import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { WIDEST_COLUMN, space, tone } from '@/constants/theme';

import { Label } from '../common/Label';
import { layout } from '../common/layout';

const COMMIT_SHARE_OF_WIDTH = 0.25;
const LEAVE_MS = 220;
const useNativeDriver = Platform.OS !== 'web';

export type Side = 'left' | 'right';

export interface Swipes {
  labels: Record<Side, string>;
  onSwipe: (side: Side) => Promise<void>;
}

interface Props {
  /** Left out while the card can't be swiped. */
  swipes?: Swipes;
  /** Set once the card is answered and flies off. */
  leaving?: { side: Side; onGone: () => void };
  children: ReactNode;
}

export function SwipeCard({ swipes, leaving, children }: Props): ReactElement {
  const width = Math.min(useWindowDimensions().width, WIDEST_COLUMN);
  const [offset] = useState(() => new Animated.Value(0));
  const [released, setReleased] = useState(0);
  const commitAt = width * COMMIT_SHARE_OF_WIDTH;
  const { side, onGone } = leaving ?? {};

  useEffect(() => {
    if (side) {
      const toValue = (side === 'left' ? -1.3 : 1.3) * width;
      Animated.timing(offset, { toValue, duration: LEAVE_MS, useNativeDriver }).start(onGone);
    } else if (released > 0) {
      Animated.spring(offset, { toValue: 0, bounciness: 4, useNativeDriver }).start();
    }
  }, [side, onGone, released, offset, width]);

  const pan = Gesture.Pan()
    .enabled(Boolean(swipes))
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => offset.setValue(translationX))
    .onEnd(async ({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= commitAt)
        await swipes?.onSwipe(translationX < 0 ? 'left' : 'right');
      setReleased((count) => count + 1);
    });

  const rotate = offset.interpolate({
    inputRange: [-width, width],
    outputRange: ['-10deg', '10deg'],
    extrapolate: 'clamp',
  });
  const stamp = (towards: Side): ReactElement => {
    const { text, border, tint } = towards === 'left' ? tone.almost : tone.correct;
    const inputRange = [-commitAt, 0, commitAt];
    const opacity = offset.interpolate({
      inputRange,
      outputRange: towards === 'left' ? [1, 0, 0] : [0, 0, 1],
      extrapolate: 'clamp',
    });
    return (
      <Animated.View
        aria-hidden
        style={[styles.stamp, styles[towards], { opacity, borderColor: border, backgroundColor: tint }]}
      >
        <Label weight="bold" color={text}>
          {swipes?.labels[towards]}
        </Label>
      </Animated.View>
    );
  };

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={Boolean(leaving)}
        testID={leaving ? undefined : 'card'}
        style={[
          StyleSheet.absoluteFill,
          layout.studyCard,
          leaving && styles.leaving,
          { transform: [{ translateX: offset }, { rotate }] },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content} style={styles.scroll}>
          {children}
        </ScrollView>
        {swipes && stamp('left')}
        {swipes && stamp('right')}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise claim a sideways drag that starts on the scrolling part.
  scroll: Platform.select({ web: { touchAction: 'pan-y' } as object, default: {} }),
  content: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  leaving: { pointerEvents: 'none', zIndex: 1 },
  stamp: {
    position: 'absolute',
    top: space.m,
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xxs,
  },
  left: { right: space.m },
  right: { left: space.m },
});
