import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { strings } from '@/constants/strings';
import { color, radius } from '@/constants/theme';
import type { Stats } from '@/services/study/stats';

export function StreakHistory({ days }: { days: Stats['streakHistory'] }): ReactElement {
  const finishedDays = days.filter(({ finished }) => finished).length;
  return (
    <>
      <Caption>{strings.stats.finishedDays(finishedDays, days.length)}</Caption>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, 7).map(({ day }) => (
          <Caption key={day} size={12} centered maxFontSizeMultiplier={1.3} style={styles.cell}>
            {dayjs(day).format('dd')}
          </Caption>
        ))}
        {days.map(({ day, finished }) => (
          <View key={day} style={[layout.center, styles.cell]}>
            <View style={[layout.center, styles.day, finished && styles.finished]}>
              <Label
                size={12}
                weight={finished ? 'bold' : 'medium'}
                color={finished ? color.card : color.textSoft}
                maxFontSizeMultiplier={1.3}
              >
                {dayjs(day).date()}
              </Label>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '14.28%' },
  day: { width: 30, height: 30, borderRadius: radius.full },
  finished: { backgroundColor: color.blue700 },
});
