import { getEntity } from '@outlap/domain/entities';
import { isApproved, isEditable, isMissingTime, isSubmitted } from '@outlap/domain/posts';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Column,
  EmptyState,
  FirstSyncGate,
  MissingRecordScreen,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/common';
import {
  ComposerFields,
  findFirstProblem,
} from '../../components/publishing/composer/ComposerFields';
import { PostNotice } from '../../components/publishing/PostNotice';
import { useSelectedNetwork } from '../../components/publishing/PostPreview';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePostComposer } from '../../hooks/usePostComposer';
import { useRecord } from '../../hooks/useRecords';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import { selectHasRecords } from '../../store/selectors/records';
import { selectIsOnline } from '../../store/selectors/sync';
import { savePost } from '../../store/thunks/posts';
import { createTiming } from '../../utils/postTiming';
import { getPhoneTimezone } from '../../utils/scheduleFormat';

const { defaults } = getEntity('post');

function getFormValues(post, nowMs) {
  const { mediaAssetId, outputId, networks, caption, networkOptions } = post;
  const timing = createTiming(post, nowMs);
  return {
    mediaAssetId,
    outputId,
    networks,
    caption,
    networkOptions,
    needsApproval: post.needsApproval,
    sponsorMemberId: post.sponsorMemberId,
    // A post that lost its time must not turn into "Publish now" unnoticed.
    timing: isSubmitted(post) ? { ...timing, isScheduled: !post.isPublishNow } : timing,
  };
}

/** A submitted post needs a new intent only when its time or its approver changes. */
function needsIntent(post, values) {
  const fields = ['scheduledAt', 'timezone', 'needsApproval', 'sponsorMemberId'];
  return (
    !post ||
    !isSubmitted(post) ||
    isMissingTime(post) ||
    fields.some((field) => post[field] !== values[field])
  );
}

function getSubmitLabel(post, { draft, needsNewApproval }) {
  if (needsNewApproval) {
    return post?.state === 'awaiting_approval' ? 'Save changes' : 'Send to sponsor';
  }
  return draft.timing.isScheduled ? 'Schedule post' : 'Publish';
}

function Composer({ title, currentPost, initialValues, navigation }) {
  const dispatch = useDispatch();
  const { clock, showToast } = useAdapters();
  const { scrollRef, contentProps, getSectionProps, scrollToSection } = useSectionScroll();
  const isOnline = useSelector(selectIsOnline);
  const [post] = useState(currentPost);
  const composer = usePostComposer(post, getFormValues(initialValues, clock.now()));
  const [network, setNetwork] = useSelectedNetwork(composer.draft.networks);
  const allowLeaving = useLeaveGuard(composer.isDirty);

  function showFirstProblem() {
    const problem = findFirstProblem(composer.problems);
    composer.markSubmitFailed();
    setNetwork(problem.network ?? network);
    scrollToSection(problem.sectionName);
    showToast(problem.message);
  }

  async function saveAndLeave(values, shouldSubmit) {
    const postId = await dispatch(savePost(post, values, { shouldSubmit }));
    allowLeaving();
    navigation.popTo('PostDetail', { postId });
  }

  const [saveDraft, isSavingDraft] = useAction(() =>
    composer.draft.mediaAssetId ? saveAndLeave(composer.parseValues(), false) : showFirstProblem(),
  );

  const [submitForm, isSubmitting] = useAction(async () => {
    if (composer.problems.length > 0) {
      return showFirstProblem();
    }
    const values = composer.parseValues();
    const isChangedByTeammate = currentPost?.contentVersion !== post?.contentVersion;
    await saveAndLeave(values, !isChangedByTeammate && needsIntent(post, values));
    if (isChangedByTeammate) {
      showToast('Saved. A teammate also changed this post, so check it and its time.');
    }
  });

  const footer = (
    <>
      {!(post && isSubmitted(post)) && (
        <Button
          variant="secondary"
          label="Save draft"
          isLoading={isSavingDraft}
          onPress={saveDraft}
        />
      )}
      <Button
        isFlexible
        label={getSubmitLabel(post, composer)}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  if (post && !isEditable(post)) {
    const message = getErrorMessage({ code: 'post_state', details: post });
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title="This post can’t be edited"
          message={message}
          action={{ label: 'Go back', variant: 'tinted', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} subtitle={isOnline ? undefined : WAITING_FOR_CONNECTION} footer={footer}>
      <ScrollBody ref={scrollRef}>
        <Column gap="lg" {...contentProps}>
          {post?.draftReason ? <PostNotice post={post} /> : null}
          {post?.needsApproval && isApproved(post) ? (
            <Notice
              tone={composer.needsNewApproval ? 'warning' : 'success'}
              title={
                composer.needsNewApproval
                  ? 'These changes need a new approval'
                  : 'Approved as it is'
              }
              message="The approval covers the media, caption, accounts and their settings. A new time keeps it."
            />
          ) : null}
          <ComposerFields
            composer={composer}
            network={network}
            onSelectNetwork={setNetwork}
            getSectionProps={getSectionProps}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

function getInitialValues({ sourcePost, asset, networks }) {
  const unsentValues = { state: 'draft', scheduledAt: null };
  if (sourcePost) {
    const isKept = (network) => networks?.split(',').includes(network) ?? true;
    return { ...sourcePost, ...unsentValues, networks: sourcePost.networks.filter(isKept) };
  }
  const mediaValues = { mediaAssetId: asset?.id ?? null, outputId: asset?.outputId ?? null };
  return { ...defaults, ...unsentValues, ...mediaValues, timezone: getPhoneTimezone() };
}

/** Edits `postId`, copies `sourcePostId` for the comma-separated `networks`, or starts a post. */
export function PostComposerScreen({ route, navigation }) {
  const { postId, sourcePostId, assetId, networks } = route.params ?? {};
  const post = useRecord('post', postId);
  const sourcePost = useRecord('post', sourcePostId);
  const asset = useRecord('mediaAsset', assetId);
  const hasRecords = useSelector(selectHasRecords);
  const title = postId ? 'Edit post' : 'New post';

  if ((postId && !post) || (sourcePostId && !sourcePost)) {
    return <MissingRecordScreen title={title} noun="post" />;
  }
  if (!hasRecords) {
    return (
      <Screen title={title}>
        <FirstSyncGate />
      </Screen>
    );
  }
  return (
    <Composer
      key={postId ?? sourcePostId ?? assetId}
      title={title}
      currentPost={post}
      initialValues={post ?? getInitialValues({ sourcePost, asset, networks })}
      navigation={navigation}
    />
  );
}
