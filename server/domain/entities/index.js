import { analysisEntities } from './analysis.js';
import { debriefEntities } from './debriefs.js';
import { mediaEntities } from './media.js';
import { networkEntities } from './networks.js';
import { publishingEntities } from './publishing.js';
import { scheduleEntities } from './schedule.js';
import { setupEntities } from './setups.js';
import { teamEntities } from './teams.js';
import { telemetryEntities } from './telemetry.js';

export const ENTITIES = [
  ...teamEntities,
  ...scheduleEntities,
  ...setupEntities,
  ...telemetryEntities,
  ...analysisEntities,
  ...debriefEntities,
  ...mediaEntities,
  ...networkEntities,
  ...publishingEntities,
];

const entitiesByName = new Map(ENTITIES.map((entity) => [entity.name, entity]));

export function getEntity(name) {
  return entitiesByName.get(name);
}

/** Returns `record` as `member` may see it, or null when it is hidden from them. */
export function projectRecord(entityName, record, member) {
  if (member.role !== 'sponsor') {
    return record;
  }
  return getEntity(entityName).projectForSponsor?.(record, member) ?? null;
}
