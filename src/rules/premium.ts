import type { Entitlement } from '@/types/progress';
import type { SessionKind } from '@/types/session';

import { DAY_MS } from './days';

const GRACE_MS = 3 * DAY_MS;

/** The one table of what needs Premium. Everything else is free. */
export const PREMIUM_FEATURES = [
  'allSentences',
  'weakSpot',
  'speedTest',
  'matching',
  'sentenceSearch',
  'sentenceReview',
  'listeningLab',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export function isLocked(feature: PremiumFeature | SessionKind, premium: boolean): boolean {
  return !premium && (PREMIUM_FEATURES as readonly string[]).includes(feature);
}

/** The grace applies only while the store has not answered since the expiry. */
export function hasPremium(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  const { expiresAt, lastCheckedAt } = entitlement;
  if (expiresAt === null) return true;
  return now.getTime() < expiresAt.getTime() + (lastCheckedAt < expiresAt ? GRACE_MS : 0);
}
