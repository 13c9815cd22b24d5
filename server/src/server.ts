import type { FastifyInstance } from 'fastify';
import { features } from './features';
import { repeatChores } from './platform/chores';
import type { Clock, Context } from './platform/context';
import type { Stop } from './platform/feature';
import { createApp } from './platform/http/create-app';
import { registerRoutes } from './platform/http/routes';
import { openContext } from './platform/open-context';
import type { Settings } from './platform/settings';

export interface Server {
  /** Ready, but not yet listening. */
  app: FastifyInstance;
  context: Context;
  /** Finishes the requests and the work in hand, then closes the database. */
  close(): Promise<void>;
}

export async function createServer(settings: Settings, now: Clock = () => new Date()): Promise<Server> {
  const app = await createApp(settings, now);
  const { context, close } = await openContext(settings, app.log, now);
  registerRoutes(app, context, Object.assign({}, ...features.map(({ handlers }) => handlers)));

  const stops: Stop[] = [];
  for (const { start } of features) if (start) stops.push(await start(context, app.server));
  stops.push(
    repeatChores(
      context,
      features.flatMap(({ chores = [] }) => chores),
    ),
  );
  // Open sockets would keep the HTTP server from closing, so the features stop first.
  app.addHook('preClose', async () => void (await Promise.all(stops.map((stop) => stop()))));
  await app.ready();

  return {
    app,
    context,
    async close() {
      await app.close();
      await close();
    },
  };
}
