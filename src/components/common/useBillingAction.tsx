import { useState, type ReactElement } from 'react';

import { strings } from '@/constants/strings';
import type { BillingOutcome } from '@/stores/billing';

import { Button } from './Button';
import { Notice, useAnnouncement } from './Notice';

type Action = () => Promise<BillingOutcome | null>;

interface BillingAction {
  run: (action: Action) => void;
  busy: boolean;
  /** What came of the last action, with a way to repeat it if the store gave no answer. */
  report: ReactElement | null;
}

export function StoreRetry({ onPress }: { onPress: () => void }): ReactElement {
  useAnnouncement(strings.premium.unavailable);
  return <Button look="wrong" icon="refresh" label={strings.premium.unavailable} onPress={onPress} />;
}

export function useBillingAction(): BillingAction {
  const [last, setLast] = useState<{ action: Action; outcome: BillingOutcome | 'busy' | null } | null>(null);

  function run(action: Action): void {
    if (last?.outcome === 'busy') return;
    setLast({ action, outcome: 'busy' });
    void action().then((outcome) => setLast({ action, outcome }));
  }

  function report(): ReactElement | null {
    if (!last?.outcome) return null;
    if (last.outcome === 'unavailable') return <StoreRetry onPress={() => run(last.action)} />;
    return (
      <Notice
        look={last.outcome === 'active' ? 'correct' : 'info'}
        text={strings.premium.results[last.outcome]}
      />
    );
  }

  return { run, busy: last?.outcome === 'busy', report: report() };
}
