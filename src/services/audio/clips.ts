import type { AudioSource } from 'expo-audio';

import { clipFolders } from '../../../assets/generated/clips';

export async function findClip(asset: string): Promise<AudioSource> {
  const [folder = '', file] = asset.split('/');
  const clips = await clipFolders[folder]?.();
  if (!clips) throw new Error(`There is no clip ${asset}`);
  return clips.default(`./${file}`) as AudioSource;
}
