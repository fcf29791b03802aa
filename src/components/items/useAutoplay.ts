import { useEffect } from 'react';

import { autoplay } from '@/stores/sound';

/** Plays a clip as its item appears. A new `turn` plays the same clip again. */
export function useAutoplay(asset: string | undefined, turn?: string): void {
  useEffect(() => {
    if (asset) autoplay(asset);
  }, [asset, turn]);
}
