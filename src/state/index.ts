export * from './account/accountSelectors';
export { hasErrorCode, isNetworkError } from './account/RequestError';
export { type CodeRequest, parseSignInCode, SIGN_IN_CODE_LENGTH } from './account/signInActions';
export type { LogTap } from './actions/nights';
export type { PlanInput } from './actions/plans';
export type { OnboardingInput } from './actions/profile';
export type { BackupPreview, PickedBackup } from './backup/backupActions';
export { type AppActions, type AppStore, createAppStore } from './createAppStore';
export { SaveError, UserError } from './errors';
export * from './health/healthSelectors';
export { parseCapacity, parseRemainingDrops, type ParseResult } from './inputRules';
export type { UnreadableCause } from './persistence/UnreadableDataError';
export {
  type Appearance,
  APPEARANCES,
  type DeliveryCache,
  type SubscriptionAction,
} from './records/deviceState';
export {
  type Bottle,
  type HabitEvent,
  type LevelCheck,
  type LogSource,
  type NightLog,
  type Plan,
  PREP_ITEMS,
  type PrepItem,
  type Profile,
  type SyncedRecords,
} from './records/schemas';
export {
  DEFAULT_REMINDER_TIME,
  selectReminderStatus,
  selectReminderTime,
} from './reminders/reminderActions';
export { type BottleSummary, selectBottle } from './selectors/bottle';
export { createSelector } from './selectors/createSelector';
export * from './selectors/history';
export { type PlanSummary, selectActivePlan, selectResolvedPlan } from './selectors/plan';
export * from './selectors/profile';
export { selectRecommendedDrops } from './selectors/selectRecommendedDrops';
export { selectTonight, type Tonight } from './selectors/tonight';
export type { Undo } from './store/actionContext';
export type { AppState } from './store/appState';
export { StoreContext, useActions, useAppState } from './store/StoreContext';
export { selectSyncStatus, type SyncStatus } from './sync/syncActions';
