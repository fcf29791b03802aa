import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { watchMuted } from './device';

const phone = vi.hoisted(() => ({
  volume: 0.5,
  modules: {} as { VolumeManager?: object },
  onVolume: undefined as (() => unknown) | undefined,
  onSwitch: undefined as ((status: { isMuted: boolean }) => void) | undefined,
}));

vi.mock('react-native', () => ({ NativeModules: phone.modules }));
vi.mock('react-native-volume-manager', () => ({
  getVolume: async () => ({ volume: phone.volume }),
  addVolumeListener: (listener: () => unknown) => {
    phone.onVolume = listener;
    return { remove: () => (phone.onVolume = undefined) };
  },
  addSilentListener: (listener: typeof phone.onSwitch) => {
    phone.onSwitch = listener;
    return { remove: () => (phone.onSwitch = undefined) };
  },
}));

beforeEach(() => {
  vi.useFakeTimers();
  phone.volume = 0.5;
  phone.modules.VolumeManager = {};
});
afterEach(() => void vi.useRealTimers());

it('reports a volume of zero and the silent switch as muted, until it is stopped', async () => {
  const reports: boolean[] = [];
  const stop = await watchMuted((muted) => reports.push(muted));
  for (const volume of [0, 0.2]) {
    phone.volume = volume;
    await phone.onVolume?.();
  }
  phone.onSwitch?.({ isMuted: true });
  phone.onSwitch?.({ isMuted: false });
  stop();
  expect(reports).toEqual([false, true, false, true, false]);
  expect([phone.onVolume, phone.onSwitch]).toEqual([undefined, undefined]);
});

it('never reports a first reading of zero that a second reading corrects', async () => {
  const reports: boolean[] = [];
  phone.volume = 0;
  await watchMuted((muted) => reports.push(muted));
  phone.volume = 0.5;
  await vi.runAllTimersAsync();
  expect(reports).toEqual([false]);
});

it('reports a volume that stays at zero', async () => {
  const reports: boolean[] = [];
  phone.volume = 0;
  await watchMuted((muted) => reports.push(muted));
  await vi.runAllTimersAsync();
  expect(reports).toEqual([true]);
});

it('reports nothing where the native module is missing', async () => {
  delete phone.modules.VolumeManager;
  const listener = vi.fn();
  await watchMuted(listener);
  await vi.runAllTimersAsync();
  expect(listener).not.toHaveBeenCalled();
});
