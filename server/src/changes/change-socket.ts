import type { Server as HttpServer } from 'node:http';
import { CHANGED_EVENT, type Topic, TOPICS } from '@ticket-inventory/core';
import { inArray } from 'drizzle-orm';
import { Server, type Socket } from 'socket.io';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { sessions } from '../platform/database/schema';
import type { Stop } from '../platform/feature';
import { authenticator } from '../platform/http/authenticate';
import type { Actor } from '../platform/http/handlers';

type Events = Record<typeof CHANGED_EVENT, (topics: Topic[]) => void>;
type MemberSocket = Socket<object, Events, object, Actor>;

const credentials = z.object({ token: z.string() });

/** Tells each account's open apps what to refetch. It carries no data, and takes nothing from them but a token. */
export async function openChangeSocket(context: Context, http: HttpServer): Promise<Stop> {
  const io = new Server<object, Events, object, Actor>(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
  });
  const { sockets, adapter } = io.of('/');
  const socketsOf = (accountId: string): MemberSocket[] =>
    [...(adapter.rooms.get(accountId) ?? [])].flatMap((id) => sockets.get(id) ?? []);

  const actorFor = authenticator(context.db);
  io.use((socket, next) => {
    actorFor(credentials.safeParse(socket.handshake.auth).data?.token ?? '').then(
      (actor) => {
        if (!actor) return next(new Error('Sign in to continue.'));
        socket.data = actor;
        next();
      },
      // Dropping the connection, unlike a refusal, makes the app try again.
      () => socket.conn.close(),
    );
  });
  io.on('connection', (socket) => {
    void socket.join(socket.data.accountId);
    // The session may have ended between its check and this joining.
    void closeEnded(context, [socket]);
  });

  const onChanged = async (accountId: string, topics: Topic[]): Promise<void> => {
    if (topics.includes('members')) await closeEnded(context, socketsOf(accountId));
    io.to(accountId).emit(CHANGED_EVENT, topics);
  };
  const onGap = async (): Promise<void> => {
    await closeEnded(context, [...sockets.values()]);
    io.emit(CHANGED_EVENT, [...TOPICS]);
  };
  context.hints.heard.on('changed', onChanged).on('gap', onGap);

  return async () => {
    context.hints.heard.off('changed', onChanged).off('gap', onGap);
    // `io.close()` would close the HTTP server too. A socket opened from now on would keep that from ending.
    http.removeAllListeners('upgrade');
    io.engine.close();
  };
}

async function closeEnded({ db }: Context, open: MemberSocket[]): Promise<void> {
  if (open.length === 0) return;
  try {
    const hashes = open.map(({ data }) => data.tokenHash);
    const rows = await db
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(inArray(sessions.tokenHash, hashes));
    const current = new Set(rows.map(({ tokenHash }) => tokenHash));
    for (const socket of open) if (!current.has(socket.data.tokenHash)) socket.disconnect(true);
  } catch {
    // With the database away nobody can be vouched for. Each app connects again, and is checked then.
    for (const socket of open) socket.conn.close();
  }
}
