import { z } from 'zod';
import { assertPermission } from '../access/index.js';
import { DomainError } from '../errors/index.js';
import {
  applyChanges,
  assertWithinSizeLimit,
  changesSchema,
  copySections,
  findBlockedChange,
  hashSignedContent,
  hasStaleChange,
  isSignedPath,
  reviewChecklist,
  sectionsSchema,
} from '../setup/index.js';
import { createTextSchema, dateTimeSchema, idSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';
import { setupField, setupFieldVisibility } from './setup-fields.js';

const UNSIGNED = { safetySignedBy: null, safetySignedAt: null };

/** A device's time of an edit, capped so that a wrong clock cannot date it ahead. */
const capTime = (time, context) => (time < context.now ? time : context.now);

// `baselineSections` is the baseline as it was when copied. Highlights compare against it.
const baselineFields = {
  baselineId: idSchema.nullable(),
  baselineName: createTextSchema(80),
  baselineSections: sectionsSchema.nullable(),
};

/** A create that names a baseline without its snapshot takes the baseline's present values. */
function completeFromBaseline(payload, context) {
  const baseline = !payload.baselineSections && context.getRecord('setupSheet', payload.baselineId);
  if (!baseline) {
    return payload;
  }
  const isSameCar = baseline.carId === payload.carId;
  const baselineSections = copySections(baseline.sections, isSameCar ? baseline.sections : {});
  const sections = Object.keys(payload.sections).length > 0 ? payload.sections : baselineSections;
  return { ...payload, sections, baselineName: baseline.name, baselineSections };
}

function validateIdentity(op, { sessionId, isBaseline }) {
  if (sessionId && op.op === 'delete') {
    throw new DomainError('forbidden', `sheet ${op.entityId} is deleted only with its session`);
  }
  if (sessionId && sessionId !== op.entityId) {
    throw new DomainError('invalid', `entityId ${op.entityId} must equal sessionId ${sessionId}`);
  }
  if (sessionId && isBaseline) {
    throw new DomainError('invalid', `a baseline cannot have sessionId ${sessionId}`);
  }
}

const setupSheet = defineEntity({
  name: 'setupSheet',
  table: 'setup_sheets',
  fields: {
    sessionId: idSchema.nullable(),
    carId: idSchema,
    name: createTextSchema(80),
    isBaseline: z.boolean(),
    sections: sectionsSchema,
    ...baselineFields,
  },
  defaults: {
    sessionId: null,
    name: '',
    isBaseline: false,
    sections: {},
    baselineId: null,
    baselineName: '',
    baselineSections: null,
  },
  // Set by a safetySignOff, and cleared by the first change that voids it.
  serverFields: UNSIGNED,
  parents: { sessionId: 'session', carId: 'car' },
  permissions: { create: 'track:write', update: 'track:write', delete: 'baseline:write' },
  conflictPolicy: 'merge',
  updateSchema: z
    .object({ name: createTextSchema(80), carId: idSchema, ...baselineFields })
    .partial()
    .extend({ changes: changesSchema.default([]) }),
  listDependencies: ({ op, payload }) =>
    op.op === 'create' && !payload.baselineSections
      ? [{ entity: 'setupSheet', id: payload.baselineId }]
      : [],
  authorize({ record, nextRecord, context }) {
    if ((record ?? nextRecord).isBaseline) {
      assertPermission(context.member, 'baseline:write');
    }
  },
  validate({ op, payload, record, nextRecord }) {
    validateIdentity(op, record ?? nextRecord);
    if (op.op === 'update') {
      const path = findBlockedChange(record.sections, payload.changes)?.path;
      if (path) {
        throw new DomainError('invalid', `path ${path} runs through a value or ends on a group`);
      }
      assertWithinSizeLimit(nextRecord.sections);
    }
  },
  // No merge can repair a blocked path, so it is left for `validate` to reject.
  hasStaleValues: ({ record, payload }) =>
    hasStaleChange(record.sections, payload.changes) &&
    !findBlockedChange(record.sections, payload.changes),
  applyPayload({ record, payload, context }) {
    if (!record) {
      return completeFromBaseline(payload, context);
    }
    const { changes, ...values } = payload;
    const voidsSignOff =
      (values.carId ?? record.carId) !== record.carId ||
      changes.some(({ path, oldValue, newValue }) => oldValue !== newValue && isSignedPath(path));
    const sections = applyChanges(record.sections, changes);
    return { ...values, sections, ...(voidsSignOff && UNSIGNED) };
  },
  listSideEffects: ({ op, payload, context }) =>
    (payload.changes ?? []).map(({ id, at, ...change }) => ({
      entity: 'setupChange',
      id,
      values: { ...change, sheetId: op.entityId, at: capTime(at, context) },
    })),
});

const setupChange = defineEntity({
  name: 'setupChange',
  table: 'setup_changes',
  serverFields: { sheetId: null, path: '', oldValue: null, newValue: null, reason: '', at: null },
  authorField: 'memberId',
  parents: { sheetId: 'setupSheet' },
});

function getSignedRecords({ payload, context }) {
  const sheet = context.getRecord('setupSheet', payload.sheetId);
  const session = context.getRecord('session', sheet?.sessionId);
  const event = context.getRecord('event', session?.eventId);
  return { sheet, session, event, car: context.getRecord('car', sheet?.carId) };
}

/** An attestation: it names the content that the signer saw, and is rejected when that differs. */
const safetySignOff = defineEntity({
  name: 'safetySignOff',
  table: 'safety_sign_offs',
  fields: { sheetId: idSchema, contentHash: idSchema, signedAt: dateTimeSchema.nullable() },
  defaults: { signedAt: null },
  authorField: 'memberId',
  parents: { sheetId: 'setupSheet' },
  permissions: { create: 'track:write' },
  listDependencies(description) {
    const { sheet, session } = getSignedRecords(description);
    return [
      { entity: 'session', id: sheet?.sessionId },
      { entity: 'car', id: sheet?.carId },
      { entity: 'event', id: session?.eventId },
    ];
  },
  validate(description) {
    const { sheet, session, event, car } = getSignedRecords(description);
    const { contentHash } = description.payload;
    if (!session) {
      throw new DomainError('invalid', `sheet ${sheet.id} belongs to no session`);
    }
    if (contentHash !== hashSignedContent(sheet) || session.carId !== sheet.carId) {
      throw new DomainError(
        'safety_content_changed',
        `contentHash ${contentHash} is not the content of sheet ${sheet.id} on its session's car`,
      );
    }
    const options = { vehicleType: car.vehicleType, lastEventDate: event.endDate };
    if (!reviewChecklist(sheet.sections, options).isComplete) {
      throw new DomainError(
        'safety_incomplete',
        `sheet ${sheet.id} has an unchecked, failed or expired safety item`,
      );
    }
  },
  applyPayload: ({ payload, context }) => ({
    ...payload,
    signedAt: capTime(payload.signedAt, context),
  }),
  listSideEffects({ nextRecord: { sheetId, contentHash, memberId, signedAt }, context }) {
    // On a phone, a teammate's change can arrive under a queued sign-off.
    const isCurrent = contentHash === hashSignedContent(context.getRecord('setupSheet', sheetId));
    const values = { safetySignedBy: memberId, safetySignedAt: signedAt };
    return isCurrent ? [{ entity: 'setupSheet', id: sheetId, values }] : [];
  },
});

export const setupEntities = [
  setupSheet,
  setupChange,
  safetySignOff,
  setupField,
  setupFieldVisibility,
];
