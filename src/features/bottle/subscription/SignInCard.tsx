import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, TextButton } from '../../../components/ui';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { selectExpiredEmail, useActions, useAppState } from '../../../state';

export function SignInCard(): ReactElement {
  const isExpired = useAppState(selectExpiredEmail) !== null;
  const { signOut } = useActions();
  const runAction = useActionRunner();
  return (
    <EmptyState
      icon={isExpired ? 'lock-closed-outline' : 'cube-outline'}
      title={isExpired ? 'Please sign in again' : 'Get your drops delivered?'}
      message={
        isExpired
          ? 'You’ve been signed out. Your deliveries and your tan log haven’t changed.'
          : 'Sign in to see your next delivery, and to skip, pause or reorder.'
      }
    >
      <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
      {isExpired && <TextButton label="Stay signed out" onPress={() => runAction(signOut)} />}
    </EmptyState>
  );
}
