import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

// These belong to an account or to the server, and the team role may not read them at all.
const SYSTEM_TABLES = [
  'database_epoch',
  'passkey_challenges',
  'passkeys',
  'password_resets',
  'pgmigrations',
  'refresh_tokens',
  'sign_ins',
  'users',
];

function listTables(condition) {
  return server.context.database
    .query(
      `SELECT relname FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND ${condition}
       ORDER BY relname COLLATE "C"`,
    )
    .then((rows) => rows.map((row) => row.relname));
}

async function createTwoTeams() {
  const [ownerA, ownerB] = [await server.createOwner(), await server.createOwner()];
  const [carA] = [await ownerA.createRecord('car', CAR), await ownerB.createRecord('car', CAR)];
  const runAsTeamA = (sql, values) =>
    server.context.database.runInTeamTransaction(ownerA.member.teamId, (transaction) =>
      transaction.query(sql, values),
    );
  return { ownerB, carA, runAsTeamA };
}

test('every table has row-level security or is a listed system table', async () => {
  assert.deepEqual(await listTables('NOT relrowsecurity'), SYSTEM_TABLES);
});

test('the team role can read no table that lacks row-level security', async () => {
  assert.deepEqual(
    await listTables("NOT relrowsecurity AND has_table_privilege('outlap_team', oid, 'SELECT')"),
    [],
  );
});

test('a query without its team filter returns only the team’s rows', async () => {
  const { carA, runAsTeamA } = await createTwoTeams();

  assert.deepEqual(await runAsTeamA('SELECT id FROM cars'), [{ id: carA.id }]);
});

test('an update without its team filter changes no other team’s rows', async () => {
  const { ownerB, runAsTeamA } = await createTwoTeams();

  await runAsTeamA("UPDATE cars SET name = 'Overwritten'");

  assert.equal((await ownerB.listRecords('car'))[0].name, 'Cayman GT4');
});

test('a row cannot be moved to another team', async () => {
  const { ownerB, runAsTeamA } = await createTwoTeams();

  await assert.rejects(
    runAsTeamA('UPDATE cars SET team_id = $1', [ownerB.member.teamId]),
    /row-level security/,
  );
});

test('a synced table cannot be written without the team lock', async () => {
  const { ownerB } = await createTwoTeams();

  const write = server.context.database.runInTeamScope(ownerB.member.teamId, (transaction) =>
    transaction.query("UPDATE cars SET name = 'Unsynced'"),
  );

  await assert.rejects(write, /without the lock/);
});
