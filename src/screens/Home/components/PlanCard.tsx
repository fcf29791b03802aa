import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Heading, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { isExtraReview, stepName } from '@/components/common/stepName';
import { strings } from '@/constants/strings';
import { color, radius, space } from '@/constants/theme';
import { minutesLeft } from '@/rules/minutes';
import { stepProgress } from '@/rules/steps';
import type { DailyPlan, Step } from '@/types/plan';

const text = strings.home;
const STATE_ICONS: Record<Step['state'], IconName> = {
  pending: 'ellipse-outline',
  inProgress: 'play-circle',
  done: 'checkmark-circle',
};

function stepDetail(step: Step): string {
  const { answered, total } = stepProgress(step);
  if (step.state === 'inProgress') return text.partOf(answered, total);
  const count = step.items.filter((item) => !item.retry).length;
  switch (step.type) {
    case 'learn':
      return isExtraReview(step) ? text.words(count) : text.newWords(count);
    case 'practice':
      return text.questions(count);
    case 'exercise':
      return text.typeAndListen;
    case 'phrases':
      return text.phrases(count);
    case 'review':
      return step.items[0]?.kind === 'recap' ? text.recap : text.words(count);
  }
}

function StepLine({ step }: { step: Step }): ReactElement {
  const [name, detail] = [stepName(step), stepDetail(step)];
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}, ${strings.stepStates[step.state]}, ${detail}`}
      style={layout.row}
    >
      <Icon name={STATE_ICONS[step.state]} size={22} color={color.card} />
      <Label weight="bold" color={color.card} style={styles.stepName}>
        {name}
      </Label>
      <Label size={14} weight="semibold" color={color.card}>
        {detail}
      </Label>
    </View>
  );
}

export function PlanCard({ plan, onOpen }: { plan: DailyPlan; onOpen: () => void }): ReactElement {
  const done = plan.steps.filter((step) => step.state === 'done').length;
  const total = plan.steps.length;
  return (
    <LinearGradient
      testID="plan-card"
      colors={[color.blue700, color.blue900]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <Label size={14} weight="semibold" color={color.card}>
            {plan.completedAt ? text.planDone : text.planLeft(minutesLeft(plan.steps))}
          </Label>
          <Heading color={color.card}>{plan.topic ?? text.reviewTopic}</Heading>
        </View>
        <View accessible role="img" aria-label={text.stepsDone(done, total)}>
          <CircularProgress
            size={60}
            width={6}
            rotation={0}
            lineCap="round"
            fill={(100 * done) / total}
            tintColor={color.card}
            backgroundColor={color.trackOnBlue}
          >
            {() => (
              <Label weight="bold" color={color.card} maxFontSizeMultiplier={1.2}>
                {`${done}/${total}`}
              </Label>
            )}
          </CircularProgress>
        </View>
      </View>
      <View role="list" style={styles.steps}>
        {plan.steps.map((step) => (
          <StepLine key={step.type} step={step} />
        ))}
      </View>
      <Button look="onBlue" label={plan.completedAt ? text.results : text.continue} onPress={onOpen} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.l, gap: space.m },
  steps: { gap: space.xs },
  stepName: { flexGrow: 1 },
});
