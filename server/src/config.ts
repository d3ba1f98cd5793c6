import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

function isSingleMailbox(value: string): boolean {
  const mailboxes = addressparser(value);
  return mailboxes.length === 1 && z.regexes.html5Email.test(mailboxes[0]?.address ?? '');
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const integerSchema = z.string().regex(/^\d+$/, 'must be an integer').transform(Number);
const secretSchema = z.string().min(32, 'must have at least 32 characters');
const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((proxy) => proxy.trim()))
  .pipe(z.array(proxySchema));

const configSchema = z
  .object({
    PORT: integerSchema.pipe(z.number().max(65535, 'must be at most 65535')),
    DATABASE_PATH: z.string(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp(s):// URL' }),
    MAIL_FROM: z.string().refine(isSingleMailbox, 'must be one email address'),
    AUTH_SECRET: secretSchema,
    SELLER_API_KEY: secretSchema.regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    HOST: z.string().optional(),
    TRUST_PROXY: z
      .union([integerSchema, proxyListSchema], 'must be a hop count or a list of addresses')
      .optional(),
    TIME_ZONE: z.string().refine(isTimeZone, 'must be an IANA time zone').default('UTC'),
    SIGN_IN_IP_LIMIT: integerSchema.pipe(z.number().min(1, 'must be at least 1')).default(30),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
  })
  .transform((variables) => ({
    port: variables.PORT,
    databasePath: variables.DATABASE_PATH,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    sellerApiKey: variables.SELLER_API_KEY,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY ?? false,
    timeZone: variables.TIME_ZONE,
    signInIpLimit: variables.SIGN_IN_IP_LIMIT,
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

/** Throws a ConfigError that names every missing or invalid variable, and none of their values. */
export function parseConfig(environment: Environment): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name} ${name in variables ? issue.message : 'is required'}`;
  });
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}
