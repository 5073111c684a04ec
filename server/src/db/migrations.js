import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../startup-error.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE = '42P01';

/** Runs `callback` with one connection, and turns a failure to connect into advice. */
export async function runWithConnection(databaseUrl, callback) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL in server/.env.',
      { cause: error },
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations and returns their names. */
export function runMigrations(databaseUrl) {
  return runWithConnection(databaseUrl, async (dbClient) => {
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'pgmigrations',
      direction: 'up',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  });
}

async function countAppliedMigrations(client) {
  try {
    return (await client.query('SELECT 1 FROM pgmigrations')).rowCount;
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return 0;
    }
    throw error;
  }
}

export async function assertDatabaseIsMigrated(databaseUrl) {
  const appliedCount = await runWithConnection(databaseUrl, countAppliedMigrations);
  if (appliedCount < (await readdir(MIGRATIONS_DIRECTORY)).length) {
    throw new StartupError('The database has pending migrations. Run `npm run migrate` first.');
  }
}
