import { type ApiConfig, createApiServices } from './api/createApiServices';
import { systemClock } from './clock';
import { cloudStore } from './cloud/cloudStore';
import { NativeDateTimePicker } from './dateTimePicker';
import { nativeDialog } from './dialog';
import { createFileService } from './files';
import { deviceHaptics } from './haptics';
import { healthService } from './health/healthService';
import { uuidGenerator } from './idGenerator';
import { appLifecycle } from './lifecycle';
import { systemLinks } from './links';
import { deviceNetwork } from './network';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import { deviceStorage } from './storage';
import { nativeSystemUi } from './systemUi';
import { secureTokenStore } from './tokenStore';
import type { Services } from './types';
import { createWidgetService } from './widgets/createWidgetService';

export function createProductionServices(apiConfig: ApiConfig): Services {
  return {
    ...createApiServices(apiConfig, secureTokenStore),
    clock: systemClock,
    cloud: cloudStore,
    DateTimePicker: NativeDateTimePicker,
    dialog: nativeDialog,
    files: createFileService(),
    haptics: deviceHaptics,
    health: healthService,
    idGenerator: uuidGenerator,
    lifecycle: appLifecycle,
    links: systemLinks,
    network: deviceNetwork,
    reminders: createReminderScheduler(),
    storage: deviceStorage,
    systemUi: nativeSystemUi,
    tokenStore: secureTokenStore,
    widgets: createWidgetService(systemClock),
  };
}
