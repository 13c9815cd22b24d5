import type { Job } from 'pg-boss';
import type { Context } from '../platform/context';
import type { Stop } from '../platform/feature';
import { deliver } from './deliver';
import { ExpoPush, PUSH_BATCH, RECEIPT_BATCH, type Receipt } from './expo-push';
import { fanOut } from './fan-out';
import { type Message, type Notice, openQueues, QUEUES } from './queues';
import { SmsSender } from './sms-sender';

const NOTICE_BATCH = 1000;
const SMS_BATCH = 20;
const POLLING = { pollingIntervalSeconds: 1, burstWhenBatchFull: true } as const;

export async function startWorkers(context: Context): Promise<Stop> {
  const { jobs, settings } = context;
  await openQueues(jobs);
  await jobs.work(QUEUES.notices, { ...POLLING, batchSize: NOTICE_BATCH }, (batch: Job<Notice>[]) =>
    fanOut(context, batch),
  );

  const push = settings.expoProjectId ? new ExpoPush(context) : undefined;
  if (push) {
    await jobs.work(QUEUES.push, { ...POLLING, batchSize: PUSH_BATCH, perJobResults: true }, (batch: Job<Message>[]) =>
      deliver(context, 'push', push, batch),
    );
    await jobs.work(
      QUEUES.receipts,
      { ...POLLING, batchSize: RECEIPT_BATCH, perJobResults: true },
      (batch: Job<Receipt>[]) => push.readReceipts(batch),
    );
  }
  const sms = settings.smppUrl ? new SmsSender(settings.smppUrl, context.log) : undefined;
  if (sms) {
    await jobs.work(QUEUES.sms, { ...POLLING, batchSize: SMS_BATCH, perJobResults: true }, (batch: Job<Message>[]) =>
      deliver(context, 'sms', sms, batch),
    );
  }

  return async () => {
    await Promise.all(Object.values(QUEUES).map((name) => jobs.offWork(name, { wait: true })));
    await Promise.all([push?.close(), sms?.close()]);
  };
}
