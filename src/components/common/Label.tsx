import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { color as palette, font, type FontSize, type FontWeight } from '@/constants/theme';

export interface LabelProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: string;
  centered?: boolean;
}

const registered = new Map<string, TextStyle>();

/** A registered style is resolved once, where an inline one is resolved on every render. */
function textStyle(size: FontSize, weight: FontWeight, color: string, centered: boolean): TextStyle {
  const key = [size, weight, color, centered].join();
  const style =
    registered.get(key) ??
    StyleSheet.create({
      text: {
        fontSize: size,
        lineHeight: Math.round(size * (size > 22 ? 1.25 : 1.4)),
        fontFamily: font[weight],
        color,
        flexShrink: 1,
        ...(centered && { textAlign: 'center' }),
      },
    }).text;
  registered.set(key, style);
  return style;
}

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
