import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { decodeTrace } from '@outlap/domain/telemetry';
import { createCircleRecording, writeLoggerFile } from '../../dev/logger-files/index.js';
import { simulateLogFile } from '../../dev/simulator/index.js';
import {
  listFileLaps,
  sendTelemetryFile,
  uploadTelemetry,
  waitForParse,
} from '../../dev/upload-telemetry.js';
import { waitUntil } from '../../dev/wait-until.js';
import { SWEEP_QUEUE } from '../../src/features/telemetry/storage-jobs.js';
import { getOriginalKey } from '../../src/features/telemetry/storage-keys.js';
import { createWeekend, SESSION } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { listFlyingTimesMs } from './support.js';

const server = setUpTestServer();
const recording = createCircleRecording();
const XRK_FILE = { fileName: 'run.xrk', bytes: writeLoggerFile('xrk', recording) };
const TEXT_FILE = { fileName: 'notes.txt', bytes: Buffer.from('Tire pressures') };

async function createTeam() {
  const owner = await server.createOwner();
  return { owner, ...(await createWeekend(owner)) };
}

async function createTeamWithFile(logFile = XRK_FILE) {
  const team = await createTeam();
  return { ...team, ...(await uploadTelemetry(team.owner, team.session.id, logFile)) };
}

const addSession = (owner, event) =>
  owner.createRecord('session', { ...SESSION, eventId: event.id });
const getTracePath = (lap) => `/telemetry/${lap.telemetryFileId}/traces/${lap.traceKey}`;
const getOriginalPath = (owner, file) =>
  server.context.storage.resolvePath(getOriginalKey(owner.member.teamId, file.id));

test('an uploaded file becomes ready with its laps', async () => {
  const { file, laps } = await createTeamWithFile();

  assert.deepEqual([file.status, file.format, file.lapCount], ['ready', 'xrk', 4]);
  assert.deepEqual(listFlyingTimesMs(laps), [30_000, 30_000, 30_000]);
});

test('the trace of a lap holds its samples', async () => {
  const { owner, laps } = await createTeamWithFile();

  const trace = decodeTrace(await owner.call('GET', getTracePath(laps[1])));

  assert.deepEqual(
    [trace.timeMs.length, trace.timeMs.at(-1), trace.speedKph[9]],
    [301, 30_000, 72],
  );
});

test('another team cannot read a trace', async () => {
  const { laps } = await createTeamWithFile();
  const otherOwner = await server.createOwner();

  assert.equal((await otherOwner.request('GET', getTracePath(laps[1]))).status, 404);
});

test('a sponsor cannot read a trace', async () => {
  const { owner, laps } = await createTeamWithFile();
  const sponsor = await owner.addMember('sponsor');

  assert.equal((await sponsor.request('GET', getTracePath(laps[1]))).status, 403);
});

test('an unknown format fails with "Unsupported logger file"', async () => {
  const { file } = await createTeamWithFile(TEXT_FILE);

  assert.deepEqual([file.status, file.error], ['failed', 'Unsupported logger file']);
});

test('a failed file is kept', async () => {
  const { owner, file } = await createTeamWithFile(TEXT_FILE);

  assert.equal(await readFile(getOriginalPath(owner, file), 'utf8'), 'Tire pressures');
});

test('a retry parses the stored file again', async () => {
  const { owner, file } = await createTeamWithFile(TEXT_FILE);
  await writeFile(getOriginalPath(owner, file), XRK_FILE.bytes);

  await owner.call('POST', `/telemetry/${file.id}/retry`);

  const { status, error } = await waitForParse(owner, file.id);
  assert.deepEqual([status, error], ['ready', null]);
});

test('a file over 500 MB is refused with 413', async () => {
  const { owner, session } = await createTeam();
  const body = { telemetryFileId: session.id, sizeBytes: 500_000_001 };

  assert.equal((await owner.request('POST', '/telemetry/upload', body)).status, 413);
});

test('the record of a file over 500 MB is rejected', async () => {
  const { owner, session } = await createTeam();
  const payload = { sessionId: session.id, fileName: 'race.xrk', sizeBytes: 500_000_001 };

  const { error } = await owner.pushOp('create', 'telemetryFile', session.id, payload);

  assert.equal(error.code, 'file_too_large');
});

test('an interrupted upload resumes at the confirmed offset', async () => {
  const { owner, session } = await createTeam();
  const payload = { sessionId: session.id, fileName: 'run.xrk', sizeBytes: 5000 };
  const body = {
    telemetryFileId: (await owner.createRecord('telemetryFile', payload)).id,
    sizeBytes: 5000,
  };
  await owner.uploadBytes(await owner.call('POST', '/telemetry/upload', body), Buffer.alloc(2000));

  assert.equal((await owner.call('POST', '/telemetry/upload', body)).receivedBytes, 2000);
});

test('repeating the requests after the parse changes nothing', async () => {
  const { owner, file } = await createTeamWithFile();

  await owner.call('POST', '/telemetry/upload', {
    telemetryFileId: file.id,
    sizeBytes: file.sizeBytes,
  });
  await owner.call('POST', `/telemetry/${file.id}/process`);

  assert.deepEqual(await owner.getRecord('telemetryFile', file.id), file);
});

test('the same recording in another container adds no laps', async () => {
  const { owner, session } = await createTeamWithFile();
  const archive = { fileName: 'run.xrz', bytes: writeLoggerFile('xrz', recording) };

  const { file, laps } = await uploadTelemetry(owner, session.id, archive);

  assert.deepEqual([file.errorCode, laps], ['duplicate_file', []]);
});

test('two files of a new track that parse at once share one layout', async () => {
  const { owner, session } = await createTeam();
  const sendFile = (seed) =>
    sendTelemetryFile(owner, session.id, simulateLogFile({ lapCount: 2, seed }));
  const files = await Promise.all([1, 2].map(sendFile));

  await Promise.all(files.map(({ id }) => owner.call('POST', `/telemetry/${id}/process`)));
  await Promise.all(files.map(({ id }) => waitForParse(owner, id)));

  assert.equal((await owner.listRecords('trackLayout')).length, 1);
  assert.equal((await owner.listRecords('lap')).length, 8);
});

test('a lap cannot move to another event', async () => {
  const { owner, laps } = await createTeamWithFile();
  const { session } = await createWeekend(owner);

  const { error } = await owner.pushOp('update', 'lap', laps[1].id, { sessionId: session.id });

  assert.equal(error.code, 'invalid');
});

test('deleting a run returns its laps to the session of their file', async () => {
  const { owner, event, session, laps } = await createTeamWithFile();
  const run = await addSession(owner, event);
  await owner.updateRecord('lap', laps[3].id, { sessionId: run.id });

  await owner.deleteRecord('session', run.id);

  assert.equal((await owner.getRecord('lap', laps[3].id)).sessionId, session.id);
});

test('a divided file outlives the session that it was added to', async () => {
  const { owner, event, session, file, laps } = await createTeamWithFile();
  const run = await addSession(owner, event);
  await owner.updateRecord('lap', laps[3].id, { sessionId: run.id });

  await owner.deleteRecord('session', session.id);

  assert.equal((await owner.getRecord('telemetryFile', file.id)).sessionId, run.id);
});

test('deleting an event deletes its divided laps', async () => {
  const { owner, event, laps } = await createTeamWithFile();
  await owner.updateRecord('lap', laps[3].id, { sessionId: (await addSession(owner, event)).id });

  await owner.deleteRecord('event', event.id);

  assert.deepEqual(await owner.listRecords('lap'), []);
});

test('moving the start line cuts the laps again and keeps an exclusion', async () => {
  const { owner, file, laps } = await createTeamWithFile(simulateLogFile({ lapCount: 3 }));
  await owner.updateRecord('lap', laps[2].id, { isExcluded: true });

  await owner.updateRecord('trackLayout', file.layoutId, { startM: 150 });

  await owner.waitForRecord('lap', laps[2].id, (lap) => lap.startMs > laps[2].startMs + 1000);
  const excludedLaps = (await listFileLaps(owner, file.id)).filter((lap) => lap.isExcluded);
  assert.deepEqual(
    excludedLaps.map((lap) => lap.id),
    [laps[2].id],
  );
});

test('deleting a file removes it from storage', async () => {
  const { owner, file } = await createTeamWithFile();

  await owner.deleteRecord('telemetryFile', file.id);

  assert.ok(await waitUntil(() => !existsSync(getOriginalPath(owner, file))));
});

test('the sweep removes the file of a deleted session from storage', async () => {
  const { owner, session, file } = await createTeamWithFile();
  const { database, jobQueue } = server.context;
  await owner.deleteRecord('session', session.id);

  await database.runInSystemTransaction((transaction) =>
    jobQueue.enqueue(transaction, SWEEP_QUEUE, {}),
  );

  assert.ok(await waitUntil(() => !existsSync(getOriginalPath(owner, file))));
});
