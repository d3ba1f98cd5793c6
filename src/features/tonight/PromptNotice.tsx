import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { selectPrompt } from './selectPrompt';
import { Notice } from '../../components/ui';
import { useActionRunner } from '../../hooks/useActionRunner';
import { DEFAULT_REMINDER_TIME, selectReminderStatus, useActions, useAppState } from '../../state';

const CHECK_ACTION = {
  label: 'Check against the mirror',
  onPress: () => router.navigate('/mirror-check'),
};

const NOTICES = {
  afterBreak: {
    icon: 'eye-outline',
    title: 'Welcome back',
    message: 'After a break, one look in the mirror gets tonight’s count right.',
    action: CHECK_ACTION,
  },
  missedNight: {
    icon: 'moon-outline',
    message: 'Last night isn’t logged. If you used drops, add them so tonight’s count is right.',
    action: { label: 'Back-fill last night', onPress: () => router.navigate('/backfill') },
  },
  checkDue: {
    icon: 'eye-outline',
    title: 'How does your colour look?',
    message: 'A quick look now and then keeps your counts true to your skin.',
    action: CHECK_ACTION,
  },
} as const;

export function PromptNotice(): ReactElement | null {
  const prompt = useAppState(selectPrompt);
  if (prompt === null) return null;
  return prompt === 'firstLog' ? <FirstLogNotice /> : <Notice {...NOTICES[prompt]} />;
}

function FirstLogNotice(): ReactElement {
  const { allowReminders, enableReminder } = useActions();
  const runAction = useActionRunner();
  const reminderActions = {
    off: {
      label: `Remind me each night at ${DEFAULT_REMINDER_TIME}`,
      onPress: () => runAction(() => enableReminder(DEFAULT_REMINDER_TIME)),
    },
    refused: {
      label: 'Allow notifications for your reminder',
      onPress: () => runAction(allowReminders),
    },
    on: { label: 'Reminder on. Change the time', onPress: () => router.navigate('/settings') },
  };
  const reminderStatus = useAppState(selectReminderStatus);
  return (
    <Notice
      icon="sparkles-outline"
      title="What happens next"
      message="About half the colour shows by morning and the rest a day later. Tomorrow’s count allows for that."
      action={reminderActions[reminderStatus]}
    />
  );
}
