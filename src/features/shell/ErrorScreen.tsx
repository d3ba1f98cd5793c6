import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenTitle } from '../../components/ui';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useActions } from '../../state';

/** Replaces the app when a screen throws while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { exportBackup } = useActions();
  const runAction = useActionRunner();
  return (
    <Screen header={<ScreenTitle overline="Tawny" title="Something went wrong" />}>
      <EmptyState
        icon="refresh-outline"
        title="Your tan log is safe"
        message="That screen couldn’t be shown. If it keeps happening, export a backup and update the app."
      >
        <Button label="Try again" onPress={retry} />
        <Button
          label="Export a backup"
          variant="secondary"
          onPress={() => runAction(exportBackup)}
        />
      </EmptyState>
    </Screen>
  );
}
