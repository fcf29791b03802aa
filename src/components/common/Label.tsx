import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { color as palette, font, type FontSize, type FontWeight } from '@/constants/theme';

import { sharedStyle } from './sharedStyle';

export interface LabelProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: string;
  centered?: boolean;
}

const textStyle = sharedStyle(
  (size: FontSize, weight: FontWeight, color: string, centered: boolean): TextStyle => ({
    fontSize: size,
    lineHeight: Math.round(size * (size > 22 ? 1.25 : 1.4)),
    fontFamily: font[weight],
    color,
    flexShrink: 1,
    ...(centered && { textAlign: 'center' }),
  }),
);

export function Label({
  size = 16,
  weight = 'medium',
  color = palette.text,
  centered = false,
  style,
  ...rest
}: LabelProps): ReactElement {
  return <Text {...rest} style={[textStyle(size, weight, color, centered), style]} />;
}

export function Caption(props: LabelProps): ReactElement {
  return <Label size={14} color={palette.textSoft} {...props} />;
}

export function Heading(props: LabelProps): ReactElement {
  return <Label role="heading" size={24} weight="bold" {...props} />;
}
