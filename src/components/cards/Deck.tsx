import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { color, radius, shadow, space } from '@/constants/theme';

import { useReducedMotion } from '../common/useReducedMotion';
import { SwipeCard, type Side, type Swipes } from './SwipeCard';

interface Props {
  cardKey: string;
  face: ReactNode;
  swipes?: Swipes;
  /** The way that the card before this one was answered. */
  lastSide: Side;
  hasMore: boolean;
}

type Shown = Pick<Props, 'cardKey' | 'face'>;

/** The answered card flies off on top of the next one, which can be used at once. */
export function Deck({ cardKey, face, swipes, lastSide, hasMore }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  const [shown, setShown] = useState<Shown>({ cardKey, face });
  const [leaving, setLeaving] = useState<Shown | null>(null);
  if (shown.face !== face) {
    if (shown.cardKey !== cardKey && !reducedMotion) setLeaving(shown);
    setShown({ cardKey, face });
  }
  const leavingKey = leaving?.cardKey;
  const onGone = useCallback(
    () => setLeaving((card) => (card?.cardKey === leavingKey ? null : card)),
    [leavingKey],
  );

  return (
    <GestureHandlerRootView style={styles.deck}>
      {hasMore && <View style={styles.behind} />}
      {[
        leaving && (
          <SwipeCard key={leaving.cardKey} leaving={{ side: lastSide, onGone }}>
            {leaving.face}
          </SwipeCard>
        ),
        <SwipeCard key={cardKey} swipes={swipes}>
          {face}
        </SwipeCard>,
      ]}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, marginHorizontal: space.l, marginTop: space.xxs, marginBottom: space.m },
  behind: {
    position: 'absolute',
    top: space.s,
    bottom: -space.s,
    borderWidth: 1,
    borderColor: color.border,
    left: space.s,
    right: space.s,
    borderRadius: radius.study,
    backgroundColor: color.card,
    boxShadow: shadow.card,
  },
});
