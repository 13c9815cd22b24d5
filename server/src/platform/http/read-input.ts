import type { Endpoint } from '@ticket-inventory/core';
import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { invalid, notFound } from './refusals';

export interface Input {
  params: unknown;
  query: unknown;
  body: unknown;
  file: Buffer | undefined;
}

export async function readInput(endpoint: Endpoint, request: FastifyRequest): Promise<Input> {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw notFound('record');
  const { body, file } = endpoint.multipart && request.isMultipart() ? await readForm(request) : { body: request.body };
  return {
    params: params?.data,
    query: parse(endpoint.query, request.query),
    body: parse(endpoint.body, body ?? {}),
    file,
  };
}

async function readForm(request: FastifyRequest): Promise<{ body: unknown; file?: Buffer }> {
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'file') file = await part.toBuffer();
    else fields.set(part.fieldname, part.value);
  }
  return { body: Object.fromEntries(fields), file };
}

function parse(schema: ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  // Reversed, so that a field keeps its first message.
  const messages = result.error.issues.map(({ path, message }) => [String(path[0] ?? 'body'), message] as const);
  throw invalid(Object.fromEntries(messages.toReversed()));
}
