import { add } from 'date-fns/add';

import { getNightDate } from '../../src/engine';
import type { Services } from '../../src/services/types';
import type { AppActions } from '../../src/state';
import type { AdjustableClock } from '../AdjustableClock';
import { createSampleRecords } from '../sampleHistory';
import { writeRecords } from '../writeRecords';

/** A command that returns a string has it shown in a toast. */
export type DevCommand = (actions: AppActions) => unknown;

export interface DevSection {
  title: string;
  commands: Record<string, DevCommand>;
}

export function createHistorySection({ clock, dialog, storage }: Services): DevSection {
  async function loadHistory(actions: AppActions, nightCount: number | null): Promise<void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Replace all data?',
      message: 'This deletes the log on this device and its synced copy.',
      confirmLabel: 'Replace',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.deleteAllData();
    if (nightCount === null) return;
    await writeRecords(storage, createSampleRecords(nightCount, getNightDate(clock.getNow())));
    await actions.reloadData();
  }

  return {
    title: 'Sample history',
    commands: {
      'New user': (actions) => loadHistory(actions, null),
      'Three months': (actions) => loadHistory(actions, 92),
      'Ten years': (actions) => loadHistory(actions, 3653),
    },
  };
}

export function createClockSection(clock: AdjustableClock): DevSection {
  return {
    title: 'Clock',
    commands: {
      '+6 hours': () => clock.setNow(add(clock.getNow(), { hours: 6 })),
      '+1 day': () => clock.setNow(add(clock.getNow(), { days: 1 })),
      '+1 week': () => clock.setNow(add(clock.getNow(), { weeks: 1 })),
      'Real time': () => clock.setNow(new Date()),
    },
  };
}
