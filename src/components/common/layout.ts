import { StyleSheet } from 'react-native';

import { color, radius, shadow, space } from '@/constants/theme';

/** The few arrangements and surfaces that every screen is made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.s },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.xs },
  stack: { gap: space.s },
  tightStack: { gap: space.xxs },
  center: { alignItems: 'center', justifyContent: 'center' },
  card: {
    backgroundColor: color.card,
    borderRadius: radius.card,
    padding: space.m,
    gap: space.s,
    boxShadow: shadow.card,
  },
  studyCard: { backgroundColor: color.card, borderRadius: radius.study, boxShadow: shadow.study },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
    backgroundColor: color.card,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: color.border,
  },
  topHairline: { borderTopWidth: 1, borderTopColor: color.border },
});
