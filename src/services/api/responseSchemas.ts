import * as v from 'valibot';

import type { CodeResponse, Session, Subscription } from './types';
import { isLocalDate } from '../../engine';

export const EmptyResponseSchema = v.undefined();

export const CodeResponseSchema: v.GenericSchema<CodeResponse> = v.object({
  expiresInSeconds: v.number(),
  resendAfterSeconds: v.number(),
});

export const SessionSchema: v.GenericSchema<Session> = v.object({
  token: v.string(),
  userId: v.string(),
});

export const SubscriptionSchema: v.GenericSchema<Subscription> = v.object({
  subscriptionId: v.string(),
  status: v.picklist(['active', 'paused', 'cancelled']),
  nextDelivery: v.nullable(v.pipe(v.string(), v.check(isLocalDate))),
  intervalDays: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
