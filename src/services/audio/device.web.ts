const PLAY_REJECTIONS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

export async function prepareDevice(): Promise<void> {
  // expo-audio drops the promise of play(). The player reports these failures by its own means.
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && PLAY_REJECTIONS.includes(event.reason.name))
      event.preventDefault();
  });
}

/** A page can't see the device's volume. */
export async function watchMuted(_listener: (muted: boolean) => void): Promise<() => void> {
  return () => undefined;
}
