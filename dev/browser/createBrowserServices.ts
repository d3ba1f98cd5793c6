import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDialog } from './browserDialog';
import { browserFiles } from './browserFiles';
import { PREVIEW_SETTINGS_KEY, PREVIEW_TOKEN_KEY, type PreviewSettings } from './previewSettings';
import { createApiServices } from '../../src/services/api/createApiServices';
import { uuidGenerator } from '../../src/services/idGenerator';
import { deviceNetwork } from '../../src/services/network';
import { deviceStorage } from '../../src/services/storage';
import type { TokenStore } from '../../src/services/tokenStore';
import type { Services } from '../../src/services/types';
import { FakeCloudStore } from '../../test/fakes/FakeCloudStore';
import { FakeHapticsService } from '../../test/fakes/FakeHapticsService';
import { FakeReminderScheduler } from '../../test/fakes/FakeReminderScheduler';
import { FakeSystemUiService } from '../../test/fakes/FakeSystemUiService';
import { AdjustableClock } from '../AdjustableClock';
import { createDevApiConfig } from '../createDevApiConfig';
import { FakeHealthService } from '../FakeHealthService';
import { FakeWidgetService } from '../FakeWidgetService';

export interface BrowserServices extends Services {
  clock: AdjustableClock;
  cloud: FakeCloudStore;
  health: FakeHealthService;
  reminders: FakeReminderScheduler;
  widgets: FakeWidgetService;
}

const tokenStore: TokenStore = {
  getToken: async () => sessionStorage.getItem(PREVIEW_TOKEN_KEY),
  setToken: async (token) => sessionStorage.setItem(PREVIEW_TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(PREVIEW_TOKEN_KEY),
};

export function createBrowserServices(): BrowserServices {
  const { clockOffsetMs, ...apiOverrides }: PreviewSettings = JSON.parse(
    sessionStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}',
  );
  const clock = new AdjustableClock(clockOffsetMs);
  return {
    ...createApiServices({ ...createDevApiConfig(location.hostname), ...apiOverrides }, tokenStore),
    clock,
    cloud: new FakeCloudStore(),
    DateTimePicker: BrowserDateTimePicker,
    dialog: browserDialog,
    files: browserFiles,
    haptics: new FakeHapticsService(),
    health: new FakeHealthService(clock),
    idGenerator: uuidGenerator,
    lifecycle: clock,
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    network: deviceNetwork,
    reminders: new FakeReminderScheduler(),
    storage: deviceStorage,
    systemUi: new FakeSystemUiService(),
    tokenStore,
    widgets: new FakeWidgetService(),
  };
}
