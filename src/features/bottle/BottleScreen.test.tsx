import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, pressTab, renderApp, renderOnboardedApp } from '../../../test/renderApp';
import { selectNightLogs } from '../../state';

async function renderBottle(dropCounts: (number | null)[] = [], capacityDrops = 600) {
  const store = await createOnboardedStore({ capacityDrops });
  await logNights(store, dropCounts);
  return renderApp(store.services, '/bottle');
}

function openBottleTab() {
  return pressTab('Bottle');
}

describe('remaining drops', () => {
  test('fall by the count logged on Tonight, which the strip marks', async () => {
    await renderOnboardedApp();
    await pressControl('Log 8 drops');
    expect(screen.getByRole('button', { name: 'Tonight, 8 drops' })).toBeOnTheScreen();
    await openBottleTab();

    expect(screen.getByText('592')).toBeOnTheScreen();
    expect(screen.getByText('of 600 drops · 99%')).toBeOnTheScreen();
  });

  test('stop at 0 when a log exceeds them, and the log is kept whole', async () => {
    const app = await renderBottle([5], 3);

    expect(app.select(selectNightLogs)).toMatchObject([{ drops: 5 }]);
    expect(screen.getByText('0')).toBeOnTheScreen();
    expect(screen.getByText('Bottle empty')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New bottle' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Adjust remaining' })).toBeEnabled();
  });
});

describe('days to empty', () => {
  test('is 86 after 14 nights of 6 drops from 600', async () => {
    await renderBottle(Array(14).fill(6));

    expect(screen.getByText('516')).toBeOnTheScreen();
    expect(screen.getByText('86 days left')).toBeOnTheScreen();
    expect(screen.getByText('Runs out around 18 September')).toBeOnTheScreen();
  });

  test('counts unlogged nights as 0 drops', async () => {
    await renderBottle(Array(7).fill([4, null]).flat());

    expect(screen.getByText('286 days left')).toBeOnTheScreen();
  });

  test('has no estimate after 14 nights of 0 drops', async () => {
    await renderBottle(Array(14).fill(0));

    expect(screen.getByText('No run-out date')).toBeOnTheScreen();
    expect(screen.queryByText(/Infinity|NaN/)).toBeNull();
  });

  test('needs three logged nights', async () => {
    await renderBottle([6, 6]);

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  test('gives a warning at 14 days', async () => {
    await renderBottle([2, 2, 2], 34);

    expect(screen.getByText('Running low')).toBeOnTheScreen();
  });
});

describe('New bottle', () => {
  test('stays full after an earlier log tonight and a later back-fill', async () => {
    const app = await renderOnboardedApp();
    await pressControl('Log 8 drops');
    await openBottleTab();
    await pressControl('New bottle');
    await pressControl('Start this bottle');
    await pressTab('Tonight');
    await pressControl('Back-fill');
    await pressControl('Save Wednesday night');
    await openBottleTab();

    expect(app.select(selectNightLogs)).toHaveLength(2);
    expect(screen.getByText('of 600 drops · 100%')).toBeOnTheScreen();
  });

  test('takes a preset size', async () => {
    await renderBottle();
    await pressControl('New bottle');
    await pressControl('50 ml, 1000 drops', 'radio');
    await pressControl('Start this bottle');

    expect(screen.getByText('of 1000 drops · 100%')).toBeOnTheScreen();
  });

  test('returns to the old bottle on Undo', async () => {
    await renderBottle([6]);
    await pressControl('New bottle');
    await pressControl('Start this bottle');
    await pressControl('Undo');

    expect(screen.getByText('594')).toBeOnTheScreen();
  });

  test('starts from the default size', async () => {
    const { services } = await renderOnboardedApp({}, '/default-capacity');
    fireEvent.changeText(screen.getByLabelText('Bottle size'), '450');
    await pressControl('Save');
    await renderApp(services, '/new-bottle');

    expect(screen.getByLabelText('Bottle size')).toHaveDisplayValue('450');
  });
});

describe('Adjust remaining', () => {
  async function adjustRemaining(text: string) {
    await pressControl('Adjust remaining');
    fireEvent.changeText(screen.getByLabelText('Drops left'), text);
    await pressControl('Save');
  }

  test('sets the remaining drops', async () => {
    await renderBottle([6]);
    await adjustRemaining('150');

    expect(screen.getByText('of 600 drops · 25%')).toBeOnTheScreen();
  });

  test('refuses more than the bottle holds', async () => {
    await renderBottle();
    await adjustRemaining('601');

    expect(screen.getByText(/^Enter a number from 0 to 600/)).toBeOnTheScreen();
  });

  test('keeps the typed number when the save fails', async () => {
    const { services } = await renderBottle();
    services.storage.shouldFailWrites = true;
    await adjustRemaining('150');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Drops left')).toHaveDisplayValue('150');
  });
});
