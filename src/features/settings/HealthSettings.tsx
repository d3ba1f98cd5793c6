import type { ReactElement } from 'react';

import { HealthRow } from '../../components/HealthRow';
import { ListGroup, ListRow } from '../../components/ui';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectHealthStatus, selectIsHealthConnected, useActions, useAppState } from '../../state';

export function HealthSettings(): ReactElement {
  const { dialog, health } = useServices();
  const { disconnectHealth } = useActions();
  const runAction = useActionRunner();
  const status = useAppState(selectHealthStatus);
  const isConnected = useAppState(selectIsHealthConnected);

  async function confirmDisconnect(): Promise<Confirmation | void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: `Disconnect from ${health.storeName}?`,
      message: `Imported workouts are removed from Tawny. Habits you added yourself stay, and nothing in ${health.storeName} changes.`,
      confirmLabel: 'Disconnect',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disconnectHealth();
    return { message: `Disconnected from ${health.storeName}` };
  }

  return (
    <ListGroup title="Workouts">
      <HealthRow status={status} />
      {isConnected && (
        <ListRow
          icon="unlink-outline"
          title="Disconnect"
          subtitle="Removes the imported workouts"
          onPress={() => runAction(confirmDisconnect)}
        />
      )}
    </ListGroup>
  );
}
