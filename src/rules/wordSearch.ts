import type { WordListing } from '@/types/content';

import { MAX_TYPED_LENGTH, fold } from './text';

function plain(text: string): string {
  return fold(text)
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Exact spellings first, then beginnings, then parts of a word, then meanings. Inflected forms count. */
export function createWordSearch<Entry extends WordListing>(
  entries: readonly Entry[],
): (query: string) => Entry[] {
  const index = entries.map((entry) => ({
    entry,
    spellings: [...entry.forms, ...entry.alsoAccept].map(plain),
    meaning: ` ${plain(entry.meaning)}`,
  }));
  return (query) => {
    if (query.length > MAX_TYPED_LENGTH) return [];
    // A keyboard adds a full stop after two spaces.
    const sought = plain(query).replace(/(\p{L}) ?[.,!?]+$/u, '$1');
    if (sought === '') return [...entries];
    const tiers = [
      index.filter(({ spellings }) => spellings.includes(sought)),
      index.filter(({ spellings }) => spellings.some((spelling) => spelling.startsWith(sought))),
      index.filter(({ spellings }) => spellings.some((spelling) => spelling.includes(sought))),
      index.filter(({ meaning }) => meaning.includes(` ${sought}`)),
    ];
    return [...new Set(tiers.flat())].map(({ entry }) => entry);
  };
}
