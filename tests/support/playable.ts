import { judge } from '@/rules/judge';
import type { Item, ItemKind } from '@/types/plan';
import type { Session } from '@/types/session';

import { replyTo } from '../../scripts/simulation/replies';

const MEANING_KINDS: readonly ItemKind[] = ['quiz', 'listening', 'speedTest', 'matching'];
const CHOICE_KINDS: readonly ItemKind[] = [
  'quiz',
  'listening',
  'speedTest',
  'cloze',
  'imageToWord',
  'phraseQuiz',
];

/** Why a learner could not answer the item, or null. */
export function flawOf(item: Item, session: Session): string | null {
  const { kind, itemId, options = [] } = item;
  const { words, phrases } = session;
  const flaw = (reason: string): string => `${kind} ${itemId}: ${reason}`;
  if (!words.has(itemId) && !phrases.has(itemId)) return flaw('no content');
  if (kind === 'imageToWord' && !words.get(itemId)?.imageAsset) return flaw('no picture');
  if (kind === 'phraseOrder') {
    const text = phrases.get(itemId)!.text;
    if (options.join(' ') === text) return flaw('already solved');
    return [...options].sort().join() === text.split(' ').sort().join() ? null : flaw('wrong tiles');
  }
  if (kind === 'matching' || CHOICE_KINDS.includes(kind)) {
    const shown = options.flatMap((option) =>
      MEANING_KINDS.includes(kind) ? (words.get(option)?.meaning ?? []) : option,
    );
    const wanted = kind === 'matching' ? 6 : 4;
    if (options.length !== wanted || new Set(shown).size !== wanted)
      return flaw(`not ${wanted} different options`);
    const right = options.filter(
      (option) => judge(item, { type: 'picked', option }, session).verdict === 'correct',
    );
    return right.length === 1 ? null : flaw('not one right option');
  }
  return judge(item, replyTo(item, session, true), session).verdict === 'correct'
    ? null
    : flaw('no right answer');
}
