import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createWeekend } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const TELEMETRY_FILE_ID = randomUUID();

/** The session's video starts 10 s before its logger file. */
async function createSessionVideo() {
  const owner = await server.createOwner();
  const { event, session } = await createWeekend(owner);
  const video = await owner.createRecord('mediaAsset', {
    name: 'Onboard',
    kind: 'video',
    eventId: event.id,
    sessionId: session.id,
    alignment: { telemetryFileId: TELEMETRY_FILE_ID, offsetMs: 10_000 },
  });
  const createMarker = (values) =>
    owner.createRecord('clipMarker', { inMs: 1000, outMs: 5000, ...values });
  return { owner, event, session, video, createMarker };
}

test('a marker in a video belongs to the session of that video', async () => {
  const { session, video, createMarker } = await createSessionVideo();

  const marker = await createMarker({ mediaAssetId: video.id });

  assert.equal(marker.sessionId, session.id);
});

test('a marker with neither a session nor a video is rejected', async () => {
  const { createMarker } = await createSessionVideo();

  await assert.rejects(createMarker({}), /needs a sessionId or a mediaAssetId/);
});

test("a member updates a teammate's marker, and its other fields stay", async () => {
  const { owner, video, createMarker } = await createSessionVideo();
  const { id } = await createMarker({ mediaAssetId: video.id, label: 'Pass' });
  const member = await owner.addMember('member');

  await member.updateRecord('clipMarker', id, { outMs: 7000 });

  const { label, inMs, outMs } = await owner.getRecord('clipMarker', id);
  assert.deepEqual({ label, inMs, outMs }, { label: 'Pass', inMs: 1000, outMs: 7000 });
});

test('an update that moves inMs past the stored outMs is rejected', async () => {
  const { owner, video, createMarker } = await createSessionVideo();
  const { id } = await createMarker({ mediaAssetId: video.id });

  const { error } = await owner.pushOp('update', 'clipMarker', id, { inMs: 5000 });

  assert.equal(error.code, 'invalid_time_range');
});

test('deleting a marker removes only that marker', async () => {
  const { owner, video, createMarker } = await createSessionVideo();
  const { id } = await createMarker({ mediaAssetId: video.id });
  const otherMarker = await createMarker({ mediaAssetId: video.id });

  await owner.deleteRecord('clipMarker', id);

  assert.deepEqual(await owner.listRecords('clipMarker'), [otherMarker]);
});

test('deleting a video deletes its markers', async () => {
  const { owner, video, createMarker } = await createSessionVideo();
  await createMarker({ mediaAssetId: video.id });

  await owner.deleteRecord('mediaAsset', video.id);

  assert.deepEqual(await owner.listRecords('clipMarker'), []);
});

for (const entity of ['session', 'event']) {
  test(`a video keeps its markers when its ${entity} is deleted`, async () => {
    const { owner, video, createMarker, ...weekend } = await createSessionVideo();
    const { id } = await createMarker({ mediaAssetId: video.id });

    await owner.deleteRecord(entity, weekend[entity].id);

    const { sessionId, mediaAssetId, inMs } = await owner.getRecord('clipMarker', id);
    assert.deepEqual([sessionId, mediaAssetId, inMs], [null, video.id, 1000]);
  });
}

for (const [origin, telemetryFileId, expectedRange] of [
  ['the logger file', TELEMETRY_FILE_ID, [11_000, 15_000]],
  ['the recording', null, [1000, 5000]],
]) {
  test(`a deleted session's marker that counts from ${origin} moves into its video`, async () => {
    const { owner, session, video, createMarker } = await createSessionVideo();
    const { id } = await createMarker({ sessionId: session.id, telemetryFileId });

    await owner.deleteRecord('session', session.id);

    const { mediaAssetId, inMs, outMs } = await owner.getRecord('clipMarker', id);
    assert.deepEqual([mediaAssetId, inMs, outMs], [video.id, ...expectedRange]);
  });
}

test('a marker that lies in no video is deleted with its session', async () => {
  const { owner, session, createMarker } = await createSessionVideo();
  await createMarker({ sessionId: session.id, telemetryFileId: randomUUID() });

  await owner.deleteRecord('session', session.id);

  assert.deepEqual(await owner.listRecords('clipMarker'), []);
});

test('a video that was queued for a session that has since been deleted stays in its event', async () => {
  const { owner, event, session } = await createSessionVideo();
  await owner.deleteRecord('session', session.id);

  const { eventId, sessionId } = await owner.createRecord('mediaAsset', {
    name: 'Grid walk',
    kind: 'video',
    eventId: event.id,
    sessionId: session.id,
  });

  assert.deepEqual([eventId, sessionId], [event.id, null]);
});

test("a video cannot be linked to another team's session", async () => {
  const { session } = await createSessionVideo();
  const { owner, video } = await createSessionVideo();

  const { sessionId } = await owner.updateRecord('mediaAsset', video.id, { sessionId: session.id });

  assert.equal(sessionId, null);
});

test('a team with markers in videos can be deleted', async () => {
  const { owner, session, video, createMarker } = await createSessionVideo();
  await createMarker({ mediaAssetId: video.id });
  await createMarker({ sessionId: session.id, telemetryFileId: TELEMETRY_FILE_ID });

  const { status } = await owner.request('POST', '/team/deletion', { teamName: 'Test Racing' });

  assert.equal(status, 200);
});
