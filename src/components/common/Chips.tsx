import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Button } from './Button';
import { layout } from './layout';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  selected: Value;
  nameOf?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function Chips<Value>({
  label,
  values,
  selected,
  nameOf = String,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, styles.chips]}>
      {values.map((value) => (
        <Button
          key={nameOf(value)}
          role="radio"
          aria-checked={value === selected}
          label={nameOf(value)}
          look={value === selected ? 'primary' : 'quiet'}
          compact
          style={styles.chip}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: space.xs },
});
