import { asksForMeaning, itemTypeOf } from '@/rules/items';
import { solutionOf } from '@/rules/judge';
import { allItems } from '@/rules/steps';
import type { Item, Step } from '@/types/plan';
import type { Day, ItemType } from '@/types/progress';
import type { Session, SessionKind } from '@/types/session';

import type { Sql } from '../database/connection';
import { readPhrases, readWords } from '../database/content';

export function byId<Entry extends { id: string }>(entries: readonly Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

function idsIn(steps: readonly Step[], itemType: ItemType): string[] {
  const ids = allItems(steps)
    .filter((item) => itemTypeOf(item.kind) === itemType)
    .flatMap((item) => [item.itemId, ...(asksForMeaning(item.kind) ? (item.options ?? []) : [])]);
  return [...new Set(ids)];
}

/** Loads every word and phrase that the steps show, so that no item waits for its content. */
export async function newSession(
  content: Sql,
  { kind, planDate, steps }: { kind: SessionKind; planDate: Day | null; steps: Step[] },
  premium: boolean,
  now: Date,
): Promise<Session> {
  const [words, phrases] = await Promise.all([
    readWords(content, idsIn(steps, 'word')),
    readPhrases(content, idsIn(steps, 'phrase'), premium),
  ]);
  const id = `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2, 8)}`;
  return { id, kind, startedAt: now, planDate, steps, words: byId(words), phrases: byId(phrases) };
}

/** False for a stored item that an update of the course has left without a right answer or an option. */
export function hasContent(session: Session, item: Item): boolean {
  const { kind, itemId, options } = item;
  if (!(itemTypeOf(kind) === 'word' ? session.words : session.phrases).has(itemId)) return false;
  if (!options) return true;
  if (asksForMeaning(kind)) return options.every((id) => session.words.has(id));
  const solution = solutionOf(item, session);
  if (kind !== 'phraseOrder') return options.includes(solution);
  return [...options].sort().join(' ') === solution.split(' ').sort().join(' ');
}
