import { z } from 'zod';
import type { Settings } from '../../platform/settings';
import { RemoteApi } from '../remote/api';
import { exchange, type Line } from '../remote/exchange';
import type { Link } from '../remote/link';
import { signatureOf } from './signing';

const digits = z.string().regex(/^\d{1,10}$/);

/** What is sealed in the connection. Orders are accepted and rejected in the name of the user. */
export const officeKeys = z.object({
  token: z.string().regex(/^[!-~]+$/),
  secret: z.string(),
  officeId: digits,
  userId: digits,
});
type OfficeKeys = z.infer<typeof officeKeys>;

export interface Office extends Link {
  officeId: number;
  userId: number;
}

export function signedApi(settings: Settings, line: Line, { token, secret }: OfficeKeys): RemoteApi {
  const official = `https://api.${settings.marketplaceSandbox ? 'sandbox.' : ''}ticketevolution.com`;
  return new RemoteApi(line.name, (method, path, { query = {}, body, timeoutMs }) => {
    const url = new URL(`/v9${path}`, settings.marketplaceUrls.ticketevolutionApi ?? official);
    for (const [key, value] of Object.entries(query)) url.searchParams.set(key, String(value));
    url.searchParams.sort();
    const json = body && JSON.stringify(body);
    const headers = {
      accept: 'application/json',
      'x-token': token,
      'x-signature': signatureOf(secret, method, url, json),
      ...(json && { 'content-type': 'application/json' }),
    };
    return exchange(line, { method, url: url.href, headers, body: json, timeoutMs });
  });
}
