// The fixtures are a backup of release 1.0.0, with its lap traces, and the records that it served.
// They never change: a release with a new schema adds migrations, which this test runs.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { createApiClient, DEV_PASSWORD, sendRequest } from '../../dev/api-client.js';
import { dropDatabase } from '../../dev/databases.js';
import { createFileStorage } from '../../src/storage/file-storage.js';
import { restoreToNewDatabase } from '../support/backups.js';
import { createDeployment } from '../support/server-process.js';

const getFixturePath = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));
const releasedChanges = JSON.parse(
  gunzipSync(readFileSync(getFixturePath('records-1.0.0.json.gz'))),
);

let deployment, databaseUrl, owner;

async function restoreFiles(storageDirectory) {
  const storage = createFileStorage({ storageDirectory });
  const files = unzipSync(readFileSync(getFixturePath('files-1.0.0.zip')));
  for (const [key, bytes] of Object.entries(files)) {
    await writeFile(await storage.preparePath(key), bytes);
  }
}

before(async () => {
  deployment = await createDeployment();
  databaseUrl = await restoreToNewDatabase(getFixturePath('database-1.0.0.dump'));
  await restoreFiles(deployment.environment.STORAGE_DIRECTORY);
  // Without workers, so that the backup's scheduled posts stay as they are.
  await deployment.startProcess({ DATABASE_URL: databaseUrl, PROCESS_ROLE: 'api' });
  const login = { email: 'owner@apex27.example', password: DEV_PASSWORD };
  const { body } = await sendRequest(deployment.url, 'POST', '/auth/login', { body: login });
  owner = createApiClient(deployment.url, body);
});

after(async () => {
  await deployment.remove();
  await dropDatabase(databaseUrl);
});

test('every record of release 1.0.0 opens with all of its values', async () => {
  const { changes } = await owner.pullChanges();
  const recordsByKey = new Map(changes.map(({ entity, id, record }) => [entity + id, record]));

  for (const { entity, id, record: releasedRecord } of releasedChanges) {
    const record = recordsByKey.get(entity + id);
    assert.deepEqual(record, { ...record, ...releasedRecord });
  }
});

test('a lap trace of release 1.0.0 opens', async () => {
  const lap = (await owner.listRecords('lap')).find(({ traceKey }) => traceKey);

  const { status } = await owner.request(
    'GET',
    `/telemetry/${lap.telemetryFileId}/traces/${lap.traceKey}`,
  );

  assert.equal(status, 200);
});
