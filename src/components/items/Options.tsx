import type { ReactElement } from 'react';

import { asksForMeaning } from '@/rules/items';
import { solutionOf } from '@/rules/judge';

import { Option } from './Option';
import type { ItemProps } from './types';

export function Options({ item, session, feedback, onReply }: ItemProps): ReactElement[] {
  const solution = solutionOf(item, session);
  const showsMeanings = asksForMeaning(item.kind);
  return (item.options ?? []).flatMap((option) => {
    const text = showsMeanings ? session.words.get(option)?.meaning : option;
    if (text === undefined) return [];
    const state =
      option === solution ? 'correct' : option === feedback?.judgement.answer ? 'wrong' : undefined;
    return (
      <Option
        key={option}
        text={text}
        size={showsMeanings ? 16 : 18}
        state={feedback ? state : undefined}
        disabled={feedback !== null}
        onPress={() => void onReply({ type: 'picked', option })}
      />
    );
  });
}
