import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { findForms, wordsOf } from '@/rules/text';
import { FREE_PHRASES_PER_CATEGORY, LEVELS, PHRASES_PER_CATEGORY } from '@/types/content';

import { entryProblems } from './entryChecks';
import { toRecords } from './records';
import { ROOT, readSource } from './source';

const LEAST_PICTURES = { A1: 150, A2: 90, B1: 60, B2: 30, C1: 10 };

const source = readSource();
const { categories, lessons } = source;
const words = lessons.flatMap((lesson) => lesson.words);
const phrases = categories.flatMap((category) => category.phrases);

describe('the course', () => {
  it('has 2,000 words and 30 categories', () => {
    expect(words).toHaveLength(2000);
    expect(categories).toHaveLength(30);
  });

  it('has no entry that the build would refuse', () => {
    expect(entryProblems(source)).toEqual([]);
  });

  it('teaches a lemma once for each part of speech', () => {
    const taught = words.map(({ lemma, pos }) => `${wordsOf(lemma).join('')} (${pos})`);
    expect(taught.filter((entry, index) => taught.indexOf(entry) !== index)).toEqual([]);
  });

  // Learners' progress is stored by id, so a renamed id would lose it.
  it('keeps every released id, and lists every new one in released-ids.txt', () => {
    const file = path.join(ROOT, 'content/released-ids.txt');
    const released = new Set(readFileSync(file, 'utf8').trim().split(/\s+/));
    const current = new Set([...categories, ...words, ...phrases].map(({ id }) => id));
    expect({
      lost: [...released].filter((id) => !current.has(id)),
      unlisted: [...current].filter((id) => !released.has(id)),
    }).toEqual({ lost: [], unlisted: [] });
  });
});

describe.each(LEVELS)('level %s', (level) => {
  const own = lessons.filter((lesson) => lesson.level === level);
  const pictures = own.map((lesson) => lesson.words.filter(({ image }) => image !== null).length);

  it('has 40 lessons of ten words', () => {
    expect(own.map((lesson) => lesson.words.length)).toEqual(Array(40).fill(10));
  });

  it('has enough pictures, with two in its first lesson', () => {
    expect(pictures.reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(LEAST_PICTURES[level]);
    expect(pictures[0]).toBeGreaterThanOrEqual(2);
  });
});

describe.each(categories)('category $id', (category) => {
  const levels = category.phrases.map(({ level }) => level);

  it('has 100 phrases', () => {
    expect(levels).toHaveLength(PHRASES_PER_CATEGORY);
  });

  it('gives away three easy phrases, one at B1 and one at B2', () => {
    const free = levels.slice(0, FREE_PHRASES_PER_CATEGORY).sort().join(' ');
    expect(free).toMatch(/^(A[12] ){3}B1 B2$/);
  });

  it('rises from A1 to C1 after them', () => {
    const rest = levels.slice(FREE_PHRASES_PER_CATEGORY);
    expect(rest).toEqual([...rest].sort());
    expect([...new Set(rest)]).toEqual(LEVELS);
  });

  it('has three phrases that use a word of each of its lessons', () => {
    const texts = category.phrases.map(({ text }) => wordsOf(text));
    const short = lessons
      .filter((lesson) => lesson.categoryId === category.id)
      .filter((lesson) => {
        const forms = lesson.words.flatMap((word) => word.forms);
        return texts.filter((text) => findForms(text, forms).length > 0).length < 3;
      });
    expect(short.map(({ file }) => file)).toEqual([]);
  });
});

describe('quiz options', () => {
  it('never pair words that either one lists in closeTo', () => {
    const byId = new Map(words.map((word) => [word.id, word]));
    const lists = (a: string, b: string) => byId.get(a)!.closeTo.includes(byId.get(b)!.lemma);
    const pairs = toRecords(source).words.flatMap(({ id, quizRivalIds }) =>
      quizRivalIds.filter((rival) => lists(id, rival) || lists(rival, id)).map((rival) => `${id}, ${rival}`),
    );
    expect(pairs).toEqual([]);
  });

  it('never pair words that have the same picture', () => {
    const byId = new Map(words.map((word) => [word.id, word]));
    const pairs = toRecords(source).words.flatMap(({ id, quizRivalIds }) => {
      const { image } = byId.get(id)!;
      return quizRivalIds
        .filter((rival) => image && byId.get(rival)!.image === image)
        .map((rival) => `${id}, ${rival}`);
    });
    expect(pairs).toEqual([]);
  });

  it('are held back only by closeTo entries that name another word of the lesson', () => {
    const stale = lessons.flatMap((lesson) =>
      lesson.words.flatMap((word) =>
        word.closeTo
          .filter((lemma) => !lesson.words.some((other) => other !== word && other.lemma === lemma))
          .map((lemma) => `${word.id}: ${lemma}`),
      ),
    );
    expect(stale).toEqual([]);
  });
});
