import type { ConflictCode, FailureBody } from '@ticket-inventory/core';

type Extras = Pick<FailureBody['error'], 'fields' | 'current'>;

/** A call that the server turns down on purpose. Its message is a whole sentence for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
  }
}

export function notSignedIn(message = 'Sign in to continue.'): Refusal {
  return new Refusal(401, 'not_signed_in', message);
}

export function notAllowed(message = 'This is not allowed: only the account’s owner can do it.'): Refusal {
  return new Refusal(403, 'not_allowed', message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

export function conflict(code: ConflictCode, message: string, extras?: Extras): Refusal {
  return new Refusal(409, code, message, extras);
}

export function tooLarge(message: string, extras?: Extras): Refusal {
  return new Refusal(413, 'too_large', message, extras);
}

export function invalid(fields: Record<string, string>): Refusal {
  return new Refusal(422, 'invalid', [...new Set(Object.values(fields))].join(' '), { fields });
}

/** Throws if a rule from `core` found any field at fault. */
export function refuseProblems(fields: Record<string, string>): void {
  if (Object.keys(fields).length > 0) throw invalid(fields);
}

export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row === null || row === undefined) throw notFound(thing);
  return row;
}
