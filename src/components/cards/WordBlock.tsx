import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';

import { color, radius, space } from '@/constants/theme';
import { markForms } from '@/rules/text';
import type { Word } from '@/types/content';

import { Label } from '../common/Label';
import { layout } from '../common/layout';
import { MarkedText } from '../common/MarkedText';
import { Picture } from '../common/Picture';
import { Speaker } from '../common/Speaker';
import { Tag } from '../common/Tag';

const LONG_HEADWORD = 11;

export function PicturePanel({ svg, label }: { svg: string; label?: string }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={[layout.center, styles.picture]}>
      <Picture svg={svg} label={label} size={height < 700 ? 64 : 124} />
    </View>
  );
}

export const Headword = memo(function Headword({ word }: { word: Word }): ReactElement {
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <Label role="heading" size={word.lemma.length > LONG_HEADWORD ? 24 : 32} weight="bold">
          {word.lemma}
        </Label>
        <Speaker asset={word.audioAsset} text={word.lemma} />
      </View>
      <View style={layout.wrap}>
        <Tag text={word.pos} />
        <Text style={styles.pronunciation}>{`/${word.ipa}/`}</Text>
      </View>
    </View>
  );
});

export function Example({ word, index }: { word: Word; index: number }): ReactElement {
  const text = word.examples[index] ?? '';
  return (
    <View style={layout.spread}>
      <MarkedText segments={markForms(text, word.forms)} />
      <Speaker asset={word.exampleAudioAssets[index] ?? ''} text={text} />
    </View>
  );
}

export function Gloss({ word }: { word: Word }): ReactElement {
  return (
    <Label size={14} color={color.textOnTint}>
      <Label size={14} weight="bold">
        {word.lemma}
      </Label>
      {`: ${word.meaning}`}
    </Label>
  );
}

/** The same block on flashcards, review cards and word detail. */
export function WordBlock({ word }: { word: Word }): ReactElement {
  return (
    <View style={layout.stack}>
      {word.imageAsset && <PicturePanel svg={word.imageAsset} />}
      <Headword word={word} />
      <Label size={20} weight="semibold">
        {word.meaning}
      </Label>
      <View style={[layout.stack, layout.topHairline, styles.examples]}>
        {word.examples.map((example, index) => (
          <Example key={example} word={word} index={index} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: color.blue50, borderRadius: radius.card, paddingVertical: space.l },
  // In the system font, because Quicksand lacks the IPA letters.
  pronunciation: { fontSize: 16, color: color.textSoft, flexShrink: 1 },
  examples: { paddingTop: space.m },
});
