import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { play, setSoundOff, useUnavailable } from '@/stores/sound';

import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { Speaker } from '../common/Speaker';

const SLOW_RATE = 0.7;

/** True from the first moment that the text had to stand in for the sound, because it can't be unseen. */
export function useTextInstead(asset: string, alsoShown: boolean = false): boolean {
  const showing = useUnavailable(asset) || alsoShown;
  const [seen, setSeen] = useState(showing);
  if (showing && !seen) setSeen(true);
  return seen || showing;
}

export function Listen({ asset, rate }: { asset: string; rate?: number }): ReactElement {
  return (
    <View style={[layout.row, layout.center]}>
      <Speaker asset={asset} rate={rate} large />
      {rate === undefined && (
        <Button
          look="info"
          compact
          icon="play"
          label={strings.audio.slow}
          aria-label={strings.audio.playSlowly}
          onPress={() => void play(asset, SLOW_RATE)}
          style={{ paddingHorizontal: space.m }}
        />
      )}
    </View>
  );
}

export function CannotListen(): ReactElement {
  return <Button look="plain" label={strings.audio.cannotListen} onPress={() => setSoundOff(true)} />;
}
