import { byItemId } from '@/rules/cards';
import type { Level, WordListing } from '@/types/content';
import type { CardStatus } from '@/types/progress';

import { readCollection } from '../database/cards';
import { readWordListings } from '../database/content';
import type { Databases } from '../database/databases';

export type ListedWord = WordListing & { status: CardStatus };

export async function loadWordList(
  { content, progress }: Databases,
  level: Level,
  now: Date,
): Promise<ListedWord[]> {
  const [words, { all }] = await Promise.all([
    readWordListings(content, level),
    progress((sql) => readCollection(sql, 'word', now)),
  ]);
  const cardOf = byItemId(all);
  return words.map((word) => ({ ...word, status: cardOf.get(word.id)?.status ?? 'new' }));
}
