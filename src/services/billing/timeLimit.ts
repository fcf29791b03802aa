import { StoreUnavailable } from '@/types/billing';

export const STORE_TIME_LIMIT_MS = 10_000;

export function asStoreUnavailable(cause: unknown): StoreUnavailable {
  return cause instanceof StoreUnavailable ? cause : new StoreUnavailable('The store refused.', { cause });
}

/**
 * Turns any failure, or silence past the limit, into StoreUnavailable.
 * A late call can't be stopped, so anything that charges or grants belongs after this, not inside it.
 */
export async function withinTimeLimit<Answer>(call: () => Promise<Answer>): Promise<Answer> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const limit = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new StoreUnavailable('The store took too long.')), STORE_TIME_LIMIT_MS);
  });
  try {
    return await Promise.race([call(), limit]);
  } catch (error) {
    throw asStoreUnavailable(error);
  } finally {
    clearTimeout(timer);
  }
}
