import type { ReactElement } from 'react';

import { ActionList } from './subscription/ActionList';
import { NoSubscriptionCard } from './subscription/NoSubscriptionCard';
import { SignInCard } from './subscription/SignInCard';
import { SubscriptionHero } from './subscription/SubscriptionHero';
import { SubscriptionNotices } from './subscription/SubscriptionNotices';
import { useSubscriptionRefresh } from './subscription/useSubscriptionRefresh';
import { StackScreen, Text } from '../../components/ui';
import { selectAccountEmail, selectSubscription, useAppState } from '../../state';

export function SubscriptionScreen(): ReactElement {
  const accountEmail = useAppState(selectAccountEmail);
  const subscription = useAppState(selectSubscription);
  useSubscriptionRefresh();

  if (accountEmail === null) {
    return (
      <StackScreen overline="Deliveries" title="Subscription">
        <SignInCard />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      overline="Deliveries"
      title="Subscription"
      hero={subscription && <SubscriptionHero subscription={subscription} />}
    >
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
    </StackScreen>
  );
}
