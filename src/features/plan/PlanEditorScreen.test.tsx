import { screen } from '@testing-library/react-native';

import { getSpokenValue } from '../../../test/adjustControl';
import { createPlanStore, followCounts } from '../../../test/createPlanStore';
import { pickDateTime, pressControl, renderApp, renderOnboardedApp } from '../../../test/renderApp';
import { toDate, type LocalDate } from '../../engine';

async function chooseDate(date: LocalDate) {
  await pressControl(/^Date/);
  await pickDateTime(toDate(date));
}

async function changeDepthToBronze() {
  const { services } = await createPlanStore(10, 3);
  await renderApp(services);
  await pressControl(/^Plan for/);
  await pressControl('Edit');
  await pressControl(/Bronze/, 'radio');
  await pressControl('Save changes');
}

describe('a new plan', () => {
  test('for 10 days ahead ends two nights before the event, within 0.25 of the target', async () => {
    await renderOnboardedApp();
    await pressControl(/^Plan to a date/);
    await chooseDate('2027-06-20');
    await pressControl(/Amber/, 'radio');
    await pressControl('Create plan');

    const nightsWithDrops = screen.getAllByLabelText(/: \d+ drops?\./);
    expect(nightsWithDrops.at(-1)).toHaveAccessibleName(/^Friday 18 June: .* Last drops$/);
    const [dateText, levelText] = getSpokenValue(/planned colour/).split(', colour ');
    expect(dateText).toBe('Sunday 20 June');
    expect(Math.abs(Number(levelText) - 3)).toBeLessThanOrEqual(0.25);
  });

  test('opens on Plan, from which Back goes to Tonight', async () => {
    await renderOnboardedApp();
    await pressControl(/^Plan to a date/);
    await pressControl('Create plan');
    expect(screen).toHavePathname('/plan');

    await pressControl('Back');
    expect(screen).toHavePathname('/');
  });

  test('can be 3 to 60 days ahead', async () => {
    await renderOnboardedApp({}, '/plan-editor');
    await pressControl(/^Date/);

    expect(screen.getByTestId('dateTimePicker').props).toMatchObject({
      minimumDate: toDate('2027-06-13'),
      maximumDate: toDate('2027-08-09'),
    });
  });

  test('is reported as unreachable before it is saved', async () => {
    await renderOnboardedApp({ initialLevel: 3, targetDepth: 1 }, '/plan-editor');
    await chooseDate('2027-06-13');

    expect(screen.getByText('Target not reachable; peak will be 2.2')).toBeOnTheScreen();
  });

  test('stays in the editor when the write fails', async () => {
    const { services } = await renderOnboardedApp({}, '/plan-editor');
    services.storage.shouldFailWrites = true;
    await pressControl('Create plan');

    expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/plan-editor');
  });
});

describe('a change', () => {
  test('is shown on Plan', async () => {
    await changeDepthToBronze();

    expect(screen.getByText('In 10 days · Depth 4')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await changeDepthToBronze();
    await pressControl('Undo');

    expect(screen.getByText('In 10 days · Depth 3')).toBeOnTheScreen();
  });

  test('leaves one Plan screen in the stack', async () => {
    await changeDepthToBronze();
    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('needs a later date when the event is under 3 days away', async () => {
    const store = await createPlanStore(3, 2);
    await followCounts(store, 1);
    await renderApp(store.services, '/plan-editor');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();

    await chooseDate('2027-06-14');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  });
});
