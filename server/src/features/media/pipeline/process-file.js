// The whole pipeline in one process and without a database, for the diagnostic command.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEFAULT_WATERMARK, MIN_SILENCE_MS, SILENCE_THRESHOLD_DB } from '@outlap/domain/media';
import pLimit from 'p-limit';
import { createFileStorage } from '../../../storage/file-storage.js';
import { encodeImage } from './image-encoder.js';
import { joinRender } from './join.js';
import { measureLevels } from './levels.js';
import { normalizeLogo } from './logo.js';
import { createOutputRecipe } from './recipes.js';
import { createRenderPlan } from './render-plan.js';
import { countTasks, PARALLEL_PART_COUNT, prepareRender, runRenderTask } from './render.js';
import { describeSource, probeFile } from './source.js';

const IMAGE_FORMATS_BY_EXTENSION = { '.png': 'png', '.webp': 'webp' };

const DEFAULT_OPTIONS = {
  trimSilence: false,
  split: false,
  silenceThresholdDb: SILENCE_THRESHOLD_DB.default,
  minSilenceMs: MIN_SILENCE_MS.default,
  keptSilenceTimesMs: [],
};

async function loadBranding(logoPath) {
  const { logo, ...logoSize } = await normalizeLogo(logoPath);
  return { logo, watermark: { ...DEFAULT_WATERMARK, ...logoSize } };
}

/** Runs the audio beside a bounded number of parts. The first failure stops the other tasks. */
async function runTasks(ffmpeg, render) {
  const limitParts = pLimit(PARALLEL_PART_COUNT);
  const controller = new AbortController();
  const { signal } = controller;
  const runTask = (taskIndex) =>
    runRenderTask(ffmpeg, render, taskIndex, { signal }).catch((error) => controller.abort(error));
  await Promise.all(
    Array.from({ length: countTasks(render.plan) }, (_value, taskIndex) =>
      taskIndex < render.plan.parts.length ? limitParts(runTask, taskIndex) : runTask(taskIndex),
    ),
  );
  signal.throwIfAborted();
}

async function renderRecording(ffmpeg, { file, plan, recipe }, outputPath) {
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'outlap-render-'));
  const render = { plan, files: [file], workspace: createFileStorage({ storageDirectory }) };
  try {
    await prepareRender(render, recipe);
    await runTasks(ffmpeg, render);
    await joinRender(ffmpeg, render, outputPath);
  } finally {
    await rm(storageDirectory, { recursive: true, force: true });
  }
}

/** Processes one file. `outputPath` appears only once it is complete. */
export async function processFile(ffmpeg, { inputPath, outputPath, logoPath, ...givenOptions }) {
  const options = { ...DEFAULT_OPTIONS, ...givenOptions };
  const [probe, branding] = await Promise.all([
    probeFile(ffmpeg, inputPath),
    logoPath ? loadBranding(logoPath) : null,
  ]);
  const file = { path: inputPath, probe };
  const source = describeSource([probe]);
  const levelsDb = options.trimSilence
    ? await measureLevels(ffmpeg, { files: [file], source })
    : null;
  const recipe = createOutputRecipe({ source, levelsDb, options, branding });
  const plan =
    probe.kind === 'image' ? null : createRenderPlan({ probes: [probe], source }, recipe);

  const { dir, base, ext } = path.parse(path.resolve(outputPath));
  await createFileStorage({ storageDirectory: dir }).writeAtomically(base, (temporaryPath) =>
    plan
      ? renderRecording(ffmpeg, { file, plan, recipe }, temporaryPath)
      : encodeImage(file, recipe, temporaryPath, IMAGE_FORMATS_BY_EXTENSION[ext.toLowerCase()]),
  );

  return {
    kind: probe.kind,
    width: source.width,
    height: source.height,
    durationSec: plan && Math.round(plan.durationMs) / 1000,
    partCount: Math.max(1, plan?.parts.length ?? 0),
    cuts: recipe.cuts.map(({ startMs, endMs }) => ({
      startSec: Math.round(startMs) / 1000,
      endSec: Math.round(endMs) / 1000,
    })),
    trimOutcome: recipe.trimOutcome,
  };
}
