import { z } from 'zod';
import { assertPermission } from '../access/index.js';
import {
  ACTION_KINDS,
  BALANCE_TRENDS,
  CORNER_TAGS,
  DECISIONS,
  DRIVER_INPUTS,
  LIMITATIONS,
  MAX_BALANCE,
  MAX_CORNER_COUNT,
  PHASES,
  TRACK_CONDITIONS,
  TRAFFIC_LEVELS,
  VERDICTS,
  WIND_LEVELS,
} from '../debrief/choices.js';
import { DomainError } from '../errors/index.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
} from '../validation/index.js';
import { defineEntity } from './define-entity.js';

const CREW_EDITS = { create: 'track:write', update: 'track:write' };

const scoreSchema = z.int().min(1).max(5).nullable();
const cornerNumberSchema = z.int().min(1).max(MAX_CORNER_COUNT);
const createReadingSchema = (min, max) =>
  z.number('Enter a number').min(min, 'This is too low').max(max, 'This is too high').nullable();
const temperatureSchema = createReadingSchema(-50, 100);
const createChoiceSchema = (choices) => z.enum(choices).nullable();
const mapFields = (fields, value) => Object.fromEntries(fields.map((field) => [field, value]));

// Where the corner was when the record was written. It is null without a track layout.
const positionFields = {
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
};

// Every answer is a field of its own, because concurrent edits merge field by field.
const debriefAnswerFields = {
  trackCondition: createChoiceSchema(TRACK_CONDITIONS),
  wind: createChoiceSchema(WIND_LEVELS),
  traffic: createChoiceSchema(TRAFFIC_LEVELS),
  grip: scoreSchema,
  airTemperatureC: temperatureSchema,
  trackTemperatureC: temperatureSchema,
  fuelLiters: createReadingSchema(0, 500),
  tireSet: createTextSchema(40).nullable(),
  confidence: scoreSchema,
  brakingStability: scoreSchema,
  traction: scoreSchema,
  curbRiding: scoreSchema,
  balanceTrend: createChoiceSchema(BALANCE_TRENDS),
  limitation: createChoiceSchema(LIMITATIONS),
  verdict: createChoiceSchema(VERDICTS),
  decision: createChoiceSchema(DECISIONS),
  // The number of corners to offer while the track has no layout.
  cornerCount: cornerNumberSchema.nullable(),
  completedAt: dateTimeSchema.nullable(),
};

const debrief = defineEntity({
  name: 'debrief',
  table: 'debriefs',
  fields: { sessionId: idSchema, ...debriefAnswerFields },
  defaults: mapFields(Object.keys(debriefAnswerFields), null),
  immutableFields: ['sessionId'],
  parents: { sessionId: 'session' },
  permissions: CREW_EDITS,
  validate({ op, nextRecord }) {
    if (nextRecord.sessionId !== op.entityId) {
      throw new DomainError(
        'invalid',
        `entityId ${op.entityId} must equal sessionId ${nextRecord.sessionId}`,
      );
    }
  },
});

const ratingAnswerFields = {
  ...mapFields(
    PHASES.map((phase) => `${phase}Balance`),
    z.int().min(-MAX_BALANCE).max(MAX_BALANCE).nullable(),
  ),
  ...mapFields(
    PHASES.map((phase) => `${phase}Input`),
    createChoiceSchema(DRIVER_INPUTS),
  ),
  confidence: scoreSchema,
};

const cornerRating = defineEntity({
  name: 'cornerRating',
  table: 'corner_ratings',
  fields: {
    sessionId: idSchema,
    corner: cornerNumberSchema,
    ...positionFields,
    ...ratingAnswerFields,
    ...mapFields(CORNER_TAGS, z.boolean()),
  },
  defaults: {
    ...mapFields(Object.keys({ ...positionFields, ...ratingAnswerFields }), null),
    ...mapFields(CORNER_TAGS, false),
  },
  immutableFields: ['sessionId', 'corner', 'lat', 'lon'],
  parents: { sessionId: 'session' },
  permissions: CREW_EDITS,
});

const cornerNote = defineEntity({
  name: 'cornerNote',
  table: 'corner_notes',
  fields: {
    sessionId: idSchema,
    // Null for a note on the whole run.
    corner: cornerNumberSchema.nullable(),
    ...positionFields,
    text: createRequiredTextSchema(2000, 'Write the note'),
    // Not a reference: the note outlives its clip.
    clipMarkerId: idSchema.nullable(),
    // The device's time, because `createdAt` is the time of the sync.
    notedAt: dateTimeSchema.nullable(),
  },
  defaults: { corner: null, lat: null, lon: null, clipMarkerId: null, notedAt: null },
  immutableFields: ['sessionId', 'notedAt'],
  authorField: 'memberId',
  parents: { sessionId: 'session' },
  permissions: { ...CREW_EDITS, delete: 'track:write' },
  authorize({ op, record, context }) {
    if (!record || record.memberId === context.member.id) {
      return;
    }
    if (op.op === 'update') {
      throw new DomainError(
        'forbidden',
        `note ${op.entityId} belongs to member ${record.memberId}`,
      );
    }
    assertPermission(context.member, 'team:manage');
  },
});

const actionItem = defineEntity({
  name: 'actionItem',
  table: 'action_items',
  fields: {
    // The session in which the item was raised.
    sessionId: idSchema,
    text: createRequiredTextSchema(200, 'Say what needs doing'),
    kind: z.enum(ACTION_KINDS),
    ownerMemberId: idSchema.nullable(),
    // Neither is a reference: the item outlives both. Without a due session, it is due at the next.
    dueSessionId: idSchema.nullable(),
    setupChangeId: idSchema.nullable(),
    isDone: z.boolean(),
  },
  defaults: { ownerMemberId: null, dueSessionId: null, setupChangeId: null, isDone: false },
  immutableFields: ['sessionId'],
  authorField: 'memberId',
  parents: { sessionId: 'session' },
  references: { ownerMemberId: 'member' },
  permissions: { ...CREW_EDITS, delete: 'track:write' },
});

export const debriefEntities = [debrief, cornerRating, cornerNote, actionItem];
