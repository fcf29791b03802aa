import { fetchProducts, type ProductOrSubscription, type ProductSubscriptionAndroid } from 'expo-iap';

import { type Offering, StoreUnavailable } from '@/types/billing';

import { PREMIUM_PRODUCT_IDS, PREMIUM_PRODUCTS, type PremiumProduct } from './products';

export interface Listing {
  offering: Offering;
  /** Google Play sells an offer, not a product. Null on iOS. */
  offerToken: string | null;
}

const PLAY_BILLING_PERIODS: Record<Offering['period'], string> = { month: 'P1M', year: 'P1Y' };
const PLAY_RECURS_UNTIL_CANCELLED = 1;

/** Takes the renewing base plan and no trial or discount, so the price on the paywall is the price charged. */
function playListing(product: PremiumProduct, listed: ProductSubscriptionAndroid): Listing | null {
  for (const offer of listed.subscriptionOffers) {
    const firstPhase = offer.pricingPhasesAndroid?.pricingPhaseList[0];
    if (
      offer.offerTokenAndroid &&
      !offer.installmentPlanDetailsAndroid &&
      firstPhase?.recurrenceMode === PLAY_RECURS_UNTIL_CANCELLED &&
      firstPhase.billingPeriod === PLAY_BILLING_PERIODS[product.period]
    ) {
      // Play appends the app's name to `title`.
      const offering = { ...product, title: listed.nameAndroid, price: firstPhase.formattedPrice };
      return { offering, offerToken: offer.offerTokenAndroid };
    }
  }
  return null;
}

function toListing(product: PremiumProduct, listed: ProductOrSubscription | undefined): Listing | null {
  // For a product that it can't sell, Play returns a placeholder with no price.
  if (listed?.type !== 'subs' || !listed.displayPrice) return null;
  if (listed.platform === 'android') return playListing(product, listed);
  return { offering: { ...product, title: listed.title, price: listed.displayPrice }, offerToken: null };
}

/** What the store can sell now, in the order of PREMIUM_PRODUCTS. Never empty. */
export async function fetchListings(): Promise<Listing[]> {
  const listed: ProductOrSubscription[] =
    (await fetchProducts({ skus: PREMIUM_PRODUCT_IDS, type: 'subs' })) ?? [];
  const byId = new Map(listed.map((item) => [item.id, item]));
  const listings = PREMIUM_PRODUCTS.flatMap((product) => toListing(product, byId.get(product.id)) ?? []);
  if (listings.length === 0) throw new StoreUnavailable('The store has nothing to sell.');
  return listings;
}
