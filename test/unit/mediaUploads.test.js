import { randomBytes } from 'node:crypto';
import { waitUntil } from '../../server/dev/wait-until';
import { selectAssetStage, selectUsedMediaBytes } from '../../src/store/selectors/media';
import { requestProcessing } from '../../src/store/thunks/mediaAssets';
import { loadAudioLevels, refreshAssetUrls } from '../../src/store/thunks/mediaFiles';
import {
  deleteAsset,
  pauseAssetUploads,
  refreshMediaLimits,
  resumeAssetUploads,
  uploadAsset,
  uploadLogo,
} from '../../src/store/thunks/mediaUploads';
import { cancelUpload, runUploads } from '../../src/store/thunks/uploads';
import { createFakeApi } from '../fakeApi';
import { addFakeMedia } from '../fakeApi/fakeMedia';
import { startDevice } from '../support/testDevice';

const CHUNK_BYTES = 1024 * 1024;

/** `network.onRequest(config)` sees each request first, and may throw to drop it. */
async function startMediaDevice({ tier, adapters, ...mediaSettings } = {}) {
  const api = createFakeApi();
  const team = api.createTeam({ tier });
  const seed = (entity, values) => api.seedRecord(team, entity, values);
  const media = addFakeMedia({ api, team, seed }, mediaSettings);
  const network = { onRequest() {} };
  const device = await startDevice({
    credentials: api.addMember(team, { role: 'owner' }),
    ...adapters,
    async httpAdapter(config) {
      network.onRequest(config);
      return api.httpAdapter(config);
    },
  });
  await device.sync();

  function pickFile(name, bytes = randomBytes(100)) {
    device.adapters.storage.pickedFiles.set(`picked://${name}`, bytes);
    return { uri: `picked://${name}`, name, sizeBytes: bytes.length };
  }
  return { team, seed, media, network, device, pickFile };
}

async function syncAndUpload(device) {
  await device.sync();
  await device.dispatch(runUploads());
  await device.sync();
}

const getStage = (device, assetId) =>
  selectAssetStage(device.getState(), device.getRecord('mediaAsset', assetId));

test('an uploaded video passes through processing to ready', async () => {
  const { device, team, pickFile } = await startMediaDevice();
  const assetId = await device.dispatch(uploadAsset([pickFile('lap.mp4')], { name: 'Lap' }));

  await syncAndUpload(device);
  await waitUntil(() => team.getRecord('mediaAsset', assetId).status === 'ready');
  await device.sync();

  expect(getStage(device, assetId)).toBe('ready');
});

test('joined files reach the server in their order', async () => {
  const { device, media, pickFile } = await startMediaDevice();
  const files = [pickFile('b.mp4', Buffer.from('first')), pickFile('a.mp4', Buffer.from('second'))];

  const assetId = await device.dispatch(uploadAsset(files, { name: 'Race' }));
  await syncAndUpload(device);

  const uploads = media.listUploads(device.getRecord('mediaAsset', assetId));
  expect(uploads.map(({ bytes }) => bytes.toString())).toEqual(['first', 'second']);
});

test('an upload resumes at the confirmed offset after a lost connection and a restart', async () => {
  const { device, media, network, pickFile } = await startMediaDevice();
  const bytes = randomBytes(2.5 * CHUNK_BYTES);
  const assetId = await device.dispatch(
    uploadAsset([pickFile('race.mp4', bytes)], { name: 'Race' }),
  );
  network.onRequest = ({ params }) => {
    if (params?.offset === CHUNK_BYTES) {
      throw new Error('Network Error');
    }
  };
  await syncAndUpload(device);

  network.onRequest = () => {};
  await syncAndUpload(await device.restart());

  const [upload] = media.listUploads({ id: assetId, fileCount: 1 });
  expect(upload.offsets).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES]);
  expect(upload.bytes.equals(bytes)).toBe(true);
});

test('a paused asset sends none of its files until it is resumed', async () => {
  const { device, team, pickFile } = await startMediaDevice();
  const assetId = await device.dispatch(
    uploadAsset([pickFile('1.mp4'), pickFile('2.mp4')], { name: 'Race' }),
  );

  await device.dispatch(pauseAssetUploads(assetId));
  await syncAndUpload(device);
  expect(team.getRecord('mediaAsset', assetId).sizeBytes).toBe(0);

  await device.dispatch(resumeAssetUploads(assetId));
  await syncAndUpload(device);
  expect(team.getRecord('mediaAsset', assetId).isUploaded).toBe(true);
});

test('deleting an asset removes its queued files from the phone', async () => {
  const { device, pickFile } = await startMediaDevice();
  const assetId = await device.dispatch(
    uploadAsset([pickFile('1.mp4'), pickFile('2.mp4')], { name: 'Race' }),
  );

  await device.dispatch(deleteAsset(assetId));

  expect(device.adapters.storage.files.size).toBe(0);
});

test('cancelling one file of a joined asset deletes the asset and its other files', async () => {
  const { device, pickFile } = await startMediaDevice();
  await device.dispatch(uploadAsset([pickFile('1.mp4'), pickFile('2.mp4')], { name: 'Race' }));
  const [uploadId] = Object.keys(device.getState().uploads);

  await device.dispatch(cancelUpload(uploadId));

  expect(device.listRecords('mediaAsset')).toEqual([]);
  expect(device.getState().uploads).toEqual({});
});

test('the upload of an asset that a teammate deleted can be cancelled', async () => {
  const { device, team, pickFile } = await startMediaDevice();
  const assetId = await device.dispatch(uploadAsset([pickFile('1.mp4')], { name: 'Race' }));
  await device.sync();
  team.writeRecord('mediaAsset', assetId, null);
  await syncAndUpload(device);

  await device.dispatch(cancelUpload(Object.keys(device.getState().uploads)[0]));

  expect(device.adapters.storage.files.size).toBe(0);
});

test('the screen stays on only while files upload', async () => {
  let lockCount = 0;
  function acquireWakeLock() {
    lockCount += 1;
    return () => (lockCount -= 1);
  }
  const { device, network, pickFile } = await startMediaDevice({ adapters: { acquireWakeLock } });
  await device.dispatch(uploadAsset([pickFile('lap.mp4')], { name: 'Lap' }));
  const lockCountsAtChunks = [];
  network.onRequest = ({ params }) => params?.sha256 && lockCountsAtChunks.push(lockCount);

  await syncAndUpload(device);

  expect([lockCountsAtChunks, lockCount]).toEqual([[1], 0]);
});

test('a joined asset is deleted when one of its files cannot be copied', async () => {
  const { device, pickFile } = await startMediaDevice();
  const files = [pickFile('1.mp4'), { uri: 'picked://gone', name: '2.mp4', sizeBytes: 100 }];

  await expect(device.dispatch(uploadAsset(files, { name: 'Race' }))).rejects.toMatchObject({
    code: 'not_saved',
  });

  expect(device.listRecords('mediaAsset')).toEqual([]);
  expect(device.adapters.storage.files.size).toBe(0);
});

test("the server's file size limit is remembered across a restart", async () => {
  const { device, pickFile } = await startMediaDevice({ maxFileBytes: 99 });
  await device.dispatch(refreshMediaLimits());

  const restartedDevice = await device.restart();

  await expect(
    restartedDevice.dispatch(uploadAsset([pickFile('lap.mp4')], { name: 'Lap' })),
  ).rejects.toMatchObject({
    code: 'media_file_too_large',
  });
});

test('files that still wait on the phone count against the storage quota', async () => {
  const { device, media, pickFile } = await startMediaDevice({ tier: 'free' });
  media.seedReadyAsset({ sizeBytes: 5e9 - 150 });
  await device.sync();
  await device.dispatch(uploadAsset([pickFile('1.mp4')], { name: 'First' }));

  await expect(
    device.dispatch(uploadAsset([pickFile('2.mp4')], { name: 'Second' })),
  ).rejects.toMatchObject({ code: 'tier_limit' });
  expect(selectUsedMediaBytes(device.getState())).toBe(5e9 - 50);
});

test('a processing request made offline survives a restart and then runs', async () => {
  const { device, team, media } = await startMediaDevice();
  const asset = media.seedReadyAsset();
  await device.sync();
  device.adapters.setIsOnline(false);
  await device.dispatch(requestProcessing(asset.id, { trimSilence: true }));
  await device.sync();
  expect(getStage(device, asset.id)).toBe('offline');

  await (await device.restart()).sync();

  await waitUntil(() => team.getRecord('mediaAsset', asset.id).outputId !== asset.outputId);
});

test('a new logo replaces one that is still queued', async () => {
  const { device, pickFile } = await startMediaDevice();

  await device.dispatch(uploadLogo(pickFile('old.png')));
  await device.dispatch(uploadLogo(pickFile('new.png')));

  expect(Object.values(device.getState().uploads).map(({ fileName }) => fileName)).toEqual([
    'new.png',
  ]);
});

test('the URLs of assets that appear together come in one request', async () => {
  const { device, media, network } = await startMediaDevice();
  const assets = [media.seedReadyAsset(), media.seedReadyAsset(), media.seedReadyAsset()];
  network.onRequest = jest.fn();

  await Promise.all(assets.map(({ id }) => device.dispatch(refreshAssetUrls(id, 'content'))));

  expect(network.onRequest).toHaveBeenCalledTimes(1);
});

test('audio levels that were loaded once are available offline', async () => {
  const { device, media } = await startMediaDevice();
  const asset = media.seedReadyAsset();
  await device.dispatch(loadAudioLevels(asset.id));

  device.adapters.setIsOnline(false);

  expect(await device.dispatch(loadAudioLevels(asset.id))).toHaveLength(3000);
});
