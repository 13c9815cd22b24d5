import pg from 'pg';

const RECONNECT_MS = 1000;

interface Subscription {
  connectionString: string;
  channel: string;
  onMessage: (payload: string) => void;
  onGap: () => void;
}

/** Keeps a LISTEN alive across database restarts, until the returned function is called. */
export async function listenForever({
  connectionString,
  channel,
  onMessage,
  onGap,
}: Subscription): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  const connect = async (): Promise<void> => {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('notification', ({ payload = '' }) => onMessage(payload));
    // Every failure is followed by 'end', which is where it is handled.
    client.on('error', () => undefined);
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => connect().then(onGap, () => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  };

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
