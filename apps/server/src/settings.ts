import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { DEFAULT_APP_ID } from '@smart-meter/core/api/app-identity';
import { describeIssues } from '@smart-meter/core/api/errors';
import * as z from 'zod';

const wholeNumber = (min: number, max: number) => {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `expected an address such as ${example}` });

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected an IP address or a range such as 10.0.0.0/8',
});

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
  PORT: wholeNumber(0, 65535).default(4100).describe('Port to listen on (4100)'),
  PUBLIC_URL: urlOf(/^https?$/, 'https://meters.example.com')
    .refine((url) => /^https?:\/\/[^/?#@]+\/?$/i.test(url), 'expected an address without a path')
    .transform((url) => new URL(url).origin)
    .optional()
    .describe('Address at which phones and meters reach the server'),
  DATA_DIR: z.string().default('data').describe('Folder of the SQLite database (./data)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address such as postgres://user@host/database')
    .optional()
    .describe('PostgreSQL, in place of SQLite'),
  NATS_URL: listOf(urlOf(/^(nats|tls)$/, 'nats://host:4222'))
    .transform((addresses) => addresses.join())
    .optional()
    .describe('NATS, which joins several nodes; commas separate the servers of a cluster'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']))
    .default('info')
    .describe('silent, fatal, error, warn, info (the default), debug or trace'),
  TLS_CERT_FILE: z.string().optional().describe('PEM certificate chain, to serve TLS directly'),
  TLS_KEY_FILE: z.string().optional().describe('PEM private key of that certificate'),
  TRUSTED_PROXIES: listOf(network)
    .default([])
    .describe('Addresses or ranges of the proxies that end TLS'),
  METRICS_PORT: wholeNumber(0, 65535).optional().describe('Port for Prometheus metrics (off)'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('Address for metrics (127.0.0.1)'),
  SMTP_URL: urlOf(/^smtps?$/, 'smtp://user:password@mail.example.com:587')
    .optional()
    .describe('Mail server, for verifying addresses, password resets and alerts (off)'),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]*[^\s@]@[^\s@]+$/, 'expected a sender such as Meters <meters@example.com>')
    .optional()
    .describe("Sender of that mail (no-reply at PUBLIC_URL's host)"),
  APP_ID: z
    .string()
    .regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'expected an identifier such as com.example.smartmeter')
    .default(DEFAULT_APP_ID)
    .describe("The phone build's APP_ID, to which sign-in returns"),
  REDIRECT_URIS: listOf(z.url('expected a URI'))
    .default([])
    .describe('More OAuth redirect URIs to allow'),
  API_CALLS_PER_MINUTE: wholeNumber(1, 1e9).default(6000).describe('Limit per account (6000)'),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>) {
  // Service units and env files leave a setting out by making it empty.
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(describeIssues(parsed.error.issues));
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, ...env } = parsed.data;
  if (!certFile !== !keyFile)
    throw new Error('set both TLS_CERT_FILE and TLS_KEY_FILE, or neither');

  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    natsUrl: env.NATS_URL,
    logLevel: env.LOG_LEVEL,
    tls: certFile && keyFile ? { certFile, keyFile } : undefined,
    trustedProxies: env.TRUSTED_PROXIES,
    metricsPort: env.METRICS_PORT,
    metricsHost: env.METRICS_HOST,
    mail: env.SMTP_URL ? mailSettingsOf(env.SMTP_URL, env) : undefined,
    appId: env.APP_ID,
    redirectUris: env.REDIRECT_URIS,
    apiCallsPerMinute: env.API_CALLS_PER_MINUTE,
  };
}

function mailSettingsOf(url: string, env: z.output<typeof environmentSchema>) {
  if (!env.PUBLIC_URL && (!isLoopback(env.HOST) || env.TRUSTED_PROXIES.length > 0)) {
    throw new Error('SMTP_URL needs PUBLIC_URL, the address to which mailed links lead');
  }
  const ownHost = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost';
  const { hostname, searchParams } = new URL(url);
  return {
    url,
    from: env.MAIL_FROM ?? `Smart Meter <no-reply@${ownHost}>`,
    // A reset link is as good as a password, so it crosses no network in clear unless the URL says so.
    requireTls: !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false',
  };
}

export function describeSettings() {
  return Object.entries(environmentSchema.shape)
    .map(([name, schema]) => `  ${name.padEnd(22)}${schema.description}`)
    .join('\n');
}

const isLoopback = (host: string) =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'));

/** Passwords and meters' keys cross this link, so it is never offered to a network in clear. */
export function refuseCleartext({ host, publicUrl, tls, trustedProxies }: Settings) {
  const publicAddress = publicUrl && !isLoopback(new URL(publicUrl).hostname) && publicUrl;
  if (publicAddress && !publicAddress.startsWith('https:')) {
    throw new Error(`PUBLIC_URL: ${publicAddress} has no TLS; use an https address`);
  }
  if ((publicAddress || !isLoopback(host)) && !tls && trustedProxies.length === 0) {
    throw new Error(
      `${publicAddress ? `PUBLIC_URL: ${publicAddress}` : `HOST: ${host}`} is a public address ` +
        'without TLS; set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends TLS in ' +
        'TRUSTED_PROXIES',
    );
  }
}
