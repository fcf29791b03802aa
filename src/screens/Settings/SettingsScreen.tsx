import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chips } from '@/components/common/Chips';
import { Caption } from '@/components/common/Label';
import { ReminderRows } from '@/components/common/ReminderRows';
import { Group, Row } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { useBillingAction } from '@/components/common/useBillingAction';
import { useSaving } from '@/components/common/useSaving';
import { legal } from '@/constants/legal';
import { strings } from '@/constants/strings';
import { planMinutes } from '@/rules/minutes';
import { restorePurchases } from '@/stores/billing';
import { useEntitlement } from '@/stores/entitlement';
import { saveSettings, useSettings } from '@/stores/settings';
import { changeFromTomorrow } from '@/stores/today';
import { LEVELS } from '@/types/content';
import { DAILY_COUNTS } from '@/types/progress';

import { ResetProgress } from './ResetProgress';

const text = strings.settings;
const LEGAL_PAGES = [
  ['privacy', 'shield-checkmark-outline'],
  ['terms', 'document-text-outline'],
  ['credits', 'heart-outline'],
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { level, dailyCount, reminderTime } = useSettings();
  const premium = useEntitlement((state) => state.premium);
  const { save, failure } = useSaving();
  const restoring = useBillingAction();
  return (
    <Screen tab title={strings.tabs.Settings} pinned={failure}>
      <Group title={text.plan}>
        <Row icon="school-outline" label={text.level} detail={strings.levels[level].name}>
          <Chips
            label={text.level}
            values={LEVELS}
            selected={level}
            onSelect={(value) => void save(() => changeFromTomorrow({ level: value }))}
          />
          <Caption>{text.fromTomorrow}</Caption>
        </Row>
        <Row
          icon="calendar-outline"
          label={text.dailyCount}
          detail={strings.onboarding.length(planMinutes(dailyCount))}
        >
          <Chips
            label={text.dailyCount}
            values={DAILY_COUNTS}
            selected={dailyCount}
            onSelect={(value) => void save(() => changeFromTomorrow({ dailyCount: value }))}
          />
          <Caption>{text.fromTomorrow}</Caption>
        </Row>
      </Group>
      <ReminderRows
        title={text.reminder}
        time={reminderTime}
        onChange={(time) => void save(() => saveSettings({ reminderTime: time }))}
      />
      <Group title={strings.premium.name}>
        <Row
          icon={premium ? 'star' : 'star-outline'}
          label={premium ? strings.premium.active : strings.premium.free}
          detail={premium ? strings.premium.manage : strings.premium.see}
          onPress={() => navigation.navigate('Paywall')}
        />
        <Row
          icon="bag-check-outline"
          label={strings.premium.restore}
          onPress={() => restoring.run(restorePurchases)}
        />
      </Group>
      {restoring.report}
      <Group title={text.about}>
        {LEGAL_PAGES.map(([page, icon]) => (
          <Row
            key={page}
            icon={icon}
            label={legal[page].title}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Group>
      <ResetProgress />
    </Screen>
  );
}
