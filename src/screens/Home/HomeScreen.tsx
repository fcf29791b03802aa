import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Waiting } from '@/components/common/EmptyState';
import { Figures } from '@/components/common/Figures';
import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { Tappable } from '@/components/common/Tappable';
import { strings } from '@/constants/strings';
import { color, space } from '@/constants/theme';
import { now } from '@/services/clock';
import type { Today } from '@/services/study/today';
import { useLaunch } from '@/stores/launch';
import { refreshToday, useToday } from '@/stores/today';

import { LevelComplete } from './components/LevelComplete';
import { PlanCard } from './components/PlanCard';
import { WeekCard } from './components/WeekCard';

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable onPress={onPress} style={[layout.card, layout.row, styles.shortcut]}>
      <Icon name={icon} />
      <Label weight="bold">{label}</Label>
    </Tappable>
  );
}

function Overview({ plan, streak, bestStreak, dueWords, week }: Today): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <PlanCard plan={plan} onOpen={() => navigation.navigate('Session', {})} />
      {plan.topic === null && <LevelComplete level={plan.level} />}
      <Figures
        figures={[
          {
            label: strings.streak.current,
            value: streak,
            icon: { name: 'flame', color: streak > 0 ? color.flame : color.disabled },
          },
          { label: strings.streak.best, value: bestStreak },
          { label: strings.home.dueWords, value: dueWords },
        ]}
      />
      <WeekCard week={week} />
      <View style={[layout.wrap, layout.stack]}>
        <Shortcut
          icon="refresh"
          label={strings.drills.recall.name}
          onPress={() => navigation.navigate('Session', { drill: { kind: 'recall' } })}
        />
        <Shortcut
          icon="barbell-outline"
          label={strings.exercises}
          onPress={() => navigation.navigate('Exercises')}
        />
      </View>
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { today, failed } = useToday();
  // The launch loads the day itself.
  useFocusEffect(useCallback(() => void (useLaunch.getState().phase === 'ready' && refreshToday()), []));
  return (
    <Screen
      tab
      title={strings.home.greeting(now().getHours())}
      accessory={today && <Tag text={strings.home.level(today.plan.level)} />}
    >
      {today && !failed ? <Overview {...today} /> : <Waiting failed={failed} retry={refreshToday} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, minWidth: '45%', gap: space.xs },
});
