import { createStore } from '@/utils/store';
import { api } from './api';
import { deviceNotifications } from './device/notifications';
import type { NoticePermission } from './device/notifications.types';

export const noticePermission = createStore<NoticePermission>('unsupported');
export const pushRegistrationFailed = createStore(false);

/** Reads the permission and, where it is granted, tells the server how to reach this phone. */
export async function syncPush(): Promise<void> {
  noticePermission.set(await deviceNotifications.permission());
  if (noticePermission.get() !== 'granted' || !deviceNotifications.canReceivePush) return;
  try {
    const token = await deviceNotifications.pushToken();
    if (token) await api.call('savePushToken', { body: { token } });
    pushRegistrationFailed.set(false);
  } catch {
    pushRegistrationFailed.set(true);
  }
}

export async function allowNotifications(): Promise<void> {
  await deviceNotifications.ask();
  await syncPush();
}
