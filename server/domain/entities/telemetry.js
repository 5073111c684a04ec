import { z } from 'zod';
import { DomainError } from '../errors/index.js';
import { assertTelemetryFileSize } from '../telemetry/limits.js';
import { createRequiredTextSchema, idSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';

// `status` is queued, uploading, parsing, ready or failed. `error` is in the user's words.
const telemetryFile = defineEntity({
  name: 'telemetryFile',
  table: 'telemetry_files',
  fields: {
    sessionId: idSchema,
    fileName: createRequiredTextSchema(255, 'The file has no name'),
    sizeBytes: z.int().min(1, 'This file is empty'),
  },
  serverFields: {
    status: 'queued',
    error: null,
    errorCode: null,
    format: null,
    dialect: null,
    fingerprint: null,
    startedAt: null,
    hasGps: false,
    channels: [],
    lapCount: 0,
    layoutId: null,
  },
  authorField: 'memberId',
  parents: { sessionId: 'session' },
  permissions: { create: 'track:write', delete: 'track:write' },
  validate: ({ nextRecord }) => nextRecord && assertTelemetryFileSize(nextRecord.sizeBytes),
});

// Only the parse job creates laps. `sessionId` is the run that a lap counts for, and `startMs` is
// measured from its file's `startedAt`. `traceKey` is null for a lap without samples.
// `isTimedPitLap` marks an in lap or an out lap that runs from line to line.
const lap = defineEntity({
  name: 'lap',
  table: 'laps',
  fields: { sessionId: idSchema, isExcluded: z.boolean() },
  serverFields: {
    telemetryFileId: null,
    layoutId: null,
    number: 0,
    type: 'flying',
    startMs: 0,
    timeMs: 0,
    isTimedPitLap: false,
    invalidReason: null,
    maxSpeedKph: null,
    profile: null,
    traceKey: null,
  },
  parents: { telemetryFileId: 'telemetryFile' },
  references: { sessionId: 'session' },
  permissions: { update: 'track:write' },
  listDependencies: ({ record }) => [{ entity: 'session', id: record.sessionId }],
  validate({ record, nextRecord, context }) {
    const from = context.getRecord('session', record.sessionId);
    const to = context.getRecord('session', nextRecord.sessionId);
    if (from && to && from.eventId !== to.eventId) {
      throw new DomainError('invalid', `session ${to.id} is not part of event ${from.eventId}`);
    }
  },
});

export const telemetryEntities = [telemetryFile, lap];
