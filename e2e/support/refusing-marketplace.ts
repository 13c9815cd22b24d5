import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const SETTINGS = ['STUBHUB_API', 'STUBHUB_AUTH', 'VIAGOGO_API', 'VIAGOGO_AUTH', 'TICKETEVOLUTION_API'];

/** Settings that point every live adapter at a local server which answers 401, so that no test reaches a real one. */
export async function refusingMarketplaces(): Promise<Record<string, string>> {
  const server = createServer((_request, response) => {
    response.writeHead(401, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify({ error: 'invalid_client' }));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.fromEntries(SETTINGS.map((name) => [`${name}_URL`, url]));
}
