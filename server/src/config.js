import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { toCamelCase } from './db/naming.js';
import { FEATURES } from './features/index.js';
import { StartupError } from './startup-error.js';

const ENV_FILE = new URL('../.env', import.meta.url);

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: z.url().transform((url) => url.replace(/\/$/, '')),
  STORAGE_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
  SECRET_KEY: z.string().min(32),
  HOST: z.string().optional(),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMTP_URL: z.string().optional(),
  MAIL_FROM: z.string().optional(),
  ...Object.assign({}, ...FEATURES.map((feature) => feature.environment)),
});

/** Returns the process environment, completed from server/.env when that file exists. */
export function readEnvironment() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Validates `environment`. Each variable becomes a camelCase key: PUBLIC_URL is `publicUrl`. */
export function createConfig(environment) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path: [name], message }) =>
      name in environment ? `${name} is invalid (${message})` : `${name} is not set`,
    );
    throw new StartupError(`${problems.join('; ')}. See server/.env.example.`);
  }
  return Object.fromEntries(
    Object.entries(result.data).map(([name, value]) => [toCamelCase(name.toLowerCase()), value]),
  );
}
