import { deleteRecord } from '../../sync/record-queries.js';
import { ABANDONED_AFTER_MS, cancelUpload } from '../../uploads/service.js';
import { deleteFiles, selectAssetsUploadingSince, updateAsset } from '../asset-queries.js';
import { selectUnheldOutputsSupersededBefore } from '../output-queries.js';
import { describeFailure, enqueueFileRemoval } from '../processing.js';
import { getAssetKeys, getOutputKeys } from '../storage-keys.js';

// A post written offline may still name an output that reprocessing has superseded.
const SUPERSEDED_OUTPUT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export async function removeFiles({ storage }, { storageKeys }) {
  for (const storageKey of storageKeys) {
    await storage.remove(storageKey);
  }
}

async function abandonUpload(context, transaction, { teamId, id }) {
  const files = await deleteFiles(transaction, id);
  for (const file of files) {
    await cancelUpload(transaction, file.id);
  }
  const values = { status: 'failed', sizeBytes: 0, ...describeFailure('upload_abandoned') };
  await updateAsset(transaction, id, values);
  const storageKeys = files.map((file) => getAssetKeys(teamId, id).getOriginal(file.id));
  await enqueueFileRemoval(context, transaction, storageKeys);
}

async function deleteOutput(context, transaction, output) {
  await deleteRecord(transaction, 'mediaOutput', output.id);
  await enqueueFileRemoval(context, transaction, [getOutputKeys(output.teamId, output).directory]);
}

/** Finds the teams that have expired rows, and selects those rows again under each team's lock. */
async function removeExpiredRows(context, { selectRows, lifetimeMs, removeRow }) {
  const cutoffTime = new Date(context.clock.now() - lifetimeMs);
  const rows = await selectRows(context.database, cutoffTime);
  for (const teamId of new Set(rows.map((row) => row.teamId))) {
    await context.database.runInTeamTransaction(teamId, async (transaction) => {
      for (const row of await selectRows(transaction, cutoffTime)) {
        await removeRow(context, transaction, row);
      }
    });
  }
}

export async function removeExpiredMedia(context) {
  await removeExpiredRows(context, {
    selectRows: selectAssetsUploadingSince,
    lifetimeMs: ABANDONED_AFTER_MS,
    removeRow: abandonUpload,
  });
  await removeExpiredRows(context, {
    selectRows: selectUnheldOutputsSupersededBefore,
    lifetimeMs: SUPERSEDED_OUTPUT_LIFETIME_MS,
    removeRow: deleteOutput,
  });
}
