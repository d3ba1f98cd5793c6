import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { create } from 'zustand';

import { Button, CardHeader, Text, TextButton } from '../../src/components/ui';
import type { ConfirmationRequest, DialogService } from '../../src/services/dialog';
import { ModalCard } from '../ModalCard';

interface OpenDialog extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export const browserDialog: DialogService = {
  requestConfirmation: (request) =>
    new Promise((resolve) => useDialogStore.setState({ dialog: { ...request, resolve } })),
};

function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

export function DialogHost(): ReactElement | null {
  const { dialog } = useDialogStore();
  if (!dialog) return null;
  return (
    <ModalCard label={dialog.title}>
      <CardHeader title={dialog.title} />
      <ScrollView>
        <Text tone="secondaryText">{dialog.message}</Text>
      </ScrollView>
      <Button
        label={dialog.confirmLabel}
        variant={dialog.isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeDialog(true)}
      />
      <TextButton label={dialog.cancelLabel} onPress={() => closeDialog(false)} />
    </ModalCard>
  );
}
