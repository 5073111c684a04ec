// A render is `{ plan, files, workspace }`: `files` are the source's `{ path, probe }`, and
// `workspace` is the file storage that its tasks share. The tasks may run in any order, in any
// process, between prepareRender and joinRender.
import { availableParallelism } from 'node:os';
import { encodeAudio } from './audio-encoder.js';
import { createOverlay } from './logo.js';
import { encodePart, OVERLAY_FILE_NAME } from './video-encoder.js';

// x264 runs several threads, so one part keeps about two cores busy.
export const PARALLEL_PART_COUNT = Math.max(2, Math.floor(availableParallelism() / 2));

/** The tasks of a plan are its video parts, by their index, and then its audio. */
export function countTasks(plan) {
  return plan.parts.length + (plan.isAudioEncoded ? 1 : 0);
}

export async function prepareRender({ plan, workspace }, { watermark, logo }) {
  if (plan.logoRectangle) {
    await workspace.writeAtomically(OVERLAY_FILE_NAME, (overlayPath) =>
      createOverlay(logo, plan.logoRectangle, watermark).toFile(overlayPath),
    );
  }
}

export function runRenderTask(ffmpeg, render, taskIndex, options = {}) {
  return taskIndex < render.plan.parts.length
    ? encodePart(ffmpeg, render, taskIndex, options)
    : encodeAudio(ffmpeg, render, options);
}
