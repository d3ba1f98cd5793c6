import type { ReactElement } from 'react';

import { CAPACITY_FIELD } from './capacityField';
import { DropCountSheet } from './DropCountSheet';
import { selectProfile, useActions, useAppState } from '../../state';

export function DefaultCapacitySheet(): ReactElement {
  const { capacityDefault } = useAppState(selectProfile);
  const { setDefaultCapacity } = useActions();
  return (
    <DropCountSheet
      title="Default bottle size"
      subtitle="New bottles start at this size. The one you’re using stays as it is."
      field={CAPACITY_FIELD}
      initialDrops={capacityDefault}
      submitLabel="Save"
      onSubmit={setDefaultCapacity}
    />
  );
}
