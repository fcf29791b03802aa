import dayjs from 'dayjs';

import type { Card } from '@/types/progress';

/** A local time, such as at('2027-03-10 08:00'). A bare date means eight in the morning. */
export function at(text: string): Date {
  return new Date(text.length === 10 ? `${text}T08:00` : text.replace(' ', 'T'));
}

/** A word that was last passed on a day, and is due an interval later. */
export function studied(itemId: string, day: string, intervalDays: number, rest: Partial<Card> = {}): Card {
  return {
    itemId,
    itemType: 'word',
    status: intervalDays >= 21 ? 'known' : 'learning',
    ease: 2.5,
    intervalDays,
    repetitions: intervalDays === 1 ? 1 : 2,
    dueAt: dayjs(at(day)).add(intervalDays, 'day').toDate(),
    lapses: 0,
    lastReviewedAt: at(day),
    gradedOn: day,
    lapsedOn: null,
    lastMetAt: at(day),
    recentResults: '1',
    ...rest,
  };
}
