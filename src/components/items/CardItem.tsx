import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import type { Phrase, Word } from '@/types/content';
import type { ItemKind } from '@/types/plan';
import type { Grade } from '@/types/progress';

import { Deck } from '../cards/Deck';
import { PhraseBlock } from '../cards/PhraseBlock';
import type { Side } from '../cards/SwipeCard';
import { Headword, WordBlock } from '../cards/WordBlock';
import { Button, type ButtonLook } from '../common/Button';
import { Caption } from '../common/Label';
import { layout } from '../common/layout';
import { Footer } from '../common/Screen';
import { GappedPhrase } from './GapSentence';
import { Listen } from './Listen';
import type { ItemProps } from './types';
import { useAutoplay } from './useAutoplay';

type Choice = readonly [grade: Grade, label: string, look: ButtonLook];

const { grades, showAgain, gotIt, notYet, remembered } = strings.items;
const FOUR_GRADES: readonly Choice[] = [
  ['again', grades.again, 'wrong'],
  ['hard', grades.hard, 'almost'],
  ['good', grades.good, 'primary'],
  ['easy', grades.easy, 'correct'],
];
const CHOICES: Partial<Record<ItemKind, readonly Choice[]>> = {
  flashcard: [
    ['again', showAgain, 'outline'],
    ['good', gotIt, 'primary'],
  ],
  recap: [
    ['again', notYet, 'outline'],
    ['good', remembered, 'primary'],
  ],
};

function Face({ subject, open }: { subject: Word | Phrase; open: boolean }): ReactElement {
  const isWord = 'lemma' in subject;
  if (open) return isWord ? <WordBlock word={subject} /> : <PhraseBlock phrase={subject} size={24} />;
  return (
    <View style={[layout.center, styles.front]}>
      <Caption centered>{isWord ? strings.items.rememberWord : strings.items.rememberSentence}</Caption>
      {isWord ? <Headword word={subject} /> : <Listen asset={subject.audioAsset} />}
      {!isWord && <GappedPhrase phrase={subject} />}
    </View>
  );
}

interface Props extends ItemProps {
  subject: Word | Phrase;
  /** One deck stays on screen through a run of cards, so each is told apart by its turn. */
  turn: string;
  hasMore: boolean;
}

export function CardItem({ subject, item, turn, hasMore, onReply }: Props): ReactElement {
  const [revealedTurn, setRevealedTurn] = useState<string | null>(null);
  const [lastSide, setLastSide] = useState<Side>('right');
  const open = item.kind === 'flashcard' || revealedTurn === turn;
  const face = useMemo(() => <Face key={turn} subject={subject} open={open} />, [turn, subject, open]);
  useAutoplay(subject.audioAsset, turn);

  const choices = CHOICES[item.kind] ?? FOUR_GRADES;
  const labelOf = (wanted: Grade): string => choices.find(([grade]) => grade === wanted)?.[1] ?? '';
  function give(grade: Grade): Promise<void> {
    setLastSide(grade === 'again' ? 'left' : 'right');
    return onReply({ type: 'graded', grade });
  }
  const swipes = {
    labels: { left: labelOf('again'), right: labelOf('good') },
    onSwipe: (side: Side): Promise<void> => give(side === 'left' ? 'again' : 'good'),
  };

  return (
    <>
      <Deck
        cardKey={turn}
        face={face}
        swipes={open ? swipes : undefined}
        lastSide={lastSide}
        hasMore={hasMore}
      />
      <Footer>
        {open ? (
          <View style={layout.wrap}>
            {choices.map(([grade, label, look]) => (
              <Button
                key={grade}
                label={label}
                look={look}
                compact={choices.length > 2}
                takeFocus={grade === 'good'}
                onPress={() => void give(grade)}
                style={[styles.choice, choices.length > 2 ? styles.quarter : styles.half]}
              />
            ))}
          </View>
        ) : (
          <Button
            takeFocus
            label={strings.items['lemma' in subject ? 'showMeaning' : 'showSentence']}
            onPress={() => setRevealedTurn(turn)}
          />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  front: { gap: space.l },
  choice: { flexGrow: 1, minHeight: 52 },
  half: { flexBasis: '42%' },
  // Large text makes the four grades wrap to a second row.
  quarter: { minWidth: '21%' },
});
