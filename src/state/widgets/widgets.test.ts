import { selectLog, selectNightLogs, selectResolvedPlan } from '..';
import { createTestServices } from '../../../test/createTestServices';
import { TONIGHT } from '../../../test/createTestStore';
import { launchApp, launchOnboardedApp, type RunningApp } from '../../../test/runningApp';
import { runEffects } from '../../../test/state/effects';
import type { WidgetTap } from '../../services/widgets/types';

let app: RunningApp;

function getWidgetStatus(now = `${TONIGHT}T21:00`) {
  return app.services.widgets.getStatus(new Date(now));
}

function tapWidget(now: string, source?: WidgetTap['source']) {
  app.services.clock.setNow(now);
  app.services.widgets.simulateTap(new Date(now), source);
}

async function tapWhileClosed(...instants: string[]) {
  app.close();
  for (const instant of instants) tapWidget(instant);
  app = await launchApp(app.services);
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchOnboardedApp();
});

afterEach(() => app.close());

describe('the snapshot', () => {
  it('is absent before onboarding', async () => {
    app.close();
    app = await launchApp(createTestServices());
    expect(getWidgetStatus()).toEqual({ kind: 'unknown' });
  });

  it('follows a change of target', async () => {
    await app.actions.setTargetDepth(1);
    await runEffects();
    expect(getWidgetStatus()).toEqual({ kind: 'due', drops: 4 });
  });

  it.each([
    ['2027-06-11T05:59', { kind: 'logged', drops: 8 }],
    ['2027-06-11T06:00', { kind: 'due', drops: 1 }],
    ['2027-06-11T21:00', { kind: 'due', drops: 1 }],
    ['2027-06-20T21:00', { kind: 'due' }],
    ['2027-06-21T06:00', { kind: 'unknown' }],
  ])('after a log of 8 on 10 June gives, at %s, %j', async (now, expectedStatus) => {
    await app.actions.logNight(TONIGHT, 8);
    await runEffects();
    expect(getWidgetStatus(now)).toMatchObject(expectedStatus);
  });

  it('is removed, with the taps, by a delete-all', async () => {
    tapWidget('2027-06-10T21:05');
    await app.actions.deleteAllData();
    await runEffects();
    expect(app.services.widgets).toMatchObject({ snapshot: null, taps: [] });
  });
});

describe('a tap', () => {
  const THREE_EVENINGS = ['2027-06-10T22:00', '2027-06-11T22:00', '2027-06-12T22:00'];

  it('writes the night on which it happened, with that night’s count', async () => {
    await app.actions.logNight(TONIGHT, 8);
    await runEffects();
    await tapWhileClosed('2027-06-11T21:00');
    expect(app.select(selectNightLogs)).toMatchObject([
      { nightDate: TONIGHT, drops: 8, source: 'app' },
      { nightDate: '2027-06-11', drops: 1, source: 'widget' },
    ]);
  });

  it('is merged for each of three nights, and then removed', async () => {
    await tapWhileClosed(...THREE_EVENINGS);
    expect(app.select(selectNightLogs).map(({ source }) => source)).toEqual(
      Array(3).fill('widget'),
    );
    expect(app.services.widgets.taps).toEqual([]);
  });

  it('does not restore a deleted log, even if its removal was interrupted', async () => {
    jest.spyOn(app.services.widgets, 'removeTap').mockResolvedValue();
    await tapWhileClosed(...THREE_EVENINGS);
    await app.actions.deleteNight('2027-06-11');
    app.close();
    app = await launchApp(app.services);
    expect(app.select(selectNightLogs).map(({ nightDate }) => nightDate)).toEqual([
      TONIGHT,
      '2027-06-12',
    ]);
  });

  it('from the control is merged on foreground, dated at the tap', async () => {
    tapWidget('2027-06-10T22:00', 'control');
    await app.resume('2027-06-10T23:00');
    expect(app.select(selectNightLogs)).toMatchObject([
      { source: 'control', updatedAt: Date.parse('2027-06-10T22:00') },
    ]);
  });

  it('never replaces a log', async () => {
    tapWidget('2027-06-10T22:00');
    await app.actions.logNight(TONIGHT, 3);
    await app.resume();
    expect(app.select((state) => selectLog(state, TONIGHT))).toMatchObject({
      drops: 3,
      source: 'app',
    });
  });

  it('is kept until its log is saved', async () => {
    tapWidget('2027-06-10T22:00');
    app.services.storage.shouldFailWrites = true;
    await app.resume();
    app.services.storage.shouldFailWrites = false;
    await app.resume();
    expect(app.select(selectNightLogs)).toHaveLength(1);
  });

  it('still shows on the widget when publishing fails', async () => {
    tapWidget('2027-06-10T22:00');
    jest.spyOn(app.services.widgets, 'publishSnapshot').mockRejectedValue(new Error('Failed'));
    await expect(app.actions.updateWidgets()).rejects.toThrow('Failed');
    expect(getWidgetStatus()).toEqual({ kind: 'logged', drops: 8 });
  });

  it('is merged before the plan is checked, however slowly it is read', async () => {
    const { widgets } = app.services;
    await app.actions.savePlan({ eventDate: '2027-06-15', targetDepth: 4 });
    await runEffects();
    jest
      .spyOn(widgets, 'listTaps')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(() => resolve(widgets.taps), 500)),
      );

    await tapWhileClosed(...THREE_EVENINGS);
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.select(selectNightLogs)).toHaveLength(3);
    expect(app.select(selectResolvedPlan)?.hasRebuildNotice).toBe(false);
    expect(app.select((state) => state.device.planRebuild)).toBeNull();
  });
});
