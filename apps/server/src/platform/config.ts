import * as v from 'valibot';
import { StartupError } from './startup-error.ts';

function createUrlSchema(protocols: string[]) {
  return v.pipe(
    v.string(),
    v.check(
      (text) => protocols.some((protocol) => URL.parse(text)?.protocol === `${protocol}:`),
      `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`,
    ),
  );
}

const commaSeparatedSchema = v.pipe(
  v.string(),
  v.transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  ),
);

const configSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
    JWT_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    SMTP_URL: createUrlSchema(['smtp', 'smtps']),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
    PUBLIC_URL: v.pipe(
      createUrlSchema(['https', 'http']),
      v.transform((url) => url.replace(/\/+$/, '')),
    ),
    STORAGE_DIRECTORY: v.string(),
    COMPANY_CREATOR_EMAILS: v.pipe(
      commaSeparatedSchema,
      v.mapItems((item) => item.toLowerCase()),
      v.everyItem((item) => /^(\*|[^@\s]+@[^@\s]+)$/.test(item), 'must be * or comma-separated email addresses'),
    ),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.check((text) => /^\d+$/.test(text) && Number(text) <= 65535, 'must be an integer from 0 to 65535'),
      v.transform(Number),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    MAP_STYLE_URL: v.optional(createUrlSchema(['https', 'http']), 'https://tiles.openfreemap.org/styles/liberty'),
    APPLICATION_ID: v.optional(v.string(), 'com.example.companymanager'),
    APPLE_TEAM_ID: v.optional(v.pipe(v.string(), v.regex(/^[A-Z\d]{10}$/, 'must be 10 uppercase letters or digits'))),
    ANDROID_CERTIFICATE_FINGERPRINTS: v.pipe(
      v.optional(commaSeparatedSchema, ''),
      v.mapItems((item) => item.toUpperCase()),
      v.everyItem(
        (item) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(item),
        'must be comma-separated SHA-256 fingerprints such as AB:01:…',
      ),
    ),
    TRUSTED_PROXIES: v.optional(commaSeparatedSchema, 'loopback'),
  },
  'is required',
);

export type Config = v.InferOutput<typeof configSchema>;

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(
    configSchema,
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new StartupError(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
  }
  return result.output;
}
