import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { StoreUnavailable } from '@/types/billing';

import { createBilling } from './index.web';
import { createLocalStore } from './localStore';

const NOW = new Date(2027, 2, 14, 9);
const FREE = { premium: false, expiresAt: null };

function setBrowserMode(mode: string | null): void {
  vi.stubGlobal('localStorage', { getItem: (key: string) => (key === 'testStoreMode' ? mode : null) });
}

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
});

describe('the local store', () => {
  it('is the labelled store of the browser, with two offerings', async () => {
    const billing = createBilling(null);
    expect(billing.isTestStore).toBe(true);
    expect(await billing.getOfferings()).toEqual([
      { id: 'premium_monthly', title: 'Premium monthly', price: '$4.99', period: 'month' },
      { id: 'premium_yearly', title: 'Premium yearly', price: '$29.99', period: 'year' },
    ]);
  });

  it.each([
    ['premium_monthly', new Date(2027, 3, 14, 9)],
    ['premium_yearly', new Date(2028, 2, 14, 9)],
  ])('sells %s for one period', async (id, expiresAt) => {
    const billing = createLocalStore(null);
    expect(await billing.restore()).toEqual(FREE);
    expect(await billing.purchase(id)).toEqual({ premium: true, expiresAt });
    expect(await billing.restore()).toEqual({ premium: true, expiresAt });
    vi.setSystemTime(expiresAt);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  it('starts from the stored entitlement, and sells again only after it expires', async () => {
    const expiresAt = new Date(2027, 10, 1);
    const billing = createBilling({ premium: true, expiresAt, lastCheckedAt: NOW });
    expect(await billing.purchase('premium_monthly')).toEqual({ premium: true, expiresAt });
    vi.setSystemTime(expiresAt);
    expect(await billing.purchase('premium_monthly')).toEqual({
      premium: true,
      expiresAt: new Date(2027, 11, 1),
    });
  });

  it('refuses an unknown offering', async () => {
    await expect(createLocalStore(null).purchase('lifetime')).rejects.toThrow(StoreUnavailable);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ] as const)('grants nothing when set to %s', async (mode, result) => {
    const billing = createLocalStore(null, () => mode);
    expect(await billing.purchase('premium_monthly')).toBe(result);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  it('fails every call until the mode changes', async () => {
    const billing = createLocalStore(null);
    setBrowserMode('fail');
    await expect(billing.getOfferings()).rejects.toThrow(StoreUnavailable);
    await expect(billing.purchase('premium_monthly')).rejects.toThrow(StoreUnavailable);
    await expect(billing.restore()).rejects.toThrow(StoreUnavailable);
    await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
    await expect(billing.manageSubscription()).rejects.toThrow(StoreUnavailable);
    setBrowserMode(null);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  it('gives up on a delayed purchase at ten seconds, and grants nothing later', async () => {
    const billing = createLocalStore(null);
    const failed = vi.fn();
    setBrowserMode('delay');
    billing.purchase('premium_monthly').catch(failed);
    await vi.advanceTimersByTimeAsync(9_999);
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(expect.any(StoreUnavailable));

    setBrowserMode('succeed');
    await vi.runAllTimersAsync();
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  it('succeeds in a mode that it does not know', async () => {
    setBrowserMode('explode');
    expect(await createLocalStore(null).purchase('premium_monthly')).toMatchObject({ premium: true });
  });

  it('takes its mode from the environment on a phone', async () => {
    vi.stubEnv('EXPO_PUBLIC_TEST_STORE_MODE', 'cancel');
    expect(await createLocalStore(null).purchase('premium_monthly')).toBe('cancelled');
  });
});
