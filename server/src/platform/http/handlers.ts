import type { CallAnswer, CallName, Endpoints, Parsed, Role } from '@ticket-inventory/core';
import type { Context, Unit } from '../context';
import type { JsonText } from './json-text';

/** The signed-in member. */
export interface Actor {
  accountId: string;
  memberId: string;
  name: string;
  role: Role;
  tokenHash: string;
}

export interface Download {
  contentType: string;
  fileName: string;
  content: Buffer;
}

type Answer<Name extends CallName> = Endpoints[Name] extends { download: true } ? Download : CallAnswer<Name>;

export interface Call<Name extends CallName> {
  context: Context;
  actor: Endpoints[Name]['access'] extends 'public' ? undefined : Actor;
  params: Parsed<Name, 'params'>;
  query: Parsed<Name, 'query'>;
  body: Parsed<Name, 'body'>;
  /** The `file` part of a multipart call. */
  file: Buffer | undefined;
  /** The call's write. Its answer is stored with the change, so a repeat with the same Idempotency-Key changes nothing. */
  commit(work: (unit: Unit) => Promise<Answer<Name>>): Promise<Answer<Name>>;
}

export type Handler<Name extends CallName> = (call: Call<Name>) => Promise<Answer<Name> | JsonText<Answer<Name>>>;
export type Handlers = { [Name in CallName]: Handler<Name> };
