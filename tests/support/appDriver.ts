import type Sqlite from 'better-sqlite3';

import { itemAt, nextPlace } from '@/rules/steps';
import type { Databases } from '@/services/database/databases';
import { saveCard } from '@/services/database/cards';
import { CARDS, STREAK, readOnly, readRecords, saveOnly } from '@/services/database/tables';
import { openDrillSession } from '@/services/study/drills';
import { openPlanSession } from '@/services/study/planSession';
import type { Learner } from '@/services/study/planner';
import { recordAnswer, type Recorded } from '@/services/study/recorder';
import { loadToday, type Today } from '@/services/study/today';
import type { Item, Step, StepType } from '@/types/plan';
import type { Card, Streak } from '@/types/progress';
import type { Drill, Reply, Session } from '@/types/session';

import { replyTo } from '../../scripts/simulation/replies';

type Row = Record<string, unknown>;

interface Play {
  knows?: (item: Item) => boolean;
  /** Stops before the first item for which this holds. */
  until?: (item: Item, step: StepType) => boolean;
  limit?: number;
  activeMs?: number;
}

export function currentItem({ steps }: Session): Item {
  return itemAt(steps, nextPlace(steps)!);
}

export function itemsIn({ steps }: { steps: Step[] }, ...types: StepType[]): Item[] {
  return steps.filter(({ type }) => types.length === 0 || types.includes(type)).flatMap(({ items }) => items);
}

export function idsIn(source: { steps: Step[] }, ...types: StepType[]): string[] {
  return itemsIn(source, ...types).map(({ itemId }) => itemId);
}

/** One install, driven through the services that the screens use. */
export class App {
  constructor(
    public databases: Databases & { raw: Sqlite.Database },
    public learner: Learner,
  ) {}

  home(now: Date): Promise<Today> {
    return loadToday(this.databases, this.learner, now);
  }

  openPlan(now: Date): Promise<Session> {
    return openPlanSession(this.databases, this.learner, now);
  }

  async openDrill(drill: Drill, now: Date): Promise<Session> {
    return (await openDrillSession(this.databases, drill, this.learner, now))!;
  }

  /** Answers the next item: rightly, wrongly, or with the given reply. */
  answer(session: Session, now: Date, given: boolean | Reply = true, activeMs = 6000): Promise<Recorded> {
    const reply = typeof given === 'boolean' ? replyTo(currentItem(session), session, given) : given;
    return recordAnswer(this.databases.progress, session, {
      place: nextPlace(session.steps)!,
      reply,
      activeMs,
      at: now,
    });
  }

  async play(
    opened: Session,
    now: Date,
    { knows, until, limit = 1000, activeMs }: Play = {},
  ): Promise<Session> {
    let session = opened;
    for (let count = 0; count < limit; count += 1) {
      const place = nextPlace(session.steps);
      if (!place || until?.(currentItem(session), session.steps[place.step]!.type)) break;
      ({ session } = await this.answer(session, now, knows?.(currentItem(session)) ?? true, activeMs));
    }
    return session;
  }

  async playPlan(now: Date, play?: Play): Promise<Session> {
    return this.play(await this.openPlan(now), now, play);
  }

  async playDrill(drill: Drill, now: Date, play?: Play): Promise<Session> {
    return this.play(await this.openDrill(drill, now), now, play);
  }

  saveCards(cards: readonly Card[]): Promise<void> {
    return this.databases.progress(async (sql) => {
      for (const card of cards) await saveCard(sql, card);
    });
  }

  /** As stored, before any repair. */
  cards(): Promise<Card[]> {
    return this.databases.progress((sql) => readRecords(sql, CARDS));
  }

  async card(itemId: string): Promise<Card> {
    return (await this.databases.progress((sql) => readRecords(sql, CARDS, 'itemId = ?', [itemId])))[0]!;
  }

  saveStreak(streak: Streak): Promise<void> {
    return this.databases.progress((sql) => saveOnly(sql, STREAK, streak));
  }

  streak(): Promise<Streak | null> {
    return this.databases.progress((sql) => readOnly(sql, STREAK));
  }

  rows(table: string): Row[] {
    return this.databases.raw.prepare<[], Row>(`SELECT * FROM ${table}`).all();
  }

  dump(): Record<string, Row[]> {
    const tables = this.rows('sqlite_schema').filter(({ type }) => type === 'table');
    return Object.fromEntries(tables.map(({ name }) => [name, this.rows(String(name))]));
  }
}
