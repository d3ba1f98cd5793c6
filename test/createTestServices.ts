import { FakeAuthService } from './fakes/FakeAuthService';
import { FakeClock } from './fakes/FakeClock';
import { FakeCloudStore } from './fakes/FakeCloudStore';
import { FakeDialogService } from './fakes/FakeDialogService';
import { FakeFileService } from './fakes/FakeFileService';
import { FakeHapticsService } from './fakes/FakeHapticsService';
import { FakeIdGenerator } from './fakes/FakeIdGenerator';
import { FakeLifecycleService } from './fakes/FakeLifecycleService';
import { FakeLinkService } from './fakes/FakeLinkService';
import { FakeNetworkService } from './fakes/FakeNetworkService';
import { FakeReminderScheduler } from './fakes/FakeReminderScheduler';
import { FakeStorage } from './fakes/FakeStorage';
import { FakeSystemUiService } from './fakes/FakeSystemUiService';
import { FakeTokenStore } from './fakes/FakeTokenStore';
import { FakeHealthService } from '../dev/FakeHealthService';
import { FakeSubscriptionService } from '../dev/FakeSubscriptionService';
import { FakeWidgetService } from '../dev/FakeWidgetService';
import type { Services } from '../src/services/types';

const DateTimePicker: Services['DateTimePicker'] = () => null;

/** Replace a service by spreading: `{ ...createTestServices(), cloud }`. */
export function createTestServices() {
  const clock = new FakeClock();
  return {
    auth: new FakeAuthService(),
    clock,
    cloud: new FakeCloudStore(),
    DateTimePicker,
    dialog: new FakeDialogService(),
    files: new FakeFileService(),
    haptics: new FakeHapticsService(),
    health: new FakeHealthService(),
    idGenerator: new FakeIdGenerator(),
    lifecycle: new FakeLifecycleService(),
    links: new FakeLinkService(),
    network: new FakeNetworkService(),
    reminders: new FakeReminderScheduler(),
    storage: new FakeStorage(),
    subscription: new FakeSubscriptionService(clock),
    systemUi: new FakeSystemUiService(),
    tokenStore: new FakeTokenStore(),
    widgets: new FakeWidgetService(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
