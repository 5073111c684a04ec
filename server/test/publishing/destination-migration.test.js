import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { dropDatabase, prepareDatabase } from '../../dev/databases.js';
import { runWithConnection } from '../../src/db/migrations.js';
import { restoreToNewDatabase } from '../support/backups.js';

const DUMP_PATH = fileURLToPath(new URL('../fixtures/database-1.0.0.dump', import.meta.url));

test('the waiting posts of release 1.0.0 get the linked accounts as destinations', async (t) => {
  const databaseUrl = await restoreToNewDatabase(DUMP_PATH);
  t.after(() => dropDatabase(databaseUrl));

  await prepareDatabase(databaseUrl);

  const { rows } = await runWithConnection(databaseUrl, (client) =>
    client.query(
      `SELECT DISTINCT destinations -> network ->> 'remoteId' = remote_id AS is_linked_account
       FROM posts JOIN social_accounts USING (team_id)
       WHERE state IN ('awaiting_approval', 'scheduled') AND networks ? network`,
    ),
  );
  assert.deepEqual(rows, [{ is_linked_account: true }]);
});
