// The demo's media files. Each function resolves to a Buffer.
import sharp from 'sharp';
import { generateFile } from '../../media-fixtures.js';
import { drawLogo, transformShape } from './shapes.js';
import { createEngineSound, createVoiceSound, SOUND_SAMPLE_RATE } from './sounds.js';
import { drawBriefing, drawPitStop, drawPodium } from './team-scenes.js';
import { drawGridWalk, drawOnboard, drawPaddock } from './track-scenes.js';

const FRAME_RATE = 24;
const SOUND_INPUT = ['-f', 's16le', '-ar', SOUND_SAMPLE_RATE, '-i', 'sound.pcm'];
const SOUND_ENCODER = ['-c:a', 'aac', '-aac_coder', 'fast'];
const LANDSCAPE = [960, 540];

function rasterizeScene(shapes, [width, height], scale) {
  const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

/** Only one loop of the scene is drawn and encoded. The video repeats it without another encode. */
async function animateScene({ drawScene, size = LANDSCAPE, loopSec, durationSec, sound }) {
  const frameCount = loopSec * FRAME_RATE;
  const frames = [];
  for (let index = 0; index < frameCount; index += 1) {
    const frame = rasterizeScene(drawScene(index / frameCount), size, 2 / 3);
    frames.push(await frame.jpeg({ quality: 95, optimiseCoding: false }).toBuffer());
  }
  const loop = await generateFile(
    'loop.mp4',
    [
      ...['-f', 'mjpeg', '-framerate', FRAME_RATE, '-i', 'frames.mjpeg'],
      ...[
        '-vf',
        'scale=out_range=tv:out_color_matrix=bt709,format=yuv420p',
        '-colorspace',
        'bt709',
      ],
      ...['-c:v', 'libx264', '-preset', 'superfast', '-bf', 0, '-crf', 20],
    ],
    { 'frames.mjpeg': Buffer.concat(frames) },
  );
  return generateFile(
    'video.mp4',
    [
      ...['-stream_loop', -1, '-i', 'loop.mp4', ...SOUND_INPUT],
      ...['-t', durationSec, '-c:v', 'copy', ...SOUND_ENCODER],
    ],
    { 'loop.mp4': loop, 'sound.pcm': sound ?? createEngineSound(durationSec) },
  );
}

/** A photo's scene is 640 high. Its lower 540 fill a library thumbnail without cropping the logo. */
function createPhoto(shapes) {
  return rasterizeScene(transformShape('translate(0 -100)', shapes), LANDSCAPE, 1.5)
    .jpeg()
    .toBuffer();
}

export const createTeamLogo = () => rasterizeScene(drawLogo(), [600, 150], 1).png().toBuffer();
export const createPodiumPhoto = () => createPhoto(drawPodium());
export const createPaddockPhoto = () => createPhoto(drawPaddock());

/** Long enough for one lap of the demo's circuit. */
export function createOnboardVideo() {
  return animateScene({ drawScene: drawOnboard, loopSec: 4, durationSec: 88 });
}

/** Each network gets its own encode of this video, so it is short. */
export function createPitStopVideo() {
  return animateScene({ drawScene: drawPitStop, loopSec: 3, durationSec: 4 });
}

export function createGridWalkVideo() {
  return animateScene({ drawScene: drawGridWalk, size: [540, 960], loopSec: 2, durationSec: 4 });
}

export function createBriefingVideo() {
  const silences = [
    [3, 6],
    [9, 12],
    [16, 21],
  ];
  const sound = createVoiceSound(24, silences);
  return animateScene({ drawScene: drawBriefing, loopSec: 1, durationSec: 24, sound });
}

export function createRadioRecording() {
  const silences = [
    [5, 12],
    [17, 23],
  ];
  const inputFiles = { 'sound.pcm': createVoiceSound(30, silences) };
  return generateFile('radio.m4a', [...SOUND_INPUT, ...SOUND_ENCODER], inputFiles);
}
