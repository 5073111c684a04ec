import { DomainError } from '@outlap/domain/errors';
import { z } from 'zod';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const cursorSchema = z.object({
  epoch: z.string(),
  revision: z.int().min(0),
  entity: z.string().regex(/^\w*$/),
  id: z.guid(),
});

/** A cursor is valid only for one member, one role and one history of the database. */
export function getEpoch(member) {
  return `${member.databaseEpoch}:${member.id}:${member.accessEpoch}`;
}

/** Returns the position before every row of `revision`. */
export function getRevisionStart(revision) {
  return { revision, entity: '', id: NIL_ID };
}

export function encodeCursor(member, { revision, entity, id }) {
  const cursor = { epoch: getEpoch(member), revision, entity, id };
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(since) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(since, 'base64url').toString()));
  } catch {
    throw new DomainError('invalid', 'since is not a cursor that this API returned');
  }
}
