import { futureGradeRepair } from '@/rules/cards';
import { addDays, dayOf, startOfNextDay } from '@/rules/days';
import type { Card, CardOutline, CardStatus, Collection, ItemType } from '@/types/progress';

import { IN_LIST, selectJson, type Sql, type SqlValue } from './connection';
import { readStreak } from './progress';
import { CARDS, readRecords, writeRecord } from './tables';

const LAST_VALID_TIME = 8.64e15;

/** A card that can't be due today, and whose outline is sound. Every other card is read whole and validated. */
const RESTING = `(
  dueAt BETWEEN ? AND ${LAST_VALID_TIME} AND gradedOn <= ?
  AND typeof(itemId) = 'text' AND status IN ('learning', 'known') AND typeof(lapses) = 'integer'
  AND typeof(recentResults) = 'text' AND lastMetAt BETWEEN 0 AND ${LAST_VALID_TIME}
)`;

function restingValues(itemType: ItemType, now: Date): SqlValue[] {
  const today = dayOf(now);
  return [itemType, startOfNextDay(today).getTime(), today];
}

async function readCardsWhere(
  sql: Sql,
  now: Date,
  where: string,
  values: readonly SqlValue[],
): Promise<Card[]> {
  const cards = await readRecords(sql, CARDS, where, values);
  const tomorrow = addDays(dayOf(now), 1);
  if (!cards.some((card) => (card.gradedOn ?? '') > tomorrow)) return cards;
  return cards.map(futureGradeRepair(await readStreak(sql), now));
}

/** Every card of a type, or those with the given ids. */
export function readCards(sql: Sql, itemType: ItemType, now: Date, ids?: readonly string[]): Promise<Card[]> {
  return ids
    ? readCardsWhere(sql, now, `itemType = ? AND itemId ${IN_LIST}`, [itemType, JSON.stringify(ids)])
    : readCardsWhere(sql, now, 'itemType = ?', [itemType]);
}

/** `dueFilter` has the last word on which are due. */
export function readPossiblyDueCards(sql: Sql, itemType: ItemType, now: Date): Promise<Card[]> {
  return readCardsWhere(sql, now, `itemType = ? AND ${RESTING} IS NOT TRUE`, restingValues(itemType, now));
}

async function readRestingOutlines(sql: Sql, itemType: ItemType, now: Date): Promise<CardOutline[]> {
  const rows = (await selectJson(
    sql,
    `SELECT json_array(itemId, status, dueAt, lapses, lastMetAt, recentResults) FROM cards WHERE itemType = ? AND ${RESTING}`,
    restingValues(itemType, now),
  )) as [string, CardStatus, number, number, number, string][];
  return rows.map(([itemId, status, dueAt, lapses, lastMetAt, recentResults]) => ({
    itemId,
    status,
    dueAt: new Date(dueAt),
    lapses,
    lastMetAt: new Date(lastMetAt),
    recentResults,
  }));
}

/** A caller that has the possibly due cards passes them, since after a long break they are nearly all. */
export async function readCollection(
  sql: Sql,
  itemType: ItemType,
  now: Date,
  alreadyRead?: Card[],
): Promise<Collection> {
  const [possiblyDue, resting] = await Promise.all([
    alreadyRead ?? readPossiblyDueCards(sql, itemType, now),
    readRestingOutlines(sql, itemType, now),
  ]);
  return { possiblyDue, all: [...possiblyDue, ...resting] };
}

export function saveCard(sql: Sql, card: Card): Promise<void> {
  return writeRecord(sql, 'REPLACE', CARDS.name, card);
}
