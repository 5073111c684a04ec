import { writeFile } from 'node:fs/promises';
import { selectRecord } from '../../sync/record-queries.js';
import { selectFiles, updateAsset, updateFileProbe } from '../asset-queries.js';
import { measureLevels } from '../pipeline/levels.js';
import { MediaError } from '../pipeline/media-error.js';
import { describeSource, probeFile } from '../pipeline/source.js';
import { writeThumbnail } from '../pipeline/thumbnail.js';
import { startMissingProxy } from '../processing.js';
import { getAssetKeys } from '../storage-keys.js';

/** Returns the asset's `{ source, files }`. Both lack the probed values until it is inspected. */
export function loadOriginal({ database, storage }, teamId, assetId) {
  return database.runInTeamSnapshot(teamId, async (transaction) => {
    const asset = await selectRecord(transaction, 'mediaAsset', assetId);
    if (!asset) {
      throw new MediaError('clip_source_deleted', `mediaAsset ${assetId} was deleted`);
    }
    const { getOriginal } = getAssetKeys(teamId, assetId);
    const files = (await selectFiles(transaction, assetId)).map(({ id, probe }) => ({
      id,
      probe,
      path: storage.resolvePath(getOriginal(id)),
    }));
    return { source: asset.source, files };
  });
}

function storeInspection(context, teamId, assetId, { source, files }) {
  return context.database.runInTeamTransaction(teamId, async (transaction) => {
    for (const { id, probe } of files) {
      await updateFileProbe(transaction, id, probe);
    }
    const asset = await updateAsset(transaction, assetId, {
      source,
      kind: files[0].probe.kind,
      durationSec: source.durationMs && Math.round(source.durationMs) / 1000,
    });
    await startMissingProxy(context, transaction, asset);
  });
}

/** Returns the asset's `{ source, files }`. The first call probes them and measures the levels. */
export async function inspectOriginal(context, teamId, assetId, options) {
  const { ffmpeg, storage } = context;
  const original = await loadOriginal(context, teamId, assetId);
  if (original.source) {
    return original;
  }

  const files = [];
  for (const file of original.files) {
    files.push({ ...file, probe: await probeFile(ffmpeg, file.path, options) });
  }
  const source = describeSource(files.map((file) => file.probe));
  const keys = getAssetKeys(teamId, assetId);
  const [levelsDb] = await Promise.all([
    measureLevels(ffmpeg, { files, source }, options),
    files[0].probe.kind === 'video' &&
      storage.writeAtomically(keys.thumbnail, (path) =>
        writeThumbnail(ffmpeg, files[0], path, options),
      ),
  ]);
  await storage.writeAtomically(keys.levels, (path) => writeFile(path, levelsDb));
  await storeInspection(context, teamId, assetId, { source, files });
  return { source, files };
}
