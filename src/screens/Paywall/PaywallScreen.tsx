import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Caption, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { StoreRetry, useBillingAction } from '@/components/common/useBillingAction';
import { legal } from '@/constants/legal';
import { strings } from '@/constants/strings';
import { billing, manageSubscription, purchase, restorePurchases } from '@/stores/billing';
import { useEntitlement } from '@/stores/entitlement';

import { FeatureTable } from './components/FeatureTable';
import { PriceCard } from './components/PriceCard';
import { useOfferings } from './useOfferings';

const text = strings.premium;

export function PaywallScreen(): ReactElement {
  const navigation = useNavigation();
  const premium = useEntitlement((state) => state.premium);
  const [offerings, retry] = useOfferings();
  const [chosenId, setChosenId] = useState<string>();
  const { run, busy, report } = useBillingAction();
  const list = offerings.state === 'ready' && !premium ? offerings.list : [];
  const chosen = list.find(({ id }) => id === chosenId) ?? list[0];

  function mainAction(): ReactElement {
    if (premium) return <Button label={strings.done} onPress={() => navigation.goBack()} />;
    if (chosen)
      return (
        <Button
          label={text.buy(chosen.price, chosen.period)}
          disabled={busy}
          onPress={() => run(() => purchase(chosen.id))}
        />
      );
    return offerings.state === 'loading' ? (
      <Notice text={text.results.busy} />
    ) : (
      <StoreRetry onPress={retry} />
    );
  }

  const footer = (
    <>
      {report}
      {offerings.state === 'offline' && !premium && <Notice icon="cloud-offline" text={text.offline} />}
      {mainAction()}
      {chosen && (
        <Button look="plain" label={text.restore} disabled={busy} onPress={() => run(restorePurchases)} />
      )}
    </>
  );
  return (
    <Screen
      title={text.name}
      accessory={billing().isTestStore && <Tag look="almost" text={text.testStore} />}
      footer={footer}
    >
      <Label weight="semibold">{premium ? text.active : text.pitch}</Label>
      {chosen && (
        <>
          <Chips
            label={text.choosePlan}
            values={list}
            selected={chosen}
            nameOf={({ period }) => text.periods[period]}
            onSelect={({ id }) => setChosenId(id)}
          />
          <PriceCard {...chosen} />
        </>
      )}
      <FeatureTable />
      {chosen && <Caption size={12}>{text.renewal(chosen.price, chosen.period)}</Caption>}
      <View style={[layout.wrap, layout.center]}>
        <Button
          look="plain"
          label={legal.terms.title}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <Button
          look="plain"
          label={legal.privacy.title}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <Button look="plain" label={text.manage} disabled={busy} onPress={() => run(manageSubscription)} />
      </View>
    </Screen>
  );
}
