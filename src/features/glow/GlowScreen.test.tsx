import { screen } from '@testing-library/react-native';

import { adjustControl, getSpokenValue } from '../../../test/adjustControl';
import { createPlanStore } from '../../../test/createPlanStore';
import { createOnboardedStore, logNights, TONIGHT } from '../../../test/createTestStore';
import { pressControl, renderApp, renderOnboardedApp } from '../../../test/renderApp';

const CHART_NAME = /next two weeks/;

async function renderAfterNights(dropCounts: number[], checkLevel?: number) {
  const store = await createOnboardedStore();
  await logNights(store, dropCounts);
  if (checkLevel !== undefined) {
    const date = store.state.getState().nightDate;
    await store.actions.saveLevelCheck({ date, level: checkLevel, isExternal: false });
  }
  return renderApp(store.services, '/glow');
}

function readProjectedLevel() {
  return Number(/With your drops (\d\.\d)/.exec(getSpokenValue(CHART_NAME))?.[1]);
}

describe('gauge', () => {
  test('speaks the level, its depth and the target', async () => {
    await renderOnboardedApp({ initialLevel: 2, targetDepth: 3 }, '/glow');

    expect(
      screen.getByLabelText('Your colour is 2.0. Depth 2 · Honey. Your target is 3, Amber.'),
    ).toBeOnTheScreen();
  });

  test('shows the pending level', async () => {
    await renderAfterNights([8]);

    expect(screen.getByText('+1.0 still developing')).toBeOnTheScreen();
  });

  test('stops at 4.5', async () => {
    await renderAfterNights([12, 12, 12]);

    expect(screen.getByLabelText(/^Your colour is 4\.5\+/)).toBeOnTheScreen();
  });
});

describe('projection', () => {
  test('is readable day by day with a screen reader', async () => {
    await renderOnboardedApp({ initialLevel: 3, targetDepth: 3 }, '/glow');
    adjustControl(CHART_NAME, 'decrement');

    expect(getSpokenValue(CHART_NAME)).toBe(
      'Wednesday 23 June. With your drops 3.1. If you stop 0.8.',
    );
  });

  test('ends on day 14', async () => {
    await renderOnboardedApp({}, '/glow');
    adjustControl(CHART_NAME, 'increment');

    expect(getSpokenValue(CHART_NAME)).toMatch(/^Thursday 24 June/);
  });

  test('follows an active plan', async () => {
    const { services } = await createPlanStore(14, 4);
    await renderApp(services, '/glow');

    expect(getSpokenValue(CHART_NAME)).toMatch(/With your plan (3\.[89]|4\.[0-2])/);
  });
});

describe('habit bars', () => {
  test('show swim as the largest fade and lower the projection after four swims', async () => {
    const store = await createOnboardedStore({ initialLevel: 3, targetDepth: 3 });
    await store.actions.addHabit({ date: TONIGHT, type: 'gym' });
    await renderApp(store.services, '/glow');
    const previousLevel = readProjectedLevel();

    await pressControl('Habits');
    for (let swimCount = 0; swimCount < 4; swimCount++) await pressControl(/^Add swim/);
    await pressControl('Back');

    const bars = screen.getAllByLabelText(/extra colour lost each week$/);
    expect(bars[0]).toHaveAccessibleName(/^Swim, 10%/);
    expect(bars[1]).toHaveAccessibleName(/^Gym, 1\.5%/);
    expect(readProjectedLevel()).toBeLessThan(previousLevel);
  });

  test('are replaced by a prompt when there are no habits', async () => {
    await renderOnboardedApp({}, '/glow');

    expect(screen.getByText(/^Nothing in the last two weeks/)).toBeOnTheScreen();
  });
});

test.each([
  [undefined, /lets your counts learn/],
  [2, /much as we expected/],
  [3, /about 50% more colour/],
  [1, /about 40% less colour/],
])('describes the response factor after 8 drops and a check of %s', async (level, expectedText) => {
  await renderAfterNights([8, 0], level);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [/^History/, '/history'],
  [/^Apple Health/, '/health'],
])('links %s to %s', async (name, expectedPath) => {
  await renderOnboardedApp({}, '/glow');
  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

test('changes the target depth', async () => {
  await renderOnboardedApp({}, '/glow');
  await pressControl('Target depth, 2 · Honey');
  await pressControl(/Bronze/, 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText(/Your target is 4, Bronze/)).toBeOnTheScreen();
});
