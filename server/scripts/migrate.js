import { readEnvironment } from '../src/config.js';
import { runMigrations } from '../src/db/migrations.js';
import { runEntryPoint, StartupError } from '../src/startup-error.js';

await runEntryPoint(async () => {
  const databaseUrl = readEnvironment().DATABASE_URL;
  if (!databaseUrl) {
    throw new StartupError('DATABASE_URL is not set. See server/.env.example.');
  }
  const migrationNames = await runMigrations(databaseUrl);
  console.log(`Applied ${migrationNames.length} migrations.`);
});
