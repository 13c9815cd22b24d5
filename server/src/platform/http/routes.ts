import { type CallName, type Endpoint, endpointFor, endpoints, failureBody } from '@ticket-inventory/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { authenticator } from './authenticate';
import type { Actor, Download, Handlers } from './handlers';
import { type Commit, runOnce } from './idempotency';
import { anonymousLimits } from './rate-limits';
import { type Input, readInput } from './read-input';
import { invalid, notAllowed, notFound, notSignedIn } from './refusals';

const MAX_KEY_LENGTH = 200;

type AnyHandler = (call: Input & { context: Context; actor: Actor | undefined; commit: Commit }) => Promise<unknown>;

/** One route for each endpoint of the contract, which also decides who may call it and what it accepts. */
export function registerRoutes(app: FastifyInstance, context: Context, handlers: Partial<Handlers>): void {
  const limit = anonymousLimits(app);
  const actorFor = authenticator(context.db);
  const actors = new WeakMap<FastifyRequest, Actor>();

  for (const name of Object.keys(endpoints) as CallName[]) {
    const endpoint = endpointFor(name);
    const handler = handlers[name] as AnyHandler | undefined;
    if (!handler) continue;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: describe(name, endpoint),
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request) {
        if (!context.settings.simulator && needsSimulator(name, endpoint)) throw notFound('address');
        if (endpoint.access === 'public') return limit(name, request);
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const actor = token && (await actorFor(token));
        if (!actor) {
          await limit(name, request);
          throw notSignedIn();
        }
        if (endpoint.access === 'owner' && actor.role !== 'owner') throw notAllowed();
        actors.set(request, actor);
      },
      async handler(request, reply) {
        const actor = actors.get(request);
        const input = await readInput(endpoint, request);
        const handle = (commit: Commit): Promise<unknown> => handler({ ...input, context, actor, commit });
        const key = idempotencyKey(endpoint, request);
        const answer = await (actor && key
          ? runOnce(
              context,
              { memberId: actor.memberId, key, requestHash: fingerprint(context, name, input) },
              !!endpoint.slow,
              handle,
            )
          : handle(context.transact));
        if (actor && endpoint.changes) context.hints.send(actor.accountId, endpoint.changes);
        if (!endpoint.download) return answer;
        const { contentType, fileName, content } = answer as Download;
        return reply.type(contentType).header('content-disposition', `inline; filename="${fileName}"`).send(content);
      },
    });
  }
}

function needsSimulator(name: CallName, { path }: Endpoint): boolean {
  return name === 'openSample' || path.startsWith('/simulator/');
}

function idempotencyKey(endpoint: Endpoint, request: FastifyRequest): string | undefined {
  const key = endpoint.changes && request.headers['idempotency-key']?.toString();
  if (key && key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.` });
  }
  return key;
}

function fingerprint({ secrets }: Context, name: CallName, { params, body, file }: Input): string {
  return secrets.hash(JSON.stringify([name, params, body, file && secrets.hash(file)]));
}

/** For the OpenAPI file. */
function describe(name: CallName, { summary, access, params, query, body, answer, multipart }: Endpoint): object {
  return {
    operationId: name,
    summary: access === 'owner' ? `${summary} (owner only)` : summary,
    security: access === 'public' ? [] : [{ session: [] }],
    response: { 200: answer, '4xx': failureBody },
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(multipart && { consumes: ['multipart/form-data'], description: 'The photo or PDF is the part named `file`.' }),
  };
}
