import dayjs from 'dayjs';

import type { Offering } from '@/types/billing';

export type PremiumProduct = Pick<Offering, 'id' | 'period'>;

/** The same ids have to exist in App Store Connect, in one subscription group, and in the Play Console. */
export const PREMIUM_PRODUCTS: readonly PremiumProduct[] = [
  { id: 'premium_monthly', period: 'month' },
  { id: 'premium_yearly', period: 'year' },
];

export const PREMIUM_PRODUCT_IDS: string[] = PREMIUM_PRODUCTS.map((product) => product.id);

export function findProduct(id: string): PremiumProduct | undefined {
  return PREMIUM_PRODUCTS.find((product) => product.id === id);
}

export function onePeriodAfter(start: Date, period: Offering['period']): Date {
  return dayjs(start).add(1, period).toDate();
}
