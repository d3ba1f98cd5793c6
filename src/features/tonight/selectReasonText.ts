import { MAX_DROPS, type DropReason } from '../../engine';
import { formatDate, formatLevel } from '../../format';
import {
  createSelector,
  selectActivePlan,
  selectTanState,
  selectTargetDepth,
  selectTonight,
} from '../../state';

const REASON_LABELS: Record<DropReason, string> = {
  building: 'Building',
  toppingUp: 'Topping up',
  capped: `Capped at ${MAX_DROPS}`,
  rest: 'Rest night',
};

/** The one line that explains tonight's count. */
export const selectReasonText = createSelector(
  [
    (state) => selectTonight(state).recommendation,
    selectTanState,
    selectTargetDepth,
    selectActivePlan,
  ],
  ({ drops, reason }, { level, pendingLevel }, targetDepth, plan): string => {
    if (reason === 'plan') {
      const label = drops === 0 ? 'Rest night in your plan' : 'From your plan';
      return plan ? `${label} for ${formatDate(plan.eventDate, 'dayMonth')}` : label;
    }
    // Without it, a small count beside a colour far below the target looks like a mistake.
    const pendingText = pendingLevel >= 0.5 ? ' and developing' : '';
    return `${REASON_LABELS[reason]}: colour ${formatLevel(level)}${pendingText}, target ${formatLevel(targetDepth)}`;
  },
);
