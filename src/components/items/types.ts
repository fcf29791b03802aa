import type { Feedback } from '@/stores/session';
import type { Phrase, Word } from '@/types/content';
import type { Item } from '@/types/plan';
import type { Reply, Session } from '@/types/session';

export interface ItemProps {
  item: Item;
  session: Session;
  /** Set once the item is answered. */
  feedback: Feedback | null;
  onReply: (reply: Reply) => Promise<void>;
}

export type WordItemProps = ItemProps & { word: Word };
export type PhraseItemProps = ItemProps & { phrase: Phrase };
