import { AppState } from 'react-native';

export function now(): Date {
  return new Date();
}

export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export interface Stopwatch {
  elapsedMs(): number;
  /** The time since the last lap. */
  lap(): number;
  stop(): void;
}

/** Counts time in the foreground only, on a clock that setting the date can't move. */
export function startStopwatch(): Stopwatch {
  let banked = 0;
  let lastLap = 0;
  let runningSince: number | null = performance.now();
  const elapsedMs = (): number => banked + (runningSince === null ? 0 : performance.now() - runningSince);
  const stop = onForegroundChange((inForeground) => {
    banked = elapsedMs();
    runningSince = inForeground ? performance.now() : null;
  });
  const lap = (): number => {
    const previous = lastLap;
    lastLap = elapsedMs();
    return lastLap - previous;
  };
  return { elapsedMs, lap, stop };
}
