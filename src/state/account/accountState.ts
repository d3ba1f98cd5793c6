import type { SubscriptionAction } from '../records/deviceState';

/** The outcome of the last request. Under `failed`, the server answered with an error. */
export type Connection = 'connecting' | 'online' | 'offline' | 'failed';

/** The account state that is not stored. Each sign-in and sign-out resets it. */
export interface AccountState {
  /** Increases at each reset, so that a response from an earlier session can be discarded. */
  sessionNumber: number;
  connection: Connection;
  runningAction: SubscriptionAction | null;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  sessionNumber: 0,
  connection: 'connecting',
  runningAction: null,
};
