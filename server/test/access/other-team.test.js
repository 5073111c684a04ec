// The demo team holds every kind of record, so it is the target that another team tries to reach.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { ENTITIES } from '@outlap/domain/entities';
import { getVisibilityId } from '@outlap/domain/setup';
import { listLinkedRecords } from '@outlap/domain/sync';
import { seedDemoTeam } from '../../dev/demo/index.js';
import { setUpTestServer } from '../support/test-server.js';
import { OPERATIONS } from './operations.js';
import { OPERATION_RULES, SPONSOR_ENTITIES } from './rules.js';

const server = setUpTestServer();

async function createUnsyncedTargets({ owner, driver }) {
  const upload = randomUUID();
  await owner.call('POST', '/media/logo/upload-url', { id: upload, sizeBytes: 1 });
  const link = await owner.call('POST', '/social-links', {
    network: 'youtube',
    returnUrl: 'outlap://social-accounts',
  });
  const passkey = await server.context.database.queryOne(
    `INSERT INTO passkeys (user_id, credential_id, public_key, counter)
     SELECT user_id, 'credential', '', 0 FROM members WHERE id = $1 RETURNING id`,
    [driver.member.id],
  );
  const { code } = await owner.call('POST', '/invites', { role: 'member' });
  return {
    upload,
    socialLink: link.id,
    passkey: passkey.id,
    invite: code,
    member: driver.member.id,
  };
}

describe('the demo team', () => {
  let users, recordsByEntity, ids, outsider, outsideSponsor;

  before(async () => {
    ({ users } = await seedDemoTeam(server.url));
    await users.owner.createRecord('setupField', {
      section: 'build',
      label: 'Rain light',
      type: 'text',
      scope: 'car',
    });
    const path = 'build.mainJet';
    await users.owner.createRecord(
      'setupFieldVisibility',
      { path, isHidden: true },
      getVisibilityId(path),
    );
    const changes = (await users.owner.pullChanges()).changes.filter(({ deleted }) => !deleted);
    recordsByEntity = Object.fromEntries(changes.map(({ entity, record }) => [entity, record]));
    const laps = changes.filter(({ entity }) => entity === 'lap').map(({ record }) => record);
    const tracedLap = laps.find((lap) => lap.traceKey);
    ids = {
      ...Object.fromEntries(changes.map(({ entity, id }) => [entity, id])),
      ...(await createUnsyncedTargets(users)),
      telemetryFile: tracedLap.telemetryFileId,
      traceKey: tracedLap.traceKey,
      sessionIds: [...new Set(laps.map((lap) => lap.sessionId))].slice(0, 2),
    };
    outsider = await server.createOwner();
    outsideSponsor = await outsider.addMember('sponsor');
  });

  for (const operation of OPERATIONS.filter(({ isPublic, takesId }) => !isPublic && takesId)) {
    const { getTarget, isEmpty, namesNoTeamRecord } = OPERATION_RULES[operation.id] ?? {};
    if (!namesNoTeamRecord) {
      test(`is out of another team’s reach through ${operation.id}`, async () => {
        const { status, body } = await outsider.request(...operation.createRequest(getTarget(ids)));

        assert.ok(isEmpty ? isEmpty(body) : status === 404, `${status} ${JSON.stringify(body)}`);
      });
    }
  }

  for (const { name } of ENTITIES) {
    test(`has ${name} records that another team can neither read, change nor link to`, async () => {
      const record = recordsByEntity[name];
      const ops = [
        ['update', name, record.id, {}, 0],
        ['delete', name, record.id],
        ...(listLinkedRecords(name, record).length > 0
          ? [['create', name, randomUUID(), record]]
          : []),
      ];

      for (const client of [outsider, outsideSponsor]) {
        for (const op of ops) {
          const result = await client.pushOp(...op);
          assert.deepEqual([result.status, result.record], ['rejected', undefined], op[0]);
        }
      }
    });
  }

  test('is absent from another team’s pull', async () => {
    const { changes } = await outsider.pullChanges();

    assert.deepEqual(changes.map(({ entity }) => entity).sort(), ['member', 'member', 'team']);
  });

  test('shows its sponsor only the listed entities', async () => {
    const { changes } = await users.sponsor.pullChanges();

    assert.deepEqual([...new Set(changes.map(({ entity }) => entity))].sort(), SPONSOR_ENTITIES);
  });
});
