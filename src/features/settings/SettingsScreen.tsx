import type { ReactElement } from 'react';

import { AccountSettings } from './AccountSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { HealthSettings } from './HealthSettings';
import { ReminderSettings } from './ReminderSettings';
import { SyncSettings } from './SyncSettings';
import { TanSettings } from './TanSettings';
import { StackScreen } from '../../components/ui';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen overline="Tawny" title="Settings">
      <TanSettings />
      <ReminderSettings />
      <AppearanceSettings />
      <SyncSettings />
      <HealthSettings />
      <AccountSettings />
      <DataSettings />
    </StackScreen>
  );
}
