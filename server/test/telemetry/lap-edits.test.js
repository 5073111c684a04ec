import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateLogFile } from '../../dev/simulator/index.js';
import { listFileLaps } from '../../dev/upload-telemetry.js';
import { createWeekend, SESSION } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { createTeamWithFile } from './api-support.js';

const server = setUpTestServer();

const addSession = (owner, event) =>
  owner.createRecord('session', { ...SESSION, eventId: event.id });

test('a lap cannot move to another event', async () => {
  const { owner, laps } = await createTeamWithFile(server);
  const { session } = await createWeekend(owner);

  const { error } = await owner.pushOp('update', 'lap', laps[1].id, { sessionId: session.id });

  assert.equal(error.code, 'invalid');
});

test('deleting a run returns its laps to the session of their file', async () => {
  const { owner, event, session, laps } = await createTeamWithFile(server);
  const run = await addSession(owner, event);
  await owner.updateRecord('lap', laps[3].id, { sessionId: run.id });

  await owner.deleteRecord('session', run.id);

  assert.equal((await owner.getRecord('lap', laps[3].id)).sessionId, session.id);
});

test('a divided file outlives the session that it was added to', async () => {
  const { owner, event, session, file, laps } = await createTeamWithFile(server);
  const run = await addSession(owner, event);
  await owner.updateRecord('lap', laps[3].id, { sessionId: run.id });

  await owner.deleteRecord('session', session.id);

  assert.equal((await owner.getRecord('telemetryFile', file.id)).sessionId, run.id);
});

test('deleting an event deletes its divided laps', async () => {
  const { owner, event, laps } = await createTeamWithFile(server);
  await owner.updateRecord('lap', laps[3].id, { sessionId: (await addSession(owner, event)).id });

  await owner.deleteRecord('event', event.id);

  assert.deepEqual(await owner.listRecords('lap'), []);
});

test('moving the start line keeps a lap’s exclusion', async () => {
  const { owner, file, laps } = await createTeamWithFile(server, simulateLogFile({ lapCount: 3 }));
  await owner.updateRecord('lap', laps[2].id, { isExcluded: true });

  await owner.updateRecord('trackLayout', file.layoutId, { startM: 150 });

  await owner.waitForRecord('lap', laps[2].id, (lap) => lap.startMs > laps[2].startMs + 1000);
  const excludedLaps = (await listFileLaps(owner, file.id)).filter((lap) => lap.isExcluded);
  assert.deepEqual(
    excludedLaps.map((lap) => lap.id),
    [laps[2].id],
  );
});
