import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { entryProblems } from './entryChecks';
import { ROOT, readSource } from './source';

const original = path.join(ROOT, 'content');
const copy = mkdtempSync(path.join(tmpdir(), 'content-'));
cpSync(original, copy, { recursive: true });

const { categories, lessons } = readSource();
const lesson = lessons[0]!;
const word = lesson.words[0]!;
const category = categories[0]!;
const phrase = category.phrases[0]!;

function change(file: string, fields: object): void {
  const json = JSON.parse(readFileSync(path.join(copy, file), 'utf8'));
  Object.assign((json.words ?? json)[0], fields);
  writeFileSync(path.join(copy, file), JSON.stringify(json));
}

afterEach(() => {
  for (const { file } of [lesson, category]) cpSync(path.join(original, file), path.join(copy, file));
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('a bad entry is reported with its file, id and reason', () => {
  it.each<[string, object]>([
    ['the meaning contains the word', { meaning: `to say ${word.lemma}` }],
    ['the meaning is over 15 words', { meaning: Array(16).fill('long').join(' ') }],
    ['"Nothing fits." contains no form of the word', { examples: ['Nothing fits.', word.examples[1]] }],
    ['the cloze needs exactly one ___', { clozeSentence: 'Say ___ and ___.' }],
    [
      'the article gives the cloze away',
      { clozeSentence: 'Say an ___.', distractors: ['egg', 'cat', 'dog'] },
    ],
    ['the cloze options repeat', { distractors: ['cat', 'cat', 'dog'] }],
    ['a distractor is listed as close in meaning', { closeTo: [word.distractors[0]] }],
    ['there is no picture called nothing-at-all', { image: 'nothing-at-all' }],
    ['"heLLo" is not in the IPA that the course uses', { ipa: 'heLLo' }],
  ])('%s', (reason, fields) => {
    change(lesson.file, fields);
    expect(entryProblems(readSource(copy))).toContain(`${lesson.file}: ${word.id}: ${reason}`);
  });

  it('a phrase that is too short', () => {
    change(category.file, { text: 'Hi!' });
    expect(entryProblems(readSource(copy))).toEqual([`${category.file}: ${phrase.id}: needs 3 to 14 words`]);
  });

  it('an id that is used twice', () => {
    change(lesson.file, { id: phrase.id });
    expect(entryProblems(readSource(copy))).toEqual([`${lesson.file}: ${phrase.id}: the id is used twice`]);
  });

  it('a missing field', () => {
    change(lesson.file, { meaning: undefined });
    expect(() => readSource(copy)).toThrow(`${lesson.file}: ${word.id}: words.0.meaning: `);
  });

  it('a file that is not JSON', () => {
    writeFileSync(path.join(copy, category.file), '[{');
    expect(() => readSource(copy)).toThrow(`${category.file}: file: `);
  });
});
