import { NativeModules } from 'react-native';

type VolumeManager = typeof import('react-native-volume-manager');

// On iOS the first reading can be a false zero.
const SECOND_READING_MS = 700;

/** Null in Expo Go, which lacks the native half. */
async function loadVolumeManager(): Promise<VolumeManager | null> {
  return NativeModules.VolumeManager ? import('react-native-volume-manager') : null;
}

export async function prepareDevice(): Promise<void> {
  await (await loadVolumeManager())?.getVolume().catch(() => undefined);
}

/** Muted means media volume at zero, or the silent switch of an iPhone. */
export async function watchMuted(listener: (muted: boolean) => void): Promise<() => void> {
  const manager = await loadVolumeManager();
  if (!manager) return () => undefined;
  const state = { volumeOff: false, switchOff: false };
  const report = (change: Partial<typeof state>): void => {
    Object.assign(state, change);
    listener(state.volumeOff || state.switchOff);
  };
  // Android reports its other streams too, so every change is answered with a reading of the media volume.
  const readVolume = (trustZero: boolean): Promise<void> =>
    manager.getVolume().then(
      ({ volume }) => void ((volume > 0 || trustZero) && report({ volumeOff: volume === 0 })),
      () => undefined,
    );
  const subscriptions = [
    manager.addVolumeListener(() => readVolume(true)),
    manager.addSilentListener(({ isMuted }) => report({ switchOff: isMuted })),
  ];
  const secondReading = setTimeout(() => readVolume(true), SECOND_READING_MS);
  await readVolume(false);
  return () => {
    clearTimeout(secondReading);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
