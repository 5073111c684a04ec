import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readEnvironment } from '../src/config.js';
import { runMigrations, runWithConnection } from '../src/db/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/outlap';

export function getDevDatabaseUrl() {
  return readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function runOnCluster(databaseUrl, callback) {
  return runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), callback);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await runOnCluster(databaseUrl, async (client) => {
    const existing = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });
}

export async function prepareDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);
}

/** Returns the address of a database that does not exist yet, on the dev database's server. */
export function generateTemporaryDatabaseUrl() {
  return replaceDatabaseName(getDevDatabaseUrl(), `outlap_test_${randomBytes(6).toString('hex')}`);
}

export function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnCluster(databaseUrl, (client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`));
}
