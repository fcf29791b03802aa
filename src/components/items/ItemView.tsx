import type { ComponentType, ReactElement } from 'react';

import { isOpen, itemAt } from '@/rules/steps';
import type { Feedback } from '@/stores/session';
import type { ItemKind } from '@/types/plan';
import type { Place, Reply, Session } from '@/types/session';

import { CardItem } from './CardItem';
import { ClozeItem, ImageToWordItem, ListeningItem, PhraseQuizItem, QuizItem } from './choiceItems';
import { MatchingItem } from './MatchingItem';
import { PhraseOrderItem } from './PhraseOrderItem';
import {
  DictationItem,
  ListeningLabItem,
  PhraseDictationItem,
  ProductionItem,
  TypingItem,
} from './typedItems';
import type { ItemProps, PhraseItemProps, WordItemProps } from './types';

const WORD_QUESTIONS: Partial<Record<ItemKind, ComponentType<WordItemProps>>> = {
  imageToWord: ImageToWordItem,
  quiz: QuizItem,
  speedTest: QuizItem,
  cloze: ClozeItem,
  listening: ListeningItem,
  typing: TypingItem,
  dictation: DictationItem,
  production: ProductionItem,
};

const PHRASE_QUESTIONS: Partial<Record<ItemKind, ComponentType<PhraseItemProps>>> = {
  phraseOrder: PhraseOrderItem,
  phraseQuiz: PhraseQuizItem,
  phraseDictation: PhraseDictationItem,
  listeningLab: ListeningLabItem,
};

interface Props {
  session: Session;
  place: Place;
  feedback: Feedback | null;
  onReply: (place: Place, reply: Reply) => Promise<void>;
}

export function ItemView({ session, place, feedback, onReply }: Props): ReactElement | null {
  const item = itemAt(session.steps, place);
  if (item.kind === 'matching') return <MatchingItem session={session} step={place.step} onReply={onReply} />;

  const turn = `${place.step}-${place.item}`;
  const props: ItemProps = { item, session, feedback, onReply: (reply) => onReply(place, reply) };
  const [word, WordQuestion] = [session.words.get(item.itemId), WORD_QUESTIONS[item.kind]];
  if (word && WordQuestion) return <WordQuestion key={turn} word={word} {...props} />;
  const [phrase, PhraseQuestion] = [session.phrases.get(item.itemId), PHRASE_QUESTIONS[item.kind]];
  if (phrase && PhraseQuestion) return <PhraseQuestion key={turn} phrase={phrase} {...props} />;

  const subject = word ?? phrase;
  const hasMore = session.steps[place.step]?.items.slice(place.item + 1).some(isOpen) ?? false;
  return subject ? <CardItem subject={subject} turn={turn} hasMore={hasMore} {...props} /> : null;
}
