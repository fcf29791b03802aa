import dayjs from 'dayjs';
import { useCallback, type ReactElement } from 'react';

import { EmptyState, Waiting } from '@/components/common/EmptyState';
import { strings } from '@/constants/strings';
import { addDays, dayOf } from '@/rules/days';
import { now } from '@/services/clock';
import type { Databases } from '@/services/database/databases';
import { loadNextDue } from '@/services/study/drills';
import { useStored } from '@/stores/useStored';
import type { SessionKind } from '@/types/session';

const text = strings.session;

function nothingDueMessage(dueAt: Date): string {
  const [today, dueDay] = [dayOf(now()), dayOf(dueAt)];
  const named = { [today]: text.today, [addDays(today, 1)]: text.tomorrow };
  return text.nothingDue(
    dayjs(dueAt).format('HH:mm'),
    named[dueDay] ?? text.onDate(dayjs(dueAt).format('dddd, MMMM D')),
  );
}

export function NothingToStudy({ kind, onClose }: { kind: SessionKind; onClose: () => void }): ReactElement {
  const itemType = kind === 'sentenceReview' ? 'phrase' : 'word';
  const { value: dueAt, ...status } = useStored(
    useCallback((open: Databases) => loadNextDue(open, itemType, now()), [itemType]),
  );
  const action = { label: strings.back, onPress: onClose };
  if (kind === 'weakSpot') return <EmptyState icon="fitness-outline" {...text.noWeakSpots} action={action} />;
  if (dueAt === undefined) return <Waiting {...status} />;
  if (dueAt === null) return <EmptyState icon="albums-outline" {...text.noCards} action={action} />;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title={text.allDone}
      message={nothingDueMessage(dueAt)}
      action={action}
    />
  );
}
