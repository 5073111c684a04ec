import { z } from 'zod';
import { DomainError } from '../errors/index.js';
import {
  CLIP_FRAMINGS,
  DEFAULT_WATERMARK,
  MAX_CLIP_DURATION_MS,
  MAX_JOINED_FILE_COUNT,
  MAX_MEDIA_DURATION_MS,
  MIN_SILENCE_MS,
  SILENCE_THRESHOLD_DB,
  WATERMARK_CORNERS,
  WATERMARK_OPACITY_PERCENT,
  WATERMARK_SIZE_PERCENT,
} from '../media/index.js';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';

const MAX_KEPT_SILENCE_COUNT = 2000;
const MEDIA_PERMISSIONS = { create: 'media:write', update: 'media:write', delete: 'media:write' };

const createRangeSchema = ({ min, max }) => z.int().min(min).max(max);
const timeMsSchema = createRangeSchema({ min: 0, max: MAX_MEDIA_DURATION_MS });

const alignmentSchema = z.object({
  telemetryFileId: idSchema,
  offsetMs: createRangeSchema({ min: -MAX_MEDIA_DURATION_MS, max: MAX_MEDIA_DURATION_MS }),
});

const clipSchema = z.object({
  assetId: idSchema,
  inMs: timeMsSchema,
  outMs: timeMsSchema,
  framing: z.enum(CLIP_FRAMINGS).default('original'),
});

function assertTimeOrder({ inMs, outMs }) {
  if (outMs <= inMs) {
    throw new DomainError('invalid_time_range', `outMs ${outMs} is not after inMs ${inMs}`);
  }
}

function assertClipIsExportable({ assetId, inMs, outMs }, context) {
  assertTimeOrder({ inMs, outMs });
  if (outMs - inMs > MAX_CLIP_DURATION_MS) {
    const message = `clip duration ${outMs - inMs} ms exceeds ${MAX_CLIP_DURATION_MS} ms`;
    throw new DomainError('clip_too_long', message);
  }
  const sourceAsset = context.getRecord('mediaAsset', assetId);
  if (sourceAsset?.kind !== 'video') {
    throw new DomainError('clip_source_deleted', `clip.assetId ${assetId} is not a video asset`);
  }
  if (!sourceAsset.isUploaded) {
    throw new DomainError('media_not_uploaded', `mediaAsset ${assetId} is not uploaded yet`);
  }
}

// Not `references`, which would reject the op: an upload must not fail because a teammate deleted
// its event or session while it waited offline.
const ASSET_LINKS = [
  { field: 'eventId', entity: 'event' },
  { field: 'sessionId', entity: 'session' },
];

function clearMissingLinks({ payload, context }) {
  const missingLinks = ASSET_LINKS.filter(
    ({ field, entity }) => payload[field] && !context.getRecord(entity, payload[field]),
  );
  return { ...payload, ...Object.fromEntries(missingLinks.map(({ field }) => [field, null])) };
}

const mediaAsset = defineEntity({
  name: 'mediaAsset',
  table: 'media_assets',
  fields: {
    name: createRequiredTextSchema(120, 'Enter a name'),
    kind: z.enum(['video', 'image', 'audio']),
    fileCount: createRangeSchema({ min: 1, max: MAX_JOINED_FILE_COUNT }),
    // An asset with a clip takes its original from another asset instead of an upload.
    clip: clipSchema.nullable(),
    eventId: idSchema.nullable(),
    sessionId: idSchema.nullable(),
    alignment: alignmentSchema.nullable(),
    watermark: z.boolean(),
    trimSilence: z.boolean(),
    split: z.boolean(),
    silenceThresholdDb: createRangeSchema(SILENCE_THRESHOLD_DB),
    minSilenceMs: createRangeSchema(MIN_SILENCE_MS),
    keptSilenceTimesMs: z.array(timeMsSchema).max(MAX_KEPT_SILENCE_COUNT),
    // A new value starts processing, so that the request can wait in the op queue while offline.
    processRequestId: idSchema.nullable(),
  },
  defaults: {
    fileCount: 1,
    clip: null,
    eventId: null,
    sessionId: null,
    alignment: null,
    watermark: true,
    trimSilence: false,
    split: false,
    silenceThresholdDb: SILENCE_THRESHOLD_DB.default,
    minSilenceMs: MIN_SILENCE_MS.default,
    keptSilenceTimesMs: [],
    processRequestId: null,
  },
  immutableFields: ['kind', 'fileCount', 'clip'],
  serverFields: {
    status: 'pending',
    errorCode: null,
    error: null,
    isUploaded: false,
    sizeBytes: 0,
    source: null,
    hasProxy: false,
    outputId: null,
    durationSec: null,
    progress: null,
    isInUse: false,
  },
  authorField: 'createdBy',
  permissions: MEDIA_PERMISSIONS,
  listDependencies: ({ payload }) => [
    { entity: 'mediaAsset', id: payload.clip?.assetId },
    ...ASSET_LINKS.map(({ field, entity }) => ({ entity, id: payload[field] })),
  ],
  applyPayload: clearMissingLinks,
  validate({ op, payload, record, context }) {
    if (op.op === 'delete' && record.isInUse) {
      throw new DomainError('in_use', `a pending post uses mediaAsset ${record.id}`, {
        entity: 'mediaAsset',
      });
    }
    if (payload.clip) {
      assertClipIsExportable(payload.clip, context);
    }
  },
});

const mediaOutput = defineEntity({
  name: 'mediaOutput',
  table: 'media_outputs',
  serverFields: {
    assetId: null,
    kind: 'video',
    width: null,
    height: null,
    durationSec: null,
    sizeBytes: 0,
    hasWatermark: false,
    cuts: [],
    trimOutcome: 'off',
    partCount: 1,
  },
  parents: { assetId: 'mediaAsset' },
});

// Its times are source time of `mediaAssetId` or, before a video exists, log time of
// `telemetryFileId`.
const clipMarker = defineEntity({
  name: 'clipMarker',
  table: 'clip_markers',
  fields: {
    sessionId: idSchema.nullable(),
    mediaAssetId: idSchema.nullable(),
    telemetryFileId: idSchema.nullable(),
    inMs: timeMsSchema,
    outMs: timeMsSchema,
    label: createTextSchema(80),
  },
  defaults: { sessionId: null, mediaAssetId: null, telemetryFileId: null, label: '' },
  authorField: 'createdBy',
  parents: { mediaAssetId: 'mediaAsset' },
  // Deleting a session deletes only the markers that lie in no video. See detach_video_markers.
  references: { sessionId: 'session' },
  permissions: MEDIA_PERMISSIONS,
  // A payload that names a video and no session gives the marker that video's session.
  applyPayload({ payload, context }) {
    const asset = payload.mediaAssetId && context.getRecord('mediaAsset', payload.mediaAssetId);
    return asset && !payload.sessionId ? { ...payload, sessionId: asset.sessionId } : payload;
  },
  validate({ nextRecord }) {
    if (!nextRecord) {
      return;
    }
    assertTimeOrder(nextRecord);
    if (!nextRecord.sessionId && !nextRecord.mediaAssetId) {
      throw new DomainError('invalid', 'a clipMarker needs a sessionId or a mediaAssetId');
    }
  },
});

// A team has at most one, under the team's ID.
const watermarkSettings = defineEntity({
  name: 'watermarkSettings',
  table: 'watermark_settings',
  fields: {
    corner: z.enum(WATERMARK_CORNERS),
    sizePercent: createRangeSchema(WATERMARK_SIZE_PERCENT),
    opacityPercent: createRangeSchema(WATERMARK_OPACITY_PERCENT),
  },
  defaults: DEFAULT_WATERMARK,
  serverFields: { logoId: null, logoWidth: null, logoHeight: null },
  permissions: { create: 'team:manage', update: 'team:manage' },
  validate({ op, context }) {
    if (op.entityId !== context.member.teamId) {
      throw new DomainError('invalid', `watermarkSettings ID ${op.entityId} is not the team's ID`);
    }
  },
});

export const mediaEntities = [mediaAsset, mediaOutput, clipMarker, watermarkSettings];
