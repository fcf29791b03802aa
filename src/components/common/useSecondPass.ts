import { useDeferredValue } from 'react';

/** False on a component's first render. What waits for it is drawn in slices, between which other work can run. */
export function useSecondPass(): boolean {
  return useDeferredValue(true, false);
}
