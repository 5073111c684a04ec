import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateProgress } from '../../src/features/media/jobs/progress.js';
import { chooseFrameRate } from '../../src/features/media/pipeline/probe.js';
import { createRenderPlan } from '../../src/features/media/pipeline/render-plan.js';
import { describeSource } from '../../src/features/media/pipeline/source.js';

const FRAME = { width: 1920, height: 1080 };

function planVideo(durationMin, recipe) {
  const video = { ...FRAME, frameRate: { numerator: 30, denominator: 1 } };
  const probes = [{ kind: 'video', durationMs: durationMin * 60_000, video, audioTracks: [] }];
  const defaults = { purpose: 'output', cuts: [], frame: FRAME, watermark: null };
  return createRenderPlan({ probes, source: describeSource(probes) }, { ...defaults, ...recipe });
}

const listPartFrameCounts = (plan) => plan.parts.map((part) => part.frameCount);

test('a video of 20 minutes is one part', () => {
  assert.deepEqual(listPartFrameCounts(planVideo(20)), [36_000]);
});

test('a video over 20 minutes is split into parts of 5 minutes', () => {
  assert.deepEqual(listPartFrameCounts(planVideo(21)), [9000, 9000, 9000, 9000, 1800]);
});

test('parts count only the frames that are kept', () => {
  const cuts = [{ startMs: 60_000, endMs: 420_000 }];

  assert.deepEqual(listPartFrameCounts(planVideo(21, { cuts })), [9000, 9000, 9000]);
});

test('the split option splits a shorter video into parts of 5 minutes', () => {
  assert.deepEqual(listPartFrameCounts(planVideo(11, { split: true })), [9000, 9000, 1800]);
});

test('the split option halves a video that fits in one part', () => {
  assert.deepEqual(listPartFrameCounts(planVideo(1, { split: true })), [900, 900]);
});

test('only a gap over 5 s starts a new segment', () => {
  const cuts = [
    { startMs: 10_000, endMs: 15_000 },
    { startMs: 30_000, endMs: 36_000 },
  ];

  const [{ segments }] = planVideo(1, { cuts }).parts;

  assert.deepEqual(
    segments.map((segment) => segment.ranges.length),
    [2, 1],
  );
});

test('a byte limit lowers the bit rate of a long rendition', () => {
  assert.equal(planVideo(15, { purpose: 'rendition', maxBytes: 300e6 }).maxBitRate, 2_272_000);
});

for (const [baseRate, averageRate, expected] of [
  ['120/1', '30/1', { numerator: 30, denominator: 1 }],
  ['30/1', '140000/5087', { numerator: 30, denominator: 1 }],
  ['240/1', '240/1', { numerator: 60, denominator: 1 }],
  ['30000/1001', '0/0', { numerator: 30000, denominator: 1001 }],
]) {
  test(`base rate ${baseRate} with average ${averageRate} gives ${expected.numerator}/${expected.denominator}`, () => {
    assert.deepEqual(
      chooseFrameRate({ r_frame_rate: baseRate, avg_frame_rate: averageRate }),
      expected,
    );
  });
}

test('the time left follows the speed so far', () => {
  const tasks = [
    { encodedFrameCount: 9000, isComplete: true },
    { encodedFrameCount: 4500, isComplete: false },
  ];

  assert.deepEqual(calculateProgress(planVideo(30), { tasks, elapsedMs: 40_000 }), {
    fraction: 0.25,
    completedPartCount: 1,
    partCount: 6,
    remainingSec: 120,
  });
});
