import { getActiveSubscriptions, getAvailablePurchases, getPendingTransactionsIOS } from 'expo-iap';
import { Platform } from 'react-native';

import { type StoreEntitlement, StoreUnavailable } from '@/types/billing';

import { entitlementFrom } from './entitlement';
import { PREMIUM_PRODUCT_IDS } from './products';
import { awaitsPayment, finishInBackground, isPaid } from './transactions';

export interface Account {
  entitlement: StoreEntitlement;
  /** Only Google Play lists a payment that has yet to clear. */
  paymentPending: boolean;
}

async function readAppStoreAccount(): Promise<Account> {
  getPendingTransactionsIOS()
    .then((unfinished) => unfinished.forEach(finishInBackground))
    .catch(() => undefined);

  // In Apple's billing grace `isActive` is false and getAvailablePurchases omits the subscription,
  // so the dates in this list decide.
  const subscriptions = await getActiveSubscriptions(PREMIUM_PRODUCT_IDS);
  const entitlement = entitlementFrom(subscriptions, new Date());
  if (!entitlement.premium && subscriptions.some((subscription) => !subscription.renewalInfoIOS)) {
    throw new StoreUnavailable('The store did not say whether the subscription is in its billing grace.');
  }
  return { entitlement, paymentPending: false };
}

async function readPlayAccount(): Promise<Account> {
  // Unlike getActiveSubscriptions, this shows what is pending or unfinished, and fetches no product details.
  const purchases = await getAvailablePurchases();
  purchases.forEach(finishInBackground);
  return {
    entitlement: entitlementFrom(purchases.filter(isPaid), new Date()),
    paymentPending: purchases.some(awaitsPayment),
  };
}

/** Reads what the store account owns, and finishes whatever was left unfinished. */
export function readAccount(): Promise<Account> {
  return Platform.OS === 'ios' ? readAppStoreAccount() : readPlayAccount();
}
