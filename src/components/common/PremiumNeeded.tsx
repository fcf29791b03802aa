import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { strings } from '@/constants/strings';

import { EmptyState } from './EmptyState';

/** Takes the place of a tool that was open when Premium ended. */
export function PremiumNeeded(): ReactElement {
  const navigation = useNavigation();
  const action = { label: strings.premium.see, onPress: (): void => navigation.navigate('Paywall') };
  return <EmptyState icon="lock-closed-outline" {...strings.session.locked} action={action} />;
}
