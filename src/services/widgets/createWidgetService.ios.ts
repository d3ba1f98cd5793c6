import { ExtensionStorage } from '@bacons/apple-targets';
import * as v from 'valibot';

import { APP_GROUP, SNAPSHOT_KEY, TAP_KEY_PREFIX } from './identifiers';
import { StoredTapSchema } from './storedTap';
import type { WidgetService } from './types';
import { addDays, listDates, type LocalDate, WIDGET_NIGHT_COUNT } from '../../engine';
import { storageModule } from '../storageModule';

/** `ExtensionStorage` cannot list keys, so the app records the nights that can have a tap. */
const TAP_INDEX_KEY = 'tapIndex';

export function createWidgetService(): WidgetService {
  const storage = new ExtensionStorage(APP_GROUP);

  function readJson<T>(key: string, schema: v.GenericSchema<unknown, T>): T | null {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), storage.get(key));
    return result.success ? result.output : null;
  }

  function readTapIndex(): LocalDate[] {
    return readJson(TAP_INDEX_KEY, v.array(v.string())) ?? [];
  }

  return {
    // The extension runs no JavaScript.
    registerHandler: () => {},

    async publishSnapshot(snapshot) {
      storageModule.excludeAppGroupFromBackup(APP_GROUP);
      const unmergedDates = readTapIndex().filter((date) => storage.get(TAP_KEY_PREFIX + date));
      // The night before is included for a tap that the extension is writing at this moment.
      const coveredDates = listDates(addDays(snapshot.firstNightDate, -1), WIDGET_NIGHT_COUNT + 1);
      storage.set(TAP_INDEX_KEY, JSON.stringify([...new Set([...unmergedDates, ...coveredDates])]));
      storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },

    listTaps: async () =>
      readTapIndex().flatMap((nightDate) => {
        const tap = readJson(TAP_KEY_PREFIX + nightDate, StoredTapSchema);
        return tap ? [{ ...tap, nightDate }] : [];
      }),

    async removeTap(nightDate) {
      storage.remove(TAP_KEY_PREFIX + nightDate);
      ExtensionStorage.reloadWidget();
    },

    async clearStorage() {
      // Without a snapshot the extension writes no further taps.
      storage.remove(SNAPSHOT_KEY);
      for (const nightDate of readTapIndex()) storage.remove(TAP_KEY_PREFIX + nightDate);
      storage.remove(TAP_INDEX_KEY);
      ExtensionStorage.reloadWidget();
    },
  };
}
