import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import { readEnvironment } from '../src/config.js';
import { stopOnSignal } from '../src/server.js';
import { runEntryPoint } from '../src/startup-error.js';
import { DEV_PASSWORD } from './api-client.js';
import { getDevDatabaseUrl } from './databases.js';
import { seedDemoTeam } from './demo/index.js';
import { DEMO_LOGINS } from './demo/logins.js';
import { startDevServer } from './dev-server.js';

const DEFAULT_ENVIRONMENT = {
  PORT: '4000',
  LOG_LEVEL: 'warn',
  PASSKEY_ORIGINS: 'http://localhost:8081',
  STORAGE_DIRECTORY: fileURLToPath(new URL('../.storage', import.meta.url)),
};

const demoLoginRouter = Router().get('/dev/logins', (_request, response) =>
  response.json(DEMO_LOGINS.map((login) => ({ ...login, password: DEV_PASSWORD }))),
);

await runEntryPoint(async () => {
  const server = await startDevServer({
    environment: {
      ...DEFAULT_ENVIRONMENT,
      ...readEnvironment(),
      DATABASE_URL: getDevDatabaseUrl(),
    },
    middleware: [demoLoginRouter],
  });
  stopOnSignal(server);
  console.log(`Outlap API: ${server.url}`);

  if (!(await server.context.database.queryOne('SELECT 1 FROM users LIMIT 1'))) {
    console.log('Seeding the demo team…');
    const startTime = performance.now();
    await seedDemoTeam(server.url);
    console.log(`Demo team ready in ${((performance.now() - startTime) / 1000).toFixed(1)} s.`);
  }
});
