import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Waiting } from '@/components/common/EmptyState';
import { Figures } from '@/components/common/Figures';
import { Caption, Heading, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Screen } from '@/components/common/Screen';
import { useSecondPass } from '@/components/common/useSecondPass';
import { strings } from '@/constants/strings';
import { color } from '@/constants/theme';
import { now } from '@/services/clock';
import type { Databases } from '@/services/database/databases';
import { loadStats, type Stats } from '@/services/study/stats';
import { useStored } from '@/stores/useStored';
import { EXERCISE_TYPES } from '@/types/progress';

import { MinutesChart } from './components/MinutesChart';
import { StreakHistory } from './components/StreakHistory';

const text = strings.stats;
const load = (open: Databases): Promise<Stats> => loadStats(open, now());

function StatCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.card}>
      <Heading size={16}>{title}</Heading>
      {children}
    </View>
  );
}

const Overview = memo(function Overview({
  words,
  accuracy,
  minutes,
  streak,
  bestStreak,
}: Stats): ReactElement {
  return (
    <>
      <Figures
        figures={[
          { label: text.seen, value: words.seen },
          { label: strings.words.statuses.learning, value: words.learning },
          { label: strings.words.statuses.known, value: words.known },
        ]}
      />
      <StatCard title={text.accuracy}>
        <View style={layout.row}>
          <Label size={32} weight="bold" color={color.blue800} style={{ flexShrink: 0 }}>
            {strings.percent(accuracy.right, Math.max(accuracy.scored, 1))}
          </Label>
          <Caption>{text.rightOf(accuracy.right, accuracy.scored)}</Caption>
        </View>
      </StatCard>
      <StatCard title={text.minutes}>
        <MinutesChart days={minutes} />
      </StatCard>
      <Figures
        figures={[
          { label: strings.streak.current, value: streak },
          { label: strings.streak.best, value: bestStreak },
        ]}
      />
    </>
  );
});

const Details = memo(function Details({ streakHistory, exerciseTotals }: Stats): ReactElement | null {
  // These start at the foot of the screen, so the figures above don't wait for them.
  if (!useSecondPass()) return null;
  return (
    <>
      <StatCard title={text.streakHistory}>
        <StreakHistory days={streakHistory} />
      </StatCard>
      <StatCard title={text.byExercise}>
        {EXERCISE_TYPES.map((type) => {
          const [name, total] = [text.exerciseTypes[type], exerciseTotals[type] ?? 0];
          return (
            <View key={type} accessible role="group" aria-label={`${name}: ${total}`} style={layout.spread}>
              <Label>{name}</Label>
              <Label weight="bold">{total}</Label>
            </View>
          );
        })}
      </StatCard>
    </>
  );
});

export function StatsScreen(): ReactElement {
  const { value: stats, ...status } = useStored(load);
  return (
    <Screen tab title={strings.tabs.Stats}>
      {stats ? <Overview {...stats} /> : <Waiting {...status} />}
      {stats && <Details {...stats} />}
    </Screen>
  );
}
