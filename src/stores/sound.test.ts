import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { autoplay, isQuiet, play, stopSound, useSound, watchDevice } from './sound';

const device = vi.hoisted(() => ({ played: [] as string[], setMuted: (_muted: boolean) => {} }));

vi.mock('@/services/audio/device', () => ({
  watchMuted: async (listener: typeof device.setMuted) => {
    device.setMuted = listener;
    listener(false);
    return () => {};
  },
}));
vi.mock('@/services/audio/player', () => ({
  prepareAudio: async () => {},
  playClip: (asset: string) => {
    device.played.push(asset);
    return { result: Promise.resolve('ended'), stop: () => {} };
  },
}));

beforeEach(async () => {
  device.played = [];
  useSound.setState({ deviceMuted: true });
  watchDevice();
  await vi.waitUntil(() => !useSound.getState().deviceMuted);
  vi.useFakeTimers();
});

afterEach(() => void vi.useRealTimers());

it('plays nothing by itself on a muted device, but still plays a tap', async () => {
  device.setMuted(true);
  autoplay('shown.mp3');
  vi.runAllTimers();
  await play('tapped.mp3');
  expect(isQuiet(useSound.getState())).toBe(true);
  expect(device.played).toEqual(['tapped.mp3']);
});

it('plays by itself again once the device has sound', () => {
  device.setMuted(true);
  device.setMuted(false);
  autoplay('shown.mp3');
  vi.runAllTimers();
  expect(device.played).toEqual(['shown.mp3']);
});

it('lets a tap win over a clip that was about to play by itself', async () => {
  autoplay('shown.mp3');
  await play('tapped.mp3');
  vi.runAllTimers();
  expect(device.played).toEqual(['tapped.mp3']);
});

it('plays nothing for an item that was left at once', () => {
  autoplay('shown.mp3');
  stopSound();
  vi.runAllTimers();
  expect(device.played).toEqual([]);
});
