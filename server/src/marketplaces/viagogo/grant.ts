import { addSeconds } from 'date-fns';
import { z } from 'zod';
import { MarketplaceFailure } from '../failure';
import { credentialsRefused, jsonOf } from '../remote/api';
import { exchange, type Line } from '../remote/exchange';
import { remoteText } from '../remote/fields';

export const sellerKeys = z.object({ clientId: z.string(), clientSecret: z.string(), refreshToken: z.string() });

/** What is sealed in the connection. */
export const grantShape = sellerKeys.extend({
  accessToken: z.string(),
  renewAt: z.iso.datetime(),
  scope: z.string().nullable(),
});
export type Grant = z.infer<typeof grantShape>;

const RENEW_AT_SHARE_OF_LIFE = 0.9;

const tokenReply = z.object({
  access_token: z.string().min(1),
  refresh_token: remoteText,
  expires_in: z.coerce.number().positive().catch(3600),
  scope: remoteText,
});

/** Spends the refresh token. The caller must store the answer, since it holds the only copy of the next one. */
export async function renewGrant(line: Line, tokenUrl: string, keys: z.infer<typeof sellerKeys>): Promise<Grant> {
  const { clientId, clientSecret, refreshToken } = keys;
  // Giving up halfway would lose the next token, so a shutdown does not abort this call.
  const reply = await exchange(
    { ...line, signal: undefined },
    {
      method: 'POST',
      url: tokenUrl,
      headers: {
        authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: refreshToken }).toString(),
    },
  );
  if (reply.status === 400 || reply.status === 401) throw credentialsRefused(line.name);
  const { data: token } = tokenReply.safeParse(jsonOf(reply));
  if (!token) throw new MarketplaceFailure('outage', `${line.name} did not sign us in (HTTP ${reply.status}).`);
  return {
    clientId,
    clientSecret,
    refreshToken: token.refresh_token ?? refreshToken,
    accessToken: token.access_token,
    renewAt: addSeconds(line.now(), token.expires_in * RENEW_AT_SHARE_OF_LIFE).toISOString(),
    scope: token.scope,
  };
}
