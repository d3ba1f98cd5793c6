import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pressControl, renderApp } from '../../../test/renderApp';

beforeEach(() => renderApp(createTestServices(), '/privacy'));

test('opens from a link before onboarding', () => {
  expect(screen.getByRole('heading', { name: 'Your workouts' })).toBeOnTheScreen();
});

test('goes back to onboarding when there is no profile', async () => {
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
