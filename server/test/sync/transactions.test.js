import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('a query that fails beside its commit undoes the transaction', async () => {
  const owner = await server.createOwner();
  const car = await owner.createRecord('car', CAR);

  const write = server.context.database.runInTeamTransaction(
    owner.member.teamId,
    async (transaction) => {
      await transaction.query("UPDATE cars SET name = 'Uncommitted'");
      await Promise.all([transaction.query('SELECT 1 / 0'), transaction.commit()]);
    },
  );

  await assert.rejects(write, /division by zero/);
  assert.equal((await owner.getRecord('car', car.id)).name, CAR.name);
});
