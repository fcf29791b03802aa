import { deepLinkToSubscriptions, initConnection, purchaseUpdatedListener, restorePurchases } from 'expo-iap';
import { Platform } from 'react-native';

import {
  type BillingService,
  type Offering,
  type PurchaseResult,
  type StoreEntitlement,
  StoreUnavailable,
} from '@/types/billing';

import { type Account, readAccount } from './account';
import { isOffline } from './connection';
import { fetchListings } from './listings';
import { showPaymentSheet } from './paymentSheet';
import { asStoreUnavailable, withinTimeLimit } from './timeLimit';
import { finishInBackground } from './transactions';

/** What a purchase would only duplicate, if anything. */
function existingPurchase({ entitlement, paymentPending }: Account): PurchaseResult | null {
  if (entitlement.premium) return entitlement;
  return paymentPending ? 'pending' : null;
}

/** expo-iap passes this one error on without its code, which leaves only the wording to go by. */
function isCancelledSignIn(error: unknown): boolean {
  return error instanceof Error && /cancel/i.test(error.message);
}

/** Billing through the App Store or Google Play. Touches neither until the first call. */
export function createStoreBilling(): BillingService {
  let transactionListener: { remove: () => void } | undefined;
  let purchaseUnderWay: Promise<PurchaseResult> | null = null;

  function askStore<Answer>(question: () => Promise<Answer>): Promise<Answer> {
    return withinTimeLimit(async () => {
      // Offline, both stores answer from a cache. Taking that for a refresh would end premium
      // at a renewal that the phone has not heard of, with no grace.
      if (await isOffline()) throw new StoreUnavailable('The device is offline.');
      // Kept for the life of the app: renewals and approved payments arrive at any time.
      transactionListener ??= purchaseUpdatedListener(finishInBackground);
      // Returns at once when connected, and otherwise mends a connection that failed or was dropped.
      if (!(await initConnection())) throw new StoreUnavailable('The store refused the connection.');
      return question();
    });
  }

  async function getOfferings(): Promise<Offering[]> {
    const listings = await askStore(fetchListings);
    return listings.map((listing) => listing.offering);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const account = await askStore(readAccount);
    return account.entitlement;
  }

  async function buy(offeringId: string): Promise<PurchaseResult> {
    // Play would bill the monthly and the yearly plan side by side. Apple swaps one for the other.
    const [listings, account] = await askStore(() =>
      Promise.all([fetchListings(), Platform.OS === 'android' ? readAccount() : null]),
    );
    const existing = account && existingPurchase(account);
    if (existing) return existing;

    const listing = listings.find(({ offering }) => offering.id === offeringId);
    if (!listing) throw new StoreUnavailable(`The store does not sell ${offeringId}.`);
    const outcome = await showPaymentSheet(listing);
    if (outcome !== 'alreadyOwned') return outcome;

    const owned = existingPurchase(await askStore(readAccount));
    if (!owned) throw new StoreUnavailable('The store calls the subscription owned, but does not list it.');
    return owned;
  }

  function purchase(offeringId: string): Promise<PurchaseResult> {
    // On Android a second request would fail the one whose sheet is open.
    purchaseUnderWay ??= buy(offeringId).finally(() => {
      purchaseUnderWay = null;
    });
    return purchaseUnderWay;
  }

  async function restore(): Promise<StoreEntitlement> {
    const known = await getEntitlement();
    // Play has nothing more to tell, and Apple's sync asks for a password.
    if (known.premium || Platform.OS !== 'ios') return known;
    // The sync includes the sign-in and so has no limit. A slow store is caught here first.
    await askStore(fetchListings);
    try {
      await restorePurchases();
    } catch (error) {
      if (!isCancelledSignIn(error)) throw asStoreUnavailable(error);
    }
    return getEntitlement();
  }

  function manageSubscription(): Promise<void> {
    return withinTimeLimit(() => deepLinkToSubscriptions({}));
  }

  return { isTestStore: false, getOfferings, purchase, restore, getEntitlement, manageSubscription };
}
