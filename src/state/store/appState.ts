import type { LocalDate } from '../../engine';
import type { AccountState } from '../account/accountState';
import type { UnreadableCause } from '../persistence/UnreadableDataError';
import type { StoredData } from '../records/collections';

export type CloudFailure = 'unavailable' | 'full';

export interface AppState extends StoredData {
  status: 'loading' | 'ready' | 'unreadable';
  /** Set while `status` is `unreadable`. */
  unreadableCause: UnreadableCause | null;
  /** The app's one "today". */
  nightDate: LocalDate;
  /** Why the last sync failed. */
  cloudFailure: CloudFailure | null;
  /** Notifications were not allowed when the permission was last read. */
  isReminderRefused: boolean;
  account: AccountState;
}
