import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { onForegroundChange } from '../clock';
import { findClip } from './clips';
import { prepareDevice } from './device';

const START_LIMIT_MS = 3000;
const STATUS_INTERVAL_MS = 100;

export type PlayResult = 'ended' | 'failed';

export interface Playback {
  result: Promise<PlayResult>;
  stop(): void;
}

let prepared: Promise<void> | undefined;

export function prepareAudio(): Promise<void> {
  // The mode goes last, because the volume watcher resets the iOS audio session as it starts.
  prepared ??= prepareDevice().then(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldPlayInBackground: false,
    }),
  );
  return prepared.catch((error: unknown) => {
    prepared = undefined;
    throw error;
  });
}

export function playClip(asset: string, rate: number): Playback {
  let player: AudioPlayer | undefined;
  let startLimit: ReturnType<typeof setTimeout> | undefined;
  let settle: ((result: PlayResult) => void) | undefined;
  const result = new Promise<PlayResult>((resolve) => (settle = resolve));
  const stopWatchingApp = onForegroundChange((inForeground) => inForeground || finish('ended'));

  function finish(outcome: PlayResult): void {
    if (!settle) return;
    settle(outcome);
    settle = undefined;
    clearTimeout(startLimit);
    stopWatchingApp();
    // Pausing gives Android its audio focus back. On iOS it would close the audio session under the next clip.
    if (Platform.OS === 'android') player?.pause();
    // A player that is only paused would resume by itself after an interruption.
    player?.release();
  }

  async function start(): Promise<void> {
    const [source] = await Promise.all([findClip(asset), prepareAudio()]);
    if (!settle) return;
    let started = false;
    startLimit = setTimeout(() => finish('failed'), START_LIMIT_MS);
    player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return finish('failed');
      // Stopping early by itself means that another app took the audio focus.
      if (status.didJustFinish || (started && !status.playing && !status.isBuffering)) return finish('ended');
      if (!status.playing || status.currentTime === 0) return;
      started = true;
      clearTimeout(startLimit);
    });
    player.setPlaybackRate(rate, 'high');
    player.play();
  }

  start().catch(() => finish('failed'));
  return { result, stop: () => finish('ended') };
}
