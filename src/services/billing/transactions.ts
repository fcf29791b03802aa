import { finishTransaction, type Purchase } from 'expo-iap';

import { findProduct } from './products';

export function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && findProduct(purchase.productId) !== undefined;
}

export function awaitsPayment(purchase: Purchase): boolean {
  return purchase.purchaseState === 'pending' && findProduct(purchase.productId) !== undefined;
}

/**
 * Google refunds a purchase that stays unfinished for three days. Nobody waits for this, and it may fail:
 * the store goes on listing the purchase as unfinished, so the next check tries again.
 */
export function finishInBackground(purchase: Purchase): void {
  const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!isPaid(purchase) || acknowledged) return;
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}
