import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Heading } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { strings } from '@/constants/strings';
import { color, radius } from '@/constants/theme';
import { wholeMinutes } from '@/rules/minutes';
import type { DayMinutes } from '@/services/database/history';

const TALLEST_BAR = 40;
const EMPTY_BAR = 3;
const FULL_BAR_AT_LEAST = 10;

export function WeekCard({ week }: { week: readonly DayMinutes[] }): ReactElement {
  const days = week.map(({ day, minutes }) => ({ date: dayjs(day), minutes: wholeMinutes(minutes) }));
  const most = Math.max(FULL_BAR_AT_LEAST, ...days.map(({ minutes }) => minutes));
  return (
    <View style={layout.card}>
      <View style={layout.spread}>
        <Heading size={16}>{strings.home.week}</Heading>
        <Caption>{strings.minutes(days.reduce((sum, { minutes }) => sum + minutes, 0))}</Caption>
      </View>
      <View style={styles.days}>
        {days.map(({ date, minutes }, index) => {
          const fill =
            minutes === 0 ? color.border : index === days.length - 1 ? color.blue700 : color.blue200;
          return (
            <View
              key={index}
              accessible
              role="img"
              aria-label={strings.home.dayMinutes(date.format('dddd'), minutes)}
              style={styles.day}
            >
              <Caption size={12}>{minutes}</Caption>
              <View
                style={[
                  styles.bar,
                  { height: EMPTY_BAR + (TALLEST_BAR * minutes) / most, backgroundColor: fill },
                ]}
              />
              <Caption size={12} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {date.format('ddd')}
              </Caption>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', alignItems: 'flex-end', minHeight: 81 },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: 22, borderRadius: radius.tag },
});
