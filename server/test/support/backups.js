import { execFileSync } from 'node:child_process';
import { createDatabaseIfMissing, generateTemporaryDatabaseUrl } from '../../dev/databases.js';

/** Runs the operator's restore script, and returns the address of the database that it filled. */
export async function restoreToNewDatabase(dumpPath) {
  const DATABASE_URL = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  execFileSync(process.execPath, ['scripts/restore.js', dumpPath], {
    env: { ...process.env, DATABASE_URL },
  });
  return DATABASE_URL;
}
