import { buildPlan, resolvePlan } from '../../engine';
import type { Unsubscribe } from '../../services/unsubscribe';
import { assertDepth, assertEventDate } from '../inputRules';
import { PLANS } from '../records/collections';
import type { Plan } from '../records/schemas';
import { selectTanState } from '../selectors/history';
import {
  selectActivePlan,
  selectLatestPlan,
  selectOpenPlan,
  selectPlanRebuild,
  selectResolvedPlan,
} from '../selectors/plan';
import { selectTargetDepth } from '../selectors/profile';
import type { ActionContext, Undo } from '../store/actionContext';
import { startEffectTask } from '../store/startEffectTask';
import type { Transaction } from '../store/Transaction';

export type PlanInput = Pick<Plan, 'eventDate' | 'targetDepth'>;

export interface PlanActions {
  /** Creates a plan from tonight, or changes the active one. */
  savePlan(input: PlanInput): Promise<Undo | null>;
  cancelPlan(): Promise<Undo | null>;
  /** Closes a plan whose phase is `done`. */
  dismissDonePlan(): Promise<void>;
  dismissRebuildNotice(): Promise<void>;
}

function closePlan(transaction: Transaction, status: Plan['status']): void {
  const plan = selectOpenPlan(transaction.state);
  if (plan) transaction.putRecord(PLANS, { ...plan, status });
}

export function createPlanActions(context: ActionContext): PlanActions {
  const { services, transact, transactWithUndo } = context;
  return {
    savePlan: ({ eventDate, targetDepth }) =>
      transactWithUndo((transaction) => {
        const { state, now } = transaction;
        const activePlan = selectActivePlan(state);
        if (activePlan?.eventDate === eventDate && activePlan.targetDepth === targetDepth) return;
        assertDepth(targetDepth);
        assertEventDate(eventDate, state.nightDate);

        const request = { eventDate, targetDepth, everydayDepth: selectTargetDepth(state) };
        const { nights } = buildPlan(selectTanState(state), request);
        if (!activePlan) closePlan(transaction, 'done');
        const { id, createdAt } = activePlan ?? {
          id: services.idGenerator.createId(),
          createdAt: Math.max(now, (selectLatestPlan(state)?.createdAt ?? 0) + 1),
        };
        transaction.putRecord(PLANS, {
          id,
          eventDate,
          targetDepth,
          nights,
          status: 'active',
          createdAt,
        });
        // The previous plan's rebuild is kept for Undo, unless its key also matches the new plan.
        if (selectPlanRebuild(transaction.state)?.planKey === state.device.planRebuild?.planKey) {
          transaction.updateDevice({ planRebuild: null });
        }
      }),

    cancelPlan: () => transactWithUndo((transaction) => closePlan(transaction, 'cancelled')),

    dismissDonePlan: () =>
      transact((transaction) => {
        if (!selectActivePlan(transaction.state)) closePlan(transaction, 'done');
      }),

    dismissRebuildNotice: () =>
      transact((transaction) => {
        const rebuild = selectPlanRebuild(transaction.state);
        const plan = selectResolvedPlan(transaction.state);
        if (!rebuild || !plan) return;
        transaction.updateDevice({ planRebuild: { ...rebuild, acknowledgedNights: plan.nights } });
      }),
  };
}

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
