import { router } from 'expo-router';
import { useTransition, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useWebAccountOpener } from './useWebAccountOpener';
import { Button, EmptyState, TextButton, usePalette } from '../../../components/ui';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { selectConnection, useActions, useAppState } from '../../../state';

const FAILURE_STATES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Offline',
    message: 'Your deliveries will appear here once you’re back online.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'We can’t check your deliveries',
    message: 'Something went wrong. We’ll keep trying.',
  },
} as const;

/** Says why a signed-in user has no subscription to see. */
export function NoSubscriptionCard(): ReactElement {
  const { accent } = usePalette();
  const connection = useAppState(selectConnection);
  const { refreshSubscription, signOut } = useActions();
  const runAction = useActionRunner();
  const openWebAccount = useWebAccountOpener();
  const [isRetrying, startRetry] = useTransition();

  async function switchAccount(): Promise<void> {
    await signOut();
    router.navigate('/sign-in');
  }

  if (connection === 'connecting') {
    return (
      <EmptyState icon="cube-outline" title="One moment" message="Checking your deliveries…">
        <ActivityIndicator aria-hidden color={accent} />
      </EmptyState>
    );
  }
  if (connection === 'online') {
    return (
      <EmptyState
        icon="cube-outline"
        title="No subscription found"
        message="There isn’t one for this email address. Did you order with a different one?"
      >
        <Button label="Use another address" onPress={() => runAction(switchAccount)} />
        <TextButton label="Open your web account" onPress={openWebAccount} />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...FAILURE_STATES[connection]}>
      <Button
        label="Try again"
        isLoading={isRetrying}
        onPress={() => startRetry(refreshSubscription)}
      />
    </EmptyState>
  );
}
