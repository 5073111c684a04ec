import { runMigrations } from '../src/db/migrations.js';
import { runWithDatabaseUrl } from './run-with-database.js';

await runWithDatabaseUrl(async (databaseUrl) => {
  const migrationNames = await runMigrations(databaseUrl);
  console.log(`Applied ${migrationNames.length} migrations.`);
});
