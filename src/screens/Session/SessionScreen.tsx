import { useCallback, useLayoutEffect, type ReactElement } from 'react';

import { EmptyState, Waiting } from '@/components/common/EmptyState';
import { PremiumNeeded } from '@/components/common/PremiumNeeded';
import { Screen } from '@/components/common/Screen';
import { strings } from '@/constants/strings';
import { allItems } from '@/rules/steps';
import { useEntitlement } from '@/stores/entitlement';
import { startSession, useSession } from '@/stores/session';
import type { ScreenProps } from '@/types/navigation';

import { DrillSummary } from './components/DrillSummary';
import { NothingToStudy } from './components/NothingToStudy';
import { PlanSummary } from './components/PlanSummary';
import { Runner } from './components/Runner';

/** The one screen that runs the daily plan and every drill. */
export function SessionScreen({ route, navigation }: ScreenProps<'Session'>): ReactElement {
  const { drill } = route.params;
  const phase = useSession((state) => state.phase);
  const session = useSession((state) => state.session);
  const place = useSession((state) => state.place);
  // A drill starts over when Premium begins or ends, with what is open from then on. The plan is not affected.
  const drillAccess = useEntitlement(({ premium }) => drill && premium);
  useLayoutEffect(() => startSession(drill), [drill, drillAccess]);

  const close = useCallback(() => navigation.goBack(), [navigation]);
  if (phase === 'loading') return <Waiting />;
  if (phase === 'running' && session && place)
    return <Runner session={session} place={place} onClose={close} />;
  if (phase === 'finished' && session?.planDate)
    return <PlanSummary session={session} date={session.planDate} onDone={close} />;
  if (phase === 'finished' && session && allItems(session.steps).length > 0)
    return <DrillSummary session={session} onDone={close} />;
  return (
    <Screen ownScroll title={drill ? strings.drills[drill.kind].name : strings.session.plan}>
      {phase === 'finished' && session && <NothingToStudy kind={session.kind} onClose={close} />}
      {phase === 'locked' && <PremiumNeeded />}
      {phase === 'failed' && <Waiting failed retry={() => navigation.replace('Session', { drill })} />}
      {phase === 'dayEnded' && (
        <EmptyState
          icon="sunny-outline"
          {...strings.session.dayEnded}
          action={{ label: strings.session.toHome, onPress: close }}
        />
      )}
    </Screen>
  );
}
