// A worker process that stalls in a video's second part, and then tells its parent.
import { startServer } from '../../src/server.js';
import { createStallingFfmpeg } from './stalling-ffmpeg.js';

const config = { ...JSON.parse(process.argv[2]), processRole: 'worker' };
const ffmpeg = createStallingFfmpeg(() => process.send('stalled'));
await startServer(config, { overrides: { ffmpeg } });
