import type { ReactElement } from 'react';

import type { FontSize } from '@/constants/theme';
import { keyWordOf } from '@/rules/items';
import { markForms } from '@/rules/text';
import { CLOZE_GAP, type Phrase, type Word } from '@/types/content';

import { MarkedText } from '../common/MarkedText';

const BLANK = '______';

export function ClozeSentence({
  word,
  size,
  filling = BLANK,
}: {
  word: Word;
  size: FontSize;
  filling?: string;
}): ReactElement {
  const [before = '', after = ''] = word.clozeSentence.split(CLOZE_GAP);
  const segments = [before, filling, after].map((text, index) => ({ text, marked: index === 1 }));
  return <MarkedText size={size} weight={size > 18 ? 'semibold' : 'medium'} segments={segments} />;
}

export function GappedPhrase({ phrase, filled }: { phrase: Phrase; filled?: boolean }): ReactElement {
  const segments = markForms(phrase.text, [keyWordOf(phrase)]);
  return (
    <MarkedText
      size={22}
      weight="semibold"
      segments={segments.map((part) => (part.marked && !filled ? { ...part, text: BLANK } : part))}
    />
  );
}
