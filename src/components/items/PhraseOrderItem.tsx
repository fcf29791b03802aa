import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/constants/strings';
import { color, radius, space, tone } from '@/constants/theme';
import { markForms } from '@/rules/text';

import { PhraseBlock } from '../cards/PhraseBlock';
import { Button } from '../common/Button';
import { Caption, Label } from '../common/Label';
import { layout } from '../common/layout';
import { Tappable, type TappableProps } from '../common/Tappable';
import { Listen } from './Listen';
import { Question } from './Question';
import type { PhraseItemProps } from './types';
import { useAutoplay } from './useAutoplay';

function Tile({ text, used, ...rest }: TappableProps & { text: string; used?: boolean }): ReactElement {
  return (
    <Tappable {...rest} aria-hidden={used} style={[layout.center, styles.tile, used && styles.used]}>
      <Label size={18} weight="semibold" style={used && styles.unseen}>
        {text}
      </Label>
    </Tappable>
  );
}

/** A phrase is heard and read first, then put together from its words. */
export function PhraseOrderItem({ phrase, item, session, feedback, onReply }: PhraseItemProps): ReactElement {
  const [hasRead, setHasRead] = useState(false);
  const [picked, setPicked] = useState<number[]>([]);
  useAutoplay(phrase.audioAsset);

  if (!hasRead) {
    const forms = phrase.containedWordIds.flatMap((id) => session.words.get(id)?.forms ?? []);
    return (
      <Question
        instruction={strings.items.phraseIntro}
        prompt={<PhraseBlock phrase={phrase} size={24} segments={markForms(phrase.text, forms)} />}
        footer={<Button takeFocus label={strings.items.ready} onPress={() => setHasRead(true)} />}
      >
        <Caption centered>{strings.items.phraseOrderNext}</Caption>
      </Question>
    );
  }

  const tiles = item.options ?? [];
  const complete = picked.length === tiles.length;
  const check = (): void =>
    void onReply({ type: 'picked', option: picked.map((index) => tiles[index]).join(' ') });
  const prompt = (
    <>
      <Listen asset={phrase.audioAsset} />
      <View
        style={[
          layout.wrap,
          styles.line,
          feedback && { backgroundColor: tone[feedback.judgement.verdict].tint },
        ]}
      >
        {picked.map((index) => (
          <Tile
            key={index}
            text={tiles[index] ?? ''}
            aria-label={strings.items.removeTile(tiles[index] ?? '')}
            disabled={feedback !== null}
            onPress={() => setPicked((before) => before.filter((other) => other !== index))}
          />
        ))}
      </View>
    </>
  );
  const footer = (
    <View style={layout.row}>
      <Button
        look="outline"
        label={strings.items.dontKnow}
        onPress={() => void onReply({ type: 'gaveUp' })}
        style={layout.fill}
      />
      <Button
        label={strings.items.check}
        disabled={!complete}
        takeFocus={complete}
        onPress={check}
        style={layout.fill}
      />
    </View>
  );
  return (
    <Question
      instruction={strings.items.phraseOrder}
      prompt={prompt}
      footer={!feedback && footer}
      followEnd={picked.length > 0}
    >
      {!feedback && (
        <View testID="tiles" style={[layout.wrap, layout.center]}>
          {tiles.map((text, index) => (
            <Tile
              key={index}
              text={text}
              used={picked.includes(index)}
              disabled={picked.includes(index)}
              onPress={() => setPicked((before) => [...new Set([...before, index])])}
            />
          ))}
        </View>
      )}
    </Question>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 112,
    alignContent: 'flex-start',
    padding: space.xs,
    marginHorizontal: -space.xs,
    borderRadius: radius.row,
    backgroundColor: color.track,
  },
  tile: {
    paddingHorizontal: space.s,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: color.blue200,
    backgroundColor: color.card,
  },
  used: { borderColor: color.border, backgroundColor: color.border },
  unseen: { opacity: 0 },
});
