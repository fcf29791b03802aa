import { useEffect, useState } from 'react';

import { isOffline } from '@/services/billing/connection';
import { billing } from '@/stores/billing';
import type { Offering } from '@/types/billing';

type Offerings = { state: 'loading' | 'offline' | 'unavailable' } | { state: 'ready'; list: Offering[] };

async function fetchOfferings(): Promise<Offerings> {
  if (await isOffline()) return { state: 'offline' };
  return { state: 'ready', list: await billing().getOfferings() };
}

export function useOfferings(): [offerings: Offerings, retry: () => void] {
  const [offerings, setOfferings] = useState<Offerings>({ state: 'loading' });
  useEffect(() => {
    if (offerings.state === 'loading')
      fetchOfferings().then(setOfferings, () => setOfferings({ state: 'unavailable' }));
  }, [offerings.state]);
  return [offerings, () => setOfferings({ state: 'loading' })];
}
