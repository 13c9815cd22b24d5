import { PUSH_CHANNEL } from '@ticket-inventory/core';
import * as Notifications from 'expo-notifications';
import type { Reminder } from './plan';

let lastChange = Promise.resolve();

/** Makes the phone's scheduled notifications exactly these. Calls take turns, so the latest one wins. */
export function setReminders(reminders: readonly Reminder[]): Promise<void> {
  const apply = (): Promise<void> => reschedule(reminders);
  lastChange = lastChange.then(apply, apply);
  return lastChange;
}

export async function setIconBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

async function reschedule(reminders: readonly Reminder[]): Promise<void> {
  const scheduled = new Set((await Notifications.getAllScheduledNotificationsAsync()).map((each) => each.identifier));
  for (const { identifier, inSeconds, title, body, data } of reminders) {
    if (scheduled.delete(identifier)) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: { ...data }, sound: true },
      // A delay, unlike a date, is right even when the phone's clock is wrong.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: inSeconds,
        channelId: PUSH_CHANNEL,
      },
    });
  }
  for (const identifier of scheduled) await Notifications.cancelScheduledNotificationAsync(identifier);
}
