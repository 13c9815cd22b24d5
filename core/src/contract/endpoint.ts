import * as z from 'zod';

/** What a change hint names, so that open apps know what to refetch. */
export const TOPICS = ['orders', 'listings', 'barcodes', 'rules', 'payouts', 'marketplaces', 'members'] as const;
export type Topic = (typeof TOPICS)[number];

/** The socket's one event. Its payload is a `Topic[]`; the client authenticates with `auth: { token }`. */
export const CHANGED_EVENT = 'changed';

/** Every answer carries the server's clock in this header, as milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: 'public' | 'member' | 'owner';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  answer: z.ZodType;
  /** What a successful call makes stale. A call without it stores nothing that another screen shows. */
  changes?: readonly Topic[];
  /** The body's fields travel as multipart form data, beside an optional part named `file`. */
  multipart?: true;
  /** The answer is a file's bytes. */
  download?: true;
  /** It waits on a marketplace or on a lot of work, so the usual timeout does not apply. */
  slow?: true;
}

export const fileAnswer = z.unknown();

export const failureBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    current: z.unknown().optional(),
  }),
});
export type FailureBody = z.infer<typeof failureBody>;

/** The codes of a 409 that callers act on. */
export type ConflictCode =
  | 'conflict'
  | 'stale_version'
  | 'stale_revision'
  | 'claimed'
  | 'wrong_state'
  | 'duplicate_barcode'
  | 'seat_listed'
  | 'confirm_going_live'
  | 'idempotency_key_reused';
