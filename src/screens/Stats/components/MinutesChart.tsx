import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { Caption } from '@/components/common/Label';
import { strings } from '@/constants/strings';
import { WIDEST_COLUMN, color, font, space } from '@/constants/theme';
import { wholeMinutes } from '@/rules/minutes';
import type { DayMinutes } from '@/services/database/history';

// Keeps the axis on whole minutes.
const AXIS_STEP = 10;
const THEME = {
  background: color.card,
  plotBackground: color.card,
  grid: color.track,
  axis: color.border,
  text: color.text,
  mutedText: color.textSoft,
  series: [color.blue500],
  typography: { fontFamily: font.medium, axisLabelSize: 12 },
};

export function MinutesChart({ days }: { days: readonly DayMinutes[] }): ReactElement {
  const width = Math.min(useWindowDimensions().width, WIDEST_COLUMN) - 2 * (space.l + space.m);
  const bars = days.map(({ day, minutes }) => ({ day, minutes: wholeMinutes(minutes) }));
  if (bars.every(({ minutes }) => minutes === 0)) return <Caption>{strings.stats.noMinutes}</Caption>;
  const spoken = bars
    .map(({ day, minutes }) => strings.home.dayMinutes(dayjs(day).format('MMMM D'), minutes))
    .join(', ');
  return (
    <View accessible role="img" aria-label={spoken}>
      <BarChart
        data={bars}
        xKey="day"
        yKey="minutes"
        width={width}
        height={170}
        theme={THEME}
        barRadius={4}
        yDomain={[0, Math.ceil(Math.max(...bars.map(({ minutes }) => minutes)) / AXIS_STEP) * AXIS_STEP]}
        formatXLabel={(day) => dayjs(day).format('D')}
      />
    </View>
  );
}
