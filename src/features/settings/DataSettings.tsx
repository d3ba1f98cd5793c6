import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/ui';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../state';

const DELETION_SCOPES = {
  sync: 'this phone, your iCloud and the devices that sync with it',
  backup: 'this phone and its Android backup',
};

export function DataSettings(): ReactElement {
  const { cloud, dialog } = useServices();
  const actions = useActions();
  const runAction = useActionRunner();

  async function confirmDeletion(): Promise<Confirmation | void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Delete all data?',
      message: `Your nights, habits, bottles and plans are erased from ${DELETION_SCOPES[cloud.kind]}. Only a backup you’ve exported can bring them back.\n\nThis doesn’t cancel your deliveries or delete your account.`,
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my data',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.deleteAllData();
    return { message: 'All data deleted' };
  }

  return (
    <>
      <ListGroup title="Your data">
        <ListRow
          icon="share-outline"
          title="Export a backup"
          subtitle="A file to keep, or take to a new phone"
          onPress={() => runAction(actions.exportBackup)}
        />
        <ListRow
          icon="document-text-outline"
          title="Export nights as CSV"
          subtitle="For a spreadsheet"
          onPress={() => runAction(actions.exportNightsCsv)}
        />
        <ListRow
          icon="download-outline"
          title="Import a backup"
          subtitle="Merges with what’s here"
          onPress={() => router.navigate('/import-backup')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy"
          subtitle="What’s stored, and where"
          onPress={() => router.navigate('/privacy')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title="Delete all data"
          isDestructive
          onPress={() => runAction(confirmDeletion)}
        />
      </ListGroup>
    </>
  );
}
