import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from './createReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  PermissionStatus: { DENIED: 'denied', GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const scheduler = createReminderScheduler();

function createPermission(granted: boolean): Notifications.NotificationPermissionsStatus {
  const { DENIED, GRANTED } = Notifications.PermissionStatus;
  return { granted, status: granted ? GRANTED : DENIED, canAskAgain: granted, expires: 'never' };
}

function createResponse(actionIdentifier: string): Notifications.NotificationResponse {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    data: {},
    sound: null,
    categoryIdentifier: 'reminder',
  };
  return {
    actionIdentifier,
    notification: { date: 1, request: { identifier: '2027-06-10', content, trigger: null } },
  };
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function listRequests() {
  return notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.requestPermissionsAsync.mockResolvedValue(createPermission(true));
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  it.each([true, false])('reports granted = %s', async (granted) => {
    notifications.requestPermissionsAsync.mockResolvedValue(createPermission(granted));
    notifications.getPermissionsAsync.mockResolvedValue(createPermission(granted));
    expect(await scheduler.requestPermission()).toBe(granted);
    expect(await scheduler.hasPermission()).toBe(granted);
  });

  it('creates the channel before the prompt, on Android only', async () => {
    let channelCount;
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
      return createPermission(true);
    });
    await scheduler.requestPermission();
    expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
  });
});

describe('schedule', () => {
  it('keeps 21:00 local, once a night, when the clocks go forward', async () => {
    await scheduler.schedule('21:00', ['2027-03-27', '2027-03-28']);
    expect(listRequests().map(({ trigger }) => trigger)).toEqual(
      Platform.select<object[]>({
        ios: [27, 28].map((day) => ({
          type: 'calendar',
          year: 2027,
          month: 3,
          day,
          hour: 21,
          minute: 0,
        })),
        android: ['2027-03-27T21:00Z', '2027-03-28T20:00Z'].map((instant) => ({
          type: 'date',
          date: new Date(instant),
          channelId: 'reminders',
        })),
      }),
    );
  });

  it('puts a time after midnight on the next calendar day', async () => {
    await scheduler.schedule('00:30', ['2027-12-31']);
    expect(listRequests()[0]?.trigger).toMatchObject(
      Platform.OS === 'ios'
        ? { year: 2028, month: 1, day: 1, hour: 0, minute: 30 }
        : { date: new Date('2028-01-01T00:30') },
    );
  });

  it('cancels only the pending reminders that are no longer listed', async () => {
    const { request } = createResponse('log').notification;
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      request,
      { ...request, identifier: '2027-06-11' },
    ]);
    await scheduler.schedule('21:00', ['2027-06-11']);
    expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['2027-06-10']]);
  });

  it('attaches a Log action that opens the app', async () => {
    await scheduler.schedule('21:00', ['2027-06-10']);
    expect(notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      listRequests()[0]?.content.categoryIdentifier,
      [{ identifier: 'log', buttonTitle: 'Log', options: { opensAppToForeground: true } }],
    );
  });

  it('rejects when the system refuses a request', async () => {
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(scheduler.schedule('21:00', ['2027-06-10'])).rejects.toThrow('Failed to schedule');
  });
});

describe('cancel', () => {
  it('removes pending and delivered reminders', async () => {
    await scheduler.cancel();
    expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('addLogActionListener', () => {
  const listener = jest.fn();

  it('reports the night of the tapped reminder', () => {
    scheduler.addLogActionListener(listener);
    emitResponse(createResponse('log'));
    expect(listener.mock.calls).toEqual([['2027-06-10']]);
  });

  it('reports the tap that launched the app once', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse('log'));
    scheduler.addLogActionListener(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    emitResponse(createResponse('log'));
    expect(listener).toHaveBeenCalledTimes(1);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tap on the body of the notification', () => {
    scheduler.addLogActionListener(listener);
    emitResponse(createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));
    expect(listener).not.toHaveBeenCalled();
  });
});
