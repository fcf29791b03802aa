import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { strings } from '@/constants/strings';
import { timeOnDay } from '@/rules/reminders';

import { Label } from './Label';
import { Row } from './Rows';

// Any day without a change of DST serves to carry a time of day.
const CARRIER_DAY = '2024-01-17';

/** The phone's own time picker: in the row on iOS, a dialog on Android. */
export function TimeRow({
  time,
  onChange,
}: {
  time: string;
  onChange: (time: string) => void;
}): ReactElement {
  const picker = {
    mode: 'time',
    value: timeOnDay(CARRIER_DAY, time),
    onValueChange: (_event: unknown, date: Date): void => onChange(dayjs(date).format('HH:mm')),
  } as const;
  const row = { icon: 'time-outline', label: strings.reminder.time } as const;
  return Platform.OS === 'android' ? (
    <Row
      {...row}
      accessory={<Label weight="bold">{time}</Label>}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <Row {...row} accessory={<DateTimePicker {...picker} display="compact" themeVariant="light" />} />
  );
}
