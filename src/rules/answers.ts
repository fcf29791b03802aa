import { distance } from 'fastest-levenshtein';

import type { Word } from '@/types/content';
import type { Verdict } from '@/types/session';

import { longForms, spellOutSigns, toAmerican } from './spellings';
import { MAX_TYPED_LENGTH, findForms, fold, plainText, wordsOf } from './text';

const ALMOST_FROM_LETTERS = 6;
const PRODUCTION_MIN_WORDS = 4;
// Lets "pick your sister up" count as "pick up".
const PHRASAL_VERB_SLACK = 3;
const BEST_FIRST: readonly Verdict[] = ['correct', 'almost', 'wrong'];

export function isSentence(target: string): boolean {
  // A headword has up to three words, such as "put up with", and then starts in lower case.
  const longestHeadword = /^\p{Ll}/u.test(target) ? 3 : 2;
  return /[.?!]\W*$/.test(target) || target.trim().split(/\s+/).length > longestHeadword;
}

function startsWith(words: readonly string[], at: number, part: readonly string[]): boolean {
  return part.every((word, offset) => words[at + offset] === word);
}

/** If the typed words from `from` on say what the target says at `at`: how many words that takes on each side. */
function sameSpeech(target: string[], at: number, typed: string[], from: number): [number, number] | null {
  const [wanted, given] = [target[at], typed[from]];
  if (wanted === undefined || given === undefined) return null;
  if (given === wanted || toAmerican(given) === wanted) return [1, 1];
  const typedLong = longForms(wanted, target[at + 1]).find((form) => startsWith(typed, from, form));
  if (typedLong) return [1, typedLong.length];
  const targetLong = longForms(given, typed[from + 1]).find((form) => startsWith(target, at, form));
  return targetLong ? [targetLong.length, 1] : null;
}

/** The typed words of a sentence, with every accepted variant put the way the target has it. */
export function respell(target: string[], text: string): string[] {
  const typed = wordsOf(spellOutSigns(fold(text), target.includes("o'clock")));
  const result: string[] = [];
  for (let from = 0; from < typed.length;) {
    // The neighbors keep a variant recognized after a word was added or left out.
    const [match] = [0, 1, -1].flatMap((shift) => {
      const at = result.length + shift;
      const lengths = sameSpeech(target, at, typed, from);
      return lengths ? [{ words: target.slice(at, at + lengths[0]), used: lengths[1] }] : [];
    });
    result.push(...(match?.words ?? typed.slice(from, from + 1)));
    from += match?.used ?? 1;
  }
  return result;
}

function compareSpelling(target: string, typed: string): Verdict {
  if (typed === target || toAmerican(typed) === target) return 'correct';
  const letters = target.replace(/[' ]/g, '').length;
  return letters >= ALMOST_FROM_LETTERS && distance(target, typed) === 1 ? 'almost' : 'wrong';
}

function compare(target: string, typed: string): Verdict[] {
  const wanted = wordsOf(target);
  if (!isSentence(target)) return [compareSpelling(wanted.join(' '), plainText(typed))];
  const given = respell(wanted, typed);
  return given.length === wanted.length
    ? wanted.map((word, at) => compareSpelling(word, given[at] ?? ''))
    : ['wrong'];
}

/** Punctuation inside a word may stand for a space or for nothing: "check-in", "check in", "checkin". */
function readings(text: string): string[] {
  const folded = fold(text);
  return [...new Set([folded, folded.replace(/([\p{L}\p{N}])[^\p{L}\p{N}\s']+(?=[\p{L}\p{N}])/gu, '$1')])];
}

export function checkTyped(
  target: string,
  typed: string,
  alsoAccept: readonly string[] = [],
): { verdict: Verdict } {
  if (typed.length > MAX_TYPED_LENGTH) return { verdict: 'wrong' };
  const ranks = [target, ...alsoAccept]
    .flatMap(readings)
    .flatMap((wanted) =>
      readings(typed).map((given) =>
        Math.max(...compare(wanted, given).map((part) => BEST_FIRST.indexOf(part))),
      ),
    );
  return { verdict: BEST_FIRST[Math.min(...ranks)] ?? 'wrong' };
}

export type InputProblem = 'empty' | 'tooLong' | 'tooShort' | 'wordMissing' | 'copiedExample';

/** Why typed text can't be handed in yet. None of these counts as a wrong answer. */
export function inputProblem(text: string): InputProblem | null {
  if (text.length > MAX_TYPED_LENGTH) return 'tooLong';
  return wordsOf(text).length === 0 ? 'empty' : null;
}

export function productionProblem(word: Word, text: string): InputProblem | null {
  const basic = inputProblem(text);
  if (basic) return basic;
  const words = wordsOf(text);
  const forms = [...word.forms, ...word.alsoAccept];
  const slack = word.pos === 'verb' ? PHRASAL_VERB_SLACK : 0;
  if (words.length < PRODUCTION_MIN_WORDS) return 'tooShort';
  if ([words, words.map(toAmerican)].every((spelled) => findForms(spelled, forms, slack).length === 0)) {
    return 'wordMissing';
  }
  return word.examples.some((example) => checkTyped(example, text).verdict !== 'wrong')
    ? 'copiedExample'
    : null;
}
