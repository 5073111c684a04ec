import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateClipSize,
  calculateCrop,
  calculateLogoRectangle,
  createAlignment,
  createWaveform,
  DEFAULT_WATERMARK,
  getMarkerSourceRange,
  mapLogToSourceMs,
  mapOutputToSourceMs,
  mapSourceToLogMs,
  mapSourceToOutputMs,
  planTrim,
  removeCutLevels,
  toggleKeptSilence,
  WATERMARK_CORNERS,
} from '@outlap/domain/media';
import fc from 'fast-check';

const SOUND_DB = -20;
const SILENCE_DB = -70;
const OPTIONS = { silenceThresholdDb: -40, minSilenceMs: 2000, keptSilenceTimesMs: [] };
const CUTS = [
  { startMs: 1000, endMs: 3000 },
  { startMs: 5000, endMs: 6000 },
];

/** `runs` are `[levelDb, durationMs]` pairs. */
function planRuns(runs, options) {
  const levelsDb = runs.flatMap(([levelDb, durationMs]) => Array(durationMs / 20).fill(levelDb));
  const frameRate = { numerator: 30, denominator: 1 };
  const source = { durationMs: levelsDb.length * 20, frameRate, hasAudio: true };
  return planTrim({ levelsDb, source, options: { ...OPTIONS, ...options } });
}

function planGap(levelDb, durationMs, options) {
  const sound = [SOUND_DB, 1000];
  return planRuns([sound, [levelDb, durationMs], sound], options);
}

test('a cut leaves 0.1 s of the silence on each side', () => {
  assert.deepEqual(planGap(SILENCE_DB, 10_000).cuts, [{ startMs: 1100, endMs: 10_900 }]);
});

test('a gap of 2 s that covers only 99 whole windows is a silence', () => {
  assert.equal(planGap(SILENCE_DB, 1980).outcome, 'trimmed');
});

test('a gap of 1.9 s is kept', () => {
  assert.equal(planGap(SILENCE_DB, 1900).outcome, 'no_silence');
});

test('a level of exactly -40 dB is sound', () => {
  assert.equal(planGap(-40, 3000).outcome, 'no_silence');
});

test('a higher threshold finds the pauses in loud audio', () => {
  assert.equal(planGap(-30, 3000, { silenceThresholdDb: -25 }).outputDurationMs, 2200);
});

test('silence at the start and the end is removed without padding at the ends', () => {
  const silence = [SILENCE_DB, 3000];

  assert.equal(planRuns([silence, [SOUND_DB, 4000], silence]).outputDurationMs, 4200);
});

test('an all-silent recording is kept whole', () => {
  const { outcome, outputDurationMs } = planRuns([[SILENCE_DB, 5000]]);

  assert.deepEqual(
    { outcome, outputDurationMs },
    { outcome: 'all_silent', outputDurationMs: 5000 },
  );
});

test('a kept silence is listed but not cut', () => {
  const [silence] = planGap(SILENCE_DB, 3000).silences;

  const plan = planGap(SILENCE_DB, 3000, { keptSilenceTimesMs: toggleKeptSilence([], silence) });

  assert.deepEqual([plan.silences[0].isKept, plan.cuts], [true, []]);
});

test('toggling a kept silence forgets only that one', () => {
  assert.deepEqual(toggleKeptSilence([2500, 9000], { startMs: 1000, endMs: 4000 }), [9000]);
});

test('a waveform is flat in a silence', () => {
  assert.deepEqual(createWaveform([-30, -30, -96, -96, 0, 0], 3), [0.5, 0, 1]);
});

test("a trimmed result's envelope leaves out the windows of its cuts", () => {
  assert.deepEqual(
    removeCutLevels([-1, -2, -3, -4, -5], [{ startMs: 20, endMs: 60 }]),
    [-1, -4, -5],
  );
});

test('a source time moves back by the cuts before it', () => {
  assert.equal(mapSourceToOutputMs(CUTS, 7000), 4000);
});

test('a source time inside a cut maps to the end of that cut', () => {
  assert.equal(mapSourceToOutputMs(CUTS, 5500), 3000);
});

test('every output time maps to the source and back', () => {
  fc.assert(
    fc.property(fc.nat(10_000), (outputMs) => {
      assert.equal(mapSourceToOutputMs(CUTS, mapOutputToSourceMs(CUTS, outputMs)), outputMs);
    }),
    { seed: 1 },
  );
});

test('one marked crossing aligns log time and video time both ways', () => {
  const alignment = createAlignment({ telemetryFileId: 'log', logMs: 90_000, sourceMs: 12_000 });

  assert.equal(mapLogToSourceMs(alignment, 100_000), 22_000);
  assert.equal(mapSourceToLogMs(alignment, 2000), 80_000);
});

test('a marker made before the video exists follows the alignment', () => {
  const marker = { telemetryFileId: 'log', inMs: 90_000, outMs: 95_000 };
  const asset = { id: 'video', alignment: { telemetryFileId: 'log', offsetMs: -78_000 } };

  assert.deepEqual(getMarkerSourceRange(marker, asset), { inMs: 12_000, outMs: 17_000 });
});

test('a marker in log time has no range in an unaligned video', () => {
  const marker = { telemetryFileId: 'log', inMs: 0, outMs: 5000 };

  assert.equal(getMarkerSourceRange(marker, { id: 'video', alignment: null }), null);
});

test('a logo of any shape stays inside its quarter of the frame', () => {
  const side = fc.integer({ min: 90, max: 8000 });
  const settings = fc.record({
    corner: fc.constantFrom(...WATERMARK_CORNERS),
    sizePercent: fc.integer({ min: 6, max: 30 }),
    logoWidth: fc.integer({ min: 1, max: 2048 }),
    logoHeight: fc.integer({ min: 1, max: 2048 }),
  });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), settings, (frame, watermark) => {
      const { left, top, width, height } = calculateLogoRectangle(frame, watermark);
      const minLeft = watermark.corner.endsWith('Left') ? 0 : frame.width / 2 - 1;
      const minTop = watermark.corner.startsWith('top') ? 0 : frame.height / 2 - 1;
      assert.ok(left >= minLeft && left + width <= minLeft + frame.width / 2 + 1);
      assert.ok(top >= minTop && top + height <= minTop + frame.height / 2 + 1);
    }),
    { seed: 1 },
  );
});

test('the default logo sits at the bottom right', () => {
  const watermark = { ...DEFAULT_WATERMARK, logoWidth: 400, logoHeight: 100 };

  assert.deepEqual(calculateLogoRectangle({ width: 1920, height: 1080 }, watermark), {
    left: 1580,
    top: 966,
    width: 302,
    height: 76,
  });
});

test('a square crop takes the middle of the frame', () => {
  assert.deepEqual(calculateCrop({ width: 1920, height: 1080 }, '1:1'), {
    left: 420,
    top: 0,
    width: 1080,
    height: 1080,
  });
});

test('a 9:16 clip of a 1080p video is 720x1280', () => {
  const size = calculateClipSize({ width: 1920, height: 1080 }, '9:16');

  assert.deepEqual(size, { width: 720, height: 1280 });
});
