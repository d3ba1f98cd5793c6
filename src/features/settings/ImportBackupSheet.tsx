import { router } from 'expo-router';
import { useState, useTransition, type ReactElement } from 'react';

import { BackupPreviewCard } from './BackupPreviewCard';
import { Button, EmptyState, goBack, Notice, Sheet, TextButton } from '../../components/ui';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import {
  selectIsOnboarded,
  useActions,
  useAppState,
  UserError,
  type PickedBackup,
} from '../../state';

export function ImportBackupSheet(): ReactElement {
  const actions = useActions();
  const runAction = useActionRunner();
  // Held in state, because the import itself completes onboarding.
  const [wasOnboarded] = useState(useAppState(selectIsOnboarded));
  const [selection, setSelection] = useState<PickedBackup | UserError | null>(null);
  const [isPicking, startPicking] = useTransition();
  const [isImporting, startImporting] = useTransition();
  const title = wasOnboarded ? 'Import a backup' : 'Restore a backup';

  async function pickBackup(): Promise<void> {
    try {
      const backup = await actions.pickBackup();
      if (backup) setSelection(backup);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      setSelection(error);
    }
  }

  function handlePick(): void {
    startPicking(() => runAction(pickBackup));
  }

  async function importBackup(backup: PickedBackup): Promise<Confirmation> {
    await actions.importBackup(backup);
    if (wasOnboarded) goBack();
    else router.dismissTo('/');
    return { message: 'Backup imported' };
  }

  if (selection === null || selection instanceof UserError) {
    const label = selection ? 'Choose another file' : 'Choose a file';
    return (
      <Sheet
        title={title}
        footer={<Button label={label} isLoading={isPicking} onPress={handlePick} />}
      >
        {selection ? (
          <Notice
            icon="alert-circle-outline"
            tone="error"
            title="Couldn’t import"
            message={selection.message}
          />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title="Find your backup"
            message="Its name starts with “tawny-backup”. You’ll see what it holds before anything changes."
          />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={
        wasOnboarded
          ? 'This is merged with your log and settings. If a night is in both, the later change is kept.'
          : undefined
      }
      footer={
        <>
          <Button
            label="Import this backup"
            isDisabled={isPicking}
            isLoading={isImporting}
            onPress={() => startImporting(() => runAction(() => importBackup(selection)))}
          />
          <TextButton label="Choose another file" isDisabled={isImporting} onPress={handlePick} />
        </>
      }
    >
      <BackupPreviewCard backup={selection} />
    </Sheet>
  );
}
