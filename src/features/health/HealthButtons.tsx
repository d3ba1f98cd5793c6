import { router } from 'expo-router';
import { useTransition, type ReactElement } from 'react';

import { Button, TextButton } from '../../components/ui';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { useActions, type HealthStatus } from '../../state';

/** Returns to Habits when it opened this screen, so that the two never stack up. */
function openHabits(): void {
  router.dismissTo('/habits');
}

export function HealthButtons({ status }: { status: HealthStatus }): ReactElement {
  const { health } = useServices();
  const { connectHealth } = useActions();
  const runAction = useActionRunner();
  const [isConnecting, startConnecting] = useTransition();

  if (status === 'notConnected') {
    return (
      <Button
        label={`Connect to ${health.storeName}`}
        isLoading={isConnecting}
        onPress={() => startConnecting(() => runAction(connectHealth))}
      />
    );
  }
  if (status === 'connected') return <Button label="See your habits" onPress={openHabits} />;
  return (
    <>
      <Button label="Add them manually" onPress={openHabits} />
      {status === 'notShared' && (
        <TextButton label="Open Settings" onPress={() => runAction(() => health.openSettings())} />
      )}
    </>
  );
}
