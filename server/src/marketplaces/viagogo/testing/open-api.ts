import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Ajv } from 'ajv';
import formats from 'ajv-formats';
import type { Heard } from '../../testing/fake-host';

type Content = Record<string, { schema: { format?: string } }>;

interface Operation {
  parameters?: { name: string }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

interface Document {
  paths: Record<string, Record<string, Operation>>;
  components: object;
}

/** Answers with what is wrong with a call and its reply, by the official OpenAPI files in `folder`. */
export function openApiChecker(folder: string): (call: Heard) => string[] {
  const ajv = new Ajv({ strict: false, logger: false });
  formats.default(ajv);
  const operations = ['inventory', 'sales'].flatMap((name) => {
    const text = readFileSync(join(folder, `${name}.json`), 'utf8');
    const { paths, components } = JSON.parse(text, asJsonSchema) as Document;
    return Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => {
        const pattern = new RegExp(`^${method} /v2${path.replace(/{\w+}/g, '[^/]+')}$`, 'i');
        return { pattern, operation, components, variables: path.split('{').length };
      }),
    );
  });
  operations.sort((a, b) => a.variables - b.variables);

  return ({ method, url, body, status, answer }) => {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const found = operations.find(({ pattern }) => pattern.test(`${method} ${pathname}`));
    if (!found) return [`${method} ${url} is not an operation`];
    const { operation, components } = found;
    const mismatches = (part: string, content: Content | undefined, value: unknown): string[] => {
      const schema = Object.values(content ?? {})[0]?.schema;
      if (!schema) return part === 'request' && value !== undefined ? ['it takes no body'] : [];
      if (schema.format === 'binary' || ajv.validate(Object.assign(schema, { components }), value)) return [];
      return [`${part}: ${ajv.errorsText()}`];
    };
    const known = operation.parameters?.map(({ name }) => name) ?? [];
    const response = operation.responses[status];
    return [
      // `page` is only ever sent from a reply's own next link, which the guide on paging says to follow.
      ...[...searchParams.keys()].filter((key) => key !== 'page' && !known.includes(key)).map((key) => `no ${key}`),
      ...mismatches('request', operation.requestBody?.content, body),
      ...(response ? mismatches('reply', response.content, answer) : [`it never answers ${status}`]),
    ].map((problem) => `${method} ${url}: ${problem}`);
  };
}

/** OpenAPI 3.0 puts `nullable` beside `oneOf`, where JSON Schema needs null as a choice of its own. */
function asJsonSchema(_key: string, value: unknown): unknown {
  if (!value || typeof value !== 'object' || !('nullable' in value) || 'type' in value) return value;
  const { nullable, ...schema } = value;
  return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}
