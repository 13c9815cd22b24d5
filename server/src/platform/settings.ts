import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';
import { keptSecretKey, SECRET_KEY_PATTERN } from './settings-secret-key';

export interface Settings {
  host: string;
  port: number;
  /** `null` keeps the embedded database in memory, for tests. */
  dataDir: string | null;
  databaseUrl?: string;
  secretKey: Buffer;
  simulator: boolean;
  smppUrl?: string;
  expoProjectId?: string;
  expoAccessToken?: string;
  expoPushUrl?: string;
  /** The proxies whose X-Forwarded-For is believed, as Fastify takes them. */
  trustProxy: false | string;
  logLevel: (typeof LOG_LEVELS)[number];
  /** The folder of the app's web build; `null` serves the API alone. */
  webRoot: string | null;
  marketplaceSandbox: boolean;
  marketplaceUrls: Partial<
    Record<'stubhubApi' | 'stubhubAuth' | 'viagogoApi' | 'viagogoAuth' | 'ticketevolutionApi', string>
  >;
}

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;
const PORT_RULE = 'must be a whole number from 0 to 65535';

const onOff = z.stringbool({ error: 'must be "on" or "off"' });
const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();
const webAddress = address(/^https?$/, 'https://example.com');
const proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  DATA_DIR: z.string().default(envPaths('ticket-inventory', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  SECRET_KEY: z
    .string()
    .regex(SECRET_KEY_PATTERN, 'must be 64 hex digits, as `openssl rand -hex 32` prints')
    .optional(),
  SIMULATOR: onOff.default(true),
  SMPP_URL: address(/^s?smpp$/, 'smpp://user:password@host:2775'),
  EXPO_PUBLIC_PROJECT_ID: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUSH_URL: webAddress,
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list === 'off' || list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'must be "off", "loopback", or the addresses of your proxies, like 10.0.0.5,10.1.0.0/16',
    )
    .default('off'),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  WEB_ROOT: z.string().optional(),
  MARKETPLACE_SANDBOX: onOff.default(false),
  STUBHUB_API_URL: webAddress,
  STUBHUB_AUTH_URL: webAddress,
  VIAGOGO_API_URL: webAddress,
  VIAGOGO_AUTH_URL: webAddress,
  TICKETEVOLUTION_API_URL: webAddress,
});

/** Reads the settings from environment variables, where an empty one counts as unset. */
export async function loadSettings(env: NodeJS.ProcessEnv): Promise<Settings> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: values, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  if (values.DATABASE_URL && !values.SECRET_KEY) {
    throw new OperatorError(
      'SECRET_KEY is required with DATABASE_URL, so that every process has the same one. Make one with `openssl rand -hex 32`.',
    );
  }

  const dataDir = resolve(values.DATA_DIR);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir,
    databaseUrl: values.DATABASE_URL,
    secretKey: Buffer.from(values.SECRET_KEY ?? (await keptSecretKey(join(dataDir, 'secret.key'))), 'hex'),
    simulator: values.SIMULATOR,
    smppUrl: values.SMPP_URL,
    expoProjectId: values.EXPO_PUBLIC_PROJECT_ID,
    expoAccessToken: values.EXPO_ACCESS_TOKEN,
    expoPushUrl: values.EXPO_PUSH_URL,
    trustProxy: values.TRUST_PROXY !== 'off' && values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    webRoot: values.WEB_ROOT ? resolve(values.WEB_ROOT) : null,
    marketplaceSandbox: values.MARKETPLACE_SANDBOX,
    marketplaceUrls: {
      stubhubApi: values.STUBHUB_API_URL,
      stubhubAuth: values.STUBHUB_AUTH_URL,
      viagogoApi: values.VIAGOGO_API_URL,
      viagogoAuth: values.VIAGOGO_AUTH_URL,
      ticketevolutionApi: values.TICKETEVOLUTION_API_URL,
    },
  };
}
