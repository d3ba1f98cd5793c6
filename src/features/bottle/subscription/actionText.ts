import { formatDeliveryDate, formatInterval } from './subscriptionText';
import type { IconName } from '../../../components/ui';
import type { LocalDate } from '../../../engine';
import { formatCount } from '../../../format';
import type { ConfirmationRequest } from '../../../services/dialog';
import type { DeliveryCache, DeliverySchedule, SubscriptionAction } from '../../../state';

interface ActionText {
  icon: IconName;
  label: string;
  description: string;
  confirmLabel: string;
  /** Completes "Your … went through". */
  noun: string;
  result: string;
}

export const ACTION_TEXTS: Record<SubscriptionAction, ActionText> = {
  skip: {
    icon: 'play-skip-forward-outline',
    label: 'Skip this delivery',
    description: 'Wait for the one after',
    confirmLabel: 'Skip delivery',
    noun: 'skip',
    result: 'Delivery skipped',
  },
  pause: {
    icon: 'pause-outline',
    label: 'Pause deliveries',
    description: 'Resume whenever you like',
    confirmLabel: 'Pause',
    noun: 'pause',
    result: 'Deliveries paused',
  },
  resume: {
    icon: 'play-outline',
    label: 'Resume deliveries',
    description: 'Back to your usual schedule',
    confirmLabel: 'Resume',
    noun: 'request to resume',
    result: 'Deliveries resumed',
  },
  reorder: {
    icon: 'bag-add-outline',
    label: 'Reorder now',
    description: 'One extra bottle',
    confirmLabel: 'Order a bottle',
    noun: 'order',
    result: 'Extra bottle ordered',
  },
  cancel: {
    icon: 'close-circle-outline',
    label: 'Cancel subscription',
    description: 'Stop all future deliveries',
    confirmLabel: 'Cancel subscription',
    noun: 'cancellation',
    result: 'Subscription cancelled',
  },
};

interface ConfirmationContext {
  subscription: DeliveryCache;
  schedule: DeliverySchedule | null;
  today: LocalDate;
  unconfirmedActions: readonly SubscriptionAction[];
}

function describeSkip({ next, following }: DeliverySchedule, today: LocalDate): string {
  const result = `Nothing will come on ${formatDeliveryDate(next.date, today)}. Your next delivery will be on ${formatDeliveryDate(following.date, today)}.`;
  const dayCount = following.match?.daysWithoutDrops;
  return dayCount
    ? `${result} You’d run out about ${formatCount(dayCount, 'day')} before then.`
    : result;
}

function describeResult(
  action: SubscriptionAction,
  { subscription, schedule, today }: ConfirmationContext,
): string {
  switch (action) {
    case 'skip':
      return schedule ? describeSkip(schedule, today) : 'Your next delivery won’t be sent.';
    case 'pause':
      return 'Nothing more will be sent until you resume.';
    case 'resume':
      return `Deliveries will start again on your next scheduled date, then come ${formatInterval(subscription.intervalDays)}.`;
    case 'reorder':
      return 'This orders one extra bottle from the shop. Your subscription stays as it is.';
    case 'cancel':
      return 'All future deliveries will stop. This can’t be undone in the app.';
  }
}

export function createConfirmationRequest(
  action: SubscriptionAction,
  context: ConfirmationContext,
): ConfirmationRequest {
  const { label, confirmLabel } = ACTION_TEXTS[action];
  const isDestructive = action === 'cancel';
  const result = describeResult(action, context);
  return {
    title: `${label}?`,
    message: context.unconfirmedActions.includes(action)
      ? `${result} If your last try worked, it won’t happen twice.`
      : result,
    confirmLabel,
    cancelLabel: isDestructive ? 'Keep it' : 'Not now',
    isDestructive,
  };
}
