import { create } from 'zustand';

import { hasPremium } from '@/rules/premium';
import { now } from '@/services/clock';
import { ENTITLEMENT, readOnly, saveOnly } from '@/services/database/tables';
import type { StoreEntitlement } from '@/types/billing';
import type { Entitlement } from '@/types/progress';

import { databases } from './databases';

interface EntitlementState {
  entitlement: Entitlement | null;
  premium: boolean;
}

export const useEntitlement = create<EntitlementState>(() => ({ entitlement: null, premium: false }));

function hold(entitlement: Entitlement | null): void {
  useEntitlement.setState({ entitlement, premium: hasPremium(entitlement, now()) });
}

export function checkExpiry(): void {
  hold(useEntitlement.getState().entitlement);
}

export async function loadEntitlement(): Promise<void> {
  const { progress } = await databases();
  hold(await progress((sql) => readOnly(sql, ENTITLEMENT)));
}

export async function saveEntitlement({ premium, expiresAt }: StoreEntitlement): Promise<void> {
  const entitlement = { premium, expiresAt, lastCheckedAt: now() };
  const { progress } = await databases();
  await progress((sql) => saveOnly(sql, ENTITLEMENT, entitlement));
  hold(entitlement);
}
