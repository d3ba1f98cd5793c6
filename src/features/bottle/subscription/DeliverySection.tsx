import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NextDeliveryCard } from './NextDeliveryCard';
import { SignInCard } from './SignInCard';
import { SubscriptionNotices } from './SubscriptionNotices';
import { formatInterval, STATUS_LABELS } from './subscriptionText';
import { useSubscriptionRefresh } from './useSubscriptionRefresh';
import { ListGroup, ListRow } from '../../../components/ui';
import {
  selectAccountEmail,
  selectConnection,
  selectDeliverySchedule,
  selectExpiredEmail,
  selectSubscription,
  useAppState,
  type AppState,
} from '../../../state';

const UNCACHED_SUMMARIES = {
  connecting: 'Checking…',
  online: 'None for this email address',
  offline: 'Offline',
  failed: 'We can’t check it just now',
};

function selectSummary(state: AppState): string {
  const subscription = selectSubscription(state);
  if (!subscription) return UNCACHED_SUMMARIES[selectConnection(state)];
  const { status, intervalDays } = subscription;
  return `${STATUS_LABELS[status]} · ${status === 'active' ? formatInterval(intervalDays) : 'no delivery due'}`;
}

/** The Bottle tab's view of the subscription. */
export function DeliverySection(): ReactElement {
  const isSignedIn = useAppState(selectAccountEmail) !== null;
  const isExpired = useAppState(selectExpiredEmail) !== null;
  const subscription = useAppState(selectSubscription);
  const schedule = useAppState(selectDeliverySchedule);
  const summary = useAppState(selectSummary);
  useSubscriptionRefresh();

  if (isExpired) return <SignInCard />;
  return (
    <>
      {subscription && <SubscriptionNotices subscription={subscription} />}
      {subscription && schedule && (
        <NextDeliveryCard subscription={subscription} schedule={schedule} />
      )}
      <ListGroup>
        <ListRow
          icon="cube-outline"
          title={isSignedIn ? 'Subscription' : 'Sign in for deliveries'}
          subtitle={isSignedIn ? summary : 'Match your subscription to your pace'}
          onPress={() => router.navigate(isSignedIn ? '/subscription' : '/sign-in')}
        />
      </ListGroup>
    </>
  );
}
