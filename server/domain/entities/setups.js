import { z } from 'zod';
import { assertPermission } from '../access/index.js';
import { DomainError } from '../errors/index.js';
import { applyChanges, hasStaleChange, SECTION_NAMES } from '../setup/paths.js';
import { createTextSchema, dateTimeSchema, idSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';

const PATH_PATTERN = new RegExp(`^(${SECTION_NAMES.join('|')})(\\.[A-Za-z0-9][\\w-]{0,39}){1,3}$`);

const valueSchema = z.union([z.number(), z.string().max(4000), z.boolean(), z.null()]);
const createGroupSchema = (childSchema) => z.record(z.string().max(40), childSchema);
const nestValue = (childSchema) => z.union([valueSchema, createGroupSchema(childSchema)]);
const sectionsSchema = z.partialRecord(
  z.enum(SECTION_NAMES),
  createGroupSchema(nestValue(nestValue(valueSchema))),
);

const changeSchema = z.object({
  id: idSchema,
  path: z
    .string()
    .regex(PATH_PATTERN)
    .refine((path) => path.split('.').every((key) => !(key in Object.prototype))),
  oldValue: valueSchema.default(null),
  newValue: valueSchema,
  reason: createTextSchema(200).default(''),
  at: dateTimeSchema.optional(),
});

const setupSheet = defineEntity({
  name: 'setupSheet',
  table: 'setup_sheets',
  fields: {
    sessionId: idSchema.nullable(),
    carId: idSchema,
    name: createTextSchema(80),
    isBaseline: z.boolean(),
    baselineId: idSchema.nullable(),
    sections: sectionsSchema,
  },
  defaults: { sessionId: null, name: '', isBaseline: false, baselineId: null, sections: {} },
  parents: { sessionId: 'session', carId: 'car' },
  permissions: { create: 'track:write', update: 'track:write', delete: 'baseline:write' },
  conflictPolicy: 'merge',
  updateSchema: z.object({
    changes: z.array(changeSchema).max(1000).default([]),
    name: createTextSchema(80).optional(),
  }),
  authorize({ record, nextRecord, context }) {
    if ((record ?? nextRecord).isBaseline) {
      assertPermission(context.member, 'baseline:write');
    }
  },
  validate({ op, record, nextRecord }) {
    const { sessionId } = record ?? nextRecord;
    if (sessionId && op.op === 'delete') {
      throw new DomainError('forbidden', `sheet ${op.entityId} is deleted only with its session`);
    }
    if (sessionId && sessionId !== op.entityId) {
      throw new DomainError('invalid', `entityId ${op.entityId} must equal sessionId ${sessionId}`);
    }
  },
  hasStaleValues: ({ record, payload }) => hasStaleChange(record.sections, payload.changes),
  applyPayload({ record, payload }) {
    if (!record) {
      return payload;
    }
    const { changes, ...values } = payload;
    return { ...values, sections: applyChanges(record.sections, changes) };
  },
  listSideEffects({ op, payload, context }) {
    // `at` is the device's time of the edit, capped so that a wrong clock cannot date it ahead.
    return (payload.changes ?? []).map(({ id, at, ...change }) => ({
      entity: 'setupChange',
      id,
      values: { ...change, sheetId: op.entityId, at: at < context.now ? at : context.now },
    }));
  },
});

const setupChange = defineEntity({
  name: 'setupChange',
  table: 'setup_changes',
  serverFields: { sheetId: null, path: '', oldValue: null, newValue: null, reason: '', at: null },
  authorField: 'memberId',
  parents: { sheetId: 'setupSheet' },
});

export const setupEntities = [setupSheet, setupChange];
