import { writeFile } from 'node:fs/promises';
import { convertFramesToMs } from '@outlap/domain/media';
import { AUDIO_FILE_NAME } from './audio-encoder.js';
import { createInputArguments } from './ffmpeg.js';
import { MediaError } from './media-error.js';
import { probeRecording } from './probe.js';
import { PROFILES } from './profiles.js';
import { countFrames } from './render-plan.js';
import { getSegmentFileName } from './video-encoder.js';

const SEGMENT_LIST_FILE_NAME = 'segments.txt';
// An edit list hides AAC's priming packet. Without one, that packet must go, or the sound is late.
const NO_EDIT_LIST_ARGUMENTS = ['-use_editlist', 0, '-copypriorss:a', 0];

/** A stated duration places the next segment exactly, whatever its container rounds. */
async function writeSegmentList({ plan, workspace }) {
  const entries = plan.parts.flatMap((part, partIndex) =>
    part.segments.map((segment, segmentIndex) => {
      const durationSec = convertFramesToMs(countFrames(segment.ranges), plan.frameRate) / 1000;
      const fileName = getSegmentFileName(partIndex, segmentIndex);
      return `file ${fileName}\nduration ${durationSec.toFixed(6)}\n`;
    }),
  );
  await workspace.writeAtomically(SEGMENT_LIST_FILE_NAME, (listPath) =>
    writeFile(listPath, entries.join('')),
  );
  return workspace.resolvePath(SEGMENT_LIST_FILE_NAME);
}

async function createJoinInputs(render) {
  const { plan, workspace } = render;
  const inputs = [];
  if (plan.parts.length > 0) {
    inputs.push(['-f', 'concat', '-auto_convert', 0, '-i', await writeSegmentList(render)]);
  }
  if (plan.isAudioEncoded) {
    inputs.push(['-i', workspace.resolvePath(AUDIO_FILE_NAME)]);
  }
  return [...inputs.flat(), ...inputs.flatMap((_input, index) => ['-map', `${index}:0`])];
}

/** Maps only picture and sound, which drops the data tracks that hold a camera's GPS positions. */
function createRemuxInputs({ files: [{ path, probe }] }) {
  const streams = [probe.video, ...probe.audioTracks].filter(Boolean);
  return [
    ...createInputArguments(path),
    ...streams.flatMap(({ streamIndex }) => ['-map', `0:${streamIndex}`]),
  ];
}

/** Writes the finished MP4 file of a render whose tasks are complete, and returns its probe. */
export async function joinRender(ffmpeg, render, outputPath, options) {
  const { plan } = render;
  await ffmpeg.run(
    [
      ...(plan.isRemux ? createRemuxInputs(render) : await createJoinInputs(render)),
      ...['-c', 'copy', '-map_metadata', -1, '-map_chapters', -1, '-write_tmcd', 0],
      ...(PROFILES[plan.purpose].isSocial ? NO_EDIT_LIST_ARGUMENTS : []),
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`],
    ],
    options,
  );

  const probe = await probeRecording(ffmpeg, outputPath, options);
  if (plan.parts.length > 0 && probe.video.packetCount !== plan.frameCount) {
    const message = `joined video has ${probe.video.packetCount} of ${plan.frameCount} frames`;
    throw new MediaError('processing_failed', message);
  }
  return probe;
}
