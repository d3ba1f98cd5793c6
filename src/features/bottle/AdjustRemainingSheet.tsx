import type { ReactElement } from 'react';

import { DropCountSheet, type DropCountField } from './DropCountSheet';
import { formatCount } from '../../format';
import type { Confirmation } from '../../hooks/useActionRunner';
import { parseRemainingDrops, selectBottle, useActions, useAppState } from '../../state';

const PRESET_SHARES = { '25%': 0.25, '50%': 0.5, '75%': 0.75, Full: 1 };

function createRemainingField(capacityDrops: number): DropCountField {
  return {
    label: 'Drops left',
    hint: `This bottle holds ${formatCount(capacityDrops, 'drop')} when full.`,
    presets: Object.entries(PRESET_SHARES).map(([label, share]) => ({
      label,
      drops: Math.round(share * capacityDrops),
    })),
    parseText: (text) => parseRemainingDrops(text, capacityDrops),
  };
}

export function AdjustRemainingSheet(): ReactElement {
  const { bottle, remainingDrops } = useAppState(selectBottle);
  const { adjustRemaining } = useActions();

  async function saveRemaining(drops: number): Promise<Confirmation | void> {
    const undo = await adjustRemaining(drops);
    if (undo) return { message: `Bottle set to ${formatCount(drops, 'drop')}`, undo };
  }

  return (
    <DropCountSheet
      title="Adjust remaining"
      subtitle="Hold your bottle up to the light. A good guess is plenty."
      field={createRemainingField(bottle.capacityDrops)}
      initialDrops={remainingDrops}
      submitLabel="Save"
      onSubmit={saveRemaining}
    />
  );
}
