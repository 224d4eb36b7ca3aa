import { z } from 'zod';

function createIntegerSchema(minimum: number, maximum: number) {
  return z
    .string()
    .refine(text => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum, {
      error: issue =>
        `must be an integer from ${minimum} to ${maximum}, received ${JSON.stringify(issue.input)}`,
    })
    .transform(Number);
}

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  { error: issue => `must list IP addresses or subnets, received ${JSON.stringify(issue.input)}` }
);

const environmentSchema = z.object({
  // The message omits the value because it can contain a password.
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a URL of the form postgres://user:password@host:5432/database',
  }),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  HOST: z.string().optional(),
  NODE_ENV: z.enum(['development', 'test', 'production']).default('development'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  // 500 phones behind one address, 2 collections, 2 attempts, 3 syncs.
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(6000),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback,linklocal,uniquelocal')
    .transform(text => text.split(/\s*,\s*/))
    .pipe(z.array(proxySchema)),
});

export type Config = z.infer<typeof environmentSchema>;

/** Validates the environment. A blank variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const messages = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(messages.join('\n'));
  }
  return result.data;
}
