import { z } from 'zod';
import {
  applyCornerEdit,
  isCornerEditPossible,
  MAX_CORNER_NAME_LENGTH,
} from '../analysis/layout-edits.js';
import { DomainError } from '../errors/index.js';
import { createTextSchema, idSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';

const MAX_CORNER_COUNT = 300;

const cornerNameSchema = createTextSchema(MAX_CORNER_NAME_LENGTH);
const cornerIdSchema = z.string().min(1).max(36);

// An edit names what it changes, so that two people can edit different corners at the same time.
const cornerEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rename'), cornerId: cornerIdSchema, name: cornerNameSchema }),
  z.object({ type: z.literal('merge'), cornerId: cornerIdSchema, nextCornerId: cornerIdSchema }),
  z.object({
    type: z.literal('split'),
    cornerId: cornerIdSchema,
    newCornerId: idSchema,
    offsetM: z.number(),
  }),
]);

const trackLayout = defineEntity({
  name: 'trackLayout',
  table: 'track_layouts',
  fields: { startM: z.number().min(0) },
  serverFields: {
    name: '',
    lengthM: 0,
    isClosed: true,
    originLatitude: 0,
    originLongitude: 0,
    line: [],
    corners: [],
    sectorStartsM: [],
  },
  permissions: { update: 'track:write' },
  updateSchema: z.object({ startM: z.number().min(0), cornerEdit: cornerEditSchema }).partial(),
  validate({ payload: { startM, cornerEdit }, record, nextRecord }) {
    if (startM >= record.lengthM || (startM > 0 && !record.isClosed)) {
      throw new DomainError('invalid', `startM ${startM} is not on a closed layout's line`);
    }
    if (cornerEdit && !isCornerEditPossible(record, cornerEdit)) {
      const { type, cornerId } = cornerEdit;
      throw new DomainError('corner_changed', `edit ${type} does not apply to corner ${cornerId}`);
    }
    if (nextRecord.corners.length > Math.max(MAX_CORNER_COUNT, record.corners.length)) {
      throw new DomainError('invalid', `a layout holds at most ${MAX_CORNER_COUNT} corners`);
    }
  },
  applyPayload: ({ record, payload: { cornerEdit, ...values } }) =>
    cornerEdit ? { ...values, corners: applyCornerEdit(record, cornerEdit) } : values,
});

// A session's analysis has the session's ID. `findingsKey` names the findings that it describes.
const analysis = defineEntity({
  name: 'analysis',
  table: 'analyses',
  serverFields: {
    sessionId: null,
    status: 'pending',
    source: 'rules',
    summary: '',
    errorCode: null,
    findingsKey: '',
    cornerStats: [],
  },
  parents: { sessionId: 'session' },
});

export const analysisEntities = [trackLayout, analysis];
