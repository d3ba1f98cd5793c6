import { selectBottle, selectHabitsByDate, selectTanState, selectTonight } from '..';
import { createOnboardedStore, TONIGHT } from '../../../test/createTestStore';

it.each(Object.entries({ selectBottle, selectHabitsByDate, selectTanState, selectTonight }))(
  '%s keeps its reference through an unrelated change',
  async (_, selector) => {
    const { actions, state } = await createOnboardedStore();
    const expected = selector(state.getState());

    await actions.setAppearance('dark');

    expect(selector(state.getState())).toBe(expected);
  },
);

it('keeps the reference for a state after another state was selected', async () => {
  const { actions, state } = await createOnboardedStore();
  const earlierState = state.getState();
  const expected = selectTonight(earlierState);

  await actions.logNight(TONIGHT, 4);
  selectTonight(state.getState());

  expect(selectTonight(earlierState)).toBe(expected);
});
