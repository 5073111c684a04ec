// Runs the production media pipeline on one file, without a database, and prints what it did.
import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { MEDIA_FAILURE_MESSAGES } from '@outlap/domain/media';
import { createFfmpeg } from '../src/features/media/pipeline/ffmpeg.js';

const USAGE = 'Usage: process-media.js INPUT OUTPUT [--logo FILE] [--trim-silence] [--split]';

async function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      logo: { type: 'string' },
      'trim-silence': { type: 'boolean', default: false },
      split: { type: 'boolean', default: false },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const [inputPath, outputPath] = positionals.map((filePath) => path.resolve(filePath));
  if (inputPath === outputPath) {
    throw new Error('OUTPUT must differ from INPUT, so that the original is kept.');
  }
  for (const filePath of [inputPath, values.logo].filter(Boolean)) {
    await access(filePath, constants.R_OK).catch(() => {
      throw new Error(`Cannot read ${filePath}.`);
    });
  }
  const { logo: logoPath, 'trim-silence': trimSilence, split } = values;
  return { inputPath, outputPath, logoPath, trimSilence, split };
}

try {
  const options = await readArguments();
  // The pipeline's modules load while ffmpeg starts.
  const [ffmpeg, { processFile }] = await Promise.all([
    createFfmpeg(),
    import('../src/features/media/pipeline/process-file.js'),
  ]);
  console.log(JSON.stringify(await processFile(ffmpeg, options)));
} catch (error) {
  console.error(MEDIA_FAILURE_MESSAGES[error.code] ?? error.message);
  process.exitCode = 1;
}
