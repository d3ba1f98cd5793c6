import { screen } from '@testing-library/react-native';

import { advanceDays, createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp } from '../../../test/renderApp';
import { selectTonight } from '../../state';

/** A plan for Wednesday 16 June, made six days before, of which `nightCount` nights are logged. */
async function createFollowedPlan(nightCount: number) {
  const store = await createOnboardedStore();
  await store.actions.savePlan({ eventDate: '2027-06-16', targetDepth: 3 });
  for (let index = 0; index < nightCount; index++) {
    await logNights(store, [store.select(selectTonight).recommendation.drops]);
  }
  return store;
}

test.each([
  [2, 'Exfoliate today · Amber in 4 days'],
  [3, 'Shave today · Amber in 3 days'],
  [5, 'Amber tomorrow'],
  [6, 'Today’s the day'],
  [8, 'Finished. You’re back to your everyday counts.'],
])('after %i nights the plan row reads "%s"', async (nightCount, expectedText) => {
  await renderApp((await createFollowedPlan(nightCount)).services);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a finished plan leaves Tonight three days after its event', async () => {
  await renderApp((await createFollowedPlan(9)).services);

  expect(screen.getByText('Plan to a date')).toBeOnTheScreen();
});

test('Back-fill starts from the planned count of a missed night', async () => {
  const store = await createFollowedPlan(0);
  const plannedDrops = store.select(selectTonight).recommendation.drops;
  advanceDays(store, 1);
  await renderApp(store.services);
  await pressControl('Back-fill last night');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: plannedDrops });
});
