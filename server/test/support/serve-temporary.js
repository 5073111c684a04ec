// Serves a temporary server for a test in another process: prints its URL, and stops with stdin.
import { startTemporaryServer } from '../../dev/dev-server.js';

const server = await startTemporaryServer();
console.log(server.url);
process.stdin.resume().on('end', () => server.stop().then(() => process.exit(0)));
