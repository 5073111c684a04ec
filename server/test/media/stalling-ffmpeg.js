import { once } from 'node:events';
import { PROFILES } from '../../src/features/media/pipeline/profiles.js';
import { systemFfmpeg } from './support.js';

/** Returns the part that an ffmpeg call encodes, for an output of two parts, or undefined. */
export function getEncodedPart(ffmpegArguments) {
  const text = ffmpegArguments.join(' ');
  if (!text.includes(`-crf ${PROFILES.output.crf}`)) {
    return undefined;
  }
  return text.includes('start_time=0,') ? 'first' : 'second';
}

/** The system's ffmpeg, except that a second part never ends. `onStall(signal)` reports one. */
export function createStallingFfmpeg(onStall) {
  return {
    ...systemFfmpeg,
    async run(ffmpegArguments, options) {
      if (getEncodedPart(ffmpegArguments) === 'second') {
        onStall(options.signal);
        await once(options.signal, 'abort');
      }
      return systemFfmpeg.run(ffmpegArguments, options);
    },
  };
}
