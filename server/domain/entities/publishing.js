import moment from 'moment-timezone';
import { z } from 'zod';
import { DomainError } from '../errors/index.js';
import {
  MAX_CAPTION_LENGTH,
  networkOptionsSchema,
  NETWORKS,
  networkSchema,
} from '../networks/index.js';
import {
  assertNothingLive,
  attemptTransition,
  getContent,
  listPostDependencies,
  projectDeliveryForSponsor,
  projectPostForSponsor,
  projectReviewForSponsor,
  transitionPost,
} from '../posts/index.js';
import { createTextSchema, dateTimeSchema, idSchema } from '../validation/index.js';
import { defineEntity } from './define-entity.js';

const INTENT_TYPES = [
  'requestApproval',
  'schedule',
  'withdraw',
  'stop',
  'retry',
  'skip',
  'confirmLive',
  'confirmMissing',
];
const MAX_COMMENT_LENGTH = 1000;
const MAX_PLAYBACK_TIME_SEC = 24 * 3600;

const timezoneSchema = z
  .string()
  .refine((name) => moment.tz.zone(name) !== null, 'Choose a timezone');
const networksSchema = z
  .array(networkSchema)
  .transform((networks) => NETWORKS.filter((network) => networks.includes(network)));
const contentVersionSchema = z.int32().min(1);

/** The post keeps these, because sponsors receive no media records and an asset can be deleted. */
function describeMedia({ mediaAssetId, outputId }, context) {
  const output = outputId && context.getRecord('mediaOutput', outputId);
  const { kind, width, height, durationSec, hasWatermark } = output ?? {};
  return {
    title: context.getRecord('mediaAsset', mediaAssetId)?.name ?? '',
    media: output ? { kind, width, height, durationSec, hasWatermark } : null,
  };
}

function createEditCommand({ record, payload, context }) {
  const isMediaWritten = 'mediaAssetId' in payload || 'outputId' in payload;
  const mediaValues = isMediaWritten && describeMedia({ ...record, ...payload }, context);
  return { type: 'edit', values: { ...payload, ...mediaValues } };
}

function listEditWrites(description) {
  const { record, context } = description;
  return attemptTransition(record, createEditCommand(description), context);
}

const post = defineEntity({
  name: 'post',
  table: 'posts',
  fields: {
    mediaAssetId: idSchema,
    outputId: idSchema.nullable(),
    networks: networksSchema,
    caption: createTextSchema(MAX_CAPTION_LENGTH),
    networkOptions: networkOptionsSchema,
    scheduledAt: dateTimeSchema.nullable(),
    timezone: timezoneSchema,
    needsApproval: z.boolean(),
    sponsorMemberId: idSchema.nullable(),
  },
  defaults: {
    outputId: null,
    networks: [],
    caption: '',
    networkOptions: {},
    scheduledAt: null,
    timezone: 'UTC',
    needsApproval: false,
    sponsorMemberId: null,
  },
  serverFields: {
    title: '',
    media: null,
    // `{ remoteId, displayName }` by network. A record cached by release 1.0.0 lacks this field.
    destinations: {},
    state: 'draft',
    // Why a submitted post became a draft again: rejected, sponsor_left or media_failed.
    draftReason: null,
    contentVersion: 1,
    approvedContentVersion: null,
    approvedAt: null,
    rejectComment: null,
    rejectAtSec: null,
    submittedAt: null,
    submittedBy: null,
    isPublishNow: false,
    isMediaReady: false,
    isStopped: false,
    isOverdue: false,
    isReminded: false,
    remindAt: null,
    nextCheckAt: null,
    publishedAt: null,
    eventCount: 0,
  },
  authorField: 'createdBy',
  references: { mediaAssetId: 'mediaAsset', sponsorMemberId: 'member' },
  permissions: { create: 'media:write', update: 'media:write', delete: 'media:write' },
  projectForSponsor: projectPostForSponsor,
  listDependencies({ record, payload }) {
    const nextPost = { state: 'draft', ...record, ...payload };
    return [{ entity: 'mediaAsset', id: nextPost.mediaAssetId }, ...listPostDependencies(nextPost)];
  },
  validate(description) {
    const { op, record, context } = description;
    if (op.op === 'update') {
      transitionPost(record, createEditCommand(description), context);
    }
    if (op.op === 'delete' && !['draft', 'failed'].includes(record.state)) {
      throw new DomainError('post_state', `delete is not allowed in state ${record.state}`, {
        state: record.state,
      });
    }
    if (op.op === 'delete') {
      assertNothingLive(record, context);
    }
  },
  applyPayload(description) {
    const { record, payload, context } = description;
    return record
      ? listEditWrites(description)[0]?.values
      : { ...payload, ...describeMedia(payload, context) };
  },
  listSideEffects: (description) =>
    description.op.op === 'update' ? listEditWrites(description).slice(1) : [],
});

/**
 * The hooks of a create-only record that runs one command of the state machine. It names the
 * `contentVersion` that the person saw, and is refused, never merged, when that has changed.
 */
function createCommandHooks(createCommand) {
  const getPost = ({ payload, context }) => context.getRecord('post', payload.postId);
  const runCommand = (transition, description) =>
    transition(getPost(description), createCommand(description.payload), description.context);
  return {
    parents: { postId: 'post' },
    authorField: 'memberId',
    listDependencies: (description) =>
      getPost(description) ? listPostDependencies(getPost(description)) : [],
    validate: (description) => runCommand(transitionPost, description),
    listSideEffects: (description) => runCommand(attemptTransition, description),
  };
}

const postIntent = defineEntity({
  name: 'postIntent',
  table: 'post_intents',
  fields: {
    postId: idSchema,
    type: z.enum(INTENT_TYPES),
    contentVersion: contentVersionSchema,
    // For requestApproval and schedule. A null time means "Publish now".
    scheduledAt: dateTimeSchema.nullable(),
    timezone: timezoneSchema.nullable(),
    // For confirmLive and confirmMissing.
    network: networkSchema.nullable(),
  },
  defaults: { scheduledAt: null, timezone: null, network: null },
  permissions: { create: 'media:write' },
  ...createCommandHooks((payload) => payload),
});

const reviewFields = {
  postId: idSchema,
  contentVersion: contentVersionSchema,
  decision: z.enum(['approve', 'reject']),
  comment: createTextSchema(MAX_COMMENT_LENGTH),
  atSec: z.number().min(0).max(MAX_PLAYBACK_TIME_SEC).nullable(),
};

const postReview = defineEntity({
  name: 'postReview',
  table: 'post_reviews',
  fields: reviewFields,
  createSchema: z
    .object(reviewFields)
    .refine((review) => review.decision === 'approve' || review.comment !== '', {
      path: ['comment'],
      error: 'Tell the team what to change',
    }),
  defaults: { comment: '', atSec: null },
  // What the sponsor saw, which stays readable to them after the post has left their view.
  serverFields: { title: '', content: null, decidedAt: null },
  permissions: { create: 'post:review' },
  projectForSponsor: projectReviewForSponsor,
  applyPayload({ payload, context }) {
    const reviewedPost = context.getRecord('post', payload.postId) ?? {};
    const { title, media, destinations } = reviewedPost;
    const content = { ...getContent(reviewedPost), media, destinations };
    return { ...payload, title, content, decidedAt: context.now };
  },
  ...createCommandHooks((payload) => ({ ...payload, type: payload.decision })),
});

const delivery = defineEntity({
  name: 'delivery',
  table: 'deliveries',
  serverFields: {
    postId: null,
    network: null,
    // pending, sending, published, inbox, failed, unconfirmed or skipped
    state: 'pending',
    url: null,
    errorCode: null,
    retryAt: null,
    publishedAt: null,
  },
  parents: { postId: 'post' },
  projectForSponsor: projectDeliveryForSponsor,
});

// One line of a post's history. `memberId` is null for what the server did by itself.
const postEvent = defineEntity({
  name: 'postEvent',
  table: 'post_events',
  serverFields: {
    postId: null,
    sequence: 0,
    type: null,
    details: {},
    contentVersion: 1,
    memberId: null,
    at: null,
  },
  parents: { postId: 'post' },
});

export const publishingEntities = [post, postIntent, postReview, delivery, postEvent];
