import { screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp, renderOnboardedApp } from '../../../test/renderApp';
import { exportText } from '../../../test/state/backup';
import { selectNightLogs } from '../../state';

async function createBackupText() {
  const store = await createOnboardedStore();
  await logNights(store, [8, 1, 2]);
  return exportText(store);
}

async function chooseFile(text: string) {
  const app = await renderOnboardedApp({}, '/settings');
  app.services.files.setPickedText(text);
  await pressControl(/^Import a backup/);
  await pressControl('Choose a file');
  return app;
}

test('previews a backup without changing the log', async () => {
  const app = await chooseFile(await createBackupText());

  expect(screen.getByText('10 June 2027 to 12 June 2027')).toBeOnTheScreen();
  expect(app.select(selectNightLogs)).toEqual([]);
});

test('imports the backup and returns to Settings', async () => {
  const app = await chooseFile(await createBackupText());
  await pressControl('Import this backup');

  expect(app.select(selectNightLogs)).toHaveLength(3);
  expect(screen).toHavePathname('/settings');
});

test('opens Tonight after a restore from onboarding', async () => {
  const { services } = await renderApp();
  services.files.setPickedText(await createBackupText());
  await pressControl('Restore from a backup');
  await pressControl('Choose a file');
  await pressControl('Import this backup');

  expect(screen.getByRole('button', { name: 'Tonight, 8 drops' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test.each<[string, (text: string) => string, RegExp]>([
  ['another kind of file', () => 'night,drops', /isn’t a Tawny backup/],
  ['a truncated file', (text) => text.slice(0, 100), /incomplete or damaged/],
  ['a newer version', (text) => text.replace('"version":1', '"version":99'), /newer version/],
  ['an invalid night', (text) => text.replace('"drops":2', '"drops":13'), /12 June 2027 has 13/],
])('names the cause when refusing %s', async (_, editText, expectedMessage) => {
  await chooseFile(editText(await createBackupText()));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import this backup' })).toBeNull();
});

test('keeps the preview when a second pick is cancelled', async () => {
  const { services } = await chooseFile(await createBackupText());
  services.files.pickedFile = null;
  await pressControl('Choose another file');

  expect(screen.getByRole('button', { name: 'Import this backup' })).toBeEnabled();
});

test('can be retried after a failed write', async () => {
  const app = await chooseFile(await createBackupText());
  app.services.storage.shouldFailWrites = true;
  await pressControl('Import this backup');
  app.services.storage.shouldFailWrites = false;
  await pressControl('Try again');

  expect(app.select(selectNightLogs)).toHaveLength(3);
});
