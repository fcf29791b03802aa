import { createBilling } from '@/services/billing';
import { StoreUnavailable, type BillingService, type PurchaseResult } from '@/types/billing';

import { saveEntitlement, useEntitlement } from './entitlement';

export type BillingOutcome =
  'active' | 'nothingFound' | 'cancelled' | 'pending' | 'unavailable' | 'unsaved' | 'nothingToManage';

let service: BillingService | undefined;

export function billing(): BillingService {
  service ??= createBilling(useEntitlement.getState().entitlement);
  return service;
}

async function settle(request: Promise<PurchaseResult>): Promise<BillingOutcome> {
  try {
    const result = await request;
    if (typeof result === 'string') return result;
    await saveEntitlement(result);
    return result.premium ? 'active' : 'nothingFound';
  } catch (error) {
    return error instanceof StoreUnavailable ? 'unavailable' : 'unsaved';
  }
}

export function purchase(offeringId: string): Promise<BillingOutcome> {
  return settle(billing().purchase(offeringId));
}

export function restorePurchases(): Promise<BillingOutcome> {
  return settle(billing().restore());
}

/** A failed refresh changes nothing, which is what starts the grace period. */
export async function refreshEntitlement(): Promise<void> {
  const before = useEntitlement.getState().entitlement;
  const result = await billing().getEntitlement();
  // A purchase that ended in the meantime is newer than this answer.
  if (useEntitlement.getState().entitlement === before) await saveEntitlement(result);
}

export function manageSubscription(): Promise<BillingOutcome | null> {
  return billing()
    .manageSubscription()
    .then(
      () => (billing().isTestStore ? 'nothingToManage' : null),
      () => 'unavailable',
    );
}
