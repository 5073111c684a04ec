// Restores a `pg_dump --format=custom` file into the empty database at DATABASE_URL.
import { spawnSync } from 'node:child_process';
import { runMigrations, runWithConnection } from '../src/db/migrations.js';
import { StartupError } from '../src/startup-error.js';
import { runWithDatabaseUrl } from './run-with-database.js';

// A dump holds the grants to this role, but not the role, which belongs to the cluster.
const CREATE_ROLE_SQL = `DO $$ BEGIN
  IF to_regrole('outlap_team') IS NULL THEN
    CREATE ROLE outlap_team NOLOGIN;
    GRANT outlap_team TO CURRENT_USER;
  END IF;
END $$`;

await runWithDatabaseUrl(async (databaseUrl) => {
  const [dumpPath] = process.argv.slice(2);
  if (!dumpPath) {
    throw new StartupError('Usage: node scripts/restore.js DUMP_FILE');
  }
  await runWithConnection(databaseUrl, (client) => client.query(CREATE_ROLE_SQL));

  const options = ['--single-transaction', '--no-owner', `--dbname=${databaseUrl}`, '--', dumpPath];
  const { status, error } = spawnSync('pg_restore', options, { stdio: 'inherit' });
  if (status !== 0) {
    throw new StartupError(`pg_restore failed (${error?.code ?? status}). Nothing was restored.`);
  }

  // Devices may hold newer cursors than the backup. A new epoch makes each pull a snapshot.
  await runWithConnection(databaseUrl, (client) =>
    client.query('UPDATE database_epoch SET epoch = gen_random_uuid()'),
  );
  await runMigrations(databaseUrl);
  console.log('Restored. Devices will pull a snapshot and keep their unsent edits.');
});
