import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { WordBlock } from '@/components/cards/WordBlock';
import { Button } from '@/components/common/Button';
import { Waiting } from '@/components/common/EmptyState';
import { layout } from '@/components/common/layout';
import { Screen } from '@/components/common/Screen';
import { AudioNotice } from '@/components/common/Speaker';
import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { readWords } from '@/services/database/content';
import type { Databases } from '@/services/database/databases';
import { useStored } from '@/stores/useStored';
import type { ScreenProps } from '@/types/navigation';

export function WordDetailScreen({ route, navigation }: ScreenProps<'WordDetail'>): ReactElement {
  const { wordId } = route.params;
  const { value, ...status } = useStored(
    useCallback(({ content }: Databases) => readWords(content, [wordId]), [wordId]),
  );
  const word = value?.[0];
  const practice = (): void => navigation.navigate('Session', { drill: { kind: 'word', wordId } });
  return (
    <Screen
      title={word?.lessonTitle ?? ''}
      pinned={<AudioNotice />}
      footer={<Button label={strings.words.practice} onPress={practice} />}
    >
      {word ? (
        <View style={[layout.card, { padding: space.xl }]}>
          <WordBlock word={word} />
        </View>
      ) : (
        <Waiting {...status} />
      )}
    </Screen>
  );
}
