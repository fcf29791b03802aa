import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Caption, Heading } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { AudioNotice } from '@/components/common/Speaker';
import { stepName } from '@/components/common/stepName';
import { strings } from '@/constants/strings';
import { color, radius, space } from '@/constants/theme';
import { SPEED_TEST_SECONDS } from '@/rules/drills';
import { stepProgress } from '@/rules/steps';
import { activeSeconds, timeUp } from '@/stores/session';
import { setSoundOff, useSound } from '@/stores/sound';
import type { Place, Session } from '@/types/session';

const TICK_MS = 200;

const Segment = memo(function Segment({ share }: { share: number }): ReactElement {
  return (
    <View style={styles.segment}>
      <View style={[styles.filled, { width: `${share * 100}%` }]} />
    </View>
  );
});

function Progress({
  title,
  counter,
  shares,
}: {
  title: string;
  counter: string;
  shares: readonly number[];
}): ReactElement {
  const percent = Math.round((100 * shares.reduce((sum, share) => sum + share, 0)) / shares.length);
  return (
    <View style={[layout.fill, layout.tightStack]}>
      <View style={layout.spread}>
        <Heading size={16} testID="step-name">
          {title}
        </Heading>
        <Caption testID="counter">{counter}</Caption>
      </View>
      <View
        role="progressbar"
        aria-label={strings.session.progress}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.bar}
      >
        {shares.map((share, index) => (
          <Segment key={index} share={share} />
        ))}
      </View>
    </View>
  );
}

function Countdown(): ReactElement {
  const [seconds, setSeconds] = useState(SPEED_TEST_SECONDS);
  useEffect(() => {
    const timer = setInterval(() => {
      const left = Math.ceil(SPEED_TEST_SECONDS - activeSeconds());
      if (left > 0) setSeconds(left);
      else timeUp();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Progress
      title={strings.drills.speedTest.name}
      counter={strings.session.secondsLeft(seconds)}
      shares={[seconds / SPEED_TEST_SECONDS]}
    />
  );
}

const SoundSwitch = memo(function SoundSwitch(): ReactElement {
  const turnedOff = useSound((state) => state.turnedOff);
  return (
    <IconButton
      icon={turnedOff ? 'volume-mute-outline' : 'volume-medium-outline'}
      aria-label={turnedOff ? strings.session.soundOn : strings.session.soundOff}
      onPress={() => setSoundOff(!turnedOff)}
    />
  );
});

interface Props {
  session: Session;
  place: Place;
  answered: boolean;
  onClose: () => void;
}

export function SessionHeader({ session: { kind, steps }, place, answered, onClose }: Props): ReactElement {
  const progress = steps.map(stepProgress);
  const [step, current] = [steps[place.step], progress[place.step]];
  return (
    <View style={styles.header}>
      <View style={layout.row}>
        <IconButton icon="close" aria-label={strings.close} onPress={onClose} />
        {kind === 'speedTest' ? (
          <Countdown />
        ) : (
          step &&
          current && (
            <Progress
              title={kind === 'plan' ? stepName(step) : strings.drills[kind].name}
              counter={`${current.answered + (answered ? 0 : 1)} / ${current.total}`}
              shares={progress.map((part) => (part.total === 0 ? 1 : part.answered / part.total))}
            />
          )
        )}
        <SoundSwitch />
      </View>
      <AudioNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingBottom: space.xs, gap: space.xs },
  bar: { flexDirection: 'row', gap: space.xxs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: color.border,
  },
  filled: { height: 6, backgroundColor: color.blue500 },
});
