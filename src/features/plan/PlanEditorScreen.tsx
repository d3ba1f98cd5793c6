import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlanPreview } from './PlanPreview';
import { DepthPicker } from '../../components/DepthPicker';
import {
  Button,
  DateTimeField,
  ListGroup,
  Notice,
  SectionTitle,
  StackScreen,
} from '../../components/ui';
import { addDays, MAX_PLAN_DAYS, MIN_PLAN_DAYS, toDate, toLocalDate } from '../../engine';
import { formatDate } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import {
  selectActivePlan,
  selectNightDate,
  selectTargetDepth,
  useActions,
  useAppState,
} from '../../state';

const DEFAULT_PLAN_DAYS = 14;

export function PlanEditorScreen(): ReactElement {
  const { haptics } = useServices();
  const { savePlan } = useActions();
  const runAction = useActionRunner();
  const nightDate = useAppState(selectNightDate);
  const everydayDepth = useAppState(selectTargetDepth);
  // Read once, so that saving a new plan does not retitle the screen while it closes.
  const [initialPlan] = useState(useAppState(selectActivePlan));
  const [targetDepth, setTargetDepth] = useState(initialPlan?.targetDepth ?? everydayDepth);
  const [eventDate, setEventDate] = useState(
    initialPlan?.eventDate ?? addDays(nightDate, DEFAULT_PLAN_DAYS),
  );
  const minimumDate = addDays(nightDate, MIN_PLAN_DAYS);
  const isTooSoon = eventDate < minimumDate;

  async function saveAndOpenPlan(): Promise<Confirmation | void> {
    const undo = await savePlan({ eventDate, targetDepth });
    haptics.signalSuccess();
    // Returns to Plan if it opened the editor, and otherwise replaces the editor with it.
    router.dismissTo('/plan');
    if (initialPlan && undo) return { message: 'Plan changed', undo };
  }

  return (
    <StackScreen
      overline="Your big day"
      title={initialPlan ? 'Change your plan' : 'Plan to a date'}

      footer={
        <Button
          label={initialPlan ? 'Save changes' : 'Create plan'}
          isDisabled={isTooSoon}
          onPress={() => runAction(saveAndOpenPlan)}
        />
      }
    >
      <ListGroup>
        <DateTimeField
          mode="date"
          label="Date"
          valueText={formatDate(eventDate)}
          value={toDate(isTooSoon ? minimumDate : eventDate)}
          minimumDate={toDate(minimumDate)}
          maximumDate={toDate(addDays(nightDate, MAX_PLAN_DAYS))}
          onChange={(date) => setEventDate(toLocalDate(date))}
        />
      </ListGroup>
      {isTooSoon ? (
        <Notice
          icon="time-outline"
          tone="warning"
          title="Too close to plan for"
          message={`Choose a date from ${MIN_PLAN_DAYS} to ${MAX_PLAN_DAYS} days ahead, or go back to leave things as they are.`}
        />
      ) : (
        <PlanPreview eventDate={eventDate} targetDepth={targetDepth} />
      )}
      <SectionTitle>Depth on the day</SectionTitle>
      <DepthPicker value={targetDepth} onChange={setTargetDepth} />
    </StackScreen>
  );
}
