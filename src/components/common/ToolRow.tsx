import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/constants/strings';
import { color } from '@/constants/theme';
import { isLocked } from '@/rules/premium';
import { useEntitlement } from '@/stores/entitlement';

import { Icon, type IconName } from './Icon';
import { Row } from './Rows';

const ICONS = {
  typing: 'create-outline',
  dictation: 'ear-outline',
  listening: 'headset-outline',
  production: 'chatbox-ellipses-outline',
  weakSpot: 'fitness-outline',
  speedTest: 'timer-outline',
  matching: 'grid-outline',
  sentenceSearch: 'search-outline',
  sentenceReview: 'refresh-outline',
  listeningLab: 'flask-outline',
} satisfies Record<string, IconName>;

export type Tool = keyof typeof ICONS;

export function Lock(): ReactElement {
  return (
    <View role="img" aria-label={strings.premium.locked}>
      <Icon name="lock-closed" size={20} color={color.textSoft} />
    </View>
  );
}

/** Opens an exercise or tool, or the Paywall while it is locked. */
export function ToolRow({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const locked = useEntitlement(({ premium }) => isLocked(tool, premium));
  const { name, about } = strings.drills[tool];
  function open(): void {
    if (locked) navigation.navigate('Paywall');
    else if (tool === 'sentenceSearch') navigation.navigate('SentenceSearch');
    else navigation.navigate('Session', { drill: { kind: tool } });
  }
  return (
    <Row
      icon={ICONS[tool]}
      label={name}
      detail={about}
      accessory={locked ? <Lock /> : undefined}
      onPress={open}
    />
  );
}
