import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Caption, Label } from './Label';
import { layout } from './layout';

export interface Figure {
  label: string;
  value: string | number;
  icon?: { name: IconName; color: string };
}

export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={[layout.card, styles.figures]}>
      {figures.map(({ label, value, icon }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <View style={styles.value}>
            {icon && <Icon {...icon} size={20} />}
            <Label size={22} weight="bold">
              {value}
            </Label>
          </View>
          <Caption size={12} centered>
            {label}
          </Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: space.s },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: space.xxs },
  divided: { borderLeftWidth: 1, borderLeftColor: color.border },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
