import { useState, type ReactElement } from 'react';

import { strings } from '@/constants/strings';

import { Notice } from './Notice';

interface Saving {
  /** Resolves to whether the change was stored. */
  save: (change: () => Promise<void>) => Promise<boolean>;
  failure: ReactElement | null;
}

export function useSaving(): Saving {
  const [failed, setFailed] = useState(false);
  async function save(change: () => Promise<void>): Promise<boolean> {
    const saved = await change().then(
      () => true,
      () => false,
    );
    setFailed(!saved);
    return saved;
  }
  return {
    save,
    failure: failed ? <Notice look="wrong" icon="alert-circle" text={strings.saveFailed} /> : null,
  };
}
