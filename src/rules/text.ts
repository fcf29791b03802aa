import type { Segment } from '@/types/session';

/** The most that an answer or a search may hold. */
export const MAX_TYPED_LENGTH = 500;

const WORD = /[\p{L}\p{N}]+(?:'[\p{L}\p{N}]+)*/gu;

/** Removes what ordinary typing varies: case, accents, curly quotes, full-width and invisible characters. */
export function fold(text: string): string {
  return text
    .replace(/[‘’‛ʼ`´′]/g, "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
}

/** The folded words of a text. Punctuation parts words, except an apostrophe inside one. */
export function wordsOf(text: string): string[] {
  return fold(text).match(WORD) ?? [];
}

export function plainText(text: string): string {
  return wordsOf(text).join(' ');
}

/** Cuts course text into segments, marking the words at the given positions in `wordsOf(text)`. */
export function markWords(text: string, positions: ReadonlySet<number>): Segment[] {
  const segments: Segment[] = [];
  let end = 0;
  [...text.matchAll(WORD)].forEach((match, position) => {
    if (!positions.has(position)) return;
    segments.push({ text: text.slice(end, match.index), marked: false }, { text: match[0], marked: true });
    end = match.index + match[0].length;
  });
  return [...segments, { text: text.slice(end), marked: false }].filter((segment) => segment.text !== '');
}

/** Where `parts` stand in `words`, with at most `slack` other words before the last part. */
function positionsOf(words: readonly string[], parts: readonly string[], slack: number): number[] {
  const matches = (at: number, part: string | undefined): boolean =>
    words[at] === part || words[at] === `${part}'s`;
  const head = parts.slice(0, -1);
  return words.flatMap((_, start) => {
    if (!head.every((part, offset) => matches(start + offset, part))) return [];
    for (
      let last = start + head.length;
      last <= start + head.length + (head.length > 0 ? slack : 0);
      last += 1
    ) {
      if (matches(last, parts.at(-1))) return [...head.map((_part, offset) => start + offset), last];
    }
    return [];
  });
}

/** The positions in `words` that any of the forms takes up, as whole words. */
export function findForms(words: readonly string[], forms: readonly string[], slack: number = 0): number[] {
  return forms.flatMap((form) => positionsOf(words, wordsOf(form), slack));
}

export function markForms(text: string, forms: readonly string[]): Segment[] {
  return markWords(text, new Set(findForms(wordsOf(text), forms)));
}
