import type { DailyCount } from '@/types/progress';

const LEAST_REMEMBERED = 0.95;
const FORGOTTEN_CUT_BY = 3;
const MOST_ITEMS = 95;

export interface Scenario {
  dailyCount: DailyCount;
  skipsDays: boolean;
  refreshers: boolean;
}

export interface Figures {
  met: number;
  /** The expected number: the sum of every word's chance of recall. */
  remembered: number;
  /** The same a day later, when no word has the benefit of having just been seen. */
  rememberedNextDay: number;
  known: number;
  due: number;
  meanItems: number;
  mostItems: number;
}

/** The targets that are missed at ten words a day with no day skipped. */
export function shortfalls(withRefreshers: Figures, without: Figures): string[] {
  const forgotten = ({ met, remembered }: Figures): number => met - remembered;
  const { met, remembered, mostItems } = withRefreshers;
  const targets: [boolean, string][] = [
    [remembered >= LEAST_REMEMBERED * met, `Less than ${LEAST_REMEMBERED * 100}% is remembered.`],
    [
      forgotten(withRefreshers) * FORGOTTEN_CUT_BY <= forgotten(without),
      'More than a third as many words are forgotten as without refreshers.',
    ],
    [mostItems <= MOST_ITEMS, `A plan has more than ${MOST_ITEMS} items.`],
  ];
  return targets.filter(([reached]) => !reached).map(([, problem]) => problem);
}
