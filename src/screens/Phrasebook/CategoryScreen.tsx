import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Waiting } from '@/components/common/EmptyState';
import { Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { List } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { AudioNotice } from '@/components/common/Speaker';
import { Tappable } from '@/components/common/Tappable';
import { Lock } from '@/components/common/ToolRow';
import { strings } from '@/constants/strings';
import { color } from '@/constants/theme';
import { readCategoryPhrases } from '@/services/database/content';
import type { Databases } from '@/services/database/databases';
import { useEntitlement } from '@/stores/entitlement';
import { useStored } from '@/stores/useStored';
import { PHRASES_PER_CATEGORY } from '@/types/content';
import type { ScreenProps } from '@/types/navigation';

import { PhraseRow } from './PhraseRow';

const ORDERS = Array.from({ length: PHRASES_PER_CATEGORY }, (_, index) => index + 1);
const DRILLS = ['phraseQuiz', 'phraseDictation'] as const;

export function CategoryScreen({ route, navigation }: ScreenProps<'Category'>): ReactElement {
  const { categoryId, name } = route.params;
  const premium = useEntitlement((state) => state.premium);
  const { value: phrases, ...status } = useStored(
    useCallback(
      ({ content }: Databases) => readCategoryPhrases(content, categoryId, premium),
      [categoryId, premium],
    ),
  );

  function row(order: number): ReactElement {
    const phrase = phrases?.[order - 1];
    if (phrase) return <PhraseRow phrase={phrase} />;
    return (
      <Tappable onPress={() => navigation.navigate('Paywall')} style={[layout.listRow, layout.spread]}>
        <Label color={color.textSoft}>{strings.phrasebook.lockedSentence(order)}</Label>
        <Lock />
      </Tappable>
    );
  }

  const drills = (
    <View style={layout.wrap}>
      {DRILLS.map((kind) => (
        <Button
          key={kind}
          look={kind === 'phraseQuiz' ? 'primary' : 'outline'}
          label={strings.drills[kind].name}
          onPress={() => navigation.navigate('Session', { drill: { kind, categoryId } })}
          style={{ flexGrow: 1 }}
        />
      ))}
    </View>
  );
  return (
    <Screen ownScroll title={name} pinned={<AudioNotice />} footer={drills}>
      {phrases ? (
        <List data={ORDERS} extraData={phrases} renderItem={({ item }) => row(item)} />
      ) : (
        <Waiting {...status} />
      )}
    </Screen>
  );
}
