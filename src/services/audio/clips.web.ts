import type { AudioSource } from 'expo-audio';

/** Where the dev server offers the clips, and where a build puts them. As modules, they would fill the page's heap. */
export async function findClip(asset: string): Promise<AudioSource> {
  return `/assets/assets/audio/${asset}`;
}
