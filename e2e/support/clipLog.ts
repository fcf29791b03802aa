import type { Page } from '@playwright/test';

export interface PlayedClip {
  /** Such as w_luggage_n. */
  name: string;
  rate: number;
  keepsPitch: boolean;
  ended: boolean;
}

declare global {
  interface Window {
    playedClips: { element: HTMLMediaElement; source: string; rate: number; ended: boolean }[];
  }
}

/** Watches the browser's real audio elements, and changes nothing about how they play. */
export async function logClips(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.playedClips = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function (this: HTMLMediaElement): Promise<void> {
      const entry = { element: this, source: this.src, rate: this.playbackRate, ended: false };
      window.playedClips.push(entry);
      // The player lets go of the element at the first event that shows the end.
      for (const type of ['timeupdate', 'pause'])
        this.addEventListener(type, () => (entry.ended ||= this.ended), true);
      return play.call(this);
    };
  });
}

export function playedClips(page: Page): Promise<PlayedClip[]> {
  return page.evaluate(() =>
    window.playedClips.map(({ element, source, rate, ended }) => ({
      name: /([^/.]+)\.[^/]*$/.exec(source)?.[1] ?? '',
      rate,
      keepsPitch: element.preservesPitch,
      ended,
    })),
  );
}
