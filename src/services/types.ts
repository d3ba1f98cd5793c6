import type { ComponentType } from 'react';

import type { AuthService, SubscriptionService } from './api/types';
import type { Clock } from './clock';
import type { CloudStore } from './cloud/types';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DialogService } from './dialog';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { HealthService } from './health/types';
import type { IdGenerator } from './idGenerator';
import type { LifecycleService } from './lifecycle';
import type { LinkService } from './links';
import type { NetworkService } from './network';
import type { ReminderScheduler } from './reminders/types';
import type { KeyValueStorage } from './storage';
import type { SystemUiService } from './systemUi';
import type { TokenStore } from './tokenStore';
import type { WidgetService } from './widgets/types';

/** Everything that the app needs from outside. An entry point builds it and hands it in. */
export interface Services {
  auth: AuthService;
  clock: Clock;
  cloud: CloudStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialog: DialogService;
  files: FileService;
  haptics: HapticsService;
  health: HealthService;
  idGenerator: IdGenerator;
  lifecycle: LifecycleService;
  links: LinkService;
  network: NetworkService;
  reminders: ReminderScheduler;
  storage: KeyValueStorage;
  subscription: SubscriptionService;
  systemUi: SystemUiService;
  tokenStore: TokenStore;
  widgets: WidgetService;
}
