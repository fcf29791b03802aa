import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface Props {
  svg: string;
  size: number;
  /** Left out where the picture only decorates. */
  label?: string;
}

export const Picture = memo(function Picture({ svg, size, label }: Props): ReactElement {
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
});
