import type { Context } from '../src/context';
import { subscriptions } from '../src/database/schema';
import { addDays, getLocalDate } from '../src/subscriptions/schedule';
import { statusSchema } from '../src/subscriptions/schemas';

export const TEST_SUBSCRIBERS = statusSchema.options.map((status) => ({
  subscriptionId: `dev-${status}`,
  email: `${status}@example.com`,
  status,
}));

/** Seeds only a database without subscriptions, so changes made in the app survive a restart. */
export function seedTestSubscribers({ config, clock, database, seller }: Context): void {
  if (database.select().from(subscriptions).limit(1).get()) return;

  const nextDelivery = addDays(getLocalDate(clock(), config.timeZone), 14);
  for (const { subscriptionId, email, status } of TEST_SUBSCRIBERS) {
    seller.putSubscription(subscriptionId, { email, status, nextDelivery, intervalDays: 60 });
  }
}
