import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '@/rules/days';
import { type BillingService, type PurchaseResult, StoreUnavailable } from '@/types/billing';

import { isOffline } from './connection';
import {
  addTransaction,
  announce,
  announceError,
  closeSheet,
  completeSheet,
  deferSheet,
  failSheet,
  resetStore,
  store,
  SUBSCRIPTION_LENGTH_MS,
} from './iapDouble.test-support';
import { createStoreBilling } from './storeBilling';

vi.mock('expo-iap', async () => (await import('./iapDouble.test-support')).iapDouble);
vi.mock('react-native', () => ({
  Platform: {
    get OS(): string {
      return store.platform;
    },
  },
}));
vi.mock('./connection', () => ({ isOffline: vi.fn() }));

const NOW = new Date(2027, 0, 31, 9);
const MONTHLY = 'premium_monthly';
const YEARLY = 'premium_yearly';
const FREE = { premium: false, expiresAt: null };
const UNAVAILABLE = expect.any(StoreUnavailable);

interface Watched {
  /** The value or the error; undefined while the call is under way. */
  outcome?: unknown;
}

let billing: BillingService;

function watch(call: Promise<unknown>): Watched {
  const watched: Watched = {};
  const record = (outcome: unknown): void => void (watched.outcome = outcome);
  call.then(record, record);
  return watched;
}

async function wait(ms: number = 0): Promise<void> {
  await vi.advanceTimersByTimeAsync(ms);
}

async function openSheet(offeringId: string = MONTHLY): Promise<Watched> {
  const purchase = watch(billing.purchase(offeringId));
  await wait();
  expect(store.sheets).toHaveLength(1);
  return purchase;
}

function premiumUntil(time: number): PurchaseResult {
  return { premium: true, expiresAt: new Date(time) };
}

function startOn(platform: 'ios' | 'android'): void {
  vi.useFakeTimers({ now: NOW });
  vi.mocked(isOffline).mockResolvedValue(false);
  resetStore(platform);
  billing = createStoreBilling();
}

afterEach(() => {
  vi.useRealTimers();
});

describe.each(['ios', 'android'] as const)('on either store: %s', (platform) => {
  const monthlyPremium = premiumUntil(
    platform === 'ios' ? NOW.getTime() + SUBSCRIPTION_LENGTH_MS : new Date(2027, 1, 28, 9).getTime(),
  );
  const everyCall: [string, () => Promise<unknown>][] = [
    ['getOfferings', () => billing.getOfferings()],
    ['getEntitlement', () => billing.getEntitlement()],
    ['restore', () => billing.restore()],
    ['purchase', () => billing.purchase(MONTHLY)],
  ];

  beforeEach(() => startOn(platform));

  describe('connection', () => {
    it('leaves the store alone until the first call', async () => {
      await wait();
      expect(billing.isTestStore).toBe(false);
      expect(store.connected).toBe(false);
    });

    it.each(everyCall)('%s gives up on a silent store at ten seconds', async (_, call) => {
      store.faults.initConnection = 'hang';
      const watched = watch(call());
      await wait(9_999);
      expect(watched.outcome).toBeUndefined();
      await wait(1);
      expect(watched.outcome).toEqual(UNAVAILABLE);
    });

    it.each(everyCall)('%s fails when the store refuses', async (_, call) => {
      store.faults = { fetchProducts: 'fail', readPurchases: 'fail' };
      await expect(call()).rejects.toThrow(StoreUnavailable);
    });

    it.each(everyCall)('%s does not take the offline cache for an answer', async (_, call) => {
      vi.mocked(isOffline).mockResolvedValue(true);
      await expect(call()).rejects.toThrow(StoreUnavailable);
    });

    it('counts connecting and asking against one limit, and opens no sheet after it', async () => {
      store.latencyMs = 6_000;
      const purchase = watch(billing.purchase(MONTHLY));
      await wait(10_000);
      expect(purchase.outcome).toEqual(UNAVAILABLE);
      await wait(60_000);
      expect(store.sheets).toEqual([]);
    });

    it.each(['fail', 'hang'] as const)('can be retried after a connection that did %s', async (fault) => {
      store.faults.initConnection = fault;
      const first = watch(billing.getOfferings());
      await wait(10_000);
      expect(first.outcome).toEqual(UNAVAILABLE);
      store.faults = {};
      expect(await billing.getOfferings()).toHaveLength(2);
      expect(store.purchaseListeners.size).toBe(1);
    });

    it('reconnects after the store drops the connection', async () => {
      await billing.getOfferings();
      store.connected = false;
      expect(await billing.getOfferings()).toHaveLength(2);
    });
  });

  describe('offerings', () => {
    it("come monthly first, with the store's names and renewing prices", async () => {
      expect(await billing.getOfferings()).toEqual([
        { id: MONTHLY, title: 'Monthly', price: '5,49 €', period: 'month' },
        { id: YEARLY, title: 'Yearly', price: '32,99 €', period: 'year' },
      ]);
    });

    it('leave out a product that is not on sale, which cannot be bought either', async () => {
      store.onSale = [YEARLY];
      expect(await billing.getOfferings()).toMatchObject([{ id: YEARLY }]);
      await expect(billing.purchase(MONTHLY)).rejects.toThrow(StoreUnavailable);
    });

    it('are unavailable when nothing is on sale', async () => {
      store.onSale = [];
      await expect(billing.getOfferings()).rejects.toThrow(StoreUnavailable);
    });
  });

  describe('purchase', () => {
    it('grants premium, finishes the transaction and leaves nothing behind', async () => {
      const purchase = await openSheet();
      const transaction = completeSheet();
      await wait();
      expect(purchase.outcome).toEqual(monthlyPremium);
      expect(transaction.finished).toBe(true);
      expect([store.purchaseListeners.size, store.errorListeners.size, vi.getTimerCount()]).toEqual([
        1, 0, 0,
      ]);
    });

    it('waits for as long as the sheet is open', async () => {
      const purchase = await openSheet();
      await wait(600_000);
      expect(purchase.outcome).toBeUndefined();
      completeSheet();
      await wait();
      expect(purchase.outcome).toMatchObject({ premium: true });
    });

    it.each(['fail', 'hang'] as const)('grants a payment though the store then does %s', async (fault) => {
      const purchase = await openSheet();
      store.faults = { finishTransaction: fault, readPurchases: fault };
      const transaction = completeSheet();
      await wait();
      expect(purchase.outcome).toEqual(monthlyPremium);
      expect(transaction.finished).toBe(false);

      store.faults = {};
      await billing.getEntitlement();
      await wait();
      expect(transaction.finished).toBe(true);
    });

    it.each([
      ['user-cancelled', 'cancelled'],
      ['network-error', UNAVAILABLE],
      ['already-owned', UNAVAILABLE],
    ])('grants nothing after %s, and can be tried again', async (code, expected) => {
      const purchase = await openSheet();
      failSheet(code);
      await wait();
      expect(purchase.outcome).toEqual(expected);
      await openSheet();
    });

    it('returns the subscription that the store says is already owned', async () => {
      const purchase = await openSheet();
      addTransaction(MONTHLY);
      failSheet('already-owned');
      await wait();
      expect(purchase.outcome).toEqual(monthlyPremium);
    });

    it('grants and finishes a pending payment only once it is approved', async () => {
      const purchase = await openSheet();
      const approve = deferSheet();
      await wait();
      expect(purchase.outcome).toBe('pending');
      expect(await billing.getEntitlement()).toEqual(FREE);
      await wait();
      expect(store.transactions.some(({ finished }) => finished)).toBe(false);

      const transaction = approve();
      await wait();
      expect(transaction.finished).toBe(true);
      expect(await billing.getEntitlement()).toEqual(monthlyPremium);
    });

    it('takes the outcome from the event when the call never returns', async () => {
      const purchase = await openSheet();
      announce(addTransaction(MONTHLY));
      await wait();
      expect(purchase.outcome).toEqual(monthlyPremium);
    });

    it('waits for the event after an empty answer', async () => {
      const purchase = await openSheet();
      closeSheet().resolve([]);
      await wait(50);
      announceError('user-cancelled', MONTHLY);
      await wait();
      expect(purchase.outcome).toBe('cancelled');
    });

    it('gives up ten seconds after an empty answer that no event follows', async () => {
      const purchase = await openSheet();
      closeSheet().resolve([]);
      await wait(10_000);
      expect(purchase.outcome).toEqual(UNAVAILABLE);
    });

    it('is not ended by an event for another product', async () => {
      const purchase = await openSheet();
      announce(addTransaction(YEARLY));
      await wait();
      expect(purchase.outcome).toBeUndefined();
    });

    it('opens one sheet for a double tap', async () => {
      const first = watch(billing.purchase(MONTHLY));
      const second = await openSheet();
      completeSheet();
      await wait();
      expect([first.outcome, second.outcome]).toEqual([monthlyPremium, monthlyPremium]);
    });
  });

  describe('entitlement', () => {
    it('finishes a purchase left unfinished by an earlier run', async () => {
      const transaction = addTransaction(MONTHLY);
      expect(await billing.getEntitlement()).toEqual(monthlyPremium);
      await wait();
      expect(transaction.finished).toBe(true);
    });

    it('ignores a product that is not premium', async () => {
      const transaction = addTransaction('something_else');
      expect(await billing.getEntitlement()).toEqual(FREE);
      await wait();
      expect(transaction.finished).toBe(false);
    });

    it('ends at expiry', async () => {
      addTransaction(MONTHLY);
      await wait(SUBSCRIPTION_LENGTH_MS);
      expect(await billing.getEntitlement()).toEqual(FREE);
    });

    it('ends with a refund, and never asks for a sign-in', async () => {
      addTransaction(MONTHLY);
      await billing.getEntitlement();
      store.transactions = [];
      expect(await billing.getEntitlement()).toEqual(FREE);
      expect(store.signIn).toBeNull();
    });

    it('is restored without a sign-in when the store already lists it', async () => {
      addTransaction(MONTHLY, { finished: true });
      expect(await billing.restore()).toEqual(monthlyPremium);
    });
  });

  it("opens the store's subscription page even when billing cannot connect", async () => {
    store.faults.initConnection = 'fail';
    await billing.manageSubscription();
    expect(store.managePageOpened).toBe(true);
  });
});

describe('on the App Store', () => {
  const yesterday = NOW.getTime() - DAY_MS;

  async function openSignIn(): Promise<Watched> {
    const restore = watch(billing.restore());
    await wait();
    expect(store.signIn).not.toBeNull();
    return restore;
  }

  beforeEach(() => startOn('ios'));

  it("keeps premium through Apple's billing grace, and no longer", async () => {
    const gracePeriodExpirationDate = NOW.getTime() + 15 * DAY_MS;
    addTransaction(MONTHLY, {
      expiresAt: yesterday,
      renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate },
    });
    expect(await billing.getEntitlement()).toEqual(premiumUntil(gracePeriodExpirationDate));
    await wait(15 * DAY_MS);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  it('fails the refresh when a listed subscription is past its date with no renewal details', async () => {
    addTransaction(MONTHLY, { expiresAt: yesterday, renewalInfoIOS: null });
    await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
  });

  it('takes the later of two expiries', async () => {
    const yearly = addTransaction(YEARLY, { expiresAt: NOW.getTime() + 300 * DAY_MS });
    addTransaction(MONTHLY);
    expect(await billing.getEntitlement()).toEqual(premiumUntil(yearly.expiresAt));
  });

  it('keeps the sheet waiting through an old transaction and a background error', async () => {
    const purchase = await openSheet();
    announce(addTransaction(MONTHLY, { expiresAt: yesterday }));
    announceError('transaction-validation-failed');
    await wait();
    expect(purchase.outcome).toBeUndefined();
  });

  it('accepts a downgrade, which returns the current transaction and sends no event', async () => {
    const current = addTransaction(YEARLY);
    announce(current);
    const purchase = await openSheet(MONTHLY);
    completeSheet(current);
    await wait();
    expect(purchase.outcome).toEqual(premiumUntil(current.expiresAt));
    expect(current.finished).toBe(true);
  });

  it('restores after a sign-in of any length', async () => {
    const restore = await openSignIn();
    await wait(600_000);
    const transaction = addTransaction(YEARLY, { finished: true });
    store.signIn?.resolve();
    await wait();
    expect(restore.outcome).toEqual(premiumUntil(transaction.expiresAt));
  });

  it('does not start a sign-in on a slow store', async () => {
    store.faults.fetchProducts = 'hang';
    const restore = watch(billing.restore());
    await wait(10_000);
    expect(restore.outcome).toEqual(UNAVAILABLE);
    expect(store.signIn).toBeNull();
  });

  it.each([
    ['Request Canceled', FREE],
    ['The network connection was lost.', UNAVAILABLE],
  ])('handles a sign-in that ends with "%s"', async (message, expected) => {
    const restore = await openSignIn();
    store.signIn?.reject(Object.assign(new Error(message), { code: 'ERR_UNEXPECTED' }));
    await wait();
    expect(restore.outcome).toEqual(expected);
  });
});

describe('on Google Play', () => {
  beforeEach(() => startOn('android'));

  it('buys the base plan whose price was shown', async () => {
    await openSheet(YEARLY);
    expect(store.sheets[0]?.offerToken).toBe('premium_yearly:base');
  });

  it('dates the expiry one billing period from each check', async () => {
    addTransaction(YEARLY);
    expect(await billing.getEntitlement()).toEqual(premiumUntil(new Date(2028, 0, 31, 9).getTime()));
    vi.setSystemTime(new Date(2027, 1, 10, 9));
    expect(await billing.getEntitlement()).toEqual(premiumUntil(new Date(2028, 1, 10, 9).getTime()));
  });

  it('does not sell a second plan beside a paid one', async () => {
    addTransaction(MONTHLY, { finished: true });
    expect(await billing.purchase(YEARLY)).toMatchObject({ premium: true });
    expect(store.sheets).toEqual([]);
  });

  it('does not sell a second plan beside one that awaits payment', async () => {
    addTransaction(MONTHLY, { purchaseState: 'pending' });
    expect(await billing.purchase(YEARLY)).toBe('pending');
    expect(store.sheets).toEqual([]);
  });

  it('restores nothing from an empty account', async () => {
    expect(await billing.restore()).toEqual(FREE);
  });
});
