import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Databases } from '@/services/database/databases';

import { databases } from './databases';
import { useToday } from './today';

export interface Stored<Value> {
  /** Undefined until the first read ends. An older value stays while a newer one loads. */
  value: Value | undefined;
  failed: boolean;
  retry: () => void;
}

/** Reads whenever the screen comes into view, the day changes or `read` does, so `read` has to be stable. */
export function useStored<Value>(read: (open: Databases) => Promise<Value>): Stored<Value> {
  const [state, setState] = useState<{ value?: Value; failed: boolean }>({ failed: false });
  const [tries, setTries] = useState(0);
  const day = useToday(({ today }) => today?.plan.date);
  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      databases()
        .then(read)
        .then(
          (value) => wanted && setState({ value, failed: false }),
          () => wanted && setState({ failed: true }),
        );
      return () => void (wanted = false);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a retry and a new day are reasons to read again
    }, [read, tries, day]),
  );
  return { value: state.value, failed: state.failed, retry: () => setTries((count) => count + 1) };
}
