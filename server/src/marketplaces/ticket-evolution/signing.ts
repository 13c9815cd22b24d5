import { createHmac } from 'node:crypto';

/** Signs the method, the host and path, a `?`, and then the exact body or else the query, which must be sorted. */
export function signatureOf(secret: string, method: string, url: URL, body?: string): string {
  const signed = `${method} ${url.host}${url.pathname}?${body ?? url.search.slice(1)}`;
  return createHmac('sha256', secret).update(signed).digest('base64');
}
