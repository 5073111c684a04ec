import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVideo, generateFile, ORIENTATIONS } from '../../dev/media-fixtures.js';
import {
  decodeFrame,
  decodeLumaRows,
  describeLogo,
  findLogoBounds,
  isPictureUpright,
  isSimilarColor,
  probeMedia,
  UPRIGHT_LOGO,
} from '../support/decoded-media.js';
import { assertNear, FAST_H264, processBytes, systemFfmpeg } from './support.js';

const STILL_VIDEO = { width: 320, height: 180, durationSec: 0.2, hasAudio: false };

const createStillVideo = (options) => createVideo({ ...STILL_VIDEO, ...options });

function createHdrVideo(transfer) {
  const tags = ['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020', '-color_trc', transfer];
  return createStillVideo({
    filter: `zscale=min=170m:pin=bt709:tin=bt709:m=bt2020nc:p=bt2020:t=${transfer}:npl=203,format=yuv420p10le`,
    outputArguments: tags,
  });
}

function assertUprightWithLogo(frame, [width, height]) {
  assert.deepEqual([frame.width, frame.height], [width, height]);
  assert.ok(isPictureUpright(frame));
  assert.deepEqual(describeLogo(frame), UPRIGHT_LOGO);
}

for (const orientation of Object.keys(ORIENTATIONS)) {
  test(`a video stored ${orientation} comes out upright with an upright logo`, async () => {
    const { output } = await processBytes(await createStillVideo({ orientation }));

    assertUprightWithLogo(await decodeFrame(output), [320, 180]);
  });
}

test('the output of a rotated video has no display matrix, even without a logo', async () => {
  const video = await createStillVideo({ orientation: 'rotated90' });

  const { output } = await processBytes(video, { hasLogo: false });

  const { width, height, side_data_list: sideData } = (await probeMedia(output)).video;
  assert.deepEqual([width, height, sideData], [320, 180, undefined]);
});

for (const [orientation, storedSize, expectedSize] of [
  ['upright', { width: 720, height: 576 }, [1024, 576]],
  ['rotated90', { width: 576, height: 720 }, [576, 1024]],
]) {
  test(`non-square pixels stored ${orientation} become square before the logo is added`, async () => {
    const video = await createStillVideo({ ...storedSize, orientation, filter: 'setsar=64/45' });

    assertUprightWithLogo(await decodeFrame((await processBytes(video)).output), expectedSize);
  });
}

test('odd dimensions are rounded down', async () => {
  const video = await createStillVideo({ width: 321, height: 241, filter: 'format=yuv444p' });

  assertUprightWithLogo(await decodeFrame((await processBytes(video)).output), [320, 240]);
});

test('the logo keeps its color', async () => {
  const { output } = await processBytes(await createStillVideo({ width: 640, height: 360 }));

  const frame = await decodeFrame(output);
  const { left, top, width, height } = findLogoBounds(frame);
  const color = frame.getColor(left + width * 0.75, top + height / 2);
  assert.ok(isSimilarColor(color, [224, 16, 32], 6), `logo color is ${color}`);
});

test('full-range BT.601 keeps its colors as limited-range BT.709', async () => {
  const video = await createStillVideo({
    filter: 'scale=out_range=pc,format=yuvj420p',
    outputArguments: ['-colorspace', 'bt470bg'],
  });

  const { output } = await processBytes(video);

  const { color_range: range, color_space: matrix } = (await probeMedia(output)).video;
  assert.deepEqual([range, matrix], ['tv', 'bt709']);
  assert.ok(isSimilarColor((await decodeFrame(output)).getColor(80, 45), [40, 160, 60], 8));
});

for (const [transfer, hasZscale] of [
  ['arib-std-b67', true],
  ['smpte2084', true],
  ['arib-std-b67', false],
]) {
  test(`HDR ${transfer} becomes saturated 8-bit SDR ${hasZscale ? 'with' : 'without'} zscale`, async () => {
    const ffmpeg = { ...systemFfmpeg, hasZscale };

    const { output } = await processBytes(await createHdrVideo(transfer), { ffmpeg });

    const { pix_fmt: pixelFormat, color_transfer: outputTransfer } = (await probeMedia(output))
      .video;
    assert.deepEqual([pixelFormat, outputTransfer], ['yuv420p', 'bt709']);
    const frame = await decodeFrame(output);
    const [red, green] = frame.getColor(80, 45);
    assert.ok(green - red > 70, `green ${green} is too close to red ${red}`);
    assert.deepEqual(describeLogo(frame), UPRIGHT_LOGO);
  });
}

test('PQ without zscale fails with a reason', async () => {
  const ffmpeg = { ...systemFfmpeg, hasZscale: false };

  await assert.rejects(processBytes(await createHdrVideo('smpte2084'), { ffmpeg }), {
    code: 'hdr_unsupported',
  });
});

for (const hasLogo of [true, false]) {
  test(`location and timecode are removed from ${hasLogo ? 'an encoded' : 'a copied'} video`, async () => {
    const metadata = ['-metadata', 'location=+50.3356+006.9475/', '-timecode', '01:00:00:00'];
    const video = await createVideo({ durationSec: 0.2, outputArguments: metadata });

    const { format, streams } = await probeMedia((await processBytes(video, { hasLogo })).output);

    assert.deepEqual(
      streams.map((stream) => stream.codec_type),
      ['video', 'audio'],
    );
    assert.doesNotMatch(JSON.stringify({ format, streams }), /"location|"timecode"/);
  });
}

test('a video that needs no change is copied instead of encoded', async () => {
  const { output } = await processBytes(await createStillVideo(), { hasLogo: false });

  assert.equal((await probeMedia(output)).video.profile, 'Constrained Baseline');
});

test('the first of two video tracks is used, not the larger one', async () => {
  const video = await generateFile('tracks.mp4', [
    ...['-f', 'lavfi', '-i', 'color=white:s=64x48:r=30:d=0.2'],
    ...['-f', 'lavfi', '-i', 'color=black:s=320x240:r=1:d=1'],
    ...['-map', 0, '-map', 1, ...FAST_H264],
  ]);

  const { output, width } = await processBytes(video, { hasLogo: false, split: true });

  const lumaRows = await decodeLumaRows(output);
  assert.deepEqual([width, lumaRows.length], [64, 6]);
  assertNear(lumaRows[0][0], 235, 2);
});
