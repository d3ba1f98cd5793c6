import type { ReactElement } from 'react';

import { CAPACITY_FIELD } from './capacityField';
import { DropCountSheet } from './DropCountSheet';
import { selectProfile, useActions, useAppState } from '../../state';

export function NewBottleSheet(): ReactElement {
  const { capacityDefault } = useAppState(selectProfile);
  const { startNewBottle } = useActions();
  return (
    <DropCountSheet
      title="New bottle"
      subtitle="The count starts again from full. Nights you’ve logged stay with the old bottle."
      field={CAPACITY_FIELD}
      initialDrops={capacityDefault}
      submitLabel="Start this bottle"
      onSubmit={async (drops) => ({
        message: 'New bottle started',
        undo: await startNewBottle(drops),
      })}
    />
  );
}
