import { icons } from '@iconify-json/fluent-emoji-flat';

import { findForms, wordsOf } from '@/rules/text';
import { FREE_PHRASES_PER_CATEGORY, type Category, type Phrase, type Word } from '@/types/content';

import { clipName, clipPath } from './clips';
import type { Lesson, Source, WordEntry } from './source';

export interface Records {
  categories: Category[];
  words: Word[];
  phrases: Phrase[];
}

export function pictureExists(name: string): boolean {
  return Object.hasOwn(icons.icons, name);
}

function picture(name: string): string {
  const { body = '', width = icons.width, height = icons.height } = icons.icons[name] ?? {};
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** Lesson mates that can't be taken for the word, those of its own part of speech first. */
export function quizRivals(word: WordEntry, lesson: Lesson): WordEntry[] {
  const overlaps = (a: WordEntry, b: WordEntry): boolean =>
    a.closeTo.includes(b.lemma) || findForms(wordsOf(a.meaning), b.forms).length > 0;
  const place = lesson.words.indexOf(word);
  const mates = [...lesson.words.slice(place + 1), ...lesson.words.slice(0, place)].filter(
    (other) => other.ipa !== word.ipa && !overlaps(word, other) && !overlaps(other, word),
  );
  return mates.sort((a, b) => Number(b.pos === word.pos) - Number(a.pos === word.pos));
}

function lessonWords(lesson: Lesson): Word[] {
  return lesson.words.map((word) => ({
    id: word.id,
    lemma: word.lemma,
    pos: word.pos,
    level: lesson.level,
    lessonId: lesson.file,
    lessonTitle: lesson.title,
    ipa: word.ipa,
    forms: word.forms,
    alsoAccept: word.alsoAccept,
    meaning: word.meaning,
    imageAsset: word.image && picture(word.image),
    audioAsset: clipPath(clipName.word(word.id)),
    examples: word.examples,
    exampleAudioAssets: word.examples.map((_, index) => clipPath(clipName.example(word.id, index))),
    clozeSentence: word.clozeSentence,
    distractors: word.distractors,
    quizRivalIds: quizRivals(word, lesson).map(({ id }) => id),
  }));
}

function containedWordFinder(words: readonly WordEntry[]): (text: string) => string[] {
  const byFirstWord = new Map<string, Set<WordEntry>>();
  for (const word of words) {
    for (const [first = ''] of word.forms.map(wordsOf)) {
      byFirstWord.set(first, (byFirstWord.get(first) ?? new Set<WordEntry>()).add(word));
    }
  }
  return (text) => {
    const tokens = wordsOf(text);
    const candidates = new Set(
      tokens.flatMap((token) => [...(byFirstWord.get(token.replace(/'s$/, '')) ?? [])]),
    );
    return [...candidates].filter((word) => findForms(tokens, word.forms).length > 0).map(({ id }) => id);
  };
}

export function toRecords({ categories, lessons }: Source): Records {
  const containedIn = containedWordFinder(lessons.flatMap((lesson) => lesson.words));
  const phrases = categories.flatMap((category) => {
    const categoryWordIds = lessons
      .filter((lesson) => lesson.categoryId === category.id)
      .flatMap((lesson) => lesson.words.map(({ id }) => id));
    return category.phrases.map((phrase, index): Phrase => {
      const premium = index >= FREE_PHRASES_PER_CATEGORY;
      const containedWordIds = containedIn(phrase.text);
      return {
        ...phrase,
        categoryId: category.id,
        audioAsset: clipPath(clipName.phrase(phrase.id)),
        order: index + 1,
        premium,
        containedWordIds,
        // A free phrase stands for its whole category, so that a free plan always finds three.
        linkedWordIds: [...new Set([...containedWordIds, ...(premium ? [] : categoryWordIds)])],
      };
    });
  });
  return {
    categories: categories.map(({ id, name, icon }, index) => ({
      id,
      name,
      iconAsset: picture(icon),
      order: index + 1,
    })),
    words: lessons.flatMap(lessonWords),
    phrases,
  };
}
