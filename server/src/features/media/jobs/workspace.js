// A render's jobs share one directory in the storage, which is removed when the render ends.
import { access, rename } from 'node:fs/promises';
import { createFileStorage } from '../../../storage/file-storage.js';
import { getAssetKeys } from '../storage-keys.js';

export const WORKSPACE_FILES = { result: 'result', thumbnail: 'thumbnail.jpg', logo: 'logo.png' };

export function openWorkspace({ storage }, { teamId, assetId, id }) {
  const storageDirectory = storage.resolvePath(getAssetKeys(teamId, assetId).getWorkspace(id));
  return createFileStorage({ storageDirectory });
}

/** Moves a file out of the workspace, unless an attempt that failed to commit already has. */
export async function keepWorkspaceFile({ storage }, { workspace }, fileName, storageKey) {
  const targetPath = await storage.preparePath(storageKey);
  await rename(workspace.resolvePath(fileName), targetPath).catch((error) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return access(targetPath);
  });
}
