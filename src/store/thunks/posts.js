import { isSameValue, listContentChanges } from '@outlap/domain/posts';
import { selectRefusedPostOps } from '../selectors/posts';
import { createRecord, discardOp, saveEdits } from './edits';
import { createSessionThunk } from './sessionThunk';

const getSubmitType = (post) => (post.needsApproval ? 'requestApproval' : 'schedule');

/** `post` is the record as the user saw it, so that the intent names that content. */
export function sendPostIntent(post, type, fields) {
  const { id: postId, contentVersion } = post;
  return createRecord('postIntent', { postId, contentVersion, type, ...fields });
}

/** Submits a draft, or gives a submitted post another time. A null time means now. */
export function submitPost(post, { scheduledAt, timezone }) {
  return sendPostIntent(post, getSubmitType(post), { scheduledAt, timezone });
}

/** The new decision supersedes those on the same post that the server refused. */
export const reviewPost = createSessionThunk(
  async ({ dispatch, getState }, { id: postId, contentVersion }, decision, fields) => {
    const refusedOps = selectRefusedPostOps(getState(), postId);
    await dispatch(createRecord('postReview', { postId, contentVersion, decision, ...fields }));
    await Promise.all(refusedOps.map((op) => dispatch(discardOp(op.key))));
  },
);

function createUpdate(post, values) {
  // Only an intent changes the time of a submitted post.
  const { scheduledAt, timezone, ...untimedValues } = values;
  const changedValues = Object.entries(post.state === 'draft' ? values : untimedValues).filter(
    ([field, value]) => !isSameValue(post[field], value),
  );
  const payload = Object.fromEntries(changedValues);
  return changedValues.length > 0 && { entity: 'post', op: 'update', entityId: post.id, payload };
}

/**
 * Saves the composer's parsed `values`, and with `shouldSubmit` submits exactly that content.
 * `post` is the record as the composer opened it, or undefined. Resolves to the post's ID.
 */
export const savePost = createSessionThunk(
  async ({ adapters, dispatch }, post, values, { shouldSubmit }) => {
    const postId = post?.id ?? adapters.createId();
    const write = post
      ? createUpdate(post, values)
      : { entity: 'post', op: 'create', entityId: postId, payload: values };
    const isContentChanged = !post || listContentChanges(post, values).length > 0;
    const payload = {
      postId,
      type: getSubmitType(values),
      contentVersion: (post?.contentVersion ?? 0) + Number(isContentChanged),
      scheduledAt: values.scheduledAt,
      timezone: values.timezone,
    };
    const intent = shouldSubmit && { entity: 'postIntent', op: 'create', payload };
    await dispatch(saveEdits([write, intent].filter(Boolean)));
    return postId;
  },
);
