import type { components } from './schema';

export type CodeResponse = components['schemas']['CodeResponse'];
export type Session = components['schemas']['Credentials'];
export type Subscription = components['schemas']['Subscription'];
export type SubscriptionAction = components['schemas']['SubscriptionAction'];

/** Every method rejects with an `ApiError`. */
export interface AuthService {
  requestCode(email: string): Promise<CodeResponse>;
  verifyCode(email: string, code: string): Promise<Session>;
  /** Takes the token, because the app clears its own copy first. */
  signOut(token: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

/**
 * Every request rejects with an `ApiError`. The server applies an action once per
 * `idempotencyKey`, so a retry passes the same key.
 */
export interface SubscriptionService {
  /** Resolves to `null` when the account has no subscription. */
  getSubscription(): Promise<Subscription | null>;
  skip(idempotencyKey: string): Promise<Subscription>;
  pause(idempotencyKey: string): Promise<Subscription>;
  resume(idempotencyKey: string): Promise<Subscription>;
  reorder(idempotencyKey: string): Promise<Subscription>;
  cancel(idempotencyKey: string): Promise<Subscription>;
  webAccountUrl(): string;
}
