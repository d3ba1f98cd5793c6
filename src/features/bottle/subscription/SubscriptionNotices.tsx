import type { ReactElement } from 'react';

import { ACTION_TEXTS } from './actionText';
import { useSubscriptionChanger } from './useSubscriptionChanger';
import { Notice } from '../../../components/ui';
import { toLocalDate } from '../../../engine';
import { formatDayMonth } from '../../../format';
import { useActionRunner } from '../../../hooks/useActionRunner';
import {
  selectCanChangeSubscription,
  selectConnection,
  selectNightDate,
  selectRecoveredAction,
  selectReorderDate,
  selectUnconfirmedActions,
  useActions,
  useAppState,
  type DeliveryCache,
} from '../../../state';

/** What the subscription itself does not show: the connection, and the outcomes of actions. */
export function SubscriptionNotices({
  subscription,
}: {
  subscription: DeliveryCache;
}): ReactElement {
  const today = useAppState(selectNightDate);
  const connection = useAppState(selectConnection);
  const canChange = useAppState(selectCanChangeSubscription);
  const unconfirmedActions = useAppState(selectUnconfirmedActions);
  const recoveredAction = useAppState(selectRecoveredAction);
  const reorderDate = useAppState(selectReorderDate);
  const { acknowledgeRecoveredAction } = useActions();
  const runAction = useActionRunner();
  const changeSubscription = useSubscriptionChanger(subscription);
  const updateText = `Last updated ${formatDayMonth(toLocalDate(new Date(subscription.fetchedAt)), today)}.`;

  return (
    <>
      {connection === 'offline' && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          title="Offline"
          message={`${updateText} You can make changes once you’re back online.`}
        />
      )}
      {connection === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          title="We can’t check your deliveries"
          message={`${updateText} We’ll keep trying.`}
        />
      )}
      {unconfirmedActions.map((action) => (
        <Notice
          key={action}
          icon="help-circle-outline"
          tone="warning"
          title={`We couldn’t confirm your ${ACTION_TEXTS[action].noun}`}
          message="It’s safe to try again. It will only happen once."
          action={
            canChange
              ? { label: 'Try again', onPress: () => changeSubscription(action) }
              : undefined
          }
        />
      ))}
      {recoveredAction && (
        <Notice
          icon="checkmark-circle-outline"
          tone="success"
          title={`Your ${ACTION_TEXTS[recoveredAction].noun} went through`}
          message="There’s no need to try again."
          action={{
            label: 'Got it',
            onPress: () => runAction(() => acknowledgeRecoveredAction(recoveredAction)),
          }}
        />
      )}
      {reorderDate && (
        <Notice
          icon="bag-check-outline"
          tone="success"
          message={`You ordered an extra bottle on ${formatDayMonth(reorderDate, today)}.`}
        />
      )}
    </>
  );
}
