import {
  ErrorCode,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { PurchaseResult } from '@/types/billing';

import { entitlementFrom } from './entitlement';
import type { Listing } from './listings';
import { asStoreUnavailable, withinTimeLimit } from './timeLimit';
import { awaitsPayment, finishInBackground, isPaid } from './transactions';

export type SheetOutcome = PurchaseResult | 'alreadyOwned';

const OUTCOMES_BY_ERROR = new Map<unknown, SheetOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

function outcomeOfError(error: unknown): SheetOutcome {
  const outcome = OUTCOMES_BY_ERROR.get((error as { code?: unknown } | null)?.code);
  if (!outcome) throw asStoreUnavailable(error);
  return outcome;
}

/** Read from the purchase itself, so that a store failing just after a payment can't hide it. */
function outcomeOfPurchases(purchases: readonly Purchase[]): PurchaseResult | null {
  const entitlement = entitlementFrom(purchases.filter(isPaid), new Date());
  if (entitlement.premium) return entitlement;
  return purchases.some(awaitsPayment) ? 'pending' : null;
}

async function requestPayment({ offering, offerToken }: Listing): Promise<PurchaseResult | null> {
  const sku = offering.id;
  const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
  const returned = await requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
  const purchases = [returned ?? []].flat();
  // iOS sends no event for a transaction that it has announced before.
  purchases.forEach(finishInBackground);
  return outcomeOfPurchases(purchases);
}

/** Waits as long as the sheet is open. The outcome can come from the call, an event or both: the first counts. */
export async function showPaymentSheet(listing: Listing): Promise<SheetOutcome> {
  const sku = listing.offering.id;
  const listeners: { remove: () => void }[] = [];
  const announced = new Promise<PurchaseResult>((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener((purchase) => {
        const outcome = purchase.productId === sku ? outcomeOfPurchases([purchase]) : null;
        if (outcome) resolve(outcome);
      }),
      purchaseErrorListener((error) => {
        // iOS also reports errors from background transactions here; those of a purchase name its product.
        if (Platform.OS !== 'ios' || error.productId === sku) reject(error);
      }),
    );
  });
  // Android can close the sheet with an empty answer and give the reason in an event just after.
  const returned = requestPayment(listing).then((outcome) => outcome ?? withinTimeLimit(() => announced));

  try {
    return await Promise.race([announced, returned]);
  } catch (error) {
    return outcomeOfError(error);
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}
