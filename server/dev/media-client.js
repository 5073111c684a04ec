// The app's media requests, for the demo seed, the tests and the benchmarks.
import { randomUUID } from 'node:crypto';
import { waitUntil } from './wait-until.js';

/** Creates an asset from one file's bytes, or from a list to join, and starts processing it. */
export async function uploadAsset(client, files, assetFields) {
  const fileList = Array.isArray(files) ? files : [files];
  const payload = { name: 'Onboard', kind: 'video', fileCount: fileList.length, ...assetFields };
  let asset = await client.createRecord('mediaAsset', payload);
  for (const [fileIndex, bytes] of fileList.entries()) {
    const file = { assetId: asset.id, fileIndex, fileName: asset.name, sizeBytes: bytes.length };
    await client.uploadBytes(await client.call('POST', '/media/upload-url', file), bytes);
    asset = await client.call('POST', `/media/${asset.id}/process`, { requestId: randomUUID() });
  }
  return asset;
}

/** Returns the asset, with its `output`, once `isExpected(asset)` holds. */
export function waitForAsset(client, assetId, isExpected) {
  return waitUntil(
    async () => {
      const asset = await client.call('GET', `/media/${assetId}`);
      return isExpected(asset) && asset;
    },
    { intervalMs: 200 },
  );
}

/** Returns the asset once it is ready or failed. */
export function waitForProcessing(client, assetId) {
  return waitForAsset(client, assetId, (asset) => ['ready', 'failed'].includes(asset.status));
}

export async function createReadyAsset(client, files, assetFields) {
  const { id } = await uploadAsset(client, files, assetFields);
  const asset = await waitForProcessing(client, id);
  if (asset.status !== 'ready') {
    throw new Error(`asset ${asset.name} failed with errorCode ${asset.errorCode}`);
  }
  return asset;
}

/** Returns the bytes behind one of the asset's URLs: `outputUrl`, `proxyUrl` or `thumbnailUrl`. */
export async function downloadAssetFile(client, assetId, urlName = 'outputUrl') {
  const { assets } = await client.call('POST', '/media/urls', { assetIds: [assetId] });
  return client.call('GET', assets[0][urlName]);
}

/** Returns the team's watermark settings with the new logo. */
export async function uploadLogo(client, bytes) {
  const id = randomUUID();
  const upload = await client.call('POST', '/media/logo/upload-url', {
    id,
    sizeBytes: bytes.length,
  });
  await client.uploadBytes(upload, bytes);
  return client.call('PUT', '/media/logo', { id });
}
