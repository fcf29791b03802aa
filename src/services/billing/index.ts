/* eslint-disable @typescript-eslint/no-require-imports -- an import would load both stores in every build */
import type { BillingService } from '@/types/billing';
import type { Entitlement } from '@/types/progress';

export function createBilling(stored: Entitlement | null): BillingService {
  // Metro drops this branch from a release bundle, and the test store with it, only while __DEV__ is inline.
  if (__DEV__ && process.env.EXPO_PUBLIC_REAL_STORE !== '1') {
    const { createLocalStore } = require('./localStore') as typeof import('./localStore');
    return createLocalStore(stored);
  }
  // Required late because Expo Go lacks the native half of expo-iap.
  const { createStoreBilling } = require('./storeBilling') as typeof import('./storeBilling');
  return createStoreBilling();
}
