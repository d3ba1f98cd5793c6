import { cleanupAsync, screen } from '@testing-library/react-native';

import { TONIGHT } from '../../../test/createTestStore';
import {
  advanceTimers,
  pressControl,
  renderApp,
  renderOnboardedApp,
} from '../../../test/renderApp';
import { createAppStore, selectNightLogs } from '../../state';

/** Runs the app until it has published the widget's snapshot, then closes it. */
async function createClosedAppServices() {
  const { services } = await renderOnboardedApp();
  await advanceTimers(500);
  await cleanupAsync();
  return services;
}

test('shows a widget tap made while the app was closed as logged, with source widget', async () => {
  const services = await createClosedAppServices();
  services.widgets.simulateTap(services.clock.getNow());
  const app = await renderApp(services);

  expect(await screen.findByText('Logged for Thursday night')).toBeOnTheScreen();
  expect(app.select(selectNightLogs)).toMatchObject([
    { nightDate: TONIGHT, drops: 8, source: 'widget' },
  ]);
});

test('names the widget as the source of a tap that ran without a screen', async () => {
  const services = await createClosedAppServices();
  // Android starts a new process, which creates a store and renders nothing.
  createAppStore(services);
  await services.widgets.handler?.logNight(TONIGHT);
  await renderApp(services);
  await pressControl('Tonight, 8 drops');

  expect(screen.getByText('Logged from the widget')).toBeOnTheScreen();
});
