import { byItemId } from '@/rules/cards';
import type { Level, WordListing } from '@/types/content';
import type { CardStatus } from '@/types/progress';

import { readWordListings } from '../database/content';
import type { Databases } from '../database/databases';
import { readCards } from '../database/progress';

export type ListedWord = WordListing & { status: CardStatus };

export async function loadWordList(
  { content, progress }: Databases,
  level: Level,
  now: Date,
): Promise<ListedWord[]> {
  const words = await readWordListings(content, level);
  const ids = words.map(({ id }) => id);
  const cardOf = byItemId(await progress((sql) => readCards(sql, 'word', now, ids)));
  return words.map((word) => ({ ...word, status: cardOf.get(word.id)?.status ?? 'new' }));
}
