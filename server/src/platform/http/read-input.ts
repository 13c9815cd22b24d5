import { once } from 'node:events';
import type { MultipartFile } from '@fastify/multipart';
import type { Endpoint } from '@ticket-inventory/core';
import type { FastifyError, FastifyRequest } from 'fastify';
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
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') file = await readFile(request, part);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    // The parser's own errors, as for a form that was cut short, carry no status.
    throw Object.assign(error as Error, { statusCode: (error as FastifyError).statusCode ?? 400 });
  }
  return { body: Object.fromEntries(fields), file };
}

/** Gives up as soon as the file passes the limit, where `toBuffer` alone would wait for its end. */
async function readFile({ server }: FastifyRequest, part: MultipartFile): Promise<Buffer> {
  const content = await Promise.race([part.toBuffer(), once(part.file, 'limit')]);
  if (!Buffer.isBuffer(content)) throw new server.multipartErrors.RequestFileTooLargeError();
  return content;
}

function parse(schema: ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  // Reversed, so that a field keeps its first message.
  const messages = result.error.issues.map(({ path, message }) => [String(path[0] ?? 'body'), message] as const);
  throw invalid(Object.fromEntries(messages.toReversed()));
}
