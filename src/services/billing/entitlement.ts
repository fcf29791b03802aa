import type { PurchaseIOS } from 'expo-iap';

import type { StoreEntitlement } from '@/types/billing';

import { findProduct, onePeriodAfter } from './products';

/** What a Purchase and an ActiveSubscription have in common, on either platform. */
type PaidSubscription = Pick<PurchaseIOS, 'productId' | 'expirationDateIOS' | 'renewalInfoIOS'>;

function expiryOf(subscription: PaidSubscription, now: Date): number | null {
  const product = findProduct(subscription.productId);
  if (!product) return null;
  // Google Play tells only a server when a subscription ends.
  if (!subscription.expirationDateIOS) return onePeriodAfter(now, product.period).getTime();
  return Math.max(
    subscription.expirationDateIOS,
    subscription.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
}

/** Premium until the latest expiry among the subscriptions that are ours. */
export function entitlementFrom(subscriptions: readonly PaidSubscription[], now: Date): StoreEntitlement {
  const latest = Math.max(0, ...subscriptions.flatMap((subscription) => expiryOf(subscription, now) ?? []));
  return latest > now.getTime()
    ? { premium: true, expiresAt: new Date(latest) }
    : { premium: false, expiresAt: null };
}
