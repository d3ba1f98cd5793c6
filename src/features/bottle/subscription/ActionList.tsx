import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ACTION_TEXTS } from './actionText';
import { useSubscriptionChanger } from './useSubscriptionChanger';
import { useWebAccountOpener } from './useWebAccountOpener';
import { Icon, ListGroup, ListRow, usePalette } from '../../../components/ui';
import {
  listAllowedActions,
  selectCanChangeSubscription,
  selectRunningAction,
  useAppState,
  type DeliveryCache,
  type SubscriptionAction,
} from '../../../state';

export function ActionList({ subscription }: { subscription: DeliveryCache }): ReactElement {
  const { accent } = usePalette();
  const canChange = useAppState(selectCanChangeSubscription);
  const runningAction = useAppState(selectRunningAction);
  const changeSubscription = useSubscriptionChanger(subscription);
  const openWebAccount = useWebAccountOpener();
  const actions = listAllowedActions(subscription);

  function renderAction(action: SubscriptionAction): ReactElement {
    const { icon, label, description } = ACTION_TEXTS[action];
    return (
      <ListRow
        key={action}
        icon={icon}
        title={label}
        subtitle={description}
        isDestructive={action === 'cancel'}
        isDisabled={!canChange}
        trailing={
          action === runningAction ? <ActivityIndicator aria-hidden color={accent} /> : undefined
        }
        onPress={() => changeSubscription(action)}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {actions.filter((action) => action !== 'cancel').map(renderAction)}
        <ListRow
          icon="options-outline"
          title={
            subscription.status === 'cancelled' ? 'Subscribe again' : 'Change timing or quantity'
          }
          subtitle="Opens your web account"
          trailing={<Icon name="open-outline" size={18} tone="secondaryText" />}
          onPress={openWebAccount}
        />
      </ListGroup>
      {actions.includes('cancel') && <ListGroup>{renderAction('cancel')}</ListGroup>}
    </>
  );
}
