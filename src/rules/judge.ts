import type { Item, Outcome } from '@/types/plan';
import type { Grade } from '@/types/progress';
import type { Reply, Session, Verdict } from '@/types/session';

import { checkTyped, productionProblem } from './answers';
import { asksForMeaning, keyWordOf } from './items';

export interface Judgement {
  verdict: Verdict;
  /** Null for an introduction or for copying, which are not grades. */
  grade: Grade | null;
  outcome: Outcome;
  answer: string;
}

type Material = Pick<Session, 'words' | 'phrases'>;

/** The option to pick, or the text to type. */
export function solutionOf(item: Item, { words, phrases }: Material): string {
  if (asksForMeaning(item.kind)) return item.itemId;
  const phrase = phrases.get(item.itemId);
  if (phrase) return item.kind === 'phraseQuiz' ? keyWordOf(phrase) : phrase.text;
  return words.get(item.itemId)?.lemma ?? '';
}

function assess(item: Item, reply: Reply, material: Material): [Verdict, string] {
  const word = material.words.get(item.itemId);
  switch (reply.type) {
    case 'gaveUp':
      return ['wrong', ''];
    case 'graded':
      return [reply.grade === 'again' ? 'wrong' : 'correct', reply.grade];
    case 'picked':
      return [reply.option === solutionOf(item, material) ? 'correct' : 'wrong', reply.option];
    case 'typed':
      if (item.kind === 'production' && word) {
        return [productionProblem(word, reply.text) ? 'wrong' : 'correct', reply.text];
      }
      return [checkTyped(solutionOf(item, material), reply.text, word?.alsoAccept).verdict, reply.text];
  }
}

export function judge(item: Item, reply: Reply, material: Material): Judgement {
  const [verdict, answer] = assess(item, reply, material);
  if (item.kind === 'flashcard' || (reply.type === 'typed' && reply.copied)) {
    return { verdict, answer, grade: null, outcome: 'seen' };
  }
  if (verdict === 'wrong') return { verdict, answer, grade: 'again', outcome: 'wrong' };
  return { verdict, answer, grade: reply.type === 'graded' ? reply.grade : 'good', outcome: 'right' };
}
