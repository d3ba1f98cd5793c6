import { z } from 'zod';

import { emailSchema } from '../http/input';
import { MAX_DELIVERY_DATE, MIN_DELIVERY_DATE } from '../subscriptions/schedule';
import {
  actionSchema,
  intervalDaysSchema,
  statusSchema,
  subscriptionSchema,
} from '../subscriptions/schemas';

const DATE_MESSAGE = `The nextDelivery field must be a date from ${MIN_DELIVERY_DATE} to ${MAX_DELIVERY_DATE}.`;

export const subscriptionParametersSchema = z.object({
  subscriptionId: z
    .string('The subscriptionId must be 1 to 128 printable ASCII characters without spaces.')
    .regex(/^[!-~]{1,128}$/)
    .describe('The identifier of the subscription in the shop.'),
});

export const sellerSubscriptionSchema = z
  .object({
    email: emailSchema,
    status: statusSchema,
    nextDelivery: z.iso
      .date(DATE_MESSAGE)
      .refine((date) => date >= MIN_DELIVERY_DATE && date <= MAX_DELIVERY_DATE, DATE_MESSAGE)
      .nullish()
      .describe('Required when the status is active. Otherwise null keeps the stored schedule.'),
    intervalDays: intervalDaysSchema,
  })
  .refine(
    ({ status, nextDelivery }) => status !== 'active' || nextDelivery,
    'An active subscription needs a nextDelivery date.',
  )
  .meta({ id: 'SellerSubscription' });

export const eventQuerySchema = z.object({
  after: z.coerce
    .number('The after parameter must be a whole number, 0 or more.')
    .int()
    .min(0)
    .default(0)
    .describe('Return the events whose id is greater than this.'),
  limit: z.coerce
    .number('The limit parameter must be a whole number from 1 to 500.')
    .int()
    .min(1)
    .max(500)
    .default(100),
});

const eventSchema = z
  .object({
    id: z.int().positive(),
    action: actionSchema,
    createdAt: z.iso.datetime(),
    ...subscriptionSchema.shape,
  })
  .meta({ id: 'SubscriptionEvent', description: 'An action and the state that resulted from it.' });

export const eventPageSchema = z
  .object({
    events: z.array(eventSchema),
    nextAfter: z.int().nonnegative().describe('The value of `after` for the next request.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'EventPage' });

export type SellerSubscription = z.infer<typeof sellerSubscriptionSchema>;
export type EventQuery = z.infer<typeof eventQuerySchema>;
export type EventPage = z.infer<typeof eventPageSchema>;
