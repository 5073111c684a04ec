import { createCircleRecording, writeLoggerFile } from '../../dev/logger-files/index.js';
import { uploadTelemetry } from '../../dev/upload-telemetry.js';
import { getOriginalKey } from '../../src/features/telemetry/storage-keys.js';
import { createWeekend } from '../support/records.js';

export const XRK_FILE = {
  fileName: 'run.xrk',
  bytes: writeLoggerFile('xrk', createCircleRecording()),
};

export async function createTeam(server) {
  const owner = await server.createOwner();
  return { owner, ...(await createWeekend(owner)) };
}

export async function createTeamWithFile(server, logFile = XRK_FILE) {
  const team = await createTeam(server);
  return { ...team, ...(await uploadTelemetry(team.owner, team.session.id, logFile)) };
}

export function getOriginalPath({ context }, owner, file) {
  return context.storage.resolvePath(getOriginalKey(owner.member.teamId, file.id));
}
