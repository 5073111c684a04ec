import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { seedDemoTeam } from '../../dev/demo/index.js';
import { createReadyAsset } from '../../dev/media-client.js';
import { createPhoto } from '../../dev/media-fixtures.js';
import { simulateLogFile } from '../../dev/simulator/index.js';
import { uploadTelemetry } from '../../dev/upload-telemetry.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createWeekendWithSheet } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function dumpDatabase() {
  const options = { encoding: 'utf8', maxBuffer: Infinity };
  return execFileSync('pg_dump', ['--data-only', server.context.config.databaseUrl], {
    ...options,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
}

async function downloadExport(client) {
  const { path } = await client.call('POST', '/team/export');
  const files = unzipSync((await server.request('GET', path)).body);
  const readCsv = (name) => Papa.parse(strFromU8(files[name]), { header: true }).data;
  return {
    records: JSON.parse(strFromU8(files['team.json'])).records,
    setups: readCsv('setups.csv'),
    laps: readCsv('laps.csv'),
  };
}

test('the owner cannot delete their account while they own a team', async () => {
  const owner = await server.createOwner();

  assert.equal((await owner.request('POST', '/account/deletion')).body.error.code, 'is_owner');
});

test('deleting a team needs its name', async () => {
  const owner = await server.createOwner();

  const { body } = await owner.request('POST', '/team/deletion', { teamName: 'Another team' });

  assert.equal(body.error.code, 'wrong_team_name');
});

test('the export lists setups and laps as CSV', async () => {
  const owner = await server.createOwner();
  const { session } = await createWeekendWithSheet(owner);
  const { laps } = await uploadTelemetry(owner, session.id, simulateLogFile());

  const tables = await downloadExport(owner);

  assert.equal(tables.setups[0]['tires.coldPressure.fl'], '1.6');
  assert.equal(tables.laps.length, laps.length);
  assert.equal(tables.records.event[0].name, 'Round 3');
});

test('exported text cannot run as a spreadsheet formula', async () => {
  const owner = await server.createOwner();
  const { event, car } = await createWeekendWithSheet(owner);
  await owner.updateRecord('event', event.id, { name: '=1+1' });
  await owner.createRecord('setupSheet', {
    carId: car.id,
    isBaseline: true,
    sections: { suspension: { camber: { fl: -3.2 } } },
  });

  const { setups } = await downloadExport(owner);

  assert.deepEqual(setups.map((row) => row.event || row['suspension.camber.fl']).sort(), [
    "'=1+1",
    '-3.2',
  ]);
});

// The tests of this suite run in order on one demo team, which the last of them deletes.
describe('in the demo team', () => {
  let users;
  before(async () => ({ users } = await seedDemoTeam(server.url)));

  test('the export holds no network token', async () => {
    const exportText = JSON.stringify((await downloadExport(users.admin)).records);

    assert.doesNotMatch(exportText, /accessToken|refreshToken|storageKey|passwordHash/);
  });

  for (const [userKey, lastName] of [
    ['engineer', 'Endo'],
    ['driver', 'Dorn'],
    ['media', 'Haddad'],
    ['sponsor', 'Petrov'],
  ]) {
    test(`the ${userKey}’s deletion leaves their name and email nowhere in the database`, async () => {
      const user = users[userKey];
      const personalData = new RegExp(`\\b${lastName}\\b|\\b${user.email}`);
      await server.request('POST', '/auth/password-reset/code', { email: user.email });
      assert.equal(personalData.test(dumpDatabase()), true);

      await user.call('POST', '/account/deletion');
      await users.owner.waitForRecord(
        'member',
        user.member.id,
        (member) => member.displayName === 'former member',
      );

      assert.equal(personalData.test(dumpDatabase()), false);
    });
  }

  test('a deleted member’s setup changes stay', async () => {
    const changes = await users.owner.listRecords('setupChange');

    assert.ok(changes.some((change) => change.memberId === users.engineer.member.id));
  });

  test('deleting the team removes its rows, jobs and files, and nothing of another team', async () => {
    const { teamId } = users.owner.member;
    const otherOwner = await server.createOwner();
    const asset = await createReadyAsset(otherOwner, await createPhoto(), {
      name: 'Podium',
      kind: 'image',
    });

    await users.owner.call('POST', '/team/deletion', { teamName: 'Apex 27 Racing' });
    await waitUntil(() => !existsSync(server.context.storage.resolvePath(teamId)));

    const remainingLines = dumpDatabase()
      .split('\n')
      .filter((line) => line.includes(teamId));
    assert.deepEqual(
      remainingLines.filter((line) => !line.includes('erase-team-remains')),
      [],
    );
    const { assets } = await otherOwner.call('POST', '/media/urls', { assetIds: [asset.id] });
    assert.equal((await server.request('GET', assets[0].outputUrl)).status, 200);
  });
});
