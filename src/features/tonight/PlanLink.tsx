import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { selectRecentPlan } from './selectRecentPlan';
import { ListGroup, ListRow } from '../../components/ui';
import { DEPTH_NAMES } from '../../constants/labels';
import { countDaysBetween, type LocalDate } from '../../engine';
import { describeKeyStep, formatDate, formatLevel } from '../../format';
import { selectNightDate, useAppState, type PlanSummary } from '../../state';

function describeOutlook(plan: PlanSummary, nightDate: LocalDate): string {
  if (!plan.isReachable)
    return `Target not reachable; peak will be ${formatLevel(plan.eventLevel)}`;
  if (plan.hasRebuildNotice) return 'Updated to keep you on track';
  const dayCount = countDaysBetween(nightDate, plan.eventDate);
  return `${DEPTH_NAMES[plan.targetDepth]} ${dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`}`;
}

function describePlan(plan: PlanSummary, nightDate: LocalDate): string {
  if (plan.phase === 'done') return 'Finished. You’re back to your everyday counts.';
  if (plan.phase === 'eventDay') return 'Today’s the day';
  return [describeKeyStep(plan, nightDate, nightDate), describeOutlook(plan, nightDate)]
    .filter(Boolean)
    .join(' · ');
}

export function PlanLink(): ReactElement {
  const plan = useAppState(selectRecentPlan);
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
