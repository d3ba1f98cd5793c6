import { markRestored, mergeRecords } from './merge';
import type { NightLog, SyncedRecords } from './schemas';
import { createLog, createProfile, createRecords } from '../../../test/state/records';

function createLogRecords(fields: Partial<NightLog> = {}) {
  return createRecords({ nightLogs: [createLog(fields)] });
}

function mergeInBothOrders(left: SyncedRecords, right: SyncedRecords) {
  const merged = mergeRecords(left, right);
  expect(mergeRecords(right, left)).toEqual(merged);
  return merged;
}

it.each([
  ['a later log with another id', { id: 'other', drops: 1, updatedAt: 1001 }],
  ['a later tombstone', { updatedAt: 1001, deletedAt: 1001 }],
])('prefers %s', (_, fields) => {
  const later = createLogRecords(fields);

  expect(mergeInBothOrders(createLogRecords(), later)).toEqual(later);
});

it('breaks a tie the same way in either order', () => {
  const merged = mergeInBothOrders(createLogRecords({ drops: 3 }), createLogRecords({ drops: 9 }));

  expect(merged.nightLogs).toHaveLength(1);
});

it('returns the local reference when nothing is gained', () => {
  const local = createLogRecords();

  expect(mergeRecords(local, createLogRecords(), createLogRecords({ updatedAt: 1 }))).toBe(local);
});

it.each([
  ['the later edit of one profile', { updatedAt: 2000 }, 4],
  ['the first of two onboardings', { id: 'other', createdAt: 2000, updatedAt: 2000 }, 2],
])('prefers %s', (_, fields, expectedDepth) => {
  const merged = mergeInBothOrders(
    createRecords({ profile: createProfile({ targetDepth: 2 }) }),
    createRecords({ profile: createProfile({ targetDepth: 4, ...fields }) }),
  );

  expect(merged.profile?.targetDepth).toBe(expectedDepth);
});

describe('with a resetAt', () => {
  const reset = createRecords({ resetAt: 5000 });

  it.each([
    [4999, 0],
    [5000, 1],
  ])('given a log updated at %d, keeps %d', (updatedAt, expectedCount) => {
    expect(mergeInBothOrders(reset, createLogRecords({ updatedAt })).nightLogs).toHaveLength(
      expectedCount,
    );
  });

  it('removes an earlier profile even if it was edited later', () => {
    const edited = createRecords({ profile: createProfile({ updatedAt: 6000 }) });

    expect(mergeInBothOrders(reset, edited).profile).toBeNull();
  });

  it('keeps the order of restored revisions', () => {
    const older = markRestored(createLogRecords({ drops: 9 }), 5000);
    const newer = markRestored(createLogRecords({ drops: 3, updatedAt: 2000 }), 5000);

    expect(mergeInBothOrders(older, newer)).toEqual(newer);
  });

  it('prefers an edit made after the reset to a restored revision', () => {
    const restored = markRestored(createLogRecords({ drops: 9 }), 5000);
    const edited = createLogRecords({ drops: 3, updatedAt: 5000 });

    expect(mergeInBothOrders(restored, edited).nightLogs).toEqual(edited.nightLogs);
  });
});
