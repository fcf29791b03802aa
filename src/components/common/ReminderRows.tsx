import type { ReactElement } from 'react';
import { Linking, Switch } from 'react-native';

import { strings } from '@/constants/strings';
import { color } from '@/constants/theme';
import { REMINDERS_SUPPORTED } from '@/services/reminders';
import { askForReminders, useReminderPermission } from '@/stores/reminders';

import { Button } from './Button';
import { Notice } from './Notice';
import { Group, Row } from './Rows';
import { TimeRow } from './TimeRow';

const FIRST_TIME = '19:00';

interface Props {
  title?: string;
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderRows({ title, time, onChange }: Props): ReactElement {
  const { denied } = useReminderPermission();
  const { label } = strings.reminder;
  async function toggle(on: boolean): Promise<void> {
    onChange(on && (await askForReminders()) ? FIRST_TIME : null);
  }
  if (!REMINDERS_SUPPORTED) {
    return (
      <Group title={title}>
        <Row icon="notifications-outline" label={label} detail={strings.reminder.needsPhone} />
      </Group>
    );
  }
  return (
    <Group title={title}>
      <Row
        icon="notifications-outline"
        label={label}
        accessory={
          <Switch
            aria-label={label}
            value={time !== null}
            onValueChange={toggle}
            trackColor={{ true: color.blue500 }}
          />
        }
      >
        {denied && (
          <>
            <Notice look="almost" text={strings.reminder.denied} />
            <Button
              look="plain"
              label={strings.reminder.openSettings}
              onPress={() => void Linking.openSettings()}
            />
          </>
        )}
      </Row>
      {time !== null && <TimeRow time={time} onChange={onChange} />}
    </Group>
  );
}
