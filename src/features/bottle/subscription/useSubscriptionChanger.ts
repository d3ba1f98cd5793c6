import { ACTION_TEXTS, createConfirmationRequest } from './actionText';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../services/ServicesContext';
import {
  isNetworkError,
  selectDeliverySchedule,
  selectNightDate,
  selectRecoveredAction,
  selectUnconfirmedActions,
  useActions,
  useAppState,
  type DeliveryCache,
  type SubscriptionAction,
} from '../../../state';

/** Returns a function that asks for confirmation, applies an action and reports its outcome. */
export function useSubscriptionChanger(
  subscription: DeliveryCache,
): (action: SubscriptionAction) => Promise<void> {
  const { dialog, haptics } = useServices();
  const { changeSubscription, acknowledgeRecoveredAction } = useActions();
  const runAction = useActionRunner();
  const schedule = useAppState(selectDeliverySchedule);
  const today = useAppState(selectNightDate);
  const recoveredAction = useAppState(selectRecoveredAction);
  const unconfirmedActions = useAppState(selectUnconfirmedActions);
  const context = { subscription, schedule, today, unconfirmedActions };

  return (action) =>
    runAction(async () => {
      // Until the user has been told that the action was applied, another press is a retry.
      if (action === recoveredAction) {
        await acknowledgeRecoveredAction(action);
        return {
          message: `Your last ${ACTION_TEXTS[action].noun} went through, so we haven’t repeated it`,
        };
      }
      if (!(await dialog.requestConfirmation(createConfirmationRequest(action, context)))) return;
      try {
        await changeSubscription(action, subscription);
      } catch (error) {
        if (!isNetworkError(error)) throw error;
        // The action may have been applied. `SubscriptionNotices` says whether to try again.
        return { message: 'We didn’t hear back from the shop' };
      }
      haptics.signalSuccess();
      return { message: ACTION_TEXTS[action].result };
    });
}
