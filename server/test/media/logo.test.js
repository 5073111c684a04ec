import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReadyAsset, downloadAssetFile, uploadLogo } from '../../dev/media-client.js';
import { createLogo, createPhoto } from '../../dev/media-fixtures.js';
import {
  decodePicture,
  describeLogo,
  findLogoBounds,
  isSimilarColor,
} from '../support/decoded-media.js';
import { setUpTestServer } from '../support/test-server.js';
import { waitForRemoval } from './support.js';

const server = setUpTestServer();
const logo = await createLogo();

async function processPhoto(owner, fields) {
  const asset = await createReadyAsset(
    owner,
    await createPhoto({ width: 800, height: 600 }),
    fields,
  );
  return { asset, picture: await decodePicture(await downloadAssetFile(owner, asset.id)) };
}

async function createOwnerWithLogo(settings) {
  const owner = await server.createOwner();
  const { id } = await uploadLogo(owner, logo);
  if (settings) {
    await owner.updateRecord('watermarkSettings', id, settings);
  }
  return owner;
}

for (const corner of ['topLeft', 'topRight', 'bottomLeft', 'bottomRight']) {
  test(`the logo goes into the chosen corner ${corner}`, async () => {
    const { picture } = await processPhoto(await createOwnerWithLogo({ corner }));

    assert.deepEqual(describeLogo(picture), { corner, isUpright: true });
  });
}

test('the size setting scales the logo', async () => {
  const { picture } = await processPhoto(await createOwnerWithLogo({ sizePercent: 28 }));

  assert.equal(Math.round(findLogoBounds(picture).width / 10), 24);
});

test('the opacity setting blends the logo with the picture', async () => {
  const { picture } = await processPhoto(await createOwnerWithLogo({ opacityPercent: 50 }));

  assert.ok(isSimilarColor(picture.getColor(760, 565), [167, 63, 71], 6));
});

test('without a team logo, an output does not claim a watermark', async () => {
  const { asset } = await processPhoto(await server.createOwner());

  assert.deepEqual([asset.watermark, asset.output.hasWatermark], [true, false]);
});

test('with the watermark off, the output has no logo', async () => {
  const { picture } = await processPhoto(await createOwnerWithLogo(), { watermark: false });

  assert.equal(describeLogo(picture), null);
});

test('an unreadable logo is refused and the old one stays', async () => {
  const owner = await createOwnerWithLogo();
  const { logoId } = await owner.call('GET', '/media/logo');

  await assert.rejects(uploadLogo(owner, Buffer.from('<svg/>')), /422.*invalid_logo/);

  assert.equal((await owner.call('GET', '/media/logo')).logoId, logoId);
});

test('a new logo keeps the settings and removes the old file', async () => {
  const owner = await createOwnerWithLogo({ corner: 'topLeft' });
  const { logoId } = await owner.call('GET', '/media/logo');

  const settings = await uploadLogo(owner, await createPhoto());

  assert.deepEqual([settings.corner, settings.logoWidth], ['topLeft', 320]);
  await waitForRemoval(server.context.storage.resolvePath(`${settings.id}/logos/${logoId}.png`));
});

test('a removed logo is gone for every role', async () => {
  const owner = await createOwnerWithLogo();
  const sponsor = await owner.addMember('sponsor');

  await owner.call('DELETE', '/media/logo');

  assert.deepEqual(await sponsor.call('GET', '/media/logo'), {
    logoId: null,
    url: null,
    dataUrl: null,
  });
});

test('a member cannot change the logo', async () => {
  const member = await (await server.createOwner()).addMember('member');

  await assert.rejects(uploadLogo(member, logo), /403/);
});
