import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateLogFile } from '../../dev/simulator/index.js';
import { uploadTelemetry } from '../../dev/upload-telemetry.js';
import { SESSION } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSessionWithLaps, waitForAnalysis } from './api-support.js';

const server = setUpTestServer();

const requestComparison = (client, sessionIds) =>
  client.request('POST', '/analyses/season-comparison', { sessionIds });

async function createTeamWithSession(account) {
  const owner = await server.createOwner(account);
  return { owner, ...(await createSessionWithLaps(owner)) };
}

async function createTeamWithSessions({ tier, ...secondOptions } = {}) {
  const { owner, sessionId } = await createTeamWithSession({ tier });
  const second = await createSessionWithLaps(owner, { seed: 2, pace: 1.02, ...secondOptions });
  return { owner, sessionIds: [sessionId, second.sessionId] };
}

const editCorner = (client, layoutId, cornerEdit) =>
  client.pushOp('update', 'trackLayout', layoutId, { cornerEdit });

test('without a model server, a session gets a rule-based summary', async () => {
  const { owner, sessionId } = await createTeamWithSession();

  const analysis = await waitForAnalysis(owner, sessionId);

  assert.equal(analysis.source, 'rules');
  assert.match(analysis.summary, /^Turn 7 costs 0\.\d\d s a lap\. Brake \d+ m later/);
  assert.equal(analysis.cornerStats.length, 9);
});

test('excluding all laps but one empties the summary', async () => {
  const { owner, sessionId, laps } = await createTeamWithSession();
  await waitForAnalysis(owner, sessionId);

  await owner.updateRecord('lap', laps[1].id, { isExcluded: true });
  await owner.updateRecord('lap', laps[2].id, { isExcluded: true });

  assert.ok(await owner.waitForRecord('analysis', sessionId, ({ summary }) => summary === ''));
});

test('the laps of a deleted run return to the summary of their file’s session', async () => {
  const { owner, eventId, sessionId, laps } = await createTeamWithSession();
  const run = await owner.createRecord('session', { ...SESSION, eventId });
  await owner.updateRecord('lap', laps[1].id, { sessionId: run.id });
  await owner.updateRecord('lap', laps[2].id, { sessionId: run.id });
  await owner.waitForRecord('analysis', sessionId, ({ summary }) => summary === '');

  await owner.deleteRecord('session', run.id);

  const hasFindings = ({ summary }) => summary.startsWith('Turn 7 costs');
  assert.ok(await owner.waitForRecord('analysis', sessionId, hasFindings));
});

test('the summary numbers the laps of a second file after those of the first', async () => {
  const { owner, sessionId } = await createTeamWithSession();
  const fasterRun = { lapCount: 2, pace: 0.97, startedAt: '2027-05-15T07:30:00Z' };

  await uploadTelemetry(owner, sessionId, simulateLogFile(fasterRun));

  const hasSecondFileLap = ({ summary }) => /lap [78]\b/.test(summary);
  assert.ok(await owner.waitForRecord('analysis', sessionId, hasSecondFileLap));
});

test('a renamed corner reaches the summary', async () => {
  const { owner, sessionId, layoutId } = await createTeamWithSession();

  await editCorner(owner, layoutId, { type: 'rename', cornerId: '7', name: 'Quarry' });

  const hasName = ({ summary }) => summary.startsWith('Turn 7 (Quarry)');
  assert.ok(await owner.waitForRecord('analysis', sessionId, hasName));
});

test('renames of different corners both survive', async () => {
  const { owner, layoutId } = await createTeamWithSession();
  const engineer = await owner.addMember('member');

  await editCorner(owner, layoutId, { type: 'rename', cornerId: '1', name: 'Dam' });
  const { record } = await editCorner(engineer, layoutId, {
    type: 'rename',
    cornerId: '2',
    name: 'Pier',
  });

  assert.deepEqual([record.corners[0].name, record.corners[1].name], ['Dam', 'Pier']);
});

test('an edit of a corner that was merged away is rejected', async () => {
  const { owner, layoutId } = await createTeamWithSession();
  await editCorner(owner, layoutId, { type: 'merge', cornerId: '1', nextCornerId: '2' });

  const result = await editCorner(owner, layoutId, { type: 'rename', cornerId: '2', name: 'Pier' });

  assert.equal(result.error.code, 'corner_changed');
});

test('a start line beyond the lap is rejected', async () => {
  const { owner, layoutId } = await createTeamWithSession();

  const result = await owner.pushOp('update', 'trackLayout', layoutId, { startM: 9000 });

  assert.equal(result.error.code, 'invalid');
});

test('moving the start line times the laps again', async () => {
  const { owner, layoutId, laps } = await createTeamWithSession();

  await owner.updateRecord('trackLayout', layoutId, { startM: 300 });

  const isMoved = ({ profile }) => Math.abs(profile?.startM - 300) < 1;
  assert.ok(await owner.waitForRecord('lap', laps[2].id, isMoved));
});

test('a season comparison gives each session its delta to the first', async () => {
  const { owner, sessionIds } = await createTeamWithSessions({ tier: 'plus' });

  const { body } = await requestComparison(owner, sessionIds);

  const [reference, slower] = body.sessions;
  assert.equal(reference.deltaMs, 0);
  assert.ok(slower.deltaMs > 1000 && slower.deltaMs < 2500, `deltaMs is ${slower.deltaMs}`);
  assert.equal(slower.corners.length, 9);
});

test('the free tier is refused a season comparison', async () => {
  const { owner, sessionIds } = await createTeamWithSessions({ tier: 'free' });

  const { status, body } = await requestComparison(owner, sessionIds);

  assert.deepEqual([status, body.error.code], [403, 'tier_limit']);
});

test('sessions at different tracks cannot be compared', async () => {
  const { owner, sessionIds } = await createTeamWithSessions({ circuit: 'hillcrest' });

  const { status, body } = await requestComparison(owner, sessionIds);

  assert.deepEqual([status, body.error.code], [422, 'different_track']);
});

test("another team's sessions are not found", async () => {
  const { sessionIds } = await createTeamWithSessions();

  const { status } = await requestComparison(await server.createOwner(), sessionIds);

  assert.equal(status, 404);
});
