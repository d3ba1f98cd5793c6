import * as v from 'valibot';

import { InstantSchema, LocalDateSchema, PlanNightsSchema, PrepSchema } from './schemas';

export const APPEARANCES = ['auto', 'light', 'dark'] as const;
const SUBSCRIPTION_ACTIONS = ['skip', 'pause', 'resume', 'reorder', 'cancel'] as const;

const DeliveryCacheSchema = v.object({
  subscriptionId: v.string(),
  status: v.picklist(['active', 'paused', 'cancelled']),
  nextDelivery: v.nullable(LocalDateSchema),
  intervalDays: v.pipe(v.number(), v.integer()),
  fetchedAt: InstantSchema,
});

/** State of this installation alone. It is never synced, backed up or exported. */
export const DeviceStateSchema = v.object({
  deviceId: v.string(),
  appearance: v.picklist(APPEARANCES),
  /** The ticks of the night last ticked, for as long as that night has no log to hold them. */
  prepDraft: v.nullable(v.object({ nightDate: LocalDateSchema, prep: PrepSchema })),
  /**
   * Rebuilt nights of the active plan. They depend on this device's health events, and as a synced
   * edit they could overwrite a cancellation made on another device.
   */
  planRebuild: v.nullable(
    v.object({
      planKey: v.string(),
      nights: PlanNightsSchema,
      /** The nights as they were when the user last dismissed the notice of a rebuild. */
      acknowledgedNights: PlanNightsSchema,
    }),
  ),

  isSyncEnabled: v.boolean(),
  hasCloudAccountChanged: v.boolean(),
  /** A delete-all has not reached the cloud yet. */
  isCloudResetPending: v.boolean(),
  /**
   * When the user last imported a backup or turned sync on. A delete-all made elsewhere before
   * that instant does not remove this device's records.
   */
  recordsRetainedAt: InstantSchema,

  healthConnected: v.boolean(),
  healthAccess: v.nullable(v.picklist(['granted', 'denied', 'undisclosed', 'unavailable'])),

  signedIn: v.boolean(),
  accountUserId: v.nullable(v.string()),
  accountEmail: v.nullable(v.string()),
  deliveryCache: v.nullable(DeliveryCacheSchema),
  /** Actions, last sent on `date`, that got no response. A retry sends the same key. */
  pendingSubscriptionActions: v.array(
    v.object({
      action: v.picklist(SUBSCRIPTION_ACTIONS),
      idempotencyKey: v.string(),
      date: LocalDateSchema,
      /** A refresh showed that the action was applied, and the user has not been told yet. */
      isApplied: v.boolean(),
    }),
  ),
  /** When an extra bottle was last ordered. The server's subscription does not show it. */
  reorderedAt: v.nullable(InstantSchema),
});

export type Appearance = (typeof APPEARANCES)[number];
export type SubscriptionAction = (typeof SUBSCRIPTION_ACTIONS)[number];
export type DeliveryCache = v.InferOutput<typeof DeliveryCacheSchema>;
export type DeviceState = v.InferOutput<typeof DeviceStateSchema>;

export function createDeviceState(deviceId: string): DeviceState {
  return {
    deviceId,
    appearance: 'auto',
    prepDraft: null,
    planRebuild: null,
    isSyncEnabled: true,
    hasCloudAccountChanged: false,
    isCloudResetPending: false,
    recordsRetainedAt: 0,
    healthConnected: false,
    healthAccess: null,
    signedIn: false,
    accountUserId: null,
    accountEmail: null,
    deliveryCache: null,
    pendingSubscriptionActions: [],
    reorderedAt: null,
  };
}

/** The id fits a cloud key, and the id of a later installation sorts after an earlier one. */
export function createDeviceId(now: Date, randomId: string): string {
  return `${now.getTime().toString(36).padStart(9, '0')}-${randomId.slice(-8)}`;
}
