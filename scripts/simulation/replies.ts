import { solutionOf } from '@/rules/judge';
import type { Item, ItemKind } from '@/types/plan';
import type { Reply, Session } from '@/types/session';

const SELF_GRADED: readonly ItemKind[] = ['flashcard', 'review', 'recap', 'phraseReview'];

/** What a learner hands in who knows the item, or who doesn't. */
export function replyTo(item: Item, session: Session, knows: boolean): Reply {
  if (SELF_GRADED.includes(item.kind)) return { type: 'graded', grade: knows ? 'good' : 'again' };
  const solution = solutionOf(item, session);
  if (item.options) {
    const option = knows ? solution : item.options.find((other) => other !== solution);
    return option === undefined ? { type: 'gaveUp' } : { type: 'picked', option };
  }
  if (!knows) return { type: 'gaveUp' };
  const text = item.kind === 'production' ? `Today I practiced ${solution} again.` : solution;
  return { type: 'typed', text, copied: false };
}
