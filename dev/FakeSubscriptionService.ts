import { addDays, getNightDate, type LocalDate } from '../src/engine';
import { ApiError, createTimeoutError, createUnreachableError } from '../src/services/api/ApiError';
import type {
  Subscription,
  SubscriptionAction,
  SubscriptionService,
} from '../src/services/api/types';
import type { Clock } from '../src/services/clock';

const REORDER_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** One in-memory subscription, with the server's transitions and idempotency keys. */
export class FakeSubscriptionService implements SubscriptionService {
  /** `null` for an account without a subscription. */
  status: Subscription['status'] | null = 'active';
  scheduleStartDate: LocalDate = '2027-07-01';
  intervalDays = 60;

  /** Delays each response. The request itself is handled at once. */
  latencyMs = 0;
  isOffline = false;
  /** Requests are handled, and then time out. */
  shouldDropResponses = false;
  /** Every request is refused with this error. */
  refusal: ApiError | null = null;

  requestCount = 0;
  readonly appliedActions: SubscriptionAction[] = [];

  private readonly clock: Clock;
  private readonly usedKeys = new Set<string>();
  private reorderedAt = -Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  getSubscription(): Promise<Subscription | null> {
    return this.handleRequest(() => this.status && this.serializeSubscription());
  }

  skip(idempotencyKey: string): Promise<Subscription> {
    return this.applyAction('skip', idempotencyKey, () => {
      this.assertStatus('active');
      this.scheduleStartDate = addDays(this.findDeliveryDate(), this.intervalDays);
    });
  }

  pause(idempotencyKey: string): Promise<Subscription> {
    return this.applyAction('pause', idempotencyKey, () => {
      this.assertStatus('active');
      this.status = 'paused';
    });
  }

  resume(idempotencyKey: string): Promise<Subscription> {
    return this.applyAction('resume', idempotencyKey, () => {
      this.assertStatus('paused');
      this.status = 'active';
      this.scheduleStartDate = this.findDeliveryDate(1);
    });
  }

  reorder(idempotencyKey: string): Promise<Subscription> {
    return this.applyAction('reorder', idempotencyKey, () => {
      const now = this.clock.getNow().getTime();
      if (now - this.reorderedAt < REORDER_INTERVAL_MS) {
        const message = 'You’ve already ordered an extra bottle in the last 24 hours.';
        throw new ApiError('reorder_too_soon', message);
      }
      this.reorderedAt = now;
    });
  }

  cancel(idempotencyKey: string): Promise<Subscription> {
    return this.applyAction('cancel', idempotencyKey, () => {
      this.assertStatus('active', 'paused');
      this.status = 'cancelled';
    });
  }

  webAccountUrl(): string {
    return 'https://shop.example/account';
  }

  private async handleRequest<T>(createResponse: () => T): Promise<T> {
    const { latencyMs, isOffline, refusal, shouldDropResponses } = this;
    this.requestCount += 1;
    try {
      if (isOffline) throw createUnreachableError();
      if (refusal) throw refusal;
      const response = createResponse();
      if (shouldDropResponses) throw createTimeoutError();
      return response;
    } finally {
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    }
  }

  private applyAction(
    action: SubscriptionAction,
    idempotencyKey: string,
    applyChange: () => void,
  ): Promise<Subscription> {
    return this.handleRequest(() => {
      if (this.status && !this.usedKeys.has(idempotencyKey)) {
        applyChange();
        this.usedKeys.add(idempotencyKey);
        this.appliedActions.push(action);
      }
      return this.serializeSubscription();
    });
  }

  private assertStatus(...statuses: Subscription['status'][]): void {
    if (statuses.some((status) => status === this.status)) return;
    throw new ApiError('action_not_allowed', `Your subscription is already ${this.status}.`);
  }

  private findDeliveryDate(minDaysAhead = 0): LocalDate {
    const earliestDate = addDays(getNightDate(this.clock.getNow()), minDaysAhead);
    let date = this.scheduleStartDate;
    while (date < earliestDate) date = addDays(date, this.intervalDays);
    return date;
  }

  private serializeSubscription(): Subscription {
    const { status, intervalDays } = this;
    if (!status) throw new ApiError('subscription_not_found', 'There’s no subscription.');
    const nextDelivery = status === 'active' ? this.findDeliveryDate() : null;
    return { subscriptionId: 'test-subscription', status, nextDelivery, intervalDays };
  }
}
