import { screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp } from '../../../test/renderApp';
import { selectLevelChecks, selectTanState } from '../../state';

async function openSheet() {
  const store = await createOnboardedStore();
  await logNights(store, [8, 0]);
  const app = await renderApp(store.services, '/glow');
  await pressControl('Check against the mirror');
  return app;
}

async function saveLevel(swatchName: string) {
  await pressControl(swatchName, 'radio');
  await pressControl('Save');
}

test('sets the level in two taps', async () => {
  await openSheet();
  await saveLevel('2.5, Between Honey and Amber');

  expect(screen.getByLabelText(/^Your colour is 2\.5/)).toBeOnTheScreen();
});

test('accepts a level of 0', async () => {
  await openSheet();
  await saveLevel('0, None');

  expect(screen.getByLabelText(/^Your colour is 0\.0/)).toBeOnTheScreen();
});

test('cannot be saved before a swatch is chosen', async () => {
  await openSheet();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('tells the native view that Save is enabled once a swatch is chosen', async () => {
  await openSheet();
  await pressControl('4, Bronze', 'radio');

  expect(screen.getByRole('button', { name: 'Save' }).props.accessibilityState.disabled).toBe(
    false,
  );
});

test('restores the earlier state on Undo', async () => {
  const app = await openSheet();
  const previousState = app.select(selectTanState);
  await saveLevel('4, Bronze');
  await pressControl('Undo');

  expect(app.select(selectTanState)).toEqual(previousState);
});

test('replaces an earlier check of the same date', async () => {
  const app = await openSheet();
  await saveLevel('4, Bronze');
  await pressControl('Check against the mirror');
  await saveLevel('1, Hint');

  expect(app.select(selectLevelChecks)).toMatchObject([{ level: 1 }]);
});

test('keeps the response factor when another tan was used', async () => {
  const app = await openSheet();
  await pressControl('I used another tan or a remover', 'checkbox');
  await saveLevel('4, Bronze');

  expect(app.select(selectTanState)).toMatchObject({ level: 4, responseFactor: 1 });
});

test('keeps the choice when the write fails', async () => {
  const { services } = await openSheet();
  services.storage.shouldFailWrites = true;
  await saveLevel('3, Amber');

  expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '3, Amber' })).toBeChecked();
});
