import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './errors.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureOrigin(text) {
  const url = URL.parse(text);
  const isLoopbackHttp = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  return (url?.protocol === 'https:' || isLoopbackHttp) && url.pathname === '/';
}

/** Returns Fastify's `trustProxy` option: a comma-separated list of proxy addresses, or false. */
function parseTrustProxy(text) {
  const flag = z.stringbool().safeParse(text);
  if (!flag.success) {
    return text;
  }
  // Fastify's own `true` trusts every hop, which would let a client forge X-Forwarded-For.
  return flag.data ? 'loopback,uniquelocal' : false;
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string('must be a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of 2 or more').int().min(2).default(8),
});

const serverVariablesSchema = databaseVariablesSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an email address, alone or as "Name <address>"').includes('@'),
  PUBLIC_URL: z.string('must be an https:// origin, or http:// on loopback').refine(isSecureOrigin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().transform(parseTrustProxy).default(false),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  MAP_TILE_URL: z
    .string('must be an https:// URL that contains {z}, {x} and {y}')
    .regex(/^https:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/)
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  APP_ID: z.string().default('org.stoopside.app'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z.string().optional(),
});

export function redactPassword(url) {
  return url
    .replace(/^(.*?\/\/[^:/]*:|[^:/]*:(?!\/\/)).*@/, '$1***@')
    .replace(/(password=)[^&]*/, '$1***');
}

function describeIssue({ path: [name], message }, variables) {
  const value = variables[name];
  return `${name} ${message}, ${value ? `received "${redactPassword(value)}"` : 'but is not set'}`;
}

function parseVariables(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map((issue) => describeIssue(issue, variables)).join('\n'),
    );
  }
  return result.data;
}

export function readDatabaseConfig(environment) {
  const variables = parseVariables(databaseVariablesSchema, environment);
  return { databaseUrl: variables.DATABASE_URL, databasePoolSize: variables.DATABASE_POOL_SIZE };
}

/** Throws an OperatorError that names every invalid variable. */
export function readConfig(environment) {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    ...readDatabaseConfig(environment),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    s3: variables.S3_BUCKET && {
      bucket: variables.S3_BUCKET,
      endpoint: variables.S3_ENDPOINT,
      region: variables.S3_REGION,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    contactEmail: variables.CONTACT_EMAIL ?? variables.MAIL_FROM.replace(/^.*<|>.*$/g, ''),
    mapTileUrl: variables.MAP_TILE_URL ?? null,
    mapAttribution: variables.MAP_ATTRIBUTION ?? null,
    appId: variables.APP_ID,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS?.trim().split(/[\s,;]+/) ?? [],
  };
}
