import { screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  const store = await createOnboardedStore();
  await logNights(store, [6]);
  await renderApp(store.services);
  await pressControl('Thursday 10 June, 6 drops');
});

test('corrects the drops of a logged night', async () => {
  await pressControl('One drop more');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Thursday 10 June, 7 drops' })).toBeOnTheScreen();
});

test('deletes a logged night', async () => {
  await pressControl('Delete this night');

  expect(screen.getByRole('button', { name: 'Thursday 10 June, not logged' })).toBeOnTheScreen();
});

test('restores a deleted night on Undo', async () => {
  await pressControl('Delete this night');
  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Thursday 10 June, 6 drops' })).toBeOnTheScreen();
});
