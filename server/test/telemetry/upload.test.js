import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { decodeTrace } from '@outlap/domain/telemetry';
import { createCircleRecording, writeLoggerFile } from '../../dev/logger-files/index.js';
import { simulateLogFile } from '../../dev/simulator/index.js';
import { sendTelemetryFile, uploadTelemetry, waitForParse } from '../../dev/upload-telemetry.js';
import { setUpTestServer } from '../support/test-server.js';
import { createTeam, createTeamWithFile, getOriginalPath, XRK_FILE } from './api-support.js';
import { listFlyingTimesMs } from './support.js';

const server = setUpTestServer();
const TEXT_FILE = { fileName: 'notes.txt', bytes: Buffer.from('Tire pressures') };

const getTracePath = (lap) => `/telemetry/${lap.telemetryFileId}/traces/${lap.traceKey}`;

test('an uploaded file becomes ready with its laps', async () => {
  const { file, laps } = await createTeamWithFile(server);

  assert.deepEqual([file.status, file.format, file.lapCount], ['ready', 'xrk', 4]);
  assert.deepEqual(listFlyingTimesMs(laps), [30_000, 30_000, 30_000]);
});

test('the trace of a lap holds its samples', async () => {
  const { owner, laps } = await createTeamWithFile(server);

  const trace = decodeTrace(await owner.call('GET', getTracePath(laps[1])));

  assert.deepEqual(
    [trace.timeMs.length, trace.timeMs.at(-1), trace.speedKph[9]],
    [301, 30_000, 72],
  );
});

test('an unknown trace is not found', async () => {
  const { owner, laps } = await createTeamWithFile(server);

  const { status } = await owner.request(
    'GET',
    getTracePath({ ...laps[1], traceKey: '0'.repeat(64) }),
  );

  assert.equal(status, 404);
});

test('another team cannot read a trace', async () => {
  const { laps } = await createTeamWithFile(server);
  const otherOwner = await server.createOwner();

  assert.equal((await otherOwner.request('GET', getTracePath(laps[1]))).status, 404);
});

test('a sponsor cannot read a trace', async () => {
  const { owner, laps } = await createTeamWithFile(server);
  const sponsor = await owner.addMember('sponsor');

  assert.equal((await sponsor.request('GET', getTracePath(laps[1]))).status, 403);
});

test('an unknown format fails with "Unsupported logger file"', async () => {
  const { file } = await createTeamWithFile(server, TEXT_FILE);

  assert.deepEqual([file.status, file.error], ['failed', 'Unsupported logger file']);
});

test('a failed file is kept', async () => {
  const { owner, file } = await createTeamWithFile(server, TEXT_FILE);

  assert.equal(await readFile(getOriginalPath(server, owner, file), 'utf8'), 'Tire pressures');
});

test('a retry parses the stored file again', async () => {
  const { owner, file } = await createTeamWithFile(server, TEXT_FILE);
  await writeFile(getOriginalPath(server, owner, file), XRK_FILE.bytes);

  await owner.call('POST', `/telemetry/${file.id}/retry`);

  const { status, error } = await waitForParse(owner, file.id);
  assert.deepEqual([status, error], ['ready', null]);
});

test('a file over 500 MB is refused with 413', async () => {
  const { owner, session } = await createTeam(server);
  const body = { telemetryFileId: session.id, sizeBytes: 500_000_001 };

  assert.equal((await owner.request('POST', '/telemetry/upload', body)).status, 413);
});

test('the record of a file over 500 MB is rejected', async () => {
  const { owner, session } = await createTeam(server);
  const payload = { sessionId: session.id, fileName: 'race.xrk', sizeBytes: 500_000_001 };

  const { error } = await owner.pushOp('create', 'telemetryFile', session.id, payload);

  assert.equal(error.code, 'file_too_large');
});

test('an interrupted upload resumes at the confirmed offset', async () => {
  const { owner, session } = await createTeam(server);
  const payload = { sessionId: session.id, fileName: 'run.xrk', sizeBytes: 5000 };
  const body = {
    telemetryFileId: (await owner.createRecord('telemetryFile', payload)).id,
    sizeBytes: 5000,
  };
  await owner.uploadBytes(await owner.call('POST', '/telemetry/upload', body), Buffer.alloc(2000));

  assert.equal((await owner.call('POST', '/telemetry/upload', body)).receivedBytes, 2000);
});

test('repeating the requests after the parse changes nothing', async () => {
  const { owner, file } = await createTeamWithFile(server);

  await owner.call('POST', '/telemetry/upload', {
    telemetryFileId: file.id,
    sizeBytes: file.sizeBytes,
  });
  await owner.call('POST', `/telemetry/${file.id}/process`);

  assert.deepEqual(await owner.getRecord('telemetryFile', file.id), file);
});

test('the same recording in another container adds no laps', async () => {
  const { owner, session } = await createTeamWithFile(server);
  const archive = { fileName: 'run.xrz', bytes: writeLoggerFile('xrz', createCircleRecording()) };

  const { file, laps } = await uploadTelemetry(owner, session.id, archive);

  assert.deepEqual([file.errorCode, laps], ['duplicate_file', []]);
});

test('two files of a new track that parse at once share one layout', async () => {
  const { owner, session } = await createTeam(server);
  const sendFile = (seed) =>
    sendTelemetryFile(owner, session.id, simulateLogFile({ lapCount: 2, seed }));
  const files = await Promise.all([1, 2].map(sendFile));

  await Promise.all(files.map(({ id }) => owner.call('POST', `/telemetry/${id}/process`)));
  await Promise.all(files.map(({ id }) => waitForParse(owner, id)));

  assert.equal((await owner.listRecords('trackLayout')).length, 1);
  assert.equal((await owner.listRecords('lap')).length, 8);
});
