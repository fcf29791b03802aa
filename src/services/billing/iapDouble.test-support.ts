/**
 * Stands in for expo-iap 5.8 and the open-source OpenIAP libraries beneath it. It follows their Swift and
 * Kotlin source, so it shows what the adapter does with their answers, not what Apple or Google answer.
 */
import type {
  ActiveSubscription,
  MutationRequestPurchaseArgs,
  PricingPhaseAndroid,
  ProductSubscription,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

type StorePlatform = 'ios' | 'android';
type Transaction = Pick<PurchaseIOS, 'productId' | 'purchaseState' | 'renewalInfoIOS'> & {
  id: string;
  expiresAt: number;
  finished: boolean;
};
type StoreError = Error & { code: string; productId?: string };
type Listener<Event> = (event: Event) => void;
type Call = 'initConnection' | 'fetchProducts' | 'readPurchases' | 'finishTransaction';

interface Sheet {
  sku: string;
  offerToken: string | undefined;
  resolve: (result: Purchase | Purchase[]) => void;
  reject: (error: Error) => void;
}

interface StoreState {
  platform: StorePlatform;
  connected: boolean;
  onSale: string[];
  faults: Partial<Record<Call, 'fail' | 'hang'>>;
  latencyMs: number;
  transactions: Transaction[];
  announcedIds: Set<string>;
  sheets: Sheet[];
  signIn: { resolve: () => void; reject: (error: Error) => void } | null;
  managePageOpened: boolean;
  purchaseListeners: Set<Listener<Purchase>>;
  errorListeners: Set<Listener<StoreError>>;
}

export const SUBSCRIPTION_LENGTH_MS = 20 * 86_400_000;

function freshState(platform: StorePlatform): StoreState {
  return {
    platform,
    connected: false,
    onSale: ['premium_monthly', 'premium_yearly'],
    faults: {},
    latencyMs: 0,
    transactions: [],
    announcedIds: new Set(),
    sheets: [],
    signIn: null,
    managePageOpened: false,
    purchaseListeners: new Set(),
    errorListeners: new Set(),
  };
}

export const store: StoreState = freshState('ios');

export function resetStore(platform: StorePlatform): void {
  Object.assign(store, freshState(platform));
}

function storeError(code: string, productId?: string): StoreError {
  return Object.assign(new Error('The native call failed.'), { code, productId });
}

function toPurchase(transaction: Transaction): Purchase {
  const { id, productId, purchaseState, renewalInfoIOS } = transaction;
  const common = { id, productId, purchaseState, isAutoRenewing: true, quantity: 1, transactionDate: 0 };
  if (store.platform === 'android') {
    const play = { purchaseToken: `token-${id}`, isAcknowledgedAndroid: transaction.finished };
    return { ...common, ...play, store: 'google' } satisfies PurchaseAndroid;
  }
  return {
    ...common,
    store: 'apple',
    transactionId: id,
    expirationDateIOS: transaction.expiresAt,
    renewalInfoIOS,
  };
}

function playOffer(sku: string, id: string, pricingPhaseList: PricingPhaseAndroid[]): SubscriptionOffer {
  return {
    id,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `${sku}:${id}`,
    displayPrice: pricingPhaseList[0]?.formattedPrice ?? '',
    price: 0,
    type: id === 'base' ? 'introductory' : 'promotional',
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

function toProducts(id: string): ProductSubscription[] {
  const [name, displayPrice, billingPeriod] =
    id === 'premium_yearly' ? ['Yearly', '32,99 €', 'P1Y'] : ['Monthly', '5,49 €', 'P1M'];
  const common = { id, type: 'subs', currency: 'EUR', description: '', displayPrice } as const;
  const onSale = store.onSale.includes(id);

  if (store.platform === 'ios') {
    const product: ProductSubscription = {
      ...common,
      platform: 'ios',
      title: name,
      displayNameIOS: name,
      introductoryPricePaymentModeIOS: 'empty',
      isFamilyShareableIOS: false,
      jsonRepresentationIOS: '{}',
      typeIOS: 'auto-renewable-subscription',
    };
    return onSale ? [product] : [];
  }

  const play = { ...common, platform: 'android', title: `${name} (The App)`, nameAndroid: name } as const;
  if (!onSale)
    return [{ ...play, displayPrice: '', productStatusAndroid: 'not-found', subscriptionOffers: [] }];
  const renewing: PricingPhaseAndroid = {
    billingCycleCount: 0,
    billingPeriod,
    formattedPrice: displayPrice,
    priceAmountMicros: '1',
    priceCurrencyCode: 'EUR',
    recurrenceMode: 1,
  };
  const trial = { ...renewing, billingCycleCount: 1, formattedPrice: 'Free', recurrenceMode: 2 };
  const subscriptionOffers = [playOffer(id, 'trial', [trial, renewing]), playOffer(id, 'base', [renewing])];
  return [{ ...play, productStatusAndroid: 'ok', subscriptionOffers }];
}

async function reachStore(call: Call): Promise<void> {
  if (store.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, store.latencyMs));
  if (store.faults[call] === 'hang') await new Promise(() => undefined);
  // iOS connects on demand; Android does not.
  if (call !== 'initConnection' && store.platform === 'android' && !store.connected) {
    throw storeError('not-prepared');
  }
}

async function query(call: Call): Promise<void> {
  await reachStore(call);
  if (store.faults[call] === 'fail') throw storeError('service-error');
}

function requireIos(): void {
  if (store.platform !== 'ios') throw new Error('Only available on iOS.');
}

function listen<Event>(listeners: Set<Listener<Event>>, listener: Listener<Event>): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** What `vi.mock('expo-iap')` returns. The hosted verification calls are absent, so using one fails a test. */
export const iapDouble = {
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    UserCancelled: 'user-cancelled',
  },

  purchaseUpdatedListener: (listener: Listener<Purchase>): { remove: () => void } =>
    listen(store.purchaseListeners, listener),

  purchaseErrorListener: (listener: Listener<StoreError>): { remove: () => void } =>
    listen(store.errorListeners, listener),

  async initConnection(): Promise<boolean> {
    if (store.connected) return true;
    await reachStore('initConnection');
    store.connected = store.faults.initConnection !== 'fail';
    if (!store.connected && store.platform === 'android') throw storeError('init-connection');
    return store.connected;
  },

  async fetchProducts({ skus }: { skus: string[] }): Promise<ProductSubscription[]> {
    await query('fetchProducts');
    // Neither store keeps the order asked for.
    return skus.flatMap(toProducts).reverse();
  },

  async getAvailablePurchases(): Promise<Purchase[]> {
    await query('readPurchases');
    return store.transactions.filter(({ expiresAt }) => expiresAt > Date.now()).map(toPurchase);
  },

  async getActiveSubscriptions(ids: string[]): Promise<ActiveSubscription[]> {
    await query('readPurchases');
    return store.transactions
      .filter(({ productId, purchaseState }) => ids.includes(productId) && purchaseState === 'purchased')
      .map(({ id, productId, expiresAt, renewalInfoIOS }) => ({
        productId,
        transactionId: id,
        transactionDate: 0,
        isActive: store.platform === 'android' || expiresAt > Date.now(),
        ...(store.platform === 'ios' && { expirationDateIOS: expiresAt, renewalInfoIOS }),
      }));
  },

  async getPendingTransactionsIOS(): Promise<Purchase[]> {
    requireIos();
    await query('readPurchases');
    return store.transactions.filter(({ finished }) => !finished).map(toPurchase);
  },

  async finishTransaction({
    purchase,
    isConsumable,
  }: {
    purchase: Purchase;
    isConsumable: boolean;
  }): Promise<void> {
    await reachStore('finishTransaction');
    if (store.faults.finishTransaction === 'fail' || isConsumable) {
      // Android resolves even when Play refuses the acknowledgement.
      if (store.platform === 'android') return;
      throw storeError('purchase-error');
    }
    const transaction = store.transactions.find(({ id }) => id === purchase.id);
    if (transaction) transaction.finished = true;
  },

  requestPurchase({
    request,
  }: Extract<MutationRequestPurchaseArgs, { type: 'subs' }>): Promise<Purchase | Purchase[]> {
    const sku = store.platform === 'ios' ? request.apple?.sku : request.google?.skus[0];
    if (!sku) return Promise.reject(storeError('empty-sku-list'));
    const offerToken = request.google?.subscriptionOffers?.[0]?.offerToken;
    return new Promise((resolve, reject) => store.sheets.push({ sku, offerToken, resolve, reject }));
  },

  async restorePurchases(): Promise<void> {
    if (store.platform === 'ios')
      await new Promise<void>((resolve, reject) => (store.signIn = { resolve, reject }));
    await query('readPurchases');
  },

  async deepLinkToSubscriptions(): Promise<void> {
    store.managePageOpened = true;
  },
};

/** Puts a subscription in the store account without telling the app. */
export function addTransaction(productId: string, changes: Partial<Transaction> = {}): Transaction {
  const transaction: Transaction = {
    id: String(store.transactions.length + 1),
    productId,
    purchaseState: 'purchased',
    expiresAt: Date.now() + SUBSCRIPTION_LENGTH_MS,
    renewalInfoIOS: { willAutoRenew: true },
    finished: false,
    ...changes,
  };
  store.transactions.push(transaction);
  return transaction;
}

export function announce(transaction: Transaction): void {
  if (store.platform === 'ios' && store.announcedIds.has(transaction.id)) return;
  store.announcedIds.add(transaction.id);
  store.purchaseListeners.forEach((listener) => listener(toPurchase(transaction)));
}

export function announceError(code: string, productId?: string): void {
  store.errorListeners.forEach((listener) => listener(storeError(code, productId)));
}

export function closeSheet(): Sheet {
  const sheet = store.sheets.shift();
  if (!sheet) throw new Error('No payment sheet is open.');
  return sheet;
}

export function completeSheet(existing?: Transaction): Transaction {
  const sheet = closeSheet();
  const transaction = existing ?? addTransaction(sheet.sku);
  announce(transaction);
  sheet.resolve(store.platform === 'ios' ? toPurchase(transaction) : [toPurchase(transaction)]);
  return transaction;
}

export function failSheet(code: string): void {
  const sheet = closeSheet();
  const productId = store.platform === 'ios' ? sheet.sku : undefined;
  sheet.reject(storeError(code, productId));
  announceError(code, productId);
}

/** Ask to Buy on iOS, a cash payment on Android. Returns the approval. */
export function deferSheet(): () => Transaction {
  const sku = store.sheets[0]?.sku ?? '';
  const pending = store.platform === 'android' ? addTransaction(sku, { purchaseState: 'pending' }) : null;
  if (pending) completeSheet(pending);
  else failSheet('deferred-payment');
  return () => {
    const approved = pending ?? addTransaction(sku);
    approved.purchaseState = 'purchased';
    announce(approved);
    return approved;
  };
}
