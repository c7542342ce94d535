import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const proxyListSchema = z
  .string()
  .transform(list => list.split(',').map(entry => entry.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: 'Expected comma-separated IP addresses or CIDR ranges',
      }),
    ),
  );

const configSchema = z.object({
  MODEL_URL: z.url({
    protocol: /^https?$/,
    error: 'Expected the http(s) base URL of a chat-completions API',
  }),
  MODEL_NAME: z.string({ error: 'Expected the name of a model' }),
  MODEL_KEY: z.string().optional(),
  // Stays below the app's 30 s timeout, so the app receives the 504.
  MODEL_TIMEOUT_MS: positiveIntegerSchema.max(28_000).default(25_000),
  MAX_REPLY_TOKENS: positiveIntegerSchema.max(4_000).default(1_200),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  DAILY_LIMIT_PER_INSTALL: positiveIntegerSchema.default(100),
  DAILY_LIMIT_PER_ADDRESS: positiveIntegerSchema.default(300),
  DAILY_LIMIT_TOTAL: positiveIntegerSchema.default(2_000),
});

export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable, but never its value. Empty means unset. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  const result = configSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}
