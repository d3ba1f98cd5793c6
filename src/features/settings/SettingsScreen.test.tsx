import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { TEST_EMAIL } from '../../../test/fakes/FakeAuthService';
import {
  advanceTimers,
  pickDateTime,
  pressControl,
  renderApp,
  renderOnboardedApp,
  resumeApp,
} from '../../../test/renderApp';
import { createSignedInStore } from '../../../test/state/account';
import { ApiError } from '../../services/api/ApiError';
import {
  selectHabitEvents,
  selectIsOnboarded,
  selectSyncStatus,
  selectTanState,
} from '../../state';

function renderSettings() {
  return renderOnboardedApp({}, '/settings');
}

async function setSwitch(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTimers(500);
}

test.each([
  ['Target depth, 2 · Honey', '/target-depth'],
  ['Default bottle size, 600 drops', '/default-capacity'],
  [/^Apple Health/, '/health'],
  [/^Sign in/, '/sign-in'],
  [/^Import a backup/, '/import-backup'],
  [/^Privacy/, '/privacy'],
])('the row %s opens %s', async (name, expectedPathname) => {
  await renderSettings();
  await pressControl(name);

  expect(screen).toHavePathname(expectedPathname);
});

test('applies the chosen appearance', async () => {
  const { services } = await renderSettings();
  await pressControl('Dark', 'radio');

  expect(services.systemUi.appearance).toBe('dark');
});

test('names a switch with the prop that the native view reads', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Nightly reminder')).toHaveProp(
    'accessibilityLabel',
    'Nightly reminder',
  );
});

describe('response factor', () => {
  test('has no reset row before a check is fitted', async () => {
    await renderSettings();

    expect(screen.queryByText(/^Reset/)).toBeNull();
  });

  test('returns to 1 after a reset', async () => {
    const store = await createOnboardedStore();
    await logNights(store, [8, 1]);
    await store.actions.saveLevelCheck({ date: '2027-06-12', level: 3, isExternal: false });
    const app = await renderApp(store.services, '/settings');
    await pressControl('Reset what Tawny has learned, From 1 mirror check');

    expect(app.select(selectTanState).responseFactor).toBe(1);
  });
});

describe('reminder', () => {
  test('is scheduled at the chosen time', async () => {
    const { services } = await renderSettings();
    await setSwitch('Nightly reminder', true);
    await pressControl('Reminder time, 21:00');
    await pickDateTime(new Date('2027-06-10T00:30'));
    await advanceTimers(500);

    expect(services.reminders.scheduled?.time).toBe('00:30');
  });

  test('is cancelled by its switch', async () => {
    const { services } = await renderSettings();
    await setSwitch('Nightly reminder', true);
    await setSwitch('Nightly reminder', false);

    expect(services.reminders.calls.slice(-2)).toEqual(['schedule', 'cancel']);
  });

  test('shows a note for as long as the permission is refused', async () => {
    const app = await renderSettings();
    app.services.reminders.isPermissionGranted = false;
    await setSwitch('Nightly reminder', true);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    app.services.reminders.isPermissionGranted = true;
    await resumeApp(app);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('opens the system settings from the note', async () => {
    const { services } = await renderSettings();
    services.reminders.isPermissionGranted = false;
    await setSwitch('Nightly reminder', true);
    await pressControl('Allow notifications');

    expect(services.links.appSettingsOpenCount).toBe(1);
  });
});

describe('sync', () => {
  test('is turned off by its switch', async () => {
    await renderSettings();
    await setSwitch('Sync with iCloud', false);

    expect(screen.getByText('New nights stay on this phone')).toBeOnTheScreen();
  });

  test('is called backup when the cloud store is one', async () => {
    const { services } = await createOnboardedStore();
    services.cloud.kind = 'backup';
    await renderApp(services, '/settings');

    expect(screen.getByLabelText('Back up with Android')).toBeOnTheScreen();
    expect(screen.queryByText(/iCloud|sync/i)).toBeNull();
  });

  test.each([
    [{ isAvailable: false }, /iCloud didn’t answer/],
    [{ quotaByteCount: 0 }, /space in iCloud is full/],
  ])('explains a cloud with %j', async (cloudFields, expectedMessage) => {
    const { services } = await createOnboardedStore();
    Object.assign(services.cloud, cloudFields);
    await resumeApp(await renderApp(services, '/settings'));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('resumes after a change of cloud account', async () => {
    const app = await renderSettings();
    app.services.dialog.answer = false;
    await act(() => app.actions.handleCloudChange('accountChange'));
    await pressControl('Sync with this account');

    expect(app.select(selectSyncStatus)).toBe('on');
  });
});

test('Disconnect removes the imported workouts', async () => {
  const { actions, services } = await createOnboardedStore();
  const start = services.clock.getNow();
  services.health.workouts = [{ id: 'swim', type: 'swim', start, end: start }];
  await actions.connectHealth();
  const app = await renderApp(services, '/settings');
  expect(app.select(selectHabitEvents)).toHaveLength(1);

  await pressControl(/^Disconnect/);
  expect(app.select(selectHabitEvents)).toEqual([]);
});

test('explains how to add a widget', async () => {
  await renderSettings();
  await pressControl(/^Add a widget/);

  expect(screen.getByText(/^Home screen$/i)).toBeOnTheScreen();
});

describe('account', () => {
  async function renderSignedIn() {
    const { services } = await createSignedInStore();
    return renderApp(services, '/settings');
  }

  test('offers Sign in after signing out', async () => {
    await renderSignedIn();
    await pressControl(`Sign out, ${TEST_EMAIL}`);

    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  test.each([true, false])('is deleted only on confirmation: %s', async (answer) => {
    const { services } = await renderSignedIn();
    services.dialog.answer = answer;
    await pressControl('Delete account');

    expect(services.auth.isAccountDeleted).toBe(answer);
  });

  test('stays signed in when the deletion fails', async () => {
    const { services } = await renderSignedIn();
    services.auth.error = new ApiError('internal_error', 'The server failed.');
    await pressControl('Delete account');

    expect(screen.getByText('The server failed.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
  });

  test.each(['Delete account', 'Delete all data'])(
    '"%s" says that it does not cancel deliveries',
    async (name) => {
      const { services } = await renderSignedIn();
      await pressControl(name);

      expect(services.dialog.requests[0]?.message).toContain('doesn’t cancel your deliveries');
    },
  );
});

describe('data', () => {
  test.each([
    [/^Export a backup/, 'tawny-backup-2027-06-10.json'],
    [/^Export nights as CSV/, 'tawny-nights-2027-06-10.csv'],
  ])('the row %s shares %s', async (rowName, name) => {
    const { services } = await renderSettings();
    await pressControl(rowName);

    expect(services.files.sharedFiles).toMatchObject([{ name }]);
  });

  test('returns to onboarding after a delete-all', async () => {
    await renderSettings();
    await pressControl('Delete all data');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('is kept when the delete-all is declined', async () => {
    const app = await renderSettings();
    app.services.dialog.answer = false;
    await pressControl('Delete all data');

    expect(app.select(selectIsOnboarded)).toBe(true);
  });
});
