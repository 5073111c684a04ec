import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/databases.js';
import { runMigrations, runWithConnection } from '../../src/db/migrations.js';

const DUMP_PATH = fileURLToPath(new URL('../fixtures/database-1.0.0.dump', import.meta.url));

test('a render that release 1.0.0 started keeps its encoder settings', async (testContext) => {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  testContext.after(() => dropDatabase(databaseUrl));
  execFileSync('pg_restore', ['--no-owner', '--no-privileges', '-d', databaseUrl, DUMP_PATH]);
  const runSql = (sql) => runWithConnection(databaseUrl, (client) => client.query(sql));
  await runSql(`DELETE FROM media_renders;
    INSERT INTO media_renders (team_id, id, asset_id, purpose, request, plan)
    SELECT team_id, id, id, 'output', '{}', '{"frameCount": 30}' FROM media_assets LIMIT 1`);

  await runMigrations(databaseUrl);

  assert.deepEqual((await runSql('SELECT plan FROM media_renders')).rows, [
    { plan: { frameCount: 30, crf: 21, x264Parameters: ['mbtree=1', 'rc-lookahead=10'] } },
  ]);
});
