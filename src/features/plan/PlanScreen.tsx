import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DonePlanCard } from './DonePlanCard';
import { EventLevel } from './EventLevel';
import { PlanChart } from './PlanChart';
import { PlanNotices } from './PlanNotices';
import { ScheduleCard } from './ScheduleCard';
import { CHART_SCREEN_OPTIONS } from '../../components/LevelChart';
import {
  Button,
  EmptyState,
  goBack,
  ListGroup,
  ListRow,
  Notice,
  StackScreen,
  TextButton,
} from '../../components/ui';
import { countDaysBetween, type LocalDate } from '../../engine';
import { formatDate } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import {
  selectNightDate,
  selectResolvedPlan,
  useActions,
  useAppState,
  type PlanSummary,
} from '../../state';

function openEditor(): void {
  router.navigate('/plan-editor');
}

function describeTiming({ phase, eventDate }: PlanSummary, nightDate: LocalDate): string {
  if (phase === 'done') return 'Finished';
  const dayCount = countDaysBetween(nightDate, eventDate);
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

function EmptyPlanScreen(): ReactElement {
  return (
    <StackScreen overline="Your big day" title="Plan">
      <EmptyState
        icon="calendar-outline"
        title="No plan yet"
        message="Pick a date and we’ll work backwards, night by night, so your colour peaks on the day."
      >
        <Button label="Plan to a date" onPress={openEditor} />
      </EmptyState>
    </StackScreen>
  );
}

export function PlanScreen(): ReactElement {
  const plan = useAppState(selectResolvedPlan);
  const nightDate = useAppState(selectNightDate);
  const { cancelPlan } = useActions();
  const runAction = useActionRunner();
  if (!plan) return <EmptyPlanScreen />;

  async function cancelAndClose(): Promise<Confirmation> {
    const undo = await cancelPlan();
    goBack();
    return { message: 'Plan cancelled', undo };
  }

  const { phase, eventDate, targetDepth } = plan;
  const isUpcoming = phase === 'upcoming';
  return (
    <StackScreen
      overline={`${describeTiming(plan, nightDate)} · Depth ${targetDepth}`}
      title={formatDate(eventDate)}
      action={phase === 'done' ? undefined : { label: 'Edit', onPress: openEditor }}

      hero={
        isUpcoming ? (
          // The key returns the selection to the event when the range of dates changes.
          <PlanChart key={`${nightDate}/${eventDate}`} plan={plan} nightDate={nightDate} />
        ) : (
          <EventLevel eventDate={eventDate} />
        )
      }
    >
      <Stack.Screen options={CHART_SCREEN_OPTIONS} />
      {isUpcoming && <PlanNotices plan={plan} />}
      {phase === 'eventDay' && (
        <Notice
          icon="sparkles-outline"
          title="Today’s the day"
          message="Moisturise, wear sunscreen and enjoy it. Your everyday counts return tonight."
        />
      )}
      {phase === 'done' && <DonePlanCard />}
      <ScheduleCard />
      <ListGroup>
        <ListRow
          icon="book-outline"
          title="Tanning for a big day"
          subtitle="What to do, and when"
          onPress={() => router.navigate('/article/big-day')}
        />
      </ListGroup>
      {isUpcoming && (
        <TextButton
          label="Cancel this plan"
          tone="error"
          onPress={() => runAction(cancelAndClose)}
        />
      )}
    </StackScreen>
  );
}
