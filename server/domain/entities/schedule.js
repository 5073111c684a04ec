import moment from 'moment-timezone';
import { z } from 'zod';
import { assertPermission } from '../access/index.js';
import { DomainError } from '../errors/index.js';
import { isValidDateRange } from '../schedule/index.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
} from '../validation/index.js';
import { defineEntity } from './define-entity.js';

// The fields that every session of one timetable slot shares.
const SLOT_FIELDS = ['eventId', 'type', 'name', 'gridTime', 'durationMin'];

function createIntegerSchema(min, max, message) {
  return z.int(message).min(min, message).max(max, message);
}

const car = defineEntity({
  name: 'car',
  table: 'cars',
  fields: {
    number: createRequiredTextSchema(6, 'Enter the car number'),
    name: createRequiredTextSchema(80, 'Enter a name for the car'),
    chassisId: createTextSchema(60),
    make: createTextSchema(60),
    model: createTextSchema(60),
    trim: createTextSchema(60),
    year: createIntegerSchema(1900, 2100, 'Enter a year such as 2024').nullable(),
    engineCc: createIntegerSchema(1, 30000, 'Enter whole cc, up to 30000').nullable(),
    vehicleType: z.enum(['car', 'kart']),
    isRetired: z.boolean(),
  },
  defaults: {
    chassisId: '',
    make: '',
    model: '',
    trim: '',
    year: null,
    engineCc: null,
    vehicleType: 'car',
    isRetired: false,
  },
  permissions: { create: 'schedule:write', update: 'schedule:write', delete: 'schedule:write' },
  tierResource: 'cars',
  isCounted: (record) => !record.isRetired,
});

const event = defineEntity({
  name: 'event',
  table: 'events',
  fields: {
    name: createRequiredTextSchema(80, 'Enter a name for the event'),
    track: createRequiredTextSchema(80, 'Enter the track'),
    startDate: dateSchema,
    endDate: dateSchema,
    timezone: z.string().refine((name) => moment.tz.zone(name) !== null, 'Choose a timezone'),
    transport: createTextSchema(1000),
    paddockSpot: createTextSchema(200),
    hotel: createTextSchema(1000),
    logistics: createTextSchema(4000),
  },
  defaults: { transport: '', paddockSpot: '', hotel: '', logistics: '' },
  permissions: { create: 'schedule:write', update: 'schedule:write', delete: 'schedule:write' },
  tierResource: 'events',
  validate({ nextRecord }) {
    if (nextRecord && !isValidDateRange(nextRecord)) {
      throw new DomainError(
        'invalid_date_range',
        `endDate ${nextRecord.endDate} is before startDate ${nextRecord.startDate}`,
      );
    }
  },
});

/** Any crew member may add a run, change its driver, and delete a run that they added. */
function isCrewEdit({ op, payload, record, context }) {
  if (op.op === 'create') {
    return payload.sourceSessionId !== null;
  }
  if (!record.sourceSessionId) {
    return false;
  }
  return op.op === 'delete'
    ? record.createdBy === context.member.id
    : Object.keys(payload).every((field) => field === 'driverMemberId');
}

const session = defineEntity({
  name: 'session',
  table: 'sessions',
  fields: {
    eventId: idSchema,
    type: z.enum(['practice', 'qualifying', 'race', 'test']),
    name: createTextSchema(60),
    gridTime: dateTimeSchema,
    durationMin: createIntegerSchema(1, 1500, 'Enter 1 to 1500 minutes'),
    carId: idSchema.nullable(),
    driverMemberId: idSchema.nullable(),
    // An added run names the session whose slot and car it repeats.
    sourceSessionId: idSchema.nullable(),
    runNumber: z.int().min(1).max(99),
  },
  defaults: { name: '', carId: null, driverMemberId: null, sourceSessionId: null, runNumber: 1 },
  immutableFields: ['eventId', 'sourceSessionId', 'runNumber'],
  authorField: 'createdBy',
  parents: { eventId: 'event' },
  references: { carId: 'car', driverMemberId: 'member', sourceSessionId: 'session' },
  permissions: { create: 'track:write', update: 'track:write', delete: 'track:write' },
  authorize(description) {
    if (!isCrewEdit(description)) {
      assertPermission(description.context.member, 'schedule:write');
    }
  },
  applyPayload({ payload, context }) {
    // The slot comes from the source as it is now, so a run added offline follows a delay.
    const source = payload.sourceSessionId && context.getRecord('session', payload.sourceSessionId);
    if (!source) {
      return payload;
    }
    const slotValues = Object.fromEntries(SLOT_FIELDS.map((field) => [field, source[field]]));
    return { ...payload, ...slotValues, carId: source.carId };
  },
});

export const scheduleEntities = [car, event, session];
