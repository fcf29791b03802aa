export interface Offering {
  id: string;
  title: string;
  /** As the store formats it, such as $4.99. */
  price: string;
  period: 'month' | 'year';
}

export interface StoreEntitlement {
  premium: boolean;
  expiresAt: Date | null;
}

export type PurchaseResult = StoreEntitlement | 'cancelled' | 'pending';

/** The store is unreachable, refuses, or takes over ten seconds. */
export class StoreUnavailable extends Error {}

/** Every call throws StoreUnavailable when the store gives no answer. */
export interface BillingService {
  /** True for the local store, which takes no money and has to say so. */
  readonly isTestStore: boolean;
  getOfferings(): Promise<Offering[]>;
  purchase(offeringId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
}
