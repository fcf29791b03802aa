import { useCallback, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Waiting } from '@/components/common/EmptyState';
import { strings } from '@/constants/strings';
import { color } from '@/constants/theme';
import { wholeMinutes } from '@/rules/minutes';
import { resultsOf } from '@/rules/steps';
import { now } from '@/services/clock';
import type { Databases } from '@/services/database/databases';
import { loadPlanSummary } from '@/services/study/summary';
import { currentLearner } from '@/stores/settings';
import { useStored } from '@/stores/useStored';
import type { Day } from '@/types/progress';
import type { Session } from '@/types/session';

import { Summary, accuracyFigure } from './Summary';

const text = strings.summary;

function Flame(): ReactElement {
  return (
    <Svg width={88} height={88} viewBox="0 0 64 64" aria-hidden>
      <Path
        fill={color.flame}
        d="M34 2c2 12 20 19 20 38a22 22 0 0 1-44 0c0-9 4-15 9-20 1 4 2 6 5 8 0-11 3-20 10-26z"
      />
      <Path fill={color.flameCore} d="M33 28c1 7 11 11 11 21a12 12 0 0 1-24 0c0-9 9-12 13-21z" />
    </Svg>
  );
}

export function PlanSummary({
  session,
  date,
  onDone,
}: {
  session: Session;
  date: Day;
  onDone: () => void;
}): ReactElement {
  const { value: plan, ...status } = useStored(
    useCallback((open: Databases) => loadPlanSummary(open, currentLearner(), date, now()), [date]),
  );
  if (!plan) return <Waiting {...status} />;
  const results = resultsOf(session.steps);
  const trickyWordIds = [...results.trickyIds].filter((id) => session.words.has(id));
  return (
    <Summary
      session={session}
      emblem={<Flame />}
      title={text.streak(plan.streak)}
      subtitle={
        plan.tomorrowsTopic ? `${text.planDone} ${text.tomorrow(plan.tomorrowsTopic)}` : text.planDone
      }
      figures={[
        { label: plan.wordsWereNew ? text.wordsLearned : text.wordsPracticed, value: plan.wordIds.length },
        accuracyFigure(results),
        { label: text.minutes, value: wholeMinutes(plan.minutes) },
      ]}
      ids={[...new Set([...plan.wordIds, ...trickyWordIds])]}
      onDone={onDone}
    />
  );
}
