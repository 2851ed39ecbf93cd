import { z } from 'zod';

const APPLE_VARIABLES = ['APPLE_BUNDLE_ID', 'APPLE_APP_ID', 'APPLE_ROOT_CERTIFICATE_PATHS'];
const GOOGLE_VARIABLES = ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_PATH'];
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function defineInteger(minimum, maximum) {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number({ error }).int({ error }).min(minimum, { error }).max(maximum, { error });
}

function requireTogether(variableNames) {
  return (variables, context) => {
    const definedName = variableNames.find((name) => variables[name] !== undefined);
    const missingName = variableNames.find((name) => variables[name] === undefined);
    if (definedName && missingName) {
      const message = `must be set when ${definedName} is set`;
      context.addIssue({ code: 'custom', path: [missingName], message });
    }
  };
}

// .env.example explains each variable.
const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to an address such as postgres://user:password@host:5432/seat_ledger',
    }),
    PORT: defineInteger(0, 65535).default(4000),
    WRITE_RATE_LIMIT_PER_MINUTE: defineInteger(1, 1_000_000_000).default(60),
    TRUSTED_PROXY_COUNT: defineInteger(0, 10).default(0),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(', ')}` })
      .default('info'),
    METRICS_TOKEN: z.string().min(16, { error: 'must have at least 16 characters' }).optional(),
    SANDBOX_CREDITS_PER_DAY: defineInteger(0, 1_000_000).default(100),
    EXPORT_RETENTION_DAYS: defineInteger(2, 3650).default(30),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_APP_ID: defineInteger(1, Number.MAX_SAFE_INTEGER).optional(),
    APPLE_ROOT_CERTIFICATE_PATHS: z.string().optional(),
    GOOGLE_PACKAGE_NAME: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_PATH: z.string().optional(),
  })
  .superRefine(requireTogether(APPLE_VARIABLES))
  .superRefine(requireTogether(GOOGLE_VARIABLES));

/** Validates `environment`, in which an empty variable is unset. Throws a one-line error. */
export function loadConfig(environment = process.env) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(definedEntries),
  );
  if (error) {
    const causes = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new Error(`Invalid configuration: ${causes.join('; ')}. See server/.env.example.`);
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    writeRateLimitPerMinute: variables.WRITE_RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    metricsToken: variables.METRICS_TOKEN ?? null,
    sandboxCreditsPerDay: variables.SANDBOX_CREDITS_PER_DAY,
    exportRetentionDays: variables.EXPORT_RETENTION_DAYS,
    apple: variables.APPLE_BUNDLE_ID
      ? {
          bundleId: variables.APPLE_BUNDLE_ID,
          appAppleId: variables.APPLE_APP_ID,
          rootCertificatePaths: variables.APPLE_ROOT_CERTIFICATE_PATHS.trim().split(/\s*,\s*/),
        }
      : null,
    google: variables.GOOGLE_PACKAGE_NAME
      ? {
          packageName: variables.GOOGLE_PACKAGE_NAME,
          serviceAccountPath: variables.GOOGLE_SERVICE_ACCOUNT_PATH,
        }
      : null,
  };
}
