import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '@/constants/strings';
import { color, radius } from '@/constants/theme';
import { isQuiet, play, stopSound, useSound, watchDevice } from '@/stores/sound';

import { Icon } from './Icon';
import { layout } from './layout';
import { Notice } from './Notice';
import { Tappable } from './Tappable';

interface Props {
  asset: string;
  /** What the clip says. Left out where that is the answer. */
  text?: string;
  rate?: number;
  large?: boolean;
}

export const Speaker = memo(function Speaker({ asset, text, rate, large }: Props): ReactElement {
  const filled = useSound((state) => state.playing === asset) !== Boolean(large);

  return (
    <Tappable
      aria-label={text ? strings.audio.play(text) : strings.audio.playHidden}
      onPress={() => void play(asset, rate)}
      style={[layout.center, styles.speaker, large && styles.large, filled && styles.filled]}
    >
      <Icon name="volume-high" size={large ? 34 : 20} color={filled ? color.card : color.blue700} />
    </Tappable>
  );
});

/** Every screen with sound has one. It also stops the sound when the screen is left. */
export function AudioNotice(): ReactElement | null {
  const unavailable = useSound((state) => isQuiet(state) || state.failed !== null);
  useFocusEffect(
    useCallback(() => {
      const stopWatching = watchDevice();
      return () => {
        stopWatching();
        stopSound();
      };
    }, []),
  );
  return unavailable ? <Notice look="quiet" icon="volume-mute" text={strings.audio.unavailable} /> : null;
}

const styles = StyleSheet.create({
  speaker: { borderRadius: radius.full, backgroundColor: color.blue50 },
  large: { width: 72, height: 72 },
  filled: { backgroundColor: color.blue700 },
});
