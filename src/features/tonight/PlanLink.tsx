import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/ui';
import { DEPTH_NAMES } from '../../constants/labels';
import { countDaysBetween, type LocalDate } from '../../engine';
import { formatCount, formatDate, formatLevel } from '../../format';
import { selectNightDate, selectResolvedPlan, useAppState, type PlanSummary } from '../../state';

function describePlan(plan: PlanSummary, nightDate: LocalDate): string {
  if (plan.phase === 'done') return 'Finished. You’re back to your everyday colour.';
  if (plan.phase === 'eventDay') return 'Today’s the day';
  if (!plan.isReachable)
    return `Target not reachable; peak will be ${formatLevel(plan.eventLevel)}`;
  if (plan.hasRebuildNotice) return 'Updated to keep you on track';
  return `${DEPTH_NAMES[plan.targetDepth]} in ${formatCount(countDaysBetween(nightDate, plan.eventDate), 'day')}`;
}

export function PlanLink(): ReactElement {
  const plan = useAppState(selectResolvedPlan);
  const nightDate = useAppState(selectNightDate);
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={plan ? `Plan for ${formatDate(plan.eventDate)}` : 'Plan to a date'}
        subtitle={plan ? describePlan(plan, nightDate) : 'Peak for a wedding, a party or a holiday'}
        onPress={() => router.navigate(plan ? '/plan' : '/plan-editor')}
      />
    </ListGroup>
  );
}
