import { createConfig, readEnvironment } from './config.js';
import { startServer, stopOnSignal } from './server.js';
import { runEntryPoint } from './startup-error.js';

await runEntryPoint(async () => {
  const config = createConfig(readEnvironment());
  const server = await startServer(config);
  stopOnSignal(server);
  server.context.logger.info({ port: server.port, role: config.processRole }, 'server started');
});
