import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Caption, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { color, radius, space } from '@/constants/theme';

interface Props {
  title: string;
  description: string;
  samples?: string;
  selected: boolean;
  onPress: () => void;
}

export function OptionCard({ title, description, samples, selected, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[layout.listRow, styles.card, selected && styles.selected]}
    >
      <View style={layout.fill}>
        <Label size={18} weight="bold">
          {title}
        </Label>
        <Caption color={color.textOnTint}>{description}</Caption>
        {samples && (
          <Caption weight="semibold" color={color.blue800}>
            {samples}
          </Caption>
        )}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={selected ? color.blue700 : color.disabled}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 2, paddingVertical: space.s },
  selected: { borderColor: color.blue700, backgroundColor: color.blue50 },
});
