import { create } from 'zustand';

import { watchMuted } from '@/services/audio/device';
import { playClip, prepareAudio, type Playback } from '@/services/audio/player';

interface SoundState {
  playing: string | null;
  /** The last clip tried, if it would not play. */
  failed: string | null;
  deviceMuted: boolean;
  /** The learner's choice for this session. */
  turnedOff: boolean;
  labRate: number;
}

export const useSound = create<SoundState>(() => ({
  playing: null,
  failed: null,
  deviceMuted: false,
  turnedOff: false,
  labRate: 1,
}));

// Making a player takes a while, and the item should be drawn first.
const AUTOPLAY_DELAY_MS = 60;

let current: Playback | undefined;
let upcoming: ReturnType<typeof setTimeout> | undefined;

export function isQuiet(state: SoundState): boolean {
  return state.deviceMuted || state.turnedOff;
}

/** Whether an item that rests on this clip needs its text alternative. */
export function useUnavailable(asset: string): boolean {
  return useSound((state) => isQuiet(state) || state.failed === asset);
}

export function stopSound(): void {
  clearTimeout(upcoming);
  current?.stop();
  current = undefined;
  useSound.setState({ playing: null, failed: null });
}

/** A tap always tries to play, even while muted. */
export async function play(asset: string, rate: number = 1): Promise<void> {
  clearTimeout(upcoming);
  current?.stop();
  const playback = playClip(asset, rate);
  current = playback;
  useSound.setState({ playing: asset, failed: null });
  const result = await playback.result;
  if (current === playback) useSound.setState({ playing: null, failed: result === 'failed' ? asset : null });
}

export function autoplay(asset: string, rate: number = 1): void {
  clearTimeout(upcoming);
  upcoming = setTimeout(() => isQuiet(useSound.getState()) || void play(asset, rate), AUTOPLAY_DELAY_MS);
}

export function setSoundOff(turnedOff: boolean): void {
  if (turnedOff) stopSound();
  useSound.setState({ turnedOff });
}

export function watchDevice(): () => void {
  const watching = prepareAudio()
    .then(() => watchMuted((deviceMuted) => useSound.setState({ deviceMuted })))
    .catch(() => undefined);
  return () => void watching.then((stop) => stop?.());
}
