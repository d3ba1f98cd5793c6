import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import { WidgetHelpRow } from './WidgetHelpRow';
import { DateTimeField, ListGroup, Notice, SwitchRow } from '../../components/ui';
import { getInstantOnNight } from '../../engine';
import { useActionRunner } from '../../hooks/useActionRunner';
import {
  DEFAULT_REMINDER_TIME,
  selectNightDate,
  selectReminderStatus,
  selectReminderTime,
  useActions,
  useAppState,
} from '../../state';

export function ReminderSettings(): ReactElement {
  const actions = useActions();
  const runAction = useActionRunner();
  const nightDate = useAppState(selectNightDate);
  const time = useAppState(selectReminderTime);
  const status = useAppState(selectReminderStatus);

  function setReminderEnabled(isEnabled: boolean): Promise<void> {
    return isEnabled ? actions.enableReminder(DEFAULT_REMINDER_TIME) : actions.disableReminder();
  }

  return (
    <>
      <ListGroup title="Each night">
        <WidgetHelpRow />
        <SwitchRow
          icon="notifications-outline"
          title="Nightly reminder"
          subtitle="Skips a night you’ve already logged"
          value={status !== 'off'}
          onChange={(isEnabled) => runAction(() => setReminderEnabled(isEnabled))}
        />
        {time !== null && (
          <DateTimeField
            mode="time"
            label="Reminder time"
            valueText={time}
            value={getInstantOnNight(nightDate, time)}
            onChange={(value) =>
              runAction(() => actions.setReminderTime(lightFormat(value, 'HH:mm')))
            }
          />
        )}
      </ListGroup>
      {status === 'refused' && (
        <Notice
          icon="notifications-off-outline"
          tone="warning"
          title="Notifications are off"
          message="Your phone isn’t letting Tawny remind you. Everything else works as usual."
          action={{
            label: 'Allow notifications',
            onPress: () => runAction(actions.allowReminders),
          }}
        />
      )}
    </>
  );
}
