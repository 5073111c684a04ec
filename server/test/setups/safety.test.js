import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { hashSignedContent, listSafetyItems } from '@outlap/domain/setup';
import { createPressureChange, createWeekendWithSheet } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { createChange, listPassingChanges } from './support.js';

const server = setUpTestServer();

let ownerPromise;

/** Creates a sheet whose checklist has passed, and then applies `extraChanges` to it. */
async function createCheckedSheet(...extraChanges) {
  const owner = await (ownerPromise ??= server.createOwner());
  const {
    sheet: { id },
  } = await createWeekendWithSheet(owner);
  const saveChanges = (...changes) => owner.updateRecord('setupSheet', id, { changes });
  const sheet = await saveChanges(...listPassingChanges(), ...extraChanges);
  const payload = { sheetId: id, contentHash: hashSignedContent(sheet) };
  const signOff = () => owner.pushOp('create', 'safetySignOff', randomUUID(), payload);
  return { owner, sheet, saveChanges, signOff };
}

const createBiasChange = (oldValue, newValue) =>
  createChange('chassis.brakeBias', oldValue, newValue);

test('a sign-off records who signed and when', async () => {
  const { owner, sheet, signOff } = await createCheckedSheet();

  const { record } = await signOff();

  const { safetySignedBy, safetySignedAt } = await owner.getRecord('setupSheet', sheet.id);
  assert.deepEqual([safetySignedBy, safetySignedAt], [owner.member.id, record.signedAt]);
});

for (const status of [null, 'fail']) {
  test(`a sign-off with an item at ${status} is rejected`, async () => {
    const change = createChange('safety.items.brakes.status', 'pass', status);
    const { signOff } = await createCheckedSheet(change);

    assert.equal((await signOff()).error.code, 'safety_incomplete');
  });
}

test('a harness that expires before the event’s last day blocks the sign-off', async () => {
  const { signOff } = await createCheckedSheet(
    createChange('safety.harnessExpiry', null, '2027-05-15'),
  );

  assert.equal((await signOff()).error.code, 'safety_incomplete');
});

test('a harness that expires on the event’s last day allows the sign-off', async () => {
  const { signOff } = await createCheckedSheet(
    createChange('safety.harnessExpiry', null, '2027-05-16'),
  );

  assert.equal((await signOff()).status, 'applied');
});

test('a sign-off of content that has changed since is rejected', async () => {
  const { saveChanges, signOff } = await createCheckedSheet();
  await saveChanges(createBiasChange(null, 57));

  assert.equal((await signOff()).error.code, 'safety_content_changed');
});

test('a pressure change before a sign-off does not reject it', async () => {
  const { saveChanges, signOff } = await createCheckedSheet();
  await saveChanges(createPressureChange(1.6, 1.7));

  assert.equal((await signOff()).status, 'applied');
});

test('a pressure change after a sign-off does not void it', async () => {
  const { owner, saveChanges, signOff } = await createCheckedSheet();
  await signOff();

  const sheet = await saveChanges(createPressureChange(1.6, 1.7));

  assert.equal(sheet.safetySignedBy, owner.member.id);
});

test('a mechanical change voids the sign-off, even when it is changed back', async () => {
  const { saveChanges, signOff } = await createCheckedSheet();
  await signOff();

  await saveChanges(createBiasChange(null, 57));
  const sheet = await saveChanges(createBiasChange(57, null));

  assert.equal(sheet.safetySignedAt, null);
});

test('a payload cannot sign a sheet', async () => {
  const { owner, sheet } = await createCheckedSheet();

  const record = await owner.updateRecord('setupSheet', sheet.id, {
    safetySignedBy: owner.member.id,
  });

  assert.equal(record.safetySignedBy, null);
});

test('a sign-off cannot be edited', async () => {
  const { owner, signOff } = await createCheckedSheet();
  const { record } = await signOff();

  const result = await owner.pushOp('update', 'safetySignOff', record.id, { signedAt: null });

  assert.equal(result.error.code, 'forbidden');
});

test('a kart has a chain guard in its checklist instead of a harness', () => {
  const ids = listSafetyItems('kart').map((item) => item.id);

  assert.deepEqual([ids.includes('chainGuard'), ids.includes('harness')], [true, false]);
});
