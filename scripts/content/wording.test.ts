import dictionary from 'dictionary-en';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import nspell from 'nspell';
import { describe, expect, it } from 'vitest';

import { wordsOf } from '@/rules/text';
import { CLOZE_GAP } from '@/types/content';

import { SPOKEN_WORD } from './clips';
import { ROOT, readSource } from './source';

const { categories, lessons } = readSource();
const words = lessons.flatMap((lesson) => lesson.words);
const phrases = categories.flatMap((category) => category.phrases);
const sentences = [
  ...words.flatMap(({ id, lemma, examples, clozeSentence }) => [
    ...examples.map((text, index) => ({ id: `${id} example${index + 1}`, text })),
    { id: `${id} cloze`, text: clozeSentence.replace(CLOZE_GAP, lemma) },
  ]),
  ...phrases,
].map(({ id, text }) => ({ label: `${id}: ${text}`, words: wordsOf(text) }));

/** The labels of each group of more than `most` sentences that have a key in common. */
function crowds(keysOf: (words: string[]) => string[], most: number): Record<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const { label, words } of sentences) {
    for (const key of new Set(keysOf(words))) groups.set(key, [...(groups.get(key) ?? []), label]);
  }
  return Object.fromEntries([...groups].filter(([, labels]) => labels.length > most));
}

function runsOf(words: string[], length: number): string[] {
  return words.slice(length - 1).map((_, start) => words.slice(start, start + length).join(' '));
}

describe('spelling', () => {
  const speller = nspell(Buffer.from(dictionary.aff), Buffer.from(dictionary.dic));
  const extraWords = readFileSync(path.join(ROOT, 'content/extra-words.txt'), 'utf8').trim().split(/\s+/);
  const texts = [
    ...categories.map(({ name }) => name),
    ...lessons.map(({ title }) => title),
    ...words.flatMap((word) => [
      ...word.forms,
      word.meaning,
      ...word.examples,
      word.clozeSentence,
      ...word.distractors,
    ]),
    ...phrases.flatMap(({ text, translationNote }) => [text, translationNote ?? '']),
  ];
  const unknown = [...new Set(texts.flatMap((text) => text.match(SPOKEN_WORD) ?? []))]
    .filter((word) => !speller.correct(word))
    .map((word) => word.toLowerCase().replace(/'s$/, ''));

  it('is American English, or listed in extra-words.txt', () => {
    expect(unknown.filter((word) => !extraWords.includes(word))).toEqual([]);
  });

  it('needs every word in extra-words.txt', () => {
    expect(extraWords.filter((word) => !unknown.includes(word))).toEqual([]);
  });
});

describe('examples, clozes and phrases', () => {
  it('never repeat', () => {
    expect(crowds((words) => [words.join(' ')], 1)).toEqual({});
  });

  // Shorter sentences differ by one word without being alike: "Turn left here", "Sign here please".
  it('of five words or more differ by more than one changed word', () => {
    const blanked = (words: string[]) =>
      words.length < 5
        ? []
        : words.map((_, gap) => words.map((word, at) => (at === gap ? '*' : word)).join(' '));
    expect(crowds(blanked, 1)).toEqual({});
  });

  it('of five words or more differ by more than one added word', () => {
    const whole = new Map(sentences.map(({ label, words }) => [words.join(' '), label]));
    const pairs = sentences
      .filter(({ words }) => words.length > 5)
      .flatMap(({ label, words }) =>
        words
          .flatMap((_, gap) => whole.get(words.filter((_word, at) => at !== gap).join(' ')) ?? [])
          .map((shorter) => [shorter, label]),
      );
    expect(pairs).toEqual([]);
  });

  it('open with the same three words at most once in 200', () => {
    expect(crowds((words) => runsOf(words, 3).slice(0, 1), sentences.length / 200)).toEqual({});
  });

  it('share a run of five words at most eight times', () => {
    expect(crowds((words) => runsOf(words, 5), 8)).toEqual({});
  });
});
