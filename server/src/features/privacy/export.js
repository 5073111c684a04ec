import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { ENTITIES } from '@outlap/domain/entities';
import { strToU8, zip } from 'fflate';
import { selectRecords } from '../sync/record-queries.js';
import { createLapsCsv, createSetupsCsv } from './export-tables.js';
import { REMOVE_FILES_QUEUE } from './file-removal.js';

const FORMAT_VERSION = 1;
const RETENTION_SEC = 3600;
const LINK_LIFETIME_SEC = 600;

export const getExportDirectoryKey = (teamId) => `${teamId}/exports`;

async function selectAllRecords(transaction) {
  const recordsByEntity = {};
  for (const { name } of ENTITIES) {
    recordsByEntity[name] = await selectRecords(transaction, name);
  }
  return recordsByEntity;
}

/** Writes a ZIP of the team's records, which is removed after an hour, and returns its path. */
export async function exportTeam({ database, storage, jobQueue, fileSigner, clock }, { teamId }) {
  const records = await database.runInTeamSnapshot(teamId, selectAllRecords);
  const exportedAt = new Date(clock.now()).toISOString();
  const files = {
    'team.json': strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt, records })),
    'setups.csv': strToU8(createSetupsCsv(records)),
    'laps.csv': strToU8(createLapsCsv(records)),
  };
  const archive = await promisify(zip)(files, { level: 3 });

  const directoryKey = `${getExportDirectoryKey(teamId)}/${randomUUID()}`;
  await database.runInTeamScope(teamId, (transaction) =>
    jobQueue.enqueue(
      transaction,
      REMOVE_FILES_QUEUE,
      { teamId, storageKey: directoryKey },
      { startAfter: RETENTION_SEC },
    ),
  );
  const fileName = `outlap-export-${exportedAt.slice(0, 10)}.zip`;
  await storage.writeAtomically(`${directoryKey}/${fileName}`, (path) => writeFile(path, archive));
  return {
    fileName,
    path: fileSigner.createSignedPath(`${directoryKey}/${fileName}`, LINK_LIFETIME_SEC),
  };
}
