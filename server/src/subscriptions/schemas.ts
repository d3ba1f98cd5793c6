import { z } from 'zod';

export const statusSchema = z
  .enum(['active', 'paused', 'cancelled'], 'The status must be active, paused or cancelled.')
  .meta({ id: 'SubscriptionStatus' });

export const actionSchema = z
  .enum(
    ['skip', 'pause', 'resume', 'reorder', 'cancel'],
    'The action must be skip, pause, resume, reorder or cancel.',
  )
  .meta({ id: 'SubscriptionAction' });

export const intervalDaysSchema = z
  .int('The intervalDays field must be a whole number from 1 to 365.')
  .min(1)
  .max(365);

export const subscriptionSchema = z
  .object({
    subscriptionId: z.string(),
    status: statusSchema,
    nextDelivery: z.iso.date().nullable().describe('Null unless the status is active.'),
    intervalDays: intervalDaysSchema,
  })
  .meta({ id: 'Subscription' });

export const actionParametersSchema = z.object({ action: actionSchema });

export const idempotencyKeySchema = z
  .string('The Idempotency-Key header must have 1 to 255 characters.')
  .min(1)
  .max(255)
  .optional()
  .describe('A unique value, such as a UUID. A retry with the same value applies once.');

export type SubscriptionStatus = z.infer<typeof statusSchema>;
export type SubscriptionAction = z.infer<typeof actionSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
