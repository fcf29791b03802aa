import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { useSaving } from '@/components/common/useSaving';
import { strings } from '@/constants/strings';
import { useSettings } from '@/stores/settings';
import { changeFromTomorrow } from '@/stores/today';
import { LEVELS, type Level } from '@/types/content';

const text = strings.home;

export function LevelComplete({ level }: { level: Level }): ReactElement {
  const chosen = useSettings((settings) => settings.level);
  const { save, failure } = useSaving();
  const next = LEVELS[LEVELS.indexOf(level) + 1];
  return (
    <View style={layout.card}>
      <Notice look="correct" icon="trophy" text={next ? text.levelComplete : text.courseComplete} />
      {chosen !== level && <Notice text={text.movingUp(chosen)} />}
      {chosen === level && next && (
        <Button
          look="outline"
          label={text.moveUp(next)}
          onPress={() => void save(() => changeFromTomorrow({ level: next }))}
        />
      )}
      {failure}
    </View>
  );
}
