import { buildPlan } from '../../engine';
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
