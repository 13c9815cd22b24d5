import type { Feature } from '../platform/feature';
import { forgetFinishedJobs, openQueues } from './queues';

export { channelsOf } from './channels';
export { dropNotices, type Notice, queueNotice } from './queues';

export const notificationsFeature: Feature = {
  chores: [forgetFinishedJobs],
  async start({ jobs }) {
    await openQueues(jobs);
    return async () => undefined;
  },
};
