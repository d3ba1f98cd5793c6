import { screen } from '@testing-library/react-native';

import { createOnboardedStore } from '../../../test/createTestStore';
import { pressControl, renderApp } from '../../../test/renderApp';

afterEach(() => jest.mocked(console.error).mockRestore());

test('recovers from a rendering error on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await createOnboardedStore();
  jest.spyOn(services.systemUi, 'hideSplash').mockImplementationOnce(() => {
    throw new Error('Simulated failure in an effect.');
  });
  await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Log 8 drops' })).toBeOnTheScreen();
});
