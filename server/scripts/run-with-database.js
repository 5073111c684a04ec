import { readEnvironment } from '../src/config.js';
import { runEntryPoint, StartupError } from '../src/startup-error.js';

/** Runs an operator command as `run(databaseUrl)`. */
export function runWithDatabaseUrl(run) {
  return runEntryPoint(() => {
    const databaseUrl = readEnvironment().DATABASE_URL;
    if (!databaseUrl) {
      throw new StartupError('DATABASE_URL is not set. See server/.env.example.');
    }
    return run(databaseUrl);
  });
}
