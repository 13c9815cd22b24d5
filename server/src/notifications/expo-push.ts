import { setTimeout } from 'node:timers/promises';
import { PUSH_CHANNEL } from '@ticket-inventory/core';
import { hoursToSeconds, minutesToSeconds } from 'date-fns';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Job, JobResult } from 'pg-boss';
import { Agent, type Dispatcher } from 'undici';
import { z } from 'zod';
import type { Context } from '../platform/context';
import type { Outcome, Sender } from './deliver';
import { logUndelivered } from './log';
import { retireTokens } from './push-tokens';
import { type Message, queueFollowUps, QUEUES } from './queues';

export const PUSH_BATCH = Expo.pushNotificationChunkSizeLimit;
export const RECEIPT_BATCH = Expo.pushNotificationReceiptChunkSizeLimit;
const MESSAGES_PER_SECOND = 600;
const TIMEOUT_MS = 10_000;

/** A message that Expo took, and whose fate it can tell later. */
export interface Receipt {
  accountId: string;
  messageId: string;
  ticketId: string;
  to: string;
}

type Answer = ExpoPushTicket | ExpoPushReceipt | undefined;

/** Expo refuses a whole request whose tokens belong to several projects, and lists them by project. */
const mixedProjects = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

export class ExpoPush implements Sender {
  private readonly agent = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  private readonly expo: Expo;

  constructor(private readonly context: Context) {
    const { expoAccessToken: accessToken, expoPushUrl } = context.settings;
    // The SDK has no option for its address.
    const redirect: Dispatcher.DispatcherComposeInterceptor = (dispatch) => (request, handler) =>
      dispatch({ ...request, origin: expoPushUrl ? new URL(expoPushUrl).origin : request.origin }, handler);
    this.expo = new Expo({ accessToken, httpAgent: this.agent.compose(redirect) });
  }

  async send(batch: Job<Message>[]): Promise<Map<string, Outcome>> {
    const paced = setTimeout((batch.length / MESSAGES_PER_SECOND) * 1000);
    const tickets = await this.requestTickets(batch);
    const receipts = batch.flatMap(({ id, data: { accountId, to } }): Receipt[] => {
      const ticket = tickets.get(id);
      return ticket?.status === 'ok' ? [{ accountId, messageId: id, ticketId: ticket.id, to }] : [];
    });
    const { db, transact } = this.context;
    await transact((unit) => queueFollowUps(unit, QUEUES.receipts, receipts, minutesToSeconds(15)));
    await retireTokens(
      db,
      batch.filter(({ id }) => isGone(tickets.get(id))).map(({ data }) => data.to),
    );
    this.warnOf([...tickets.values()]);
    await paced;
    return new Map(batch.map(({ id }) => [id, outcomeOf(tickets.get(id))]));
  }

  /** A receipt that is not ready yet is asked for again. */
  async readReceipts(batch: Job<Receipt>[]): Promise<JobResult[]> {
    const waiting = batch.map(({ data }) => data);
    const answers = await this.expo.getPushNotificationReceiptsAsync(waiting.map(({ ticketId }) => ticketId));
    this.warnOf(Object.values(answers));
    const failed = waiting.filter(({ ticketId }) => answers[ticketId]?.status === 'error');
    await retireTokens(
      this.context.db,
      failed.filter(({ ticketId }) => isGone(answers[ticketId])).map(({ to }) => to),
    );
    await logUndelivered(
      this.context,
      failed.map(({ messageId }) => messageId),
    );
    return batch.map(({ id, data }) => ({ id, status: answers[data.ticketId] ? 'completed' : 'failed' }));
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  /** Errors such as InvalidCredentials are the operator's to mend. */
  private warnOf(answers: Answer[]): void {
    const errors = new Set(
      answers.flatMap((answer) => (answer?.status === 'error' && !isGone(answer) ? [answer.details?.error] : [])),
    );
    if (errors.size > 0) this.context.log.warn({ errors: [...errors] }, 'Expo could not deliver some pushes');
  }

  /** By job id. A job has no ticket when Expo did not answer. */
  private async requestTickets(batch: Job<Message>[]): Promise<Map<string, ExpoPushTicket | undefined>> {
    try {
      const tickets = await this.expo.sendPushNotificationsAsync(batch.map(({ data }) => pushOf(data)));
      return new Map(batch.map(({ id }, index) => [id, tickets[index]]));
    } catch (err) {
      const projects = Object.values(mixedProjects.safeParse(err).data?.details ?? {})
        .map((tokens) => batch.filter(({ data }) => tokens.includes(data.to)))
        .filter(({ length }) => length > 0 && length < batch.length);
      if (projects.length === 0) this.context.log.warn({ err }, 'Expo did not take a batch of pushes');
      const answers = await Promise.all(projects.map((part) => this.requestTickets(part)));
      return new Map(answers.flatMap((tickets) => [...tickets]));
    }
  }
}

function pushOf({ to, title, body, data }: Message): ExpoPushMessage {
  return {
    to,
    title,
    body,
    data: { ...data },
    sound: 'default',
    priority: 'high',
    channelId: PUSH_CHANNEL,
    ttl: hoursToSeconds(24),
  };
}

function outcomeOf(ticket: ExpoPushTicket | undefined): Outcome {
  if (ticket?.status === 'ok') return 'sent';
  return !ticket || ticket.details?.error === 'MessageRateExceeded' ? 'outage' : 'refused';
}

function isGone(answer: Answer): boolean {
  return answer?.status === 'error' && answer.details?.error === 'DeviceNotRegistered';
}
