import { resolvePlan } from '../../engine';
import type { Unsubscribe } from '../../services/unsubscribe';
import { selectTanState } from '../selectors/history';
import { selectActivePlan, selectPlanRebuild } from '../selectors/plan';
import { selectTargetDepth } from '../selectors/profile';
import type { ActionContext } from '../store/actionContext';
import { startEffectTask } from '../store/startEffectTask';
import type { Transaction } from '../store/Transaction';

function storeRebuiltNights(transaction: Transaction): void {
  const { state } = transaction;
  const plan = selectActivePlan(state);
  const rebuild = selectPlanRebuild(state);
  if (!plan || !rebuild) return;
  // A rebuild caused by tonight's log is stored tomorrow. Stored now, it would change tonight's
  // count and remain after Undo.
  const morningState = { ...selectTanState(state), loggedDrops: null };
  const { nights, isRebuilt } = resolvePlan(morningState, plan, selectTargetDepth(state));
  if (isRebuilt) transaction.updateDevice({ planRebuild: { ...rebuild, nights } });
}

/** Stores the active plan's nights whenever the engine rebuilds them, so that they stay stable. */
export function startPlanEffect(context: ActionContext): Unsubscribe {
  return startEffectTask(
    context,
    (state) => [state.records, state.healthEvents, state.nightDate],
    () => context.transact(storeRebuiltNights),
  ).stop;
}
