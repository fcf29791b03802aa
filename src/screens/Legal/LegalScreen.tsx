import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Heading, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Screen } from '@/components/common/Screen';
import { legal } from '@/constants/legal';
import type { ScreenProps } from '@/types/navigation';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, sections } = legal[route.params.page];
  return (
    <Screen title={title}>
      {sections.map(([heading, body]) => (
        <View key={heading} style={[layout.card, layout.tightStack]}>
          <Heading size={18}>{heading}</Heading>
          <Label>{body}</Label>
        </View>
      ))}
    </Screen>
  );
}
