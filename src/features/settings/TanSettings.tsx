import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/ui';
import { formatCount, formatDepth } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectProfile, selectTanState, useActions, useAppState } from '../../state';

export function TanSettings(): ReactElement {
  const { dialog } = useServices();
  const { resetResponseFactor } = useActions();
  const runAction = useActionRunner();
  const { targetDepth, capacityDefault } = useAppState(selectProfile);
  const { fittedCheckCount } = useAppState(selectTanState);

  async function confirmReset(): Promise<Confirmation | void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Reset what Tawny has learned?',
      message:
        'Tawny forgets how the drops take on you, and learns again from tomorrow. Your past mirror checks stay in your history.',
      confirmLabel: 'Reset',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetResponseFactor();
    return { message: 'Reset. Tawny will learn from your next checks.' };
  }

  return (
    <ListGroup title="Your tan">
      <ListRow
        icon="color-palette-outline"
        title="Target depth"
        subtitle={formatDepth(targetDepth)}
        onPress={() => router.navigate('/target-depth')}
      />
      <ListRow
        icon="water-outline"
        title="Default bottle size"
        subtitle={formatCount(capacityDefault, 'drop')}
        onPress={() => router.navigate('/default-capacity')}
      />
      {fittedCheckCount > 0 && (
        <ListRow
          icon="refresh-outline"
          title="Reset what Tawny has learned"
          subtitle={`From ${formatCount(fittedCheckCount, 'mirror check')}`}
          onPress={() => runAction(confirmReset)}
        />
      )}
    </ListGroup>
  );
}
