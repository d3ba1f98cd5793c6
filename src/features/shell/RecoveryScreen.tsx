import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenTitle } from '../../components/ui';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState, type UnreadableCause } from '../../state';

const EXPLANATIONS: Record<UnreadableCause, string> = {
  corrupt:
    'Part of what is saved on this phone is damaged. Save a copy, then start again to restore from your cloud or a backup.',
  readFailure: 'Your phone’s storage didn’t answer. Try again, or restart your phone.',
  newerVersion: 'It was saved by a newer version of Tawny. Update the app to open it.',
};

export function RecoveryScreen(): ReactElement {
  const { dialog } = useServices();
  const actions = useActions();
  const runAction = useActionRunner();
  const cause = useAppState((state) => state.unreadableCause) ?? 'readFailure';

  async function confirmStartAgain(): Promise<void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Start again?',
      message:
        'The log that won’t open is set aside on this phone. If you have a copy in your cloud, Tawny restores it.',
      confirmLabel: 'Start again',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (isConfirmed) await actions.startNewGeneration();
  }

  return (
    <Screen header={<ScreenTitle overline="Tawny" title="Your tan log won’t open" />}>
      <EmptyState
        icon="shield-checkmark-outline"
        title="Nothing has been deleted"
        message={EXPLANATIONS[cause]}
      >
        <Button label="Try again" onPress={() => runAction(actions.reloadData)} />
        <Button
          label="Save a copy"
          variant="secondary"
          onPress={() => runAction(actions.shareRawData)}
        />
        <Button
          label="Start again"
          variant="destructive"
          onPress={() => runAction(confirmStartAgain)}
        />
      </EmptyState>
    </Screen>
  );
}
