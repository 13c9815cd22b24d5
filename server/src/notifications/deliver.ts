import type { Job, JobResult } from 'pg-boss';
import type { Context } from '../platform/context';
import type { Channel } from './channels';
import { logSends } from './log';
import type { Message } from './queues';
import { readRecipients } from './recipients';

/** `refused` is final, and `outage` is tried again. */
export type Outcome = 'sent' | 'refused' | 'outage';

export interface Sender {
  /** Answers with each job's outcome, by its id. */
  send(batch: Job<Message>[]): Promise<Map<string, Outcome>>;
}

export async function deliver(
  context: Context,
  channel: Channel,
  sender: Sender,
  batch: Job<Message>[],
): Promise<JobResult[]> {
  // A member may have signed out, been removed or turned the switch off while a message waited.
  const recipients = await readRecipients(
    context,
    batch.map(({ data }) => data),
  );
  const wanted = batch.filter(({ data }) =>
    recipients(data, channel).some(({ memberId, to }) => memberId === data.memberId && to === data.to),
  );
  const outcomes = wanted.length > 0 ? await sender.send(wanted) : new Map<string, Outcome>();
  await logSends(
    context,
    wanted.map(({ id, data: { memberId, data } }) => ({
      id,
      memberId,
      type: data.type,
      channel,
      status: outcomes.get(id) === 'sent' ? 'sent' : 'failed',
    })),
  );
  return batch.map(({ id }) => ({ id, status: outcomes.get(id) === 'outage' ? 'failed' : 'completed' }));
}
