import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Caption, Heading, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { ReminderRows } from '@/components/common/ReminderRows';
import { Footer, Page, useContentPadding } from '@/components/common/Screen';
import { useSaving } from '@/components/common/useSaving';
import { strings } from '@/constants/strings';
import { color } from '@/constants/theme';
import { planMinutes } from '@/rules/minutes';
import { DEFAULT_SETTINGS, saveSettings } from '@/stores/settings';
import { LEVELS } from '@/types/content';
import { DAILY_COUNTS, type Settings } from '@/types/progress';

import { sampleWords } from '../../../assets/generated/course.json';
import { OptionCard } from './OptionCard';

const text = strings.onboarding;

export function OnboardingScreen(): ReactElement {
  const [page, setPage] = useState<1 | 2>(1);
  const [draft, setDraft] = useState(DEFAULT_SETTINGS);
  const { save, failure } = useSaving();
  const padding = useContentPadding(false);
  const choose = (change: Partial<Settings>): void => setDraft((before) => ({ ...before, ...change }));

  const levels = LEVELS.map((level) => (
    <OptionCard
      key={level}
      title={`${level} · ${strings.levels[level].name}`}
      description={strings.levels[level].description}
      samples={sampleWords[level].join(', ')}
      selected={draft.level === level}
      onPress={() => choose({ level })}
    />
  ));
  const counts = DAILY_COUNTS.map((dailyCount) => (
    <OptionCard
      key={dailyCount}
      title={text.count(dailyCount)}
      description={text.length(planMinutes(dailyCount))}
      selected={draft.dailyCount === dailyCount}
      onPress={() => choose({ dailyCount })}
    />
  ));
  const title = page === 1 ? text.levelTitle : text.paceTitle;

  return (
    <Page>
      <ScrollView key={page} contentContainerStyle={padding}>
        <Caption weight="bold" color={color.blue800}>
          {text.stepOf(page, 2)}
        </Caption>
        <Heading size={28}>{title}</Heading>
        <Label color={color.textSoft}>{page === 1 ? text.levelHelp : text.paceHelp}</Label>
        <View role="radiogroup" aria-label={title} style={layout.stack}>
          {page === 1 ? levels : counts}
        </View>
        {page === 2 && (
          <ReminderRows time={draft.reminderTime} onChange={(reminderTime) => choose({ reminderTime })} />
        )}
      </ScrollView>
      <Footer>
        {failure}
        {page === 1 ? (
          <Button label={strings.next} onPress={() => setPage(2)} />
        ) : (
          <>
            <Button look="plain" label={strings.back} onPress={() => setPage(1)} />
            <Button
              label={text.start}
              onPress={() => void save(() => saveSettings({ ...draft, onboardingDone: true }))}
            />
          </>
        )}
      </Footer>
    </Page>
  );
}
