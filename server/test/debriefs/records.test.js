import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createWeekend } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function createTeam() {
  const owner = await server.createOwner();
  const { session } = await createWeekend(owner);
  return { owner, driver: await owner.addMember('member'), sessionId: session.id };
}

const createNote = (user, sessionId, values) =>
  user.createRecord('cornerNote', { sessionId, corner: 3, text: 'Front washes out', ...values });

test('a debrief must take the ID of its session', async () => {
  const { driver, sessionId } = await createTeam();

  const result = await driver.pushOp('create', 'debrief', randomUUID(), { sessionId });

  assert.equal(result.error.code, 'invalid');
});

test('an unrated phase differs from a neutral one', async () => {
  const { driver, sessionId } = await createTeam();

  const rating = await driver.createRecord('cornerRating', { sessionId, corner: 1, midBalance: 0 });

  assert.deepEqual([rating.entryBalance, rating.midBalance], [null, 0]);
});

test('a balance beyond 3 is refused', async () => {
  const { driver, sessionId } = await createTeam();

  const result = await driver.pushOp('create', 'cornerRating', randomUUID(), {
    sessionId,
    corner: 1,
    midBalance: -4,
  });

  assert.equal(result.error.code, 'invalid');
});

test('a note’s author is its sender, whatever the payload says', async () => {
  const { owner, driver, sessionId } = await createTeam();

  const note = await createNote(driver, sessionId, { memberId: owner.member.id });

  assert.equal(note.memberId, driver.member.id);
});

test('an author moves a note to another corner', async () => {
  const { driver, sessionId } = await createTeam();
  const note = await createNote(driver, sessionId);

  const movedNote = await driver.updateRecord('cornerNote', note.id, { corner: 4 });

  assert.equal(movedNote.corner, 4);
});

test('the owner cannot edit another member’s note', async () => {
  const { owner, driver, sessionId } = await createTeam();
  const note = await createNote(driver, sessionId);

  const result = await owner.pushOp('update', 'cornerNote', note.id, {
    text: 'The car is perfect',
  });

  assert.equal(result.error.code, 'forbidden');
});

test('a member cannot delete another member’s note', async () => {
  const { owner, driver, sessionId } = await createTeam();
  const note = await createNote(owner, sessionId);

  const result = await driver.pushOp('delete', 'cornerNote', note.id);

  assert.equal(result.error.code, 'forbidden');
});

async function createEveryRecord(user, sessionId) {
  await user.createRecord('debrief', { sessionId, airTemperatureC: 21.5 }, sessionId);
  await user.createRecord('cornerRating', { sessionId, corner: 1 });
  await user.createRecord('actionItem', { sessionId, kind: 'repair', text: 'Bleed the brakes' });
  await createNote(user, sessionId);
}

async function countDebriefRecords(user) {
  const entities = ['debrief', 'cornerRating', 'cornerNote', 'actionItem'];
  const lists = await Promise.all(entities.map((entity) => user.listRecords(entity)));
  return lists.flat().length;
}

test('deleting a session deletes its debrief records', async () => {
  const { owner, driver, sessionId } = await createTeam();
  await createEveryRecord(driver, sessionId);

  await owner.deleteRecord('session', sessionId);

  assert.equal(await countDebriefRecords(owner), 0);
});

test('a teammate receives every debrief record', async () => {
  const { owner, driver, sessionId } = await createTeam();

  await createEveryRecord(driver, sessionId);

  assert.equal(await countDebriefRecords(owner), 4);
});

test('a sponsor receives no debrief record', async () => {
  const { owner, driver, sessionId } = await createTeam();
  const sponsor = await owner.addMember('sponsor');

  await createEveryRecord(driver, sessionId);

  assert.equal(await countDebriefRecords(sponsor), 0);
});
