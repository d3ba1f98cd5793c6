import { selectNightLogs, selectReminderStatus, selectTonight, UserError } from '..';
import { TONIGHT } from '../../../test/createTestStore';
import { launchOnboardedApp, type RunningApp } from '../../../test/runningApp';
import { runEffects } from '../../../test/state/effects';
import { listDates } from '../../engine';

let app: RunningApp;

async function enableReminder(time = '21:00') {
  await app.actions.enableReminder(time);
  await runEffects();
}

function listScheduledNights() {
  return app.services.reminders.scheduled?.nightDates ?? [];
}

async function tapLogAction(nightDate: string, now: string) {
  app.services.clock.setNow(now);
  app.services.reminders.emitLogAction(nightDate);
  await app.resume();
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchOnboardedApp();
  await app.resume('2027-06-10T19:00');
});

afterEach(() => app.close());

describe('scheduling', () => {
  it('is off at first', () => {
    expect(app.select(selectReminderStatus)).toBe('off');
    expect(listScheduledNights()).toEqual([]);
  });

  it('covers 60 nights, so reminders continue while the app stays closed', async () => {
    await enableReminder();
    expect(app.services.reminders.scheduled).toEqual({
      time: '21:00',
      nightDates: listDates(TONIGHT, 60),
    });
  });

  it('extends the nights on a later foreground', async () => {
    await enableReminder();
    await app.resume('2027-07-20T12:00');
    expect(listScheduledNights()).toEqual(listDates('2027-07-20', 60));
  });

  it('lists each night once when the clocks go forward', async () => {
    await app.resume('2027-03-27T12:00');
    await enableReminder();
    expect(listScheduledNights().slice(0, 3)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  });

  it.each([
    ['18:00', '2027-06-11'],
    ['00:30', TONIGHT],
  ])('changed at 19:00 to %s starts on %s', async (time, expectedNight) => {
    await enableReminder();
    await enableReminder(time);
    expect(app.services.reminders.scheduled?.time).toBe(time);
    expect(listScheduledNights()[0]).toBe(expectedNight);
  });

  it('keeps tonight after a back-fill', async () => {
    await enableReminder();
    await app.actions.backfillNight({ nightDate: '2027-06-09', drops: 4, habitTypes: [] });
    await runEffects();
    expect(listScheduledNights()).toContain(TONIGHT);
  });

  it('drops only tonight once it is logged', async () => {
    await enableReminder();
    await app.actions.logNight(TONIGHT, 8);
    await runEffects();
    expect(listScheduledNights()).toEqual(listDates('2027-06-11', 59));
  });

  it('restores tonight after Undo', async () => {
    const undo = await app.actions.logNight(TONIGHT, 8);
    await enableReminder();
    await undo?.();
    await runEffects();
    expect(listScheduledNights()).toContain(TONIGHT);
  });

  it.each(['disableReminder', 'deleteAllData'] as const)('stops after %s', async (action) => {
    await enableReminder();
    await app.actions[action]();
    await runEffects();
    expect(listScheduledNights()).toEqual([]);
  });

  it('refuses an invalid time', async () => {
    await expect(enableReminder('25:00')).rejects.toThrow(UserError);
  });
});

describe('a refused permission', () => {
  beforeEach(async () => {
    app.services.reminders.isPermissionGranted = false;
    await enableReminder();
  });

  it('is reported, and nothing is scheduled', () => {
    expect(app.select(selectReminderStatus)).toBe('refused');
    expect(listScheduledNights()).toEqual([]);
  });

  it('ends when the user returns from allowing notifications', async () => {
    app.services.reminders.isPermissionGranted = true;
    await app.resume();
    expect(app.select(selectReminderStatus)).toBe('on');
    expect(listScheduledNights()).toContain(TONIGHT);
  });

  it.each([
    { isGranted: true, expectedOpenCount: 0 },
    { isGranted: false, expectedOpenCount: 1 },
  ])(
    'opens the settings $expectedOpenCount times if a new request gives $isGranted',
    async ({ isGranted, expectedOpenCount }) => {
      app.services.reminders.isPermissionGranted = isGranted;
      await app.actions.allowReminders();
      expect(app.services.links.appSettingsOpenCount).toBe(expectedOpenCount);
    },
  );
});

describe('the Log action', () => {
  it('writes the notification’s night and count the next morning', async () => {
    await app.actions.logNight(TONIGHT, 8);
    await tapLogAction('2027-06-11', '2027-06-12T07:00');
    expect(app.select(selectNightLogs)).toMatchObject([
      { nightDate: TONIGHT },
      { nightDate: '2027-06-11', drops: 1 },
    ]);
  });

  it('counts an earlier widget tap that is not merged yet', async () => {
    app.services.widgets.simulateTap(new Date('2027-06-10T22:00'));
    await tapLogAction('2027-06-11', '2027-06-11T21:00');
    expect(app.select(selectNightLogs)).toMatchObject([{ drops: 8 }, { drops: 1 }]);
  });

  it('writes the count that the plan gave, although the plan was since rebuilt', async () => {
    await app.actions.savePlan({ eventDate: '2027-06-15', targetDepth: 3 });
    await app.actions.logNight(TONIGHT, app.select(selectTonight).recommendation.drops);
    await app.resume('2027-06-11T20:00');
    const { drops } = app.select(selectTonight).recommendation;

    await app.resume('2027-06-12T07:00');
    await tapLogAction('2027-06-11', '2027-06-12T07:05');

    expect(app.select(selectNightLogs)[1]).toMatchObject({ nightDate: '2027-06-11', drops });
  });

  it('ignores a plan made after the night', async () => {
    await app.resume('2027-06-11T07:00');
    await app.actions.savePlan({ eventDate: '2027-06-18', targetDepth: 3 });

    await tapLogAction(TONIGHT, '2027-06-11T07:05');

    expect(app.select(selectNightLogs)).toMatchObject([{ nightDate: TONIGHT, drops: 8 }]);
  });

  it('never replaces a log', async () => {
    await app.actions.logNight(TONIGHT, 3);
    await tapLogAction(TONIGHT, '2027-06-10T22:00');
    expect(app.select(selectNightLogs)).toMatchObject([{ drops: 3 }]);
  });

  it('ignores a night that is too old to back-fill', async () => {
    await tapLogAction(TONIGHT, '2027-06-18T07:00');
    expect(app.select(selectNightLogs)).toEqual([]);
  });
});
