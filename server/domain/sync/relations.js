import { ENTITIES, getEntity } from '../entities/index.js';

function listLinks(linkedEntitiesByField, values) {
  return Object.entries(linkedEntitiesByField)
    .filter(([field]) => values[field])
    .map(([field, entity]) => ({ entity, id: values[field] }));
}

export function listParents(entityName, values) {
  return listLinks(getEntity(entityName).parents, values);
}

/** Returns the parents and references that `values` name, as `{ entity, id }`. */
export function listLinkedRecords(entityName, values) {
  const { parents, references } = getEntity(entityName);
  return listLinks({ ...parents, ...references }, values);
}

/** Returns `{ entity, id }` for every record that is deleted with the given one. */
export function listDescendants(entityName, id, listRecordsWhere) {
  return ENTITIES.flatMap((entity) =>
    Object.entries(entity.parents)
      .filter(([, parentEntity]) => parentEntity === entityName)
      .flatMap(([field]) => listRecordsWhere(entity.name, field, id))
      .flatMap((child) => [
        { entity: entity.name, id: child.id },
        ...listDescendants(entity.name, child.id, listRecordsWhere),
      ]),
  );
}
