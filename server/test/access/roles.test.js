import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ENTITIES } from '@outlap/domain/entities';
import { setUpTestServer } from '../support/test-server.js';
import { OPERATIONS } from './operations.js';
import { ALL, ENTITY_RULES, OPERATION_RULES, PUBLIC_OPERATIONS } from './rules.js';

const server = setUpTestServer();

async function createClientsByRole() {
  const owner = await server.createOwner({ tier: 'free' });
  const teammates = await Promise.all(ALL.slice(1).map((role) => owner.addMember(role)));
  return Object.fromEntries([owner, ...teammates].map((client) => [client.member.role, client]));
}

/** Returns the roles whose request is not refused for their role. */
async function listAdmittedRoles(clients, getErrorCode) {
  const errorCodes = await Promise.all(ALL.map((role) => getErrorCode(clients[role])));
  return ALL.filter(
    (_role, index) => !['forbidden', 'unauthenticated'].includes(errorCodes[index]),
  );
}

const listOperationIds = (isPublic) =>
  OPERATIONS.filter((operation) => operation.isPublic === isPublic)
    .map(({ id }) => id)
    .sort();

test('only the listed operations need no token', () => {
  assert.deepEqual(listOperationIds(true), PUBLIC_OPERATIONS);
});

test('every other operation has an access rule', () => {
  assert.deepEqual(listOperationIds(false), Object.keys(OPERATION_RULES).sort());
});

test('every entity has an access rule', () => {
  assert.deepEqual(ENTITIES.map(({ name }) => name).sort(), Object.keys(ENTITY_RULES).sort());
});

for (const { id, createRequest } of OPERATIONS.filter(({ isPublic }) => !isPublic)) {
  test(`${id} needs a token`, async () => {
    assert.equal((await server.request(...createRequest())).status, 401);
  });

  test(`${id} admits exactly its roles`, async () => {
    const getErrorCode = async (client) =>
      (await client.request(...createRequest())).body.error?.code;

    assert.deepEqual(
      await listAdmittedRoles(await createClientsByRole(), getErrorCode),
      OPERATION_RULES[id].roles,
    );
  });
}

for (const [entity, rolesByOp] of Object.entries(ENTITY_RULES)) {
  test(`each op on ${entity} admits exactly its roles`, async () => {
    const clients = await createClientsByRole();
    for (const op of ['create', 'update', 'delete']) {
      const getErrorCode = async (client) =>
        (await client.pushOp(op, entity, randomUUID())).error?.code;

      assert.deepEqual(await listAdmittedRoles(clients, getErrorCode), rolesByOp[op] ?? [], op);
    }
  });
}
