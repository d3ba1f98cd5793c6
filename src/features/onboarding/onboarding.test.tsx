import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { selectBottle, selectIsOnboarded, selectProfile, selectSyncStatus } from '../../state';

async function reachCapacityStep(depthName = /Honey/, levelName = /None/) {
  const app = await renderApp();
  await pressControl('Get started');
  await pressControl(depthName, 'radio');
  await pressControl('Continue');
  await pressControl(levelName, 'radio');
  await pressControl('Continue');
  return app;
}

async function finishOnboarding() {
  await pressControl('Continue');
  await pressControl(/sunscreen/, 'checkbox');
  await pressControl('Show tonight’s drops');
}

test.each([
  [/Honey/, 'Log 8 drops', 'Building: colour 0.0, target 2.0'],
  [/Amber/, 'Log 12 drops', 'Building: colour 0.0, target 3.0'],
  [/4 · Bronze/, 'Log 12 drops', 'Capped at 12: colour 0.0, target 4.0'],
])('shows the first count and its reason for target %s', async (depthName, label, reason) => {
  await reachCapacityStep(depthName);
  await finishOnboarding();

  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('stores the chosen current colour as the initial level', async () => {
  const app = await reachCapacityStep(/Amber/, /Medium/);
  await finishOnboarding();

  expect(app.select(selectProfile).initialLevel).toBe(2);
});

test('creates a bottle of the typed capacity', async () => {
  const app = await reachCapacityStep();
  fireEvent.changeText(screen.getByLabelText('Bottle size'), ' 1,200 ');
  await finishOnboarding();

  expect(app.select(selectBottle).remainingDrops).toBe(1200);
});

test.each([
  ['', 'Enter a number of drops.'],
  ['0', 'A bottle holds from 1 to 5,000 drops.'],
  ['5001', 'A bottle holds from 1 to 5,000 drops.'],
])('refuses the capacity "%s"', async (text, expectedMessage) => {
  await reachCapacityStep();
  fireEvent.changeText(screen.getByLabelText('Bottle size'), text);
  await pressControl('Continue');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the typed capacity after going back a step', async () => {
  await reachCapacityStep();
  fireEvent.changeText(screen.getByLabelText('Bottle size'), '450');
  await pressControl('Back');
  await pressControl('Continue');

  expect(screen.getByLabelText('Bottle size')).toHaveDisplayValue('450');
});

test('does not finish until the sun notice is acknowledged', async () => {
  const app = await reachCapacityStep();
  await pressControl('Continue');
  await pressControl('Show tonight’s drops');

  expect(app.select(selectIsOnboarded)).toBe(false);
});

test('turns sync off from its switch', async () => {
  const app = await reachCapacityStep();
  fireEvent(screen.getByLabelText('Sync with iCloud'), 'valueChange', false);
  await finishOnboarding();

  expect(app.select(selectSyncStatus)).toBe('off');
});
