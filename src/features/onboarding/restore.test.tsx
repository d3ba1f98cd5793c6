import { act, screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createPeerServices } from '../../../test/state/devices';

async function createOldPhoneStore() {
  const store = await createOnboardedStore();
  await logNights(store, [8, 1]);
  return store;
}

function findRestoredNight() {
  return screen.findByRole('button', { name: 'Thursday 10 June, 8 drops' });
}

test('a new phone restores the log from the cloud without onboarding', async () => {
  const oldPhone = await createOldPhoneStore();
  await oldPhone.actions.syncRecords();
  await renderApp(createPeerServices(oldPhone));

  expect(await findRestoredNight()).toBeOnTheScreen();
  expect(screen.queryByText('Get started')).toBeNull();
});

test('leaves onboarding when the cloud copy arrives during it', async () => {
  const oldPhone = await createOldPhoneStore();
  const { services } = await renderApp(createPeerServices(oldPhone));
  await pressControl('Get started');
  await oldPhone.actions.syncRecords();
  await act(async () => services.cloud.emitChange('remoteChange'));

  expect(await findRestoredNight()).toBeOnTheScreen();
});
