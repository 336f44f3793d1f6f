import { emitNativeEvent, flushPromises, loadAdapter } from './loadAdapter';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT_TYPE = { dismissed: 0, press: 1 };
const INEXACT_ALARM_TYPE = 1;

const NOTIFICATION = {
  id: 'message-1',
  title: 'Rohan & Sons',
  body: '<b>Ok</b>',
  data: { referralId: 'referral-1', payoutId: null },
};

function loadNotifications(platform) {
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    cancelAllNotifications: jest.fn(),
    cancelNotification: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getTriggerNotificationIds: async () => ['follow-up-1'],
    requestPermission: jest.fn(),
  };
  const notifications = loadAdapter('notifications', platform, {
    NotifeeApiModule: nativeModule,
  });
  return { notifications, nativeModule };
}

async function showNotification(platform) {
  const { notifications, nativeModule } = loadNotifications(platform);
  await notifications.showNotification(NOTIFICATION);
  const [notification] = nativeModule.displayNotification.mock.lastCall;
  return { notifications, nativeModule, notification };
}

function emitPress(eventName, notification) {
  emitNativeEvent(eventName, {
    type: EVENT_TYPE.press,
    detail: { notification },
  });
}

async function subscribeToPresses(notifications) {
  const pressedData = [];
  const unsubscribe = notifications.onPress(data => pressedData.push(data));
  await flushPromises();
  return { pressedData, unsubscribe };
}

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])(
  'requestPermission maps status %i to %s',
  async (authorizationStatus, expected) => {
    const { notifications, nativeModule } = loadNotifications('ios');
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test('showNotification on Android posts to the channel that it creates', async () => {
  const { nativeModule, notification } = await showNotification('android');

  const [channel] = nativeModule.createChannel.mock.lastCall;
  expect(notification.android.channelId).toBe(channel.id);
});

test.each([
  ['android', { title: 'Rohan &amp; Sons', body: '&lt;b>Ok&lt;/b>' }],
  ['ios', { title: 'Rohan & Sons', body: '<b>Ok</b>' }],
])(
  'showNotification on %s keeps markup literal',
  async (platform, expected) => {
    const { notification } = await showNotification(platform);

    expect(notification).toMatchObject(expected);
  },
);

test('scheduleNotification sets an inexact alarm for the date', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  const date = new Date(Date.now() + 3_600_000);

  await notifications.scheduleNotification({ ...NOTIFICATION, date });

  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject(
    {
      timestamp: date.getTime(),
      alarmManager: { type: INEXACT_ALARM_TYPE },
    },
  );
});

test('scheduleNotification rejects a past date', async () => {
  const { notifications } = loadNotifications('ios');

  await expect(
    notifications.scheduleNotification({ ...NOTIFICATION, date: new Date(0) }),
  ).rejects.toThrow('must be in the future');
});

test('getScheduledNotificationIds returns the trigger ids', async () => {
  const { notifications } = loadNotifications('ios');

  expect(await notifications.getScheduledNotificationIds()).toEqual([
    'follow-up-1',
  ]);
});

test('cancelNotification cancels only the given id', async () => {
  const { notifications, nativeModule } = loadNotifications('ios');

  await notifications.cancelNotification('follow-up-1');

  expect(nativeModule.cancelNotification.mock.calls).toEqual([['follow-up-1']]);
});

test('cancelAllNotifications cancels every notification', async () => {
  const { notifications, nativeModule } = loadNotifications('ios');

  await notifications.cancelAllNotifications();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

describe('onPress', () => {
  test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'reports the data of a press in %s',
    async eventName => {
      const { notifications, notification } = await showNotification('ios');
      const { pressedData } = await subscribeToPresses(notifications);

      emitPress(eventName, notification);

      expect(pressedData).toEqual([NOTIFICATION.data]);
    },
  );

  test('ignores a dismissal', async () => {
    const { notifications, notification } = await showNotification('ios');
    const { pressedData } = await subscribeToPresses(notifications);

    emitNativeEvent(FOREGROUND_EVENT, {
      type: EVENT_TYPE.dismissed,
      detail: { notification },
    });

    expect(pressedData).toEqual([]);
  });

  test('reports nothing after unsubscribe', async () => {
    const { notifications, notification } = await showNotification('ios');
    const { pressedData, unsubscribe } =
      await subscribeToPresses(notifications);

    unsubscribe();
    emitPress(FOREGROUND_EVENT, notification);

    expect(pressedData).toEqual([]);
  });

  test.each(['android', 'ios'])(
    'reports once a cold start on %s that is both an event and the initial notification',
    async platform => {
      const { notifications, nativeModule, notification } =
        await showNotification(platform);
      nativeModule.getInitialNotification.mockResolvedValue({ notification });
      emitPress(FOREGROUND_EVENT, notification);

      const { pressedData } = await subscribeToPresses(notifications);

      expect(pressedData).toEqual([NOTIFICATION.data]);
    },
  );

  test('reports the initial notification on Android to the first subscriber only', async () => {
    const { notifications, nativeModule, notification } =
      await showNotification('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    const firstSubscriber = await subscribeToPresses(notifications);
    const secondSubscriber = await subscribeToPresses(notifications);

    expect(firstSubscriber.pressedData).toEqual([NOTIFICATION.data]);
    expect(secondSubscriber.pressedData).toEqual([]);
  });
});
