import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tone } from '@/constants/theme';

import { Label } from './Label';

export const Tag = memo(function Tag({
  text,
  look = 'info',
}: {
  text: string;
  look?: keyof typeof tone;
}): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: tone[look].tint }]}>
      <Label size={12} weight="bold" color={tone[look].text}>
        {text}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { flexShrink: 1, borderRadius: radius.tag, paddingHorizontal: space.xs, paddingVertical: 3 },
});
