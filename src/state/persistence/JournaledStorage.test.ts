import { JournaledStorage } from './JournaledStorage';
import { FakeStorage } from '../../../test/fakes/FakeStorage';

const BEFORE = { a: '1', b: '1', c: '1' };
const CHANGES = new Map(Object.entries({ a: '2', b: null, d: '2' }));
const AFTER = { a: '2', c: '1', d: '2' };
/** Two staged values and the journal commit the change. Six more writes complete it. */
const COMMIT_WRITE_COUNT = 3;
const WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

async function writeUntilFailure(writeCount: number) {
  const storage = new FakeStorage(BEFORE);
  const journaled = new JournaledStorage(storage, '');
  storage.remainingWriteCount = writeCount;
  const [{ status }] = await Promise.allSettled([journaled.writeEntries(CHANGES)]);
  return { storage, journaled, status };
}

describe.each(WRITE_COUNTS)('when storage fails after %d writes', (writeCount) => {
  const isCommitted = writeCount >= COMMIT_WRITE_COUNT;
  const expected = isCommitted ? AFTER : BEFORE;

  it('reads all of the change if it resolved, and otherwise none', async () => {
    const { storage, status } = await writeUntilFailure(writeCount);

    const entries = await new JournaledStorage(storage, '').readEntries();

    expect(status).toBe(isCommitted ? 'fulfilled' : 'rejected');
    expect(Object.fromEntries(entries)).toEqual(expected);
  });

  it.each([false, true])('cleans up before the next write, restarted: %s', async (isRestarted) => {
    const { storage, journaled } = await writeUntilFailure(writeCount);
    const writer = isRestarted ? new JournaledStorage(storage, '') : journaled;
    if (isRestarted) await writer.readEntries();
    storage.remainingWriteCount = Infinity;

    await writer.writeEntries(new Map([['a', '3']]));

    expect(Object.fromEntries(storage.entries)).toEqual({ ...expected, a: '3' });
  });
});

it('refuses a journal whose staged value is missing', async () => {
  const storage = new FakeStorage({ journal: '{"written":["a"],"removed":[]}' });

  await expect(new JournaledStorage(storage, '').readEntries()).rejects.toMatchObject({
    unreadableCause: 'corrupt',
  });
});
