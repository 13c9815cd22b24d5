import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

export interface Heard {
  method: string;
  url: string;
  body: unknown;
  status: number;
  answer: unknown;
}

/** `lose` does the work and then drops the connection. */
type Mishap = 'lose' | { status: number; headers?: Record<string, string>; body?: object };

/** A local HTTP server that records its calls, and goes wrong when told to. */
export class FakeHost {
  readonly app: FastifyInstance = Fastify({ forceCloseConnections: true, bodyLimit: 30_000_000 });
  readonly heard: Heard[] = [];
  now = (): Date => new Date();
  url = '';
  private readonly mishaps = new Map<RegExp, Mishap>();
  private readonly gates = new Map<RegExp, () => Promise<void>>();

  constructor() {
    const doomed = new WeakSet<FastifyRequest>();
    this.app.addHook('preHandler', async (request, reply) => {
      await take(this.gates, request)?.();
      const mishap = take(this.mishaps, request);
      if (mishap === 'lose') doomed.add(request);
      else if (mishap)
        await reply
          .code(mishap.status)
          .headers(mishap.headers ?? {})
          .send(mishap.body);
    });
    this.app.addHook('onSend', (request, reply, payload, done) => {
      const { method, url, body } = request;
      const answer: unknown = typeof payload === 'string' ? JSON.parse(payload) : payload;
      this.heard.push({ method, url, body, status: reply.statusCode, answer });
      reply.raw.setHeader('date', this.now().toUTCString());
      if (doomed.has(request)) request.raw.socket.destroy();
      done(null, payload);
    });
  }

  async listen(): Promise<this> {
    this.url = await this.app.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  /** Applies to the next call that matches, written as "PATCH /v2/sales/1". */
  spoilNext(call: RegExp, mishap: Mishap): void {
    this.mishaps.set(call, mishap);
  }

  /** Runs `meanwhile` after the next matching call has arrived and before it is handled. */
  beforeNext(call: RegExp, meanwhile: () => Promise<unknown>): void {
    this.gates.set(call, async () => void (await meanwhile()));
  }

  calls(call: RegExp): Heard[] {
    return this.heard.filter(({ method, url }) => call.test(`${method} ${url}`));
  }
}

function take<Value>(waiting: Map<RegExp, Value>, { method, url }: FastifyRequest): Value | undefined {
  const [call, value] = [...waiting].find(([pattern]) => pattern.test(`${method} ${url}`)) ?? [];
  if (call) waiting.delete(call);
  return value;
}
