import { z } from 'zod';

const COMMON_FIELDS = ['id', 'version', 'createdAt', 'updatedAt', 'updatedBy'];

/**
 * Declares a synced entity once for the server, the app and the in-memory API.
 *
 * Data
 * - `name`, `table`: the entity's API name and its SQL table. Columns are the fields in snake_case.
 * - `fields`: zod schemas of the fields that a payload may write.
 * - `defaults`: values of the `fields` that a create may omit.
 * - `immutableFields`: `fields` that only a create may write.
 * - `serverFields`: initial values of the fields that are readable but never taken from a payload.
 * - `authorField`: the server-owned field that receives the creating member's ID.
 * - `parents`: `{ field: entity }`. The record is deleted with each of them.
 * - `references`: `{ field: entity }`. The target must exist when the field is written.
 *
 * Rules
 * - `permissions`: `{ create, update, delete }`. An op without an entry is forbidden.
 * - `conflictPolicy`: `lastWriteWins` or `merge`.
 * - `tierResource`, `isCounted(record)`: the tier limit that counted records use.
 * - `updateSchema`: replaces the default update payload, a subset of the mutable `fields`.
 * - `projectForSponsor(record, member)`: the sponsor's view, or null. Without it, sponsors see none.
 *
 * Hooks. Each is pure and receives `{ op, payload, record, nextRecord, context }`, where `record`
 * is undefined for a create and `nextRecord` is undefined for a delete.
 * - `listDependencies`: further `{ entity, id }` pairs that the other hooks read through
 *   `context.getRecord`. The server calls it until it names nothing new, so it may follow a chain.
 * - `authorize`, `validate`: throw a DomainError to reject the op.
 * - `hasStaleValues`: reports a conflict that versions do not show.
 * - `applyPayload`: returns the field values that the op writes. It receives no `nextRecord`.
 * - `listSideEffects`: returns writes to other records, as `{ entity, id, values }`.
 */
export function defineEntity(declaration) {
  const { fields = {}, immutableFields = [], serverFields = {}, authorField } = declaration;
  const mutableFields = Object.entries(fields).filter(([name]) => !immutableFields.includes(name));
  const storedFields = [
    ...Object.keys(fields),
    ...Object.keys(serverFields),
    ...(authorField ? [authorField] : []),
  ];

  return {
    defaults: {},
    serverFields,
    parents: {},
    references: {},
    permissions: {},
    conflictPolicy: 'lastWriteWins',
    isCounted: () => true,
    createSchema: z.object(fields),
    updateSchema: z.object(Object.fromEntries(mutableFields)).partial(),
    applyPayload: ({ payload }) => payload,
    storedFields,
    readableFields: [...COMMON_FIELDS, ...storedFields],
    ...declaration,
  };
}
