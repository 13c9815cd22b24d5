import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';

type Listener = (response: NotificationResponse) => void;

/** What the system keeps of the app's notifications. */
export const centre = {
  granted: false,
  badge: 0,
  scheduled: new Map<string | undefined, NotificationRequestInput>(),
  lastTapped: null as NotificationResponse | null,
  listeners: new Set<Listener>(),
};

/** A tap on a notification, whether or not the app is running. */
export function tapNotification(data: object | undefined): void {
  const response = { notification: { request: { content: { data } } } } as NotificationResponse;
  centre.lastTapped = response;
  centre.listeners.forEach((listener) => listener(response));
}

/** As much of expo-notifications as the app uses. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: centre.granted, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => (centre.granted = true)),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[this-phone]' })),
  getLastNotificationResponse: jest.fn(() => centre.lastTapped),
  clearLastNotificationResponse: jest.fn(() => (centre.lastTapped = null)),
  addNotificationResponseReceivedListener: jest.fn((listener: Listener) => {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...centre.scheduled.values()]),
  scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) =>
    centre.scheduled.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: jest.fn(async (identifier: string) => centre.scheduled.delete(identifier)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => centre.scheduled.clear()),
  dismissAllNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(async (count: number) => (centre.badge = count)),
};
