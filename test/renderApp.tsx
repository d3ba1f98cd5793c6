import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform, View } from 'react-native';

import { createTestServices } from './createTestServices';
import { createOnboardedStore, type TestStore } from './createTestStore';
import { AppProviders } from '../src/features/shell/AppProviders';
import type { DateTimePickerProps } from '../src/services/dateTimePicker';
import { createAppStore, type OnboardingInput } from '../src/state';

type Role = Parameters<typeof screen.findByRole>[0];

function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="dateTimePicker" {...props} />;
}

/** Launches the real routes on fake services. Passing the same `services` again is a restart. */
export async function renderApp(
  services = createTestServices(),
  initialUrl = '/',
): Promise<TestStore> {
  await cleanupAsync();
  const appServices = { ...services, DateTimePicker: FakeDateTimePicker };
  const store = createAppStore(appServices);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={appServices} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTimers(0);
  return { ...store, services, select: (selector) => selector(store.state.getState()) };
}

export async function renderOnboardedApp(input: Partial<OnboardingInput> = {}, initialUrl = '/') {
  const { services } = await createOnboardedStore(input);
  return renderApp(services, initialUrl);
}

/** Advances Jest's fake timers, and renders what they and pending promises change. */
export async function advanceTimers(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(0);
}

export function pressTab(name: string) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Chooses `value` in the open date or time picker. */
export async function pickDateTime(value: Date) {
  fireEvent(screen.getByTestId('dateTimePicker'), 'change', value);
  await advanceTimers(0);
}

/** Returns the app to the foreground at `now`, and lets its effects run. */
export async function resumeApp(
  { services }: TestStore,
  now: Date | string = services.clock.getNow(),
) {
  services.clock.setNow(now);
  act(() => services.lifecycle.emitForeground());
  await advanceTimers(500);
}
