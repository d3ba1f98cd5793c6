import { createAppStore, selectNightLogs } from '..';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { createOnboardedStore, createTestStore, TONIGHT } from '../../../test/createTestStore';

let services: TestServices;

/** A headless process creates the store, but neither loads nor starts it. */
function startHeadlessProcess() {
  createAppStore(services);
  const { handler } = services.widgets;
  if (!handler) throw new Error('createAppStore registered no widget handler.');
  return handler;
}

async function readStoredLogs() {
  return (await createTestStore(services)).select(selectNightLogs);
}

beforeEach(async () => {
  const store = await createOnboardedStore();
  await store.actions.enableReminder('22:00');
  services = store.services;
});

it('has saved tonight’s count once after a double tap', async () => {
  const handler = startHeadlessProcess();
  await Promise.all([handler.logNight(TONIGHT), handler.logNight(TONIGHT)]);
  expect(await readStoredLogs()).toMatchObject([
    { nightDate: TONIGHT, drops: 8, source: 'widget' },
  ]);
});

it('cancels tonight’s reminder', async () => {
  await startHeadlessProcess().logNight(TONIGHT);
  expect(services.reminders.scheduled?.nightDates[0]).toBe('2027-06-11');
});

it('updates the backup', async () => {
  await startHeadlessProcess().logNight(TONIGHT);
  expect(await services.cloud.readEntries()).not.toEqual({});
});

it('ignores a button from a night that is over', async () => {
  const handler = startHeadlessProcess();
  services.clock.setNow('2027-06-11T06:10');
  await handler.logNight(TONIGHT);
  expect(await readStoredLogs()).toEqual([]);
});

it('does not show the night as logged when the write fails', async () => {
  const handler = startHeadlessProcess();
  services.storage.shouldFailWrites = true;
  await handler.logNight(TONIGHT);
  expect((await handler.getSnapshot())?.loggedDropsByDate).toEqual({});
});

it('has no snapshot before onboarding', async () => {
  services = createTestServices();
  expect(await startHeadlessProcess().getSnapshot()).toBeNull();
});

it('has no snapshot when the stored data is unreadable', async () => {
  services.storage.shouldFailReads = true;
  expect(await startHeadlessProcess().getSnapshot()).toBeNull();
});
