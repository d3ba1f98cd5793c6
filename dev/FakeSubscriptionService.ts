import type { Subscription, SubscriptionService } from '../src/services/api/types';

export class FakeSubscriptionService implements SubscriptionService {
  subscription: Subscription = {
    subscriptionId: 'test-subscription',
    status: 'active',
    nextDelivery: '2027-07-01',
    intervalDays: 60,
  };

  async getSubscription(): Promise<Subscription | null> {
    return this.subscription;
  }

  skip(): Promise<Subscription> {
    return this.updateSubscription({ nextDelivery: '2027-08-30' });
  }

  pause(): Promise<Subscription> {
    return this.updateSubscription({ status: 'paused', nextDelivery: null });
  }

  resume(): Promise<Subscription> {
    return this.updateSubscription({ status: 'active', nextDelivery: '2027-07-01' });
  }

  reorder(): Promise<Subscription> {
    return this.updateSubscription({});
  }

  cancel(): Promise<Subscription> {
    return this.updateSubscription({ status: 'cancelled', nextDelivery: null });
  }

  webAccountUrl(): string {
    return 'https://shop.example/account';
  }

  private async updateSubscription(fields: Partial<Subscription>): Promise<Subscription> {
    this.subscription = { ...this.subscription, ...fields };
    return this.subscription;
  }
}
