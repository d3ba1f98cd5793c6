import { createSessionScope } from './session';
import type { SubscriptionActions } from './subscriptionActions';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { ActionContext } from '../store/actionContext';
import type { AppState } from '../store/appState';
import { startEffectTask } from '../store/startEffectTask';

const MIN_RETRY_DELAY_MS = 3_000;
const MAX_RETRY_DELAY_MS = 60_000;

function selectShouldRetry({ account, device }: AppState): boolean {
  return device.signedIn && (account.connection === 'offline' || account.connection === 'failed');
}

/** Calls `retry` with exponential backoff: a server that comes back raises no network event. */
function startRetryTimer({ state }: ActionContext, retry: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(delayMs: number): void {
    timer = setTimeout(() => {
      scheduleRetry(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      retry();
    }, delayMs);
  }

  if (selectShouldRetry(state.getState())) scheduleRetry(MIN_RETRY_DELAY_MS);
  const unsubscribe = state.subscribe((current, previous) => {
    if (!selectShouldRetry(current)) clearTimeout(timer);
    else if (!selectShouldRetry(previous)) scheduleRetry(MIN_RETRY_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Refreshes at launch and sign-in, on each return to the foreground, and until back online. */
export function startSubscriptionEffect(
  context: ActionContext,
  { refreshSubscription }: SubscriptionActions,
): Unsubscribe {
  const task = startEffectTask(
    context,
    ({ device }) => [device.accountUserId],
    refreshSubscription,
  );
  const stopRetryTimer = startRetryTimer(context, task.schedule);
  const unsubscribe = context.services.network.addConnectionListener((isConnected) => {
    if (isConnected) task.schedule();
    else createSessionScope(context).updateAccount({ connection: 'offline' });
  });
  return () => {
    task.stop();
    stopRetryTimer();
    unsubscribe();
  };
}
