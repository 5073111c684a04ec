// What differs between the files that a render can make. Each purpose has:
// - `priority`: the rank of its tasks in the queue.
// - `showsProgress`: whether the asset's `status` and `progress` follow it.
// - `hasThumbnail`: whether a thumbnail of the finished picture is made.
// - `createRecipe(context, render, source)`: see pipeline/recipes.js.
// - `storeResult(context, transaction, render, result)`: gives the finished file its key.
// - `storeFailure(transaction, render, errorCode)`, where somebody waits for the file.
import { readFile } from 'node:fs/promises';
import * as assetQueries from '../asset-queries.js';
import { readLevels } from '../assets.js';
import { loadBranding } from '../branding.js';
import { insertOutput, selectExistingOutput, updateRendition } from '../output-queries.js';
import { describeRenditionFile } from '../outputs.js';
import * as recipes from '../pipeline/recipes.js';
import { describeFailure, startProcessing } from '../processing.js';
import { getAssetKeys, getOutputKeys } from '../storage-keys.js';
import { keepWorkspaceFile, WORKSPACE_FILES } from './workspace.js';

function failAsset(transaction, { assetId }, errorCode) {
  const values = { status: 'failed', progress: null, ...describeFailure(errorCode) };
  return assetQueries.updateAsset(transaction, assetId, values);
}

const output = {
  priority: 1000,
  hasThumbnail: true,
  showsProgress: true,
  storeFailure: failAsset,

  async createRecipe(context, { teamId, assetId, request: options }, source) {
    const branding = options.watermark ? await loadBranding(context, teamId) : null;
    const levelsDb = await readLevels(context, teamId, assetId);
    return recipes.createOutputRecipe({ source, levelsDb, options, branding });
  },

  async storeResult(context, transaction, render, result) {
    const { id, assetId, recipe, plan } = render;
    const keys = getOutputKeys(render.teamId, { id, assetId, kind: result.kind });
    await insertOutput(transaction, {
      ...result,
      id,
      assetId,
      watermark: recipe.watermark,
      hasWatermark: recipe.watermark !== null,
      cuts: recipe.cuts,
      trimOutcome: recipe.trimOutcome,
      partCount: Math.max(1, plan?.parts.length ?? 0),
    });
    const values = {
      status: 'ready',
      progress: null,
      outputId: id,
      durationSec: result.durationSec,
    };
    await assetQueries.updateAsset(transaction, assetId, values);
    await keepWorkspaceFile(context, render, WORKSPACE_FILES.result, keys.file);
    if (result.kind !== 'audio') {
      await keepWorkspaceFile(context, render, WORKSPACE_FILES.thumbnail, keys.thumbnail);
    }
    if (recipe.watermark) {
      await keepWorkspaceFile(context, render, WORKSPACE_FILES.logo, keys.logo);
    }
  },
};

const proxy = {
  priority: 0,

  createRecipe: (_context, _render, source) => recipes.createProxyRecipe(source),

  async storeResult(context, transaction, render, result) {
    const key = getAssetKeys(render.teamId, render.assetId).getProxy(result.kind);
    await assetQueries.updateAsset(transaction, render.assetId, { hasProxy: true });
    await keepWorkspaceFile(context, render, WORKSPACE_FILES.result, key);
  },
};

// Makes the original of a clip asset, which is then processed like an upload.
const clip = {
  priority: 1000,
  showsProgress: true,
  storeFailure: failAsset,

  createRecipe: (_context, render, source) => recipes.createClipRecipe(source, render.request),

  async storeResult(context, transaction, render, { sizeBytes }) {
    const { teamId, id, assetId } = render;
    const file = { id, assetId, fileIndex: 0, fileName: 'clip.mp4', sizeBytes };
    await assetQueries.insertFile(transaction, file);
    await assetQueries.markFileComplete(transaction, id);
    const values = { isUploaded: true, sizeBytes };
    const asset = await assetQueries.updateAsset(transaction, assetId, values);
    await startProcessing(context, transaction, asset);
    const key = getAssetKeys(teamId, assetId).getOriginal(id);
    await keepWorkspaceFile(context, render, WORKSPACE_FILES.result, key);
  },
};

// A post may be due, so its rendition goes first.
const rendition = {
  priority: 2000,
  hasThumbnail: true,

  storeFailure: (transaction, { id }, errorCode) => updateRendition(transaction, id, { errorCode }),

  async createRecipe({ database, storage }, { teamId, request: { outputId, spec } }) {
    const baseOutput = await database.runInTeamScope(teamId, (transaction) =>
      selectExistingOutput(transaction, outputId),
    );
    const logoPath = storage.resolvePath(getOutputKeys(teamId, baseOutput).logo);
    const branding = spec.hasLogo
      ? { watermark: baseOutput.watermark, logo: await readFile(logoPath) }
      : null;
    return recipes.createRenditionRecipe({ output: baseOutput, spec, branding });
  },

  async storeResult(context, transaction, render, result) {
    const baseOutput = await selectExistingOutput(transaction, render.request.outputId);
    const keys = getOutputKeys(render.teamId, baseOutput).getRendition(render.id);
    await updateRendition(transaction, render.id, { file: describeRenditionFile(keys, result) });
    await keepWorkspaceFile(context, render, WORKSPACE_FILES.result, keys.file);
    await keepWorkspaceFile(context, render, WORKSPACE_FILES.thumbnail, keys.thumbnail);
  },
};

export const PURPOSES = { output, proxy, clip, rendition };
