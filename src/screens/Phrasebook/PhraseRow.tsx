import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { PhraseBlock } from '@/components/cards/PhraseBlock';
import { layout } from '@/components/common/layout';

export function PhraseRow(props: ComponentProps<typeof PhraseBlock>): ReactElement {
  return (
    <View testID="phrase-row" style={layout.listRow}>
      <View style={layout.fill}>
        <PhraseBlock size={16} {...props} />
      </View>
    </View>
  );
}
