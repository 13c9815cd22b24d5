import type { Feature } from '../platform/feature';
import { listNotifications } from './log';
import { savePushToken } from './push-tokens';
import { forgetFinishedJobs } from './queues';
import { startWorkers } from './workers';

export { channelsOf } from './channels';
export { dropNotices, queueNotice } from './queues';

export const notificationsFeature: Feature = {
  handlers: { savePushToken, listNotifications },
  chores: [forgetFinishedJobs],
  start: startWorkers,
};
