import type { ReactElement } from 'react';

import { ActionList } from './subscription/ActionList';
import { NoSubscriptionCard } from './subscription/NoSubscriptionCard';
import { SignInCard } from './subscription/SignInCard';
import { SubscriptionHero } from './subscription/SubscriptionHero';
import { SubscriptionNotices } from './subscription/SubscriptionNotices';
import { useSubscriptionRefresh } from './subscription/useSubscriptionRefresh';
import { Screen, StackHeader, Text } from '../../components/ui';
import { selectAccountEmail, selectSubscription, useAppState } from '../../state';

export function SubscriptionScreen(): ReactElement {
  const accountEmail = useAppState(selectAccountEmail);
  const subscription = useAppState(selectSubscription);
  useSubscriptionRefresh();

  const header = <StackHeader overline="Deliveries" title="Subscription" />;
  if (accountEmail === null) {
    return (
      <Screen header={header}>
        <SignInCard />
      </Screen>
    );
  }
  return (
    <Screen header={header} hero={subscription && <SubscriptionHero subscription={subscription} />}>
      {subscription ? (
        <>
          <SubscriptionNotices subscription={subscription} />
          <ActionList subscription={subscription} />
        </>
      ) : (
        <NoSubscriptionCard />
      )}
      <Text variant="caption" tone="secondaryText" align="center">
        Signed in as {accountEmail}
      </Text>
    </Screen>
  );
}
