import { findForms, wordsOf } from '@/rules/text';
import { CLOZE_GAP, type Level } from '@/types/content';

import { pictureExists, quizRivals } from './records';
import { problem, type Lesson, type PhraseEntry, type Source, type WordEntry } from './source';

const LONGEST_MEANING = 15;
const LONGEST_EXAMPLE: Record<Level, number> = { A1: 10, A2: 12, B1: 15, B2: 18, C1: 20 };
const PHRASE_LENGTH = { least: 3, most: 14 };

type Finding = [isWrong: boolean, reason: string];

function length(text: string): number {
  return text.split(' ').length;
}

function sentenceFindings(text: string): Finding[] {
  return [
    [!/^"?\p{Lu}.*[.?!]"?$/u.test(text), `"${text}" must start with a capital and end with . ? or !`],
    [/[^\p{L} ,.?!:'"_-]/u.test(text), `"${text}" may hold only letters and plain punctuation`],
  ];
}

function wordFindings(word: WordEntry, lesson: Lesson): Finding[] {
  const hasWord = (text: string): boolean => findForms(wordsOf(text), word.forms).length > 0;
  const options = [word.lemma, ...word.distractors];
  const startsWithVowel = new Set(options.map((option) => /^[aeiou]/i.test(option)));
  return [
    [!word.forms.includes(word.lemma), 'forms must include the lemma'],
    [/[^a-zæðŋɑɔəɛɜɡɪʃʊʌʒθˈˌ ]|g/.test(word.ipa), `"${word.ipa}" is not in the IPA that the course uses`],
    [length(word.meaning) > LONGEST_MEANING, `the meaning is over ${LONGEST_MEANING} words`],
    [hasWord(word.meaning), 'the meaning contains the word'],
    ...word.examples.flatMap((example): Finding[] => [
      ...sentenceFindings(example),
      [!hasWord(example), `"${example}" contains no form of the word`],
      [length(example) > LONGEST_EXAMPLE[lesson.level], `"${example}" is too long for ${lesson.level}`],
    ]),
    ...sentenceFindings(word.clozeSentence),
    [word.clozeSentence.match(/_+/g)?.join() !== CLOZE_GAP, `the cloze needs exactly one ${CLOZE_GAP}`],
    [hasWord(word.clozeSentence), 'the cloze contains the word'],
    [/\ban? ___/i.test(word.clozeSentence) && startsWithVowel.size > 1, 'the article gives the cloze away'],
    [new Set(options).size < options.length, 'the cloze options repeat'],
    [
      word.distractors.some((other) => word.closeTo.includes(other)),
      'a distractor is listed as close in meaning',
    ],
    [word.image !== null && !pictureExists(word.image), `there is no picture called ${word.image}`],
    [
      quizRivals(word, lesson).length < 3,
      'the lesson has fewer than three clearly different words for its quiz',
    ],
  ];
}

function phraseFindings({ text }: PhraseEntry): Finding[] {
  const { least, most } = PHRASE_LENGTH;
  return [
    ...sentenceFindings(text),
    [length(text) < least || length(text) > most, `needs ${least} to ${most} words`],
  ];
}

/** What makes a single entry unfit to show. The build refuses these. */
export function entryProblems({ categories, lessons }: Source): string[] {
  const seenIds = new Set<string>();
  const report = (file: string, id: string, findings: Finding[]): string[] => {
    const all: Finding[] = [...findings, [seenIds.has(id), 'the id is used twice']];
    seenIds.add(id);
    return all.filter(([isWrong]) => isWrong).map(([, reason]) => problem(file, id, reason));
  };
  return [
    ...categories.flatMap(({ file, id, icon, phrases }) => [
      ...report('categories.json', id, [[!pictureExists(icon), `there is no picture called ${icon}`]]),
      ...phrases.flatMap((phrase) => report(file, phrase.id, phraseFindings(phrase))),
    ]),
    ...lessons.flatMap((lesson) => [
      ...report(lesson.file, lesson.file, [
        [!categories.some(({ id }) => id === lesson.categoryId), `there is no category ${lesson.categoryId}`],
      ]),
      ...lesson.words.flatMap((word) => report(lesson.file, word.id, wordFindings(word, lesson))),
    ]),
  ];
}
