import type { Level, Phrase, Word } from '@/types/content';
import type { DailyPlan, Item, Step, StepType, WordItemKind } from '@/types/plan';
import type { Day } from '@/types/progress';

import { keepApart, phraseOrderItem, wordItem } from './items';
import type { PlanWords } from './planWords';
import { seededShuffle, type Shuffle } from './random';
import { newStep } from './steps';

const RECAP_LIMIT = 10;
const REFRESHER_KINDS: readonly WordItemKind[] = ['cloze', 'cloze', 'typing', 'cloze', 'dictation'];

export interface PlanMaterial {
  date: Day;
  level: Level;
  chosen: PlanWords;
  words: ReadonlyMap<string, Word>;
  phrases: readonly Phrase[];
}

/** The title of the lesson that holds most of the words; the earlier lesson wins a tie. */
export function topicOf(words: readonly Word[]): string | null {
  const share = (word: Word): number => words.filter((other) => other.lessonId === word.lessonId).length;
  return [...words].sort((a, b) => share(b) - share(a))[0]?.lessonTitle ?? null;
}

function stepItems({ chosen, words, phrases }: PlanMaterial, shuffle: Shuffle): [StepType, Item[]][] {
  const wordsFor = (ids: readonly string[]): Word[] => ids.flatMap((id) => words.get(id) ?? []);
  const ask = (list: readonly Word[], kindOf: (word: Word, index: number) => WordItemKind): Item[] =>
    list.map((word, index) => wordItem(kindOf(word, index), word, shuffle));
  const asDue = (item: Item): Item => ({ ...item, due: true });

  const focus = wordsFor(chosen.focus);
  const refreshers = ask(
    wordsFor(chosen.refreshers),
    (_, index) => REFRESHER_KINDS[index % REFRESHER_KINDS.length] ?? 'cloze',
  ).map(asDue);
  const opening = chosen.levelComplete
    ? ask(wordsFor(chosen.extraReview), () => 'review').map(asDue)
    : ask(focus, () => 'flashcard');
  const recognize = shuffle(ask(focus, (word) => (word.imageAsset ? 'imageToWord' : 'quiz')));
  const inContext = shuffle([
    ...ask(focus, () => 'cloze'),
    ...refreshers.filter((item) => item.kind === 'cloze'),
  ]);
  const spell = shuffle([
    ...ask(shuffle(focus), (_, index) => (index % 2 === 0 ? 'typing' : 'dictation')),
    ...refreshers.filter((item) => item.kind !== 'cloze'),
  ]);
  const review =
    chosen.review.length > 0
      ? ask(wordsFor(chosen.review), () => 'review').map(asDue)
      : ask(shuffle(focus).slice(0, RECAP_LIMIT), () => 'recap');
  return [
    ['learn', opening],
    ['practice', [...recognize, ...inContext]],
    ['exercise', spell],
    ['phrases', phrases.map((phrase) => phraseOrderItem(phrase, shuffle))],
    ['review', review],
  ];
}

/** The same material on the same date always gives the same plan. */
export function buildPlan(material: PlanMaterial): DailyPlan {
  const { date, level, chosen, words, phrases } = material;
  const steps: Step[] = [];
  for (const [type, items] of stepItems(material, seededShuffle(Number(date.replaceAll('-', ''))))) {
    steps.push(newStep(type, keepApart(items, steps.at(-1)?.items.at(-1))));
  }
  return {
    id: `plan-${date}`,
    date,
    level,
    topic: chosen.levelComplete ? null : topicOf(chosen.focus.flatMap((id) => words.get(id) ?? [])),
    wordIds: chosen.focus,
    phraseIds: phrases.map((phrase) => phrase.id),
    steps,
    completedAt: null,
  };
}
