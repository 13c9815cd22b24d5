import { randomUUID } from 'node:crypto';
import type { PushData } from '@ticket-inventory/core';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import type { Settings } from '../../platform/settings';
import type { Client } from '../../testing';

export interface ReceivedPush {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

/** A stand-in for Expo's push service, made from its documented answers. */
export class PushService {
  down = false;
  /** Runs while the next send waits for its answer. */
  duringNextSend?: () => Promise<unknown>;
  readonly requestSizes: number[] = [];
  /** By token: the error that its tickets, or its receipts, carry. */
  readonly ticketErrors = new Map<string, string>();
  readonly receiptErrors = new Map<string, string>();
  /** Tokens of another Expo project. */
  readonly foreign = new Set<string>();
  private readonly taken = new Map<string, ReceivedPush>();
  private readonly app = Fastify();

  /** Answers with the settings that point a server here. */
  async start(): Promise<Partial<Settings>> {
    await this.app.register(compress);
    this.app.post<{ Body: ReceivedPush[] }>('/--/api/v2/push/send', async ({ body }, reply) => {
      const meanwhile = this.duringNextSend;
      this.duringNextSend = undefined;
      await meanwhile?.();
      if (this.down) return reply.status(503).send('Unavailable');
      const tokens = body.map(({ to }) => to);
      const details = {
        '@us/app': tokens.filter((token) => !this.foreign.has(token)),
        '@them/app': tokens.filter((token) => this.foreign.has(token)),
      };
      if (Object.values(details).every(({ length }) => length > 0)) {
        return reply
          .status(400)
          .send({ errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed projects', details }] });
      }
      this.requestSizes.push(body.length);
      return { data: body.map((push) => this.ticketFor(push)) };
    });
    this.app.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => ({
      data: Object.fromEntries(
        body.ids.map((id) => [id, answerOf(this.receiptErrors.get(this.taken.get(id)?.to ?? ''))]),
      ),
    }));
    return { expoProjectId: randomUUID(), expoPushUrl: await this.app.listen({ host: '127.0.0.1', port: 0 }) };
  }

  /** Registers a phone for a member, and answers with its token. */
  async addPhone(member: Client): Promise<string> {
    const token = `ExponentPushToken[${randomUUID()}]`;
    await member.call('savePushToken', { body: { token } });
    return token;
  }

  sentTo(token: string): ReceivedPush[] {
    return [...this.taken.values()].filter(({ to }) => to === token);
  }

  async close(): Promise<void> {
    await this.app.close();
  }

  private ticketFor(push: ReceivedPush): object {
    const error = this.ticketErrors.get(push.to);
    if (error) return answerOf(error);
    const id = randomUUID();
    this.taken.set(id, push);
    return { status: 'ok', id };
  }
}

function answerOf(error: string | undefined): object {
  return error ? { status: 'error', message: error, details: { error } } : { status: 'ok' };
}
