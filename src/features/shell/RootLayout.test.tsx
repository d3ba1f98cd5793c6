import { renderOnboardedApp } from '../../../test/renderApp';
import { LIGHT_PALETTE } from '../../constants/colors';

test('hides the splash screen once the data has loaded', async () => {
  const { services } = await renderOnboardedApp();

  expect(services.systemUi.isSplashVisible).toBe(false);
});

test('sets the root background from the theme', async () => {
  const { services } = await renderOnboardedApp();

  expect(services.systemUi.rootBackground).toBe(LIGHT_PALETTE.background);
});
