import type { DeviceNotifications } from './notifications.types';

export const deviceNotifications: DeviceNotifications = {
  canReceivePush: false,
  permission: () => Promise.resolve('unsupported'),
  ask: () => Promise.resolve(),
  pushToken: () => Promise.resolve(null),
  onOpened: () => () => {},
  clear: () => Promise.resolve(),
};
