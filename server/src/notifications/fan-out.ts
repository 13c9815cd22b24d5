import type { Job } from 'pg-boss';
import type { Context } from '../platform/context';
import { jobsIn } from '../platform/jobs';
import { type Message, type Notice, queueFollowUps, QUEUES } from './queues';
import { readRecipients } from './recipients';

// Even in four-byte characters, these keep a push under Expo's 4,096 bytes and a text to a few parts.
const MAX_TITLE = 120;
const MAX_BODY = 400;

/** Swaps notices for their messages in one transaction, so that a crash neither loses nor doubles any. */
export async function fanOut(context: Context, batch: Job<Notice>[]): Promise<void> {
  const notices = batch.map(({ data }) => data);
  const recipients = await readRecipients(context, notices);
  await context.transact(async (unit) => {
    for (const channel of ['push', 'sms'] as const) {
      const messages = notices.flatMap((notice) =>
        recipients(notice, channel).map((recipient): Message => ({
          ...notice,
          ...recipient,
          title: clip(notice.title, MAX_TITLE),
          body: clip(notice.body, MAX_BODY),
        })),
      );
      await queueFollowUps(unit, QUEUES[channel], messages);
    }
    await context.jobs.deleteJob(
      QUEUES.notices,
      batch.map(({ id }) => id),
      { db: jobsIn(unit) },
    );
  });
}

function clip(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 3).join('')}...` : text;
}
