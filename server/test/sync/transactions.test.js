import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../dev/wait-until.js';
import { CAR } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const SELECT_LOCK_WAITERS_SQL = `SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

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

test('loadState sees the write of the transaction that held the lock before it', async () => {
  const { database } = server.context;
  const owner = await server.createOwner();
  const { teamId } = owner.member;
  await owner.createRecord('car', CAR);
  const hasLockWaiter = async () => (await database.query(SELECT_LOCK_WAITERS_SQL)).length > 0;
  let waitingRead;

  await database.runInTeamTransaction(teamId, async (transaction) => {
    waitingRead = database.runInTeamTransaction(
      teamId,
      (_transaction, car) => car.name,
      (reader) => reader.queryOne('SELECT name FROM cars'),
    );
    await waitUntil(hasLockWaiter);
    await transaction.query("UPDATE cars SET name = 'Renamed'");
  });

  assert.equal(await waitingRead, 'Renamed');
});
