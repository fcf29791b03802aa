import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { strings } from '@/constants/strings';
import { allItems, isAnswered, resultsOf } from '@/rules/steps';
import type { Session } from '@/types/session';

import { Summary, accuracyFigure } from './Summary';

const text = strings.summary;

export function DrillSummary({ session, onDone }: { session: Session; onDone: () => void }): ReactElement {
  const results = resultsOf(session.steps);
  const answered = allItems(session.steps).filter((item) => isAnswered(item) && !item.retry);
  const timed = session.kind === 'speedTest';
  return (
    <Summary
      session={session}
      emblem={<Icon name={timed ? 'timer' : 'checkmark-circle'} size={80} />}
      title={timed ? text.timeUp : text.drillDone}
      figures={[
        { label: text.answered, value: answered.length },
        { label: text.right, value: results.right },
        accuracyFigure(results),
      ]}
      ids={[...new Set(answered.map((item) => item.itemId))]}
      onDone={onDone}
    />
  );
}
