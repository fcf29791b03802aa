import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { color, font } from '@/constants/theme';
import type { Segment } from '@/types/session';

import { Label, type LabelProps } from './Label';

interface Props extends LabelProps {
  segments: readonly Segment[];
  mark?: 'word' | 'difference';
}

export function MarkedText({ segments, mark = 'word', ...label }: Props): ReactElement {
  return (
    <Label {...label}>
      {segments.map(({ text, marked }, index) =>
        marked ? (
          <Text key={index} style={styles[mark]} testID={`marked-${mark}`}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Label>
  );
}

const styles = StyleSheet.create({
  word: { fontFamily: font.bold, color: color.blue800 },
  difference: { fontFamily: font.bold, backgroundColor: color.highlight, textDecorationLine: 'underline' },
});
