import { throwSaveError } from '../errors';
import { UnreadableDataError } from '../persistence/UnreadableDataError';
import { createDeviceId } from '../records/deviceState';
import { shareFile } from '../shareFile';
import type { ActionContext } from '../store/actionContext';

export interface LoadingActions {
  /** Reads the stored data unless `status` is `ready`. A failure sets `status` and resolves. */
  loadData(): Promise<void>;
  /** Reads the stored data in any `status`: the recovery screen's retry. */
  reloadData(): Promise<void>;
  /** Offers the stored values, unparsed, through the share sheet. */
  shareRawData(): Promise<void>;
  /** Sets unreadable data aside and starts as a new installation, which sync can then restore. */
  startNewGeneration(): Promise<void>;
  /** Sets `nightDate` from the clock. */
  refreshNightDate(): void;
}

export function createLoadingActions(context: ActionContext): LoadingActions {
  const { services, state, repository, enqueueTask, refreshNightDate } = context;

  async function readData(): Promise<void> {
    try {
      const deviceId = createDeviceId(services.clock.getNow(), services.idGenerator.createId());
      const { data, isFirstRun } = await repository.loadData(deviceId);
      // A Keychain item survives a reinstall. If it cannot be cleared, `signedIn` is still false.
      if (isFirstRun) await services.tokenStore.clearToken().catch(() => undefined);
      state.setState({ ...data, status: 'ready', unreadableCause: null });
    } catch (error) {
      const cause = error instanceof UnreadableDataError ? error.unreadableCause : 'readFailure';
      state.setState({ status: 'unreadable', unreadableCause: cause });
    }
  }

  return {
    refreshNightDate,

    loadData: () =>
      enqueueTask(async () => {
        refreshNightDate();
        if (state.getState().status !== 'ready') await readData();
      }),

    reloadData: () => enqueueTask(readData),

    shareRawData: () =>
      shareFile(services.files, async () => ({
        name: 'tawny-stored-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(await enqueueTask(() => repository.readRawEntries()), null, 2),
      })),

    startNewGeneration: () =>
      enqueueTask(async () => {
        if (state.getState().status !== 'unreadable') return;
        await repository.startGeneration().catch(throwSaveError);
        await readData();
      }),
  };
}
