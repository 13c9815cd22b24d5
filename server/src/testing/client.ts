import {
  type CallAnswer,
  type CallInput,
  type CallName,
  callPath,
  endpointFor,
  type FailureBody,
  failureBody,
} from '@ticket-inventory/core';

export interface Extras {
  /** The `file` part of a multipart call. */
  file?: Uint8Array;
  fileName?: string;
  idempotencyKey?: string;
}

type Arguments<Name extends CallName> =
  Record<never, never> extends CallInput<Name> ? [input?: CallInput<Name> & Extras] : [input: CallInput<Name> & Extras];

export type Refused = FailureBody['error'] & { status: number };

/** Calls the API over HTTP, and checks every answer against the contract. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** The answer of a call that must succeed. A download answers with its bytes. */
  async call<Name extends CallName>(name: Name, ...[input]: Arguments<Name>): Promise<CallAnswer<Name>> {
    const response = await this.send(name, input);
    if (!response.ok) throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
    const { answer, download } = endpointFor(name);
    const body: unknown = download ? Buffer.from(await response.arrayBuffer()) : await response.json();
    answer.parse(body);
    return body as CallAnswer<Name>;
  }

  /** The error of a call that must fail. Its input may be anything. */
  async refused(name: CallName, input?: RawInput): Promise<Refused> {
    const response = await this.send(name, input);
    if (response.ok) throw new Error(`${name} succeeded: ${await response.text()}`);
    return { status: response.status, ...failureBody.parse(await response.json()).error };
  }

  send(name: CallName, input: RawInput = {}): Promise<Response> {
    const { method, multipart } = endpointFor(name);
    const json = !multipart && input.body !== undefined;
    return fetch(this.url + callPath(name, input as { params?: object; query?: object }), {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: multipart ? formOf(input) : JSON.stringify(input.body),
    });
  }
}

export interface RawInput extends Extras {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

function formOf({ body, file, fileName = 'airbill' }: RawInput): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(body ?? {})) if (value !== undefined) form.set(field, String(value));
  if (file) form.set('file', new Blob([Uint8Array.from(file)]), fileName);
  return form;
}
