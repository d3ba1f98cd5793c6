import { screen } from '@testing-library/react-native';

import { createOnboardedStore, TONIGHT } from '../../../test/createTestStore';
import { advanceTimers, pressControl, renderApp } from '../../../test/renderApp';

async function createCorruptServices() {
  const { services, actions } = await createOnboardedStore();
  await actions.logNight(TONIGHT, 8);
  const { entries, writtenKeys } = services.storage;
  const logKey = writtenKeys.at(-1)!;
  entries.set(logKey, entries.get(logKey)!.slice(0, -5));
  return services;
}

test('keeps truncated data untouched and syncs nothing', async () => {
  const services = await createCorruptServices();
  const storedEntries = new Map(services.storage.entries);
  await renderApp(services);
  await advanceTimers(1_000);

  expect(screen.getByText('Your tan log won’t open')).toBeOnTheScreen();
  expect(services.storage.entries).toEqual(storedEntries);
  expect(services.cloud.entries.size).toBe(0);
});

test('opens Tonight when a failed read succeeds on retry', async () => {
  const { services } = await createOnboardedStore();
  services.storage.shouldFailReads = true;
  await renderApp(services);
  services.storage.shouldFailReads = false;
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Log 8 drops' })).toBeOnTheScreen();
});

test('shares a copy of the unreadable data', async () => {
  const { services } = await renderApp(await createCorruptServices());
  await pressControl('Save a copy');

  expect(services.files.sharedFiles).toMatchObject([{ name: 'tawny-stored-data.json' }]);
});

test('starts onboarding after a confirmed Start again', async () => {
  await renderApp(await createCorruptServices());
  await pressControl('Start again');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
