import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Waiting } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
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
    <View style={styles.flame}>
      <Icon name="flame" size={88} color={color.flame} />
      <View style={styles.core}>
        <Icon name="water" size={42} color={color.flameCore} />
      </View>
    </View>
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

const styles = StyleSheet.create({
  flame: { alignItems: 'center' },
  core: { position: 'absolute', bottom: 6 },
});
