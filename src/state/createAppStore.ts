import type { StoreApi } from 'zustand/vanilla';

import { createSignInActions, type SignInActions } from './account/signInActions';
import { startSubscriptionEffect } from './account/startSubscriptionEffect';
import { createSubscriptionActions, type SubscriptionActions } from './account/subscriptionActions';
import { type BottleActions, createBottleActions } from './actions/bottles';
import { createDeletionActions, type DeletionActions } from './actions/deletion';
import { createHabitActions, type HabitActions } from './actions/habits';
import { createLevelCheckActions, type LevelCheckActions } from './actions/levelChecks';
import { createLoadingActions, type LoadingActions } from './actions/loading';
import { createNightActions, type NightActions } from './actions/nights';
import { createPlanActions, type PlanActions } from './actions/plans';
import { createProfileActions, type ProfileActions } from './actions/profile';
import { startPlanEffect } from './actions/startPlanEffect';
import { type BackupActions, createBackupActions } from './backup/backupActions';
import { createHealthActions, type HealthActions, startHealthEffect } from './health/healthActions';
import { createReminderActions, type ReminderActions } from './reminders/reminderActions';
import { startReminderEffect } from './reminders/startReminderEffect';
import { type ActionContext, createActionContext } from './store/actionContext';
import type { AppState } from './store/appState';
import { startRollover } from './store/startRollover';
import { createSyncActions, startSyncEffect, type SyncActions } from './sync/syncActions';
import { createWidgetHandler } from './widgets/createWidgetHandler';
import { createWidgetActions, type WidgetActions } from './widgets/widgetActions';
import { runAfterWidgetTaps, startWidgetEffect } from './widgets/widgetEffects';
import type { Services } from '../services/types';
import type { Unsubscribe } from '../services/unsubscribe';

export type AppActions = BackupActions &
  BottleActions &
  DeletionActions &
  HabitActions &
  HealthActions &
  LevelCheckActions &
  LoadingActions &
  NightActions &
  PlanActions &
  ProfileActions &
  ReminderActions &
  SignInActions &
  SubscriptionActions &
  SyncActions &
  WidgetActions;

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
  /** Loads the stored data, keeps `nightDate` current and runs the effects, until stopped. */
  start(): Unsubscribe;
}

/** Runs while `status` is `ready`, also before onboarding. */
type Effect = (context: ActionContext, actions: AppActions) => Unsubscribe;

const EFFECTS: readonly Effect[] = [
  startWidgetEffect,
  startReminderEffect,
  startHealthEffect,
  runAfterWidgetTaps(startPlanEffect),
  startSyncEffect,
  startSubscriptionEffect,
];

function createActions(context: ActionContext): AppActions {
  const nightActions = createNightActions(context);
  const profileActions = createProfileActions(context);
  const syncActions = createSyncActions(context);
  return {
    ...createBackupActions(context),
    ...createBottleActions(context),
    ...createDeletionActions(context, syncActions),
    ...createHabitActions(context),
    ...createHealthActions(context),
    ...createLevelCheckActions(context),
    ...createLoadingActions(context),
    ...nightActions,
    ...createPlanActions(context),
    ...profileActions,
    ...createReminderActions(context, profileActions),
    ...createSignInActions(context),
    ...createSubscriptionActions(context),
    ...syncActions,
    ...createWidgetActions(context, nightActions),
  };
}

function startEffects(context: ActionContext, actions: AppActions): Unsubscribe {
  let stopFunctions: Unsubscribe[] = [];
  function setRunning(isRunning: boolean): void {
    for (const stopEffect of stopFunctions) stopEffect();
    stopFunctions = isRunning ? EFFECTS.map((startEffect) => startEffect(context, actions)) : [];
  }

  setRunning(context.state.getState().status === 'ready');
  const unsubscribe = context.state.subscribe(({ status }, previous) => {
    if (status !== previous.status) setRunning(status === 'ready');
  });
  return () => {
    unsubscribe();
    setRunning(false);
  };
}

export function createAppStore(services: Services): AppStore {
  const context = createActionContext(services);
  const actions = createActions(context);
  services.widgets.registerHandler(createWidgetHandler(context, actions));
  return {
    state: context.state,
    actions,
    start() {
      const stopRollover = startRollover(context);
      const stopEffects = startEffects(context, actions);
      void actions.loadData();
      return () => {
        stopRollover();
        stopEffects();
      };
    },
  };
}
