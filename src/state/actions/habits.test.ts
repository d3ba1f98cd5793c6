import { selectHabitEvents, selectHabitsByDate, selectTanState } from '..';
import { writeRecords } from '../../../dev/writeRecords';
import { createTestServices } from '../../../test/createTestServices';
import {
  createOnboardedStore,
  createTestStore,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { createProfile, createRecords, HEALTH_EVENT } from '../../../test/state/records';

async function createStoreWithManualSwim() {
  const store = await createOnboardedStore();
  await store.actions.addHabit({ date: TONIGHT, type: 'swim' });
  return store;
}

async function createStoreWithHealthSwim() {
  const services = createTestServices();
  await writeRecords(services.storage, createRecords({ profile: createProfile() }), [HEALTH_EVENT]);
  return createTestStore(services);
}

describe.each([
  ['manual', createStoreWithManualSwim],
  ['health', createStoreWithHealthSwim],
])('a %s event', (source, createStore) => {
  let store: TestStore;
  let id: string;

  beforeEach(async () => {
    store = await createStore();
    id = store.select(selectHabitEvents)[0]!.id;
  });

  it('adds to the fade rate', () => {
    expect(store.select(selectTanState).fadeRate).toBeCloseTo(0.15);
  });

  it('can be moved to another month', async () => {
    await store.actions.editHabit(id, { date: '2027-05-31', type: 'gym' });

    const restarted = await createTestStore(store.services);

    expect(restarted.select(selectHabitEvents)).toMatchObject([
      { id, source, date: '2027-05-31', type: 'gym' },
    ]);
  });

  it('cannot be moved to a future date', async () => {
    await expect(store.actions.editHabit(id, { date: '2027-06-11', type: 'swim' })).rejects.toThrow(
      'still to come',
    );
  });

  it('can be deleted and restored', async () => {
    const undo = await store.actions.deleteHabit(id);
    expect(store.select(selectHabitEvents)).toEqual([]);

    await undo!();

    expect(store.select(selectHabitEvents)).toMatchObject([{ id, source }]);
  });

  it('cannot be edited once deleted', async () => {
    await store.actions.deleteHabit(id);

    await expect(store.actions.editHabit(id, { date: TONIGHT, type: 'gym' })).rejects.toThrow(
      'deleted',
    );
  });
});

it('keeps the workout of a deleted health event in its tombstone', async () => {
  const { actions, state } = await createStoreWithHealthSwim();

  await actions.deleteHabit(HEALTH_EVENT.id);

  expect(state.getState().healthEvents).toEqual([
    { ...HEALTH_EVENT, updatedAt: expect.any(Number), deletedAt: expect.any(Number) },
  ]);
});

it('groups events by date, latest first', async () => {
  const store = await createOnboardedStore();
  for (const date of ['2027-06-01', TONIGHT, '2027-05-20', TONIGHT]) {
    await store.actions.addHabit({ date, type: 'gym' });
  }

  const eventCounts = Array.from(store.select(selectHabitsByDate), ([date, { length }]) => [
    date,
    length,
  ]);

  expect(eventCounts).toEqual([
    [TONIGHT, 2],
    ['2027-06-01', 1],
    ['2027-05-20', 1],
  ]);
});
