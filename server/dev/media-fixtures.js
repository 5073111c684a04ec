// Small generated media files for tests and benchmarks. Each function resolves to a Buffer.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

/** The quadrants of every generated picture, as they appear when it is displayed upright. */
export const QUADRANT_COLORS = {
  topLeft: [40, 160, 60],
  topRight: [200, 200, 200],
  bottomLeft: [30, 30, 30],
  bottomRight: [110, 110, 110],
};

/** The logo has one color in its top left quarter and another elsewhere, which shows its rotation. */
export const LOGO_COLORS = { topLeft: [250, 220, 20], rest: [224, 16, 32] };

const FIXED_POINT_ONE = 0x10000;
const MATRIX_OFFSET_IN_TKHD = 44;

/** Display matrices `[a, b, c, d]`, with the filter that stores an upright picture for each. */
export const ORIENTATIONS = {
  upright: { matrix: [1, 0, 0, 1], filter: 'null' },
  rotated90: { matrix: [0, 1, -1, 0], filter: 'transpose=cclock' },
  rotated180: { matrix: [-1, 0, 0, -1], filter: 'hflip,vflip' },
  rotated270: { matrix: [0, -1, 1, 0], filter: 'transpose=clock' },
  mirrored: { matrix: [-1, 0, 0, 1], filter: 'hflip' },
  flipped: { matrix: [1, 0, 0, -1], filter: 'vflip' },
  transposed: { matrix: [0, 1, 1, 0], filter: 'transpose=cclock_flip' },
  transversed: { matrix: [0, -1, -1, 0], filter: 'transpose=clock_flip' },
};

/** Runs `callback(directory)` in a temporary directory, and removes it afterwards. */
export async function runInTemporaryDirectory(callback) {
  const directory = await mkdtemp(path.join(tmpdir(), 'outlap-media-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Runs ffmpeg beside the given `inputFiles` (bytes by name), and returns the file that it writes. */
export function generateFile(outputName, ffmpegArguments, inputFiles = {}) {
  return runInTemporaryDirectory(async (directory) => {
    for (const [name, bytes] of Object.entries(inputFiles)) {
      await writeFile(path.join(directory, name), bytes);
    }
    const allArguments = ['-v', 'error', '-nostdin', ...ffmpegArguments.map(String), outputName];
    await promisify(execFile)('ffmpeg', allArguments, { cwd: directory });
    return readFile(path.join(directory, outputName));
  });
}

/** Returns a lavfi source: a 440 Hz tone, except in the `[startSec, endSec]` pairs of `silences`. */
export function createToneSource({ durationSec, silences = [] }) {
  const isSilent = silences.map(([startSec, endSec]) => `between(t,${startSec},${endSec})`);
  const tone = `sine=440:sample_rate=48000:samples_per_frame=240:duration=${durationSec}`;
  return `${tone},volume=0:enable='${['0', ...isSilent].join('+')}'`;
}

function drawQuadrants(width, height, colors) {
  const rectangles = colors.map(
    (color, index) =>
      `<rect x="${(index % 2) * 50}%" y="${index < 2 ? 0 : 50}%" width="50%" height="50%" fill="rgb(${color})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rectangles.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns a sharp pipeline of the picture with the four QUADRANT_COLORS. */
export function drawTestPicture({ width = 320, height = 240 } = {}) {
  return drawQuadrants(width, height, Object.values(QUADRANT_COLORS));
}

export function createPhoto(size) {
  return drawTestPicture(size).jpeg({ quality: 95 }).toBuffer();
}

export function createLogo() {
  const { topLeft, rest } = LOGO_COLORS;
  return drawQuadrants(200, 100, [topLeft, rest, rest, rest]).png().toBuffer();
}

/** ffmpeg's options for a display matrix differ between versions, so the file is patched. */
function writeDisplayMatrix(mp4, [a, b, c, d]) {
  const matrixOffset = mp4.indexOf('tkhd', mp4.lastIndexOf('moov')) + MATRIX_OFFSET_IN_TKHD;
  [a, b, 0, c, d].forEach((value, index) =>
    mp4.writeInt32BE(value * FIXED_POINT_ONE, matrixOffset + index * 4),
  );
}

/**
 * Returns an H.264 video of the test picture with a tone. `width` and `height` are the displayed
 * size. `orientation` is a key of ORIENTATIONS. `outputArguments` override the encoder's.
 */
export async function createVideo({
  durationSec = 1,
  width = 160,
  height = 90,
  frameRate = 30,
  hasAudio = true,
  silences,
  orientation = 'upright',
  filter = 'null',
  outputArguments = [],
  extension = 'mp4',
} = {}) {
  const filters = [
    ORIENTATIONS[orientation].filter,
    'format=yuv420p',
    filter,
    `loop=-1:1,trim=duration=${durationSec}`,
  ];
  const video = await generateFile(
    `video.${extension}`,
    [
      ...['-framerate', frameRate, '-i', 'picture.png'],
      ...(hasAudio ? ['-f', 'lavfi', '-i', createToneSource({ durationSec, silences })] : []),
      ...['-vf', filters.join(','), '-c:v', 'libx264', '-preset', 'ultrafast'],
      ...['-c:a', 'aac', '-aac_coder', 'fast', ...outputArguments],
    ],
    { 'picture.png': await drawTestPicture({ width, height }).png().toBuffer() },
  );
  if (orientation !== 'upright') {
    writeDisplayMatrix(video, ORIENTATIONS[orientation].matrix);
  }
  return video;
}

/** A portrait video as phones record it: landscape pixels with a rotation of 90 degrees. */
export function createRotatedVideo(options) {
  return createVideo({ width: 180, height: 320, orientation: 'rotated90', ...options });
}

/** 60 seconds, silent from 20 s to 30 s. */
export function createSilenceVideo(options) {
  return createVideo({ durationSec: 60, silences: [[20, 30]], ...options });
}

export function createAudio({ durationSec = 1, silences, extension = 'm4a' } = {}) {
  const source = createToneSource({ durationSec, silences });
  return generateFile(`audio.${extension}`, ['-f', 'lavfi', '-i', source]);
}
