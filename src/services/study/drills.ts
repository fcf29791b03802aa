import { dueCards, idsOf, nextDueAt, weakestFirst } from '@/rules/cards';
import { dayOf } from '@/rules/days';
import {
  DRILL_LENGTH,
  MATCHING_CANDIDATES,
  drillWordIds,
  everyItemFor,
  matchingItems,
  phraseDrillItems,
  speedTestItems,
  weakSpotItem,
} from '@/rules/drills';
import { wordItem } from '@/rules/items';
import { isLocked } from '@/rules/premium';
import { seededShuffle, type Shuffle } from '@/rules/random';
import { newStep } from '@/rules/steps';
import { LEVELS, type Word } from '@/types/content';
import type { Item } from '@/types/plan';
import type { CardOutline, ItemType } from '@/types/progress';
import type { Drill, Session } from '@/types/session';

import { readCards, readCollection, readPossiblyDueCards } from '../database/cards';
import type { Sql } from '../database/connection';
import * as course from '../database/content';
import type { Databases } from '../database/databases';
import { readPlan } from '../database/progress';
import { byId, newSession } from './material';
import type { Learner } from './planner';

async function taughtCards(
  { content, progress }: Databases,
  itemType: ItemType,
  now: Date,
): Promise<CardOutline[]> {
  const { all } = await progress((sql) => readCollection(sql, itemType, now));
  return course.keepTaught(content, all);
}

async function weakSpotItems(
  content: Sql,
  cards: readonly CardOutline[],
  premium: boolean,
  shuffle: Shuffle,
): Promise<Item[]> {
  const ids = idsOf(weakestFirst(cards)).slice(0, DRILL_LENGTH.weakSpot);
  const words = byId(await course.readWords(content, ids));
  const phrases = byId(await course.readPhrases(content, ids, premium));
  return ids.flatMap((id, index) => weakSpotItem(words.get(id), phrases.get(id), index, shuffle) ?? []);
}

async function drillItems(databases: Databases, drill: Drill, learner: Learner, now: Date): Promise<Item[]> {
  const { content } = databases;
  const shuffle = seededShuffle(now.getTime());
  const drillWords = async (count: number): Promise<Word[]> => {
    const levelWordIds = await course.readLevelWordIds(content, learner.level);
    const plan = await databases.progress((sql) => readPlan(sql, dayOf(now)));
    const upcoming = [...(plan?.wordIds ?? []), ...levelWordIds];
    return course.readWords(
      content,
      drillWordIds(await taughtCards(databases, 'word', now), upcoming, count),
    );
  };

  switch (drill.kind) {
    case 'typing':
    case 'dictation':
    case 'listening':
    case 'production':
      return shuffle(await drillWords(DRILL_LENGTH[drill.kind])).map((word) =>
        wordItem(drill.kind, word, shuffle),
      );
    case 'speedTest':
      return speedTestItems(await drillWords(DRILL_LENGTH.speedTest), shuffle);
    case 'matching':
      return matchingItems(await drillWords(MATCHING_CANDIDATES), shuffle);
    case 'word':
      return (await course.readWords(content, [drill.wordId])).flatMap((word) => everyItemFor(word, shuffle));
    case 'recall':
    case 'sentenceReview': {
      const [itemType, kind] =
        drill.kind === 'recall' ? (['word', 'review'] as const) : (['phrase', 'phraseReview'] as const);
      const cards = await databases.progress((sql) => readPossiblyDueCards(sql, itemType, now));
      const due = await course.keepTaught(content, dueCards(cards, now));
      return due.map(({ itemId }) => ({ kind, itemId }));
    }
    case 'weakSpot': {
      const cards = [
        ...(await taughtCards(databases, 'word', now)),
        ...(await taughtCards(databases, 'phrase', now)),
      ];
      return weakSpotItems(content, cards, learner.premium, shuffle);
    }
    case 'phraseQuiz':
    case 'phraseDictation': {
      const phrases = await course.readCategoryPhrases(content, drill.categoryId, learner.premium);
      const cards = await databases.progress((sql) =>
        readCards(sql, 'phrase', now, [...byId(phrases).keys()]),
      );
      return phraseDrillItems(drill.kind, phrases, cards, shuffle);
    }
    case 'listeningLab': {
      const at = LEVELS.indexOf(learner.level);
      const levels = LEVELS.slice(Math.max(0, at - 1), at + 1);
      const phrases = await course.readRandomPhrases(
        content,
        levels,
        DRILL_LENGTH.listeningLab,
        learner.premium,
      );
      return phrases.map(({ id }) => ({ kind: 'listeningLab', itemId: id }));
    }
  }
}

/** Null when the drill needs Premium and the learner has none. */
export async function openDrillSession(
  databases: Databases,
  drill: Drill,
  learner: Learner,
  now: Date,
): Promise<Session | null> {
  if (isLocked(drill.kind, learner.premium)) return null;
  const steps = [newStep('exercise', await drillItems(databases, drill, learner, now))];
  return newSession(databases.content, { kind: drill.kind, planDate: null, steps }, learner.premium, now);
}

export async function loadNextDue(databases: Databases, itemType: ItemType, now: Date): Promise<Date | null> {
  return nextDueAt(await taughtCards(databases, itemType, now));
}
