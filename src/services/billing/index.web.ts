import type { BillingService } from '@/types/billing';
import type { Entitlement } from '@/types/progress';

import { createLocalStore } from './localStore';

export function createBilling(stored: Entitlement | null): BillingService {
  return createLocalStore(stored);
}
