import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { color, type FontSize } from '@/constants/theme';
import type { Phrase } from '@/types/content';
import type { Segment } from '@/types/session';

import { Caption } from '../common/Label';
import { layout } from '../common/layout';
import { MarkedText } from '../common/MarkedText';
import { Speaker } from '../common/Speaker';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  phrase: Phrase;
  size?: FontSize;
  segments?: readonly Segment[];
  mark?: 'word' | 'difference';
}

export function PhraseBlock({
  phrase,
  size = 18,
  segments = [{ text: phrase.text, marked: false }],
  mark,
  style,
  testID,
}: Props): ReactElement {
  return (
    <View testID={testID} style={[layout.spread, style]}>
      <View style={[layout.fill, layout.tightStack]}>
        <MarkedText size={size} weight="semibold" segments={segments} mark={mark} />
        {phrase.translationNote && <Caption color={color.textOnTint}>{phrase.translationNote}</Caption>}
      </View>
      <Speaker asset={phrase.audioAsset} text={phrase.text} />
    </View>
  );
}
