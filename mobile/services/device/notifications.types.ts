import type { PushData } from '@ticket-inventory/core';

export type NoticePermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

export interface DeviceNotifications {
  /** False in a browser, and in a build that has no Expo project. */
  canReceivePush: boolean;
  permission: () => Promise<NoticePermission>;
  /** Shows the system's question, or its settings once it will not ask again. */
  ask: () => Promise<void>;
  pushToken: () => Promise<string | null>;
  /** Reports each tapped notification, including the one that started the app. */
  onOpened: (listener: (data: Partial<PushData>) => void) => () => void;
  /** Removes everything shown or scheduled. */
  clear: () => Promise<void>;
}
