import * as v from 'valibot';

const UrlSchema = v.pipe(v.string(), v.url('must be a URL'));
const WholeNumberSchema = v.pipe(v.string(), v.digits('must be a whole number'), v.transform(Number));
const PortSchema = v.pipe(WholeNumberSchema, v.maxValue(65_535, 'must be at most 65535'));

const EnvironmentSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')),
  SMTP_URL: v.pipe(UrlSchema, v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
  JWT_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
  PUBLIC_URL: v.pipe(UrlSchema, v.regex(/^https?:\/\/[^/]+\/?$/, 'must be an http or https origin without a path')),
  OPERATOR_NAME: v.optional(v.string()),
  OPERATOR_ADDRESS: v.optional(v.string()),
  OPERATOR_EMAIL: v.optional(v.pipe(v.string(), v.rfcEmail('must be an email address'))),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(PortSchema, '3000'),
  METRICS_PORT: v.optional(PortSchema),
  TRUSTED_PROXIES: v.optional(v.string()),
  APPLICATION_ID: v.optional(v.string()),
  APPLE_TEAM_ID: v.optional(v.string()),
  ANDROID_CERTIFICATE_FINGERPRINTS: v.optional(v.string()),
  APP_STORE_URL: v.optional(UrlSchema),
  PLAY_STORE_URL: v.optional(UrlSchema),
  DATABASE_POOL_SIZE: v.optional(v.pipe(WholeNumberSchema, v.minValue(4, 'must be at least 4')), '10'),
  REQUESTS_PER_MINUTE: v.optional(v.pipe(WholeNumberSchema, v.minValue(1, 'must be at least 1')), '1200'),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
});

export type Environment = Record<string, string | undefined>;

export type ServerConfig = {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  jwtSecret: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  /** Who runs this server, as named on the legal pages. */
  operator: { name: string | undefined; address: string | undefined; email: string | undefined };
  host: string;
  port: number;
  metricsPort: number | undefined;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string | undefined;
  /** Per caller and server instance. */
  requestsPerMinute: number;
  logLevel: string;
  /** The app identifiers for universal links and app links. */
  appLinks: {
    applicationId: string | undefined;
    appleTeamId: string | undefined;
    /** SHA-256 fingerprints of the Android signing certificates. */
    androidFingerprints: string[];
    appStoreUrl: string | undefined;
    playStoreUrl: string | undefined;
  };
};

/** Validates environment variables, treating an empty one as unset. The error names each invalid variable. */
export function parseEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = v.safeParse(schema, setVariables, { abortPipeEarly: true });
  if (result.success) return result.output;

  const descriptions = result.issues.map(
    (issue) => `  ${v.getDotPath(issue) ?? ''} ${issue.input === undefined ? 'is required' : issue.message}`,
  );
  throw new Error(`Invalid environment variables:\n${descriptions.join('\n')}`);
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(EnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    jwtSecret: variables.JWT_SECRET,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    operator: { name: variables.OPERATOR_NAME, address: variables.OPERATOR_ADDRESS, email: variables.OPERATOR_EMAIL },
    host: variables.HOST,
    port: variables.PORT,
    metricsPort: variables.METRICS_PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    appLinks: {
      applicationId: variables.APPLICATION_ID,
      appleTeamId: variables.APPLE_TEAM_ID,
      androidFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS?.split(',').map((text) => text.trim()) ?? [],
      appStoreUrl: variables.APP_STORE_URL,
      playStoreUrl: variables.PLAY_STORE_URL,
    },
  };
}
