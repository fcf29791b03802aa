import type { ComponentProps, ReactElement } from 'react';

import { PhraseBlock } from '@/components/cards/PhraseBlock';
import { layout } from '@/components/common/layout';

export function PhraseRow(props: ComponentProps<typeof PhraseBlock>): ReactElement {
  return <PhraseBlock testID="phrase-row" size={16} style={layout.listRow} {...props} />;
}
