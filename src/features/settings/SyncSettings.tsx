import type { ReactElement } from 'react';

import { ListGroup, Notice, SwitchRow } from '../../components/ui';
import { CLOUD_LABELS } from '../../constants/labels';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectSyncStatus, useActions, useAppState, type SyncStatus } from '../../state';

const SUBTITLES: Record<Exclude<SyncStatus, 'on'>, string> = {
  off: 'New nights stay on this phone',
  unavailable: 'Not available just now',
  full: 'Out of space',
  accountChanged: 'Paused',
};

const FAILURE_MESSAGES = {
  sync: {
    unavailable: 'iCloud didn’t answer. Check that this phone is signed in, with iCloud Drive on.',
    full: 'This app’s space in iCloud is full.',
  },
  backup: {
    unavailable: 'The backup didn’t update. Check that this phone has free space.',
    full: 'There’s no room to update the backup.',
  },
};

export function SyncSettings(): ReactElement {
  const { kind } = useServices().cloud;
  const { exportBackup, setSyncEnabled } = useActions();
  const runAction = useActionRunner();
  const status = useAppState(selectSyncStatus);
  const { title, subtitle } = CLOUD_LABELS[kind];
  return (
    <>
      <ListGroup title={kind === 'sync' ? 'Sync' : 'Backup'}>
        <SwitchRow
          icon={status === 'on' ? 'cloud-outline' : 'cloud-offline-outline'}
          title={title}
          subtitle={status === 'on' ? subtitle : SUBTITLES[status]}
          value={status !== 'off'}
          onChange={(isEnabled) => runAction(() => setSyncEnabled(isEnabled))}
        />
      </ListGroup>
      {(status === 'unavailable' || status === 'full') && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          title="Your log is safe on this phone"
          message={`${FAILURE_MESSAGES[kind][status]} Tawny tries again each time you open it.`}
          action={{ label: 'Export a copy', onPress: () => runAction(exportBackup) }}
        />
      )}
      {status === 'accountChanged' && (
        <Notice
          icon="pause-circle-outline"
          tone="warning"
          title="Your iCloud account has changed"
          message="If you carry on, your tan log is merged with any in this account."
          action={{
            label: 'Sync with this account',
            onPress: () => runAction(() => setSyncEnabled(true)),
          }}
        />
      )}
    </>
  );
}
