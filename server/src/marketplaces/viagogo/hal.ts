import { z } from 'zod';
import { decimalDollars, lenient, remoteText } from '../remote/fields';

/** Reads only in US dollars. */
export const usd = z
  .object({ amount: decimalDollars, currency_code: z.literal('USD') })
  .transform(({ amount }) => amount);

/**
 * One page of a list. Its items stay unread, so that a bad one costs only itself. Only the path of the next link is
 * kept, so that no answer can send us to another host.
 */
export const halPage = z
  .object({
    _embedded: z.object({ items: z.array(z.unknown()).nullish() }).nullish(),
    _links: lenient(z.object({ next: z.object({ href: remoteText }) })),
  })
  .transform(({ _embedded, _links }) => {
    const items = _embedded?.items ?? [];
    const nextPath = _links?.next.href?.replace(/^(https?:\/\/[^/]+)?(\/v2)?\/?/, '/') ?? null;
    // A feed of changes keeps its next link after the last item.
    return { items, nextPage: items.length > 0 ? nextPath : null };
  });
