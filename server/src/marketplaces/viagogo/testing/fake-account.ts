import { randomUUID } from 'node:crypto';
import type { FakeHost } from '../../testing/fake-host';

const HOUR_MS = 3_600_000;

/** The token endpoint, whose refresh tokens work once, and the check of each call's bearer token. */
export class FakeAccount {
  scope: string | undefined;
  private refreshToken = '';
  private readonly accessTokens = new Map<string, number>();

  constructor(host: FakeHost) {
    const { app } = host;
    app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, text, done) =>
      done(null, Object.fromEntries(new URLSearchParams(String(text)))),
    );
    app.post<{ Body: Record<string, string> }>('/oauth2/token', ({ headers, body }, reply) => {
      if (headers.authorization !== `Basic ${btoa('client:hush')}`)
        return reply.code(401).send({ error: 'invalid_client' });
      if (body.grant_type !== 'refresh_token' || body.refresh_token !== this.refreshToken) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      const accessToken = randomUUID();
      this.accessTokens.set(`Bearer ${accessToken}`, host.now().getTime() + HOUR_MS);
      this.refreshToken = randomUUID();
      return { access_token: accessToken, expires_in: 3600, refresh_token: this.refreshToken, scope: this.scope };
    });
    app.addHook('onRequest', async ({ url, headers }, reply) => {
      const expiresAt = this.accessTokens.get(headers.authorization ?? '') ?? 0;
      if (url.startsWith('/v2') && expiresAt < host.now().getTime()) await reply.code(401).send();
    });
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** Ends every earlier token. */
  issueCredentials(): Record<string, string> {
    this.expireAccessTokens();
    this.refreshToken = randomUUID();
    return { clientId: 'client', clientSecret: 'hush', refreshToken: this.refreshToken };
  }
}
