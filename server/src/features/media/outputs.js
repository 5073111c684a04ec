// Holds and renditions of outputs. Each function runs under the team lock.
import { randomUUID } from 'node:crypto';
import * as queries from './output-queries.js';
import { describeFailure, startRender } from './processing.js';
import { getOutputKeys } from './storage-keys.js';

// Only YouTube and Facebook take a longer video, and both accept an output as it is.
const MAX_REENCODED_DURATION_SEC = 15 * 60;

/**
 * Records that `holderId` uses the output, in place of its earlier one. A held output survives
 * reprocessing, and with `blocksDeletion` its asset cannot be deleted.
 */
export async function setOutputHold(transaction, { holderId, outputId, blocksDeletion }) {
  await queries.selectExistingOutput(transaction, outputId);
  const previousHold = await queries.deleteHold(transaction, holderId);
  await queries.insertHold(transaction, { holderId, outputId, blocksDeletion });
  await queries.updateAssetUsage(transaction, [outputId, previousHold?.outputId]);
}

export async function releaseOutputHold(transaction, holderId) {
  const hold = await queries.deleteHold(transaction, holderId);
  if (hold) {
    await queries.updateAssetUsage(transaction, [hold.outputId]);
  }
}

export function describeRenditionFile(keys, { kind, sizeBytes, width, height, durationSec }) {
  const contentType = kind === 'image' ? 'image/jpeg' : 'video/mp4';
  return {
    storageKey: keys.file,
    thumbnailKey: keys.thumbnail,
    contentType,
    sizeBytes,
    width,
    height,
    durationSec,
  };
}

function canSendOutput(output, spec) {
  return (
    output.durationSec > MAX_REENCODED_DURATION_SEC &&
    output.width === spec.width &&
    output.height === spec.height &&
    output.sizeBytes <= (spec.maxBytes ?? Infinity) &&
    spec.hasLogo === Boolean(output.watermark)
  );
}

/**
 * Returns the state of the output's file for a social network, and starts it when it is new:
 * `{ status: 'processing' }`, `{ status: 'ready', file }` or `{ status: 'failed', errorCode, error }`.
 * A failure is reported once, so that the next request tries again. `spec` is
 * `{ width, height, fit, hasLogo, maxBytes }`.
 */
export async function requestRendition(context, transaction, { outputId, spec: givenSpec }) {
  const output = await queries.selectExistingOutput(transaction, outputId);
  const { width, height, fit, hasLogo, maxBytes } = givenSpec;
  const spec = { width, height, fit, maxBytes, hasLogo: hasLogo && Boolean(output.watermark) };
  if (canSendOutput(output, spec)) {
    const keys = getOutputKeys(transaction.teamId, output);
    return { status: 'ready', file: describeRenditionFile(keys, output) };
  }

  const rendition = await queries.selectRendition(transaction, outputId, spec);
  if (rendition?.file) {
    return { status: 'ready', file: rendition.file };
  }
  if (rendition?.errorCode) {
    await queries.deleteRendition(transaction, rendition.id);
    return { status: 'failed', ...describeFailure(rendition.errorCode) };
  }
  if (!rendition) {
    const id = randomUUID();
    await queries.insertRendition(transaction, { id, outputId, spec });
    await startRender(context, transaction, {
      id,
      assetId: output.assetId,
      purpose: 'rendition',
      request: { outputId, spec },
    });
  }
  return { status: 'processing' };
}
