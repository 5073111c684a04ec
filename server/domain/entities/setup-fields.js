import { z } from 'zod';
import { DomainError } from '../errors/index.js';
import { getVisibilityId, SECTION_NAMES } from '../setup/index.js';
import { createRequiredTextSchema, createTextSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';

/** A field that the team added. It can be hidden but not deleted, because history names it. */
export const setupField = defineEntity({
  name: 'setupField',
  table: 'setup_fields',
  fields: {
    section: z.enum(SECTION_NAMES),
    label: createRequiredTextSchema(40, 'Enter a name for the field'),
    type: z.enum(['number', 'text']),
    scope: z.enum(['car', 'axle', 'wheel']),
    symbol: createTextSchema(8),
    step: z.number().min(0.001).max(1000),
    isReading: z.boolean(),
  },
  defaults: { type: 'number', scope: 'car', symbol: '', step: 1, isReading: false },
  immutableFields: ['section', 'type', 'scope', 'isReading'],
  permissions: { create: 'baseline:write', update: 'baseline:write' },
});

export const setupFieldVisibility = defineEntity({
  name: 'setupFieldVisibility',
  table: 'setup_field_visibilities',
  fields: { path: z.string().max(100), isHidden: z.boolean() },
  immutableFields: ['path'],
  permissions: { create: 'baseline:write', update: 'baseline:write' },
  validate({ nextRecord: { id, path } }) {
    if (id !== getVisibilityId(path)) {
      throw new DomainError('invalid', `entityId ${id} is not the visibility ID of path ${path}`);
    }
  },
});
