import {
  selectAppearance,
  selectIsOnboarded,
  selectProfile,
  selectSyncStatus,
  UserError,
} from '..';
import {
  createOnboardedStore,
  createTestStore,
  DEFAULT_ONBOARDING,
  TONIGHT,
} from '../../../test/createTestStore';
import { getRemainingDrops } from '../../../test/state/records';

describe('completeOnboarding', () => {
  it('stores the profile, the first bottle and the sync switch', async () => {
    const { services } = await createOnboardedStore({
      targetDepth: 3,
      initialLevel: 1,
      capacityDrops: 450,
      isSyncEnabled: false,
    });

    const restarted = await createTestStore(services);

    expect(restarted.select(selectProfile)).toMatchObject({
      targetDepth: 3,
      initialLevel: 1,
      capacityDefault: 450,
      startDate: TONIGHT,
    });
    expect(getRemainingDrops(restarted)).toBe(450);
    expect(restarted.select(selectSyncStatus)).toBe('off');
  });

  it.each([{ capacityDrops: 0 }, { initialLevel: -1 }])('refuses %j', async (fields) => {
    const store = await createTestStore();

    await expect(
      store.actions.completeOnboarding({ ...DEFAULT_ONBOARDING, ...fields }),
    ).rejects.toThrow(UserError);
    expect(store.select(selectIsOnboarded)).toBe(false);
  });
});

describe('settings', () => {
  it('keeps changes that are made at the same time', async () => {
    const { actions, services } = await createOnboardedStore();

    await Promise.all([
      actions.setTargetDepth(4),
      actions.setReminderTime('21:30'),
      actions.setAppearance('dark'),
    ]);
    const restarted = await createTestStore(services);

    expect(restarted.select(selectProfile)).toMatchObject({
      targetDepth: 4,
      reminderTime: '21:30',
    });
    expect(restarted.select(selectAppearance)).toBe('dark');
  });

  it('does not apply a new default capacity to the open bottle', async () => {
    const store = await createOnboardedStore();

    await store.actions.setDefaultCapacity(1000);

    expect(store.select(selectProfile).capacityDefault).toBe(1000);
    expect(getRemainingDrops(store)).toBe(600);
  });

  it.each(['24:00', '9:00', ''])('refuses the reminder time "%s"', async (time) => {
    const { actions } = await createOnboardedStore();

    await expect(actions.setReminderTime(time)).rejects.toThrow(UserError);
  });
});
