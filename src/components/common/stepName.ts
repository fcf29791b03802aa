import { strings } from '@/constants/strings';
import type { Step } from '@/types/plan';

/** Once a level has no new words, review cards take the place of Learn. */
export function isExtraReview(step: Step): boolean {
  return step.type === 'learn' && step.items[0]?.kind !== 'flashcard';
}

export function stepName(step: Step): string {
  return isExtraReview(step) ? strings.extraReview : strings.steps[step.type];
}
