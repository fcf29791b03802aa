import { describe, expect, it, vi } from 'vitest';

import { isOffline } from './connection';

const netInfo = vi.hoisted(() => ({ configure: vi.fn(), refresh: vi.fn() }));
vi.mock('@react-native-community/netinfo', () => ({ default: netInfo }));

describe('isOffline', () => {
  it('turns the reachability ping off once, before the first reading', async () => {
    netInfo.refresh.mockResolvedValue({ isConnected: true });
    await isOffline();
    expect(netInfo.configure).toHaveBeenCalledOnce();
    expect(netInfo.configure).toHaveBeenCalledBefore(netInfo.refresh);
    expect(netInfo.configure.mock.calls[0]?.[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, false],
    [false, true],
    [null, false],
  ])('with isConnected %s is %s', async (isConnected, expected) => {
    // With the ping off, netinfo calls the internet unreachable on iOS and the web.
    netInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });
    expect(await isOffline()).toBe(expected);
  });

  it('lets the store be tried when the state cannot be read', async () => {
    netInfo.refresh.mockRejectedValue(new Error('No native module.'));
    expect(await isOffline()).toBe(false);
  });
});
