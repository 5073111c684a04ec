import moment from 'moment-timezone';
import { z } from 'zod';
import { DomainError } from '../errors/index.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
} from '../validation/index.js';
import { defineEntity } from './define-entity.js';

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
    year: z.int().min(1900).max(2100).nullable(),
    engineCc: z.int().min(1).max(30000).nullable(),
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
    logistics: createTextSchema(4000),
  },
  defaults: { logistics: '' },
  permissions: { create: 'schedule:write', update: 'schedule:write', delete: 'schedule:write' },
  tierResource: 'events',
  validate({ nextRecord }) {
    if (nextRecord && nextRecord.endDate < nextRecord.startDate) {
      throw new DomainError(
        'invalid_date_range',
        `endDate ${nextRecord.endDate} is before startDate ${nextRecord.startDate}`,
      );
    }
  },
});

const session = defineEntity({
  name: 'session',
  table: 'sessions',
  fields: {
    eventId: idSchema,
    type: z.enum(['practice', 'qualifying', 'race', 'test']),
    name: createTextSchema(60),
    gridTime: dateTimeSchema,
    durationMin: z.int().min(1).max(1500),
    carId: idSchema.nullable(),
    driverMemberId: idSchema.nullable(),
  },
  defaults: { name: '', carId: null, driverMemberId: null },
  immutableFields: ['eventId'],
  parents: { eventId: 'event' },
  references: { carId: 'car', driverMemberId: 'member' },
  permissions: { create: 'schedule:write', update: 'schedule:write', delete: 'schedule:write' },
});

export const scheduleEntities = [car, event, session];
