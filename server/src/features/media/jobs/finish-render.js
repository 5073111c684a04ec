import { readFile, stat } from 'node:fs/promises';
import { encodeImage } from '../pipeline/image-encoder.js';
import { joinRender } from '../pipeline/join.js';
import { writeThumbnail } from '../pipeline/thumbnail.js';
import { deleteRender } from '../render-queries.js';
import { loadOriginal } from './inspection.js';
import { PURPOSES } from './purposes.js';
import { getSourceAssetId } from './render-job.js';
import { WORKSPACE_FILES } from './workspace.js';

/** Returns the probe of the picture. */
async function writePicture({ recipe, files, workspace }, outputPath) {
  const logo = recipe.watermark && (await readFile(workspace.resolvePath(WORKSPACE_FILES.logo)));
  await encodeImage(files[0], { ...recipe, logo }, outputPath);
  return { kind: 'image', format: 'jpeg', ...recipe.frame };
}

/** Writes the finished file, and stores it unless the render was cancelled in the meantime. */
export async function finishRender(context, render, { signal }) {
  const { ffmpeg, database } = context;
  const { teamId, purpose, recipe, plan, workspace } = render;
  const { files } = await loadOriginal(context, teamId, getSourceAssetId(render));

  const probe = await workspace.writeAtomically(WORKSPACE_FILES.result, (outputPath) =>
    plan
      ? joinRender(ffmpeg, { ...render, files }, outputPath, { signal })
      : writePicture({ ...render, files }, outputPath),
  );
  const path = workspace.resolvePath(WORKSPACE_FILES.result);
  if (PURPOSES[purpose].hasThumbnail && probe.kind !== 'audio') {
    await workspace.writeAtomically(WORKSPACE_FILES.thumbnail, (thumbnailPath) =>
      writeThumbnail(ffmpeg, { path, probe }, thumbnailPath, { signal }),
    );
  }

  const result = {
    ...recipe.frame,
    kind: probe.kind,
    durationSec: plan && Math.round(plan.durationMs) / 1000,
    sizeBytes: (await stat(path)).size,
  };
  await database.runInTeamTransaction(teamId, async (transaction) => {
    if (await deleteRender(transaction, render.id)) {
      await PURPOSES[purpose].storeResult(context, transaction, render, result);
    }
  });
}
