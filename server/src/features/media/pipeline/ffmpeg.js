import { execFile, spawn } from 'node:child_process';
import { setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { StartupError } from '../../../startup-error.js';
import { MediaError } from './media-error.js';

// Playlists, concat scripts and image sequences name other files and URLs, so they are not listed.
const UPLOAD_FORMATS = 'mov,matroska,avi,mpegts,wav,mp3,aac,ogg,flac';
const IDLE_TIMEOUT_MS = 10 * 60 * 1000;
const MAX_STDERR_LENGTH = 2000;
const INTERRUPTED_EXIT_CODE = 255;
const DECODE_ERRORS_EXIT_CODE = 69;

const FAILURE_PATTERNS = {
  storage_full: /No space left on device|Disk quota exceeded/,
  unsupported_media: /not on whitelist|Decoder .*not found|no decoder found/i,
  damaged_media: /moov atom not found|Error while decoding|Invalid NAL/,
};

/** Returns the arguments that open an untrusted file. Every call that reads an upload uses them. */
export function createInputArguments(filePath) {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', UPLOAD_FORMATS],
    ...['-i', `file:${filePath}`],
  ];
}

function createExitError({ command, exitCode, signalName, stderr }) {
  const message = `${command} ended with ${signalName ?? `exit code ${exitCode}`}: ${stderr}`;
  if (signalName || exitCode === INTERRUPTED_EXIT_CODE) {
    return new Error(message);
  }
  if (exitCode === DECODE_ERRORS_EXIT_CODE) {
    return new MediaError('damaged_media', message);
  }
  const defaultCode = command === 'ffprobe' ? 'unsupported_media' : 'processing_failed';
  const [code = defaultCode] =
    Object.entries(FAILURE_PATTERNS).find(([, pattern]) => pattern.test(stderr)) ?? [];
  return new MediaError(code, message);
}

function startProcess(command, commandArguments, { niceness, signal }) {
  signal?.throwIfAborted();
  const child = spawn(command, ['-v', 'error', ...commandArguments.map(String)], {
    signal,
    killSignal: 'SIGKILL',
  });
  if (child.pid && niceness > 0) {
    try {
      setPriority(child.pid, niceness);
    } catch {
      // The process has already ended, or the server itself runs at a lower priority.
    }
  }
  const idleTimer = setTimeout(() => child.kill('SIGKILL'), IDLE_TIMEOUT_MS);
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr = (stderr + chunk).slice(-MAX_STDERR_LENGTH)));

  // Resolves to the error instead of rejecting, because it is awaited only after the output ends.
  const exitError = new Promise((resolve) => {
    child.on('error', resolve);
    child.on('close', (exitCode, signalName) =>
      resolve(exitCode === 0 ? null : createExitError({ command, exitCode, signalName, stderr })),
    );
  }).finally(() => clearTimeout(idleTimer));

  /** Yields `items`, which come from stdout, and then throws if the process failed. */
  async function* readUntilExit(items) {
    try {
      for await (const item of items) {
        idleTimer.refresh();
        yield item;
      }
      const error = await exitError;
      if (error) {
        throw error;
      }
    } finally {
      child.kill('SIGKILL');
    }
  }

  return {
    stdin: child.stdin,
    readChunks: () => readUntilExit(child.stdout),
    readLines: () => readUntilExit(createInterface({ input: child.stdout })),
  };
}

async function readProgress(lines, onProgress) {
  const progress = { frameCount: 0, timeMs: 0 };
  for await (const line of lines) {
    const [key, value] = line.split('=');
    if (key === 'frame') {
      progress.frameCount = Number(value);
    } else if (key === 'out_time_us') {
      progress.timeMs = Math.max(0, Number(value) / 1000 || 0);
      onProgress?.(progress);
    }
  }
  return progress;
}

async function listFilters() {
  const runCommand = promisify(execFile);
  try {
    const [{ stdout }] = await Promise.all([
      runCommand('ffmpeg', ['-hide_banner', '-filters']),
      runCommand('ffprobe', ['-version']),
    ]);
    return stdout;
  } catch (error) {
    throw new StartupError(
      `Cannot run ffmpeg and ffprobe (${error.code}). Install ffmpeg 5.1 or later and put it on PATH.`,
    );
  }
}

/** Returns the system's ffmpeg and ffprobe, which run without a shell at the given `niceness`. */
export async function createFfmpeg({ niceness = 0 } = {}) {
  const filters = await listFilters();

  return {
    hasZscale: / zscale /.test(filters),

    readProbeLines: (probeArguments, { signal } = {}) =>
      startProcess('ffprobe', probeArguments, { niceness, signal }).readLines(),

    /** Yields what ffmpeg writes to stdout. */
    readOutput: (ffmpegArguments, { signal } = {}) =>
      startProcess('ffmpeg', ['-nostdin', ...ffmpegArguments], { niceness, signal }).readChunks(),

    /** Runs ffmpeg, with the chunks of `input` as its stdin. Returns `{ frameCount, timeMs }`. */
    async run(ffmpegArguments, { input, onProgress, signal } = {}) {
      const allArguments = ['-nostdin', '-y', '-progress', 'pipe:1', ...ffmpegArguments];
      const { stdin, readLines } = startProcess('ffmpeg', allArguments, { niceness, signal });
      const [progressResult, inputResult] = await Promise.allSettled([
        readProgress(readLines(), onProgress),
        input && pipeline(input, stdin),
      ]);
      // A failed input is the cause when both fail, unless it only lost its reader.
      const inputError = inputResult.reason;
      const error =
        inputError instanceof MediaError ? inputError : (progressResult.reason ?? inputError);
      if (error) {
        throw error;
      }
      return progressResult.value;
    },
  };
}
