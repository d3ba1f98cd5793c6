import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/ui';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectAccountEmail, useActions, useAppState } from '../../state';

export function AccountSettings(): ReactElement {
  const { dialog } = useServices();
  const actions = useActions();
  const runAction = useActionRunner();
  const email = useAppState(selectAccountEmail);
  const [isDeleting, setIsDeleting] = useState(false);

  async function signOut(): Promise<Confirmation> {
    await actions.signOut();
    return { message: 'Signed out. Your tan log is still here.' };
  }

  async function confirmDeletion(): Promise<Confirmation | void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Delete your account?',
      message:
        'This doesn’t cancel your deliveries. To stop them, cancel your subscription first.\n\nYou’ll be signed out on every device. Your tan log stays.',
      confirmLabel: 'Delete account',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await actions.deleteAccount().finally(() => setIsDeleting(false));
    return { message: 'Account deleted' };
  }

  if (email === null) {
    return (
      <ListGroup title="Account">
        <ListRow
          icon="person-outline"
          title="Sign in"
          subtitle="Only needed to manage deliveries"
          onPress={() => router.navigate('/sign-in')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title="Account">
      <ListRow
        icon="cube-outline"
        title="Subscription"
        subtitle="Skip, pause, reorder or cancel"
        onPress={() => router.navigate('/subscription')}
      />
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        subtitle={email}
        isDisabled={isDeleting}
        onPress={() => runAction(signOut)}
      />
      <ListRow
        icon="person-remove-outline"
        title={isDeleting ? 'Deleting account…' : 'Delete account'}
        isDestructive
        isDisabled={isDeleting}
        onPress={() => runAction(confirmDeletion)}
      />
    </ListGroup>
  );
}
