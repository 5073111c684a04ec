import { isApproved, isMissingTime, isSubmitted } from '@outlap/domain/posts';
import { useSelector } from 'react-redux';
import { getMemberName } from '../../config/labels';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import {
  selectHasSponsorLeft,
  selectIsPostWaitingForConnection,
} from '../../store/selectors/posts';
import { formatComment } from '../../utils/postHistory';
import { isPostOverdue } from '../../utils/postStatus';
import { Notice } from '../common';

function describeNextStep(post, { sponsorName, hasSponsorLeft, isWaitingForConnection, nowMs }) {
  if (hasSponsorLeft) {
    return {
      tone: 'danger',
      title: 'The approver is no longer a sponsor of the team',
      message:
        'An owner or admin can edit the post to choose another sponsor or remove the approval step.',
    };
  }
  if (post.state === 'draft' && post.draftReason === 'rejected') {
    const message = formatComment({ comment: post.rejectComment, atSec: post.rejectAtSec });
    return {
      tone: 'danger',
      icon: 'arrow-undo',
      title: `${sponsorName} asked for changes`,
      message,
    };
  }
  if (post.state === 'draft' && post.draftReason === 'media_failed') {
    return {
      tone: 'danger',
      title: 'The media couldn’t be prepared for the networks',
      message: 'Submit the post again, or choose other media.',
    };
  }
  if (isWaitingForConnection) {
    const message = 'This is saved on your phone, and is sent when you are back online.';
    return { tone: 'neutral', icon: 'cloud-offline-outline', message };
  }
  if (post.state === 'publishing' && post.isStopped) {
    return {
      tone: 'warning',
      icon: 'stop-circle-outline',
      title: 'Stopping',
      message: 'A network that already has the post keeps it.',
    };
  }
  if (isPostOverdue(post, nowMs)) {
    return {
      tone: 'danger',
      title: `The time passed before ${sponsorName} decided`,
      message:
        'Nothing has gone out. Give it a new time, or keep waiting and pick one after the approval.',
    };
  }
  if (isMissingTime(post)) {
    return {
      tone: 'warning',
      icon: 'alarm-outline',
      title: isApproved(post)
        ? 'Approved after its time had passed'
        : 'Its time had already passed',
      message: 'Nothing has gone out. Pick a new time, or publish it now.',
    };
  }
  if (isSubmitted(post) && !post.isMediaReady) {
    const next = post.state === 'scheduled' ? 'It can go out' : `${sponsorName} gets it`;
    return {
      icon: 'film-outline',
      title: 'Preparing a file for each network',
      message: `${next} once they are ready.`,
    };
  }
  if (post.state === 'awaiting_approval') {
    return {
      tone: 'warning',
      icon: 'lock-closed-outline',
      title: `Waiting for ${sponsorName}`,
      message: 'Nothing goes out until they approve it.',
    };
  }
  return undefined;
}

/** Says why a post is where it is, and what to do next. Other props go to the Notice. */
export function PostNotice({ post, ...noticeProps }) {
  const notice = describeNextStep(post, {
    nowMs: useNow(),
    sponsorName: getMemberName(useRecord('member', post.sponsorMemberId)),
    hasSponsorLeft: useSelector((state) => selectHasSponsorLeft(state, post)),
    isWaitingForConnection: useSelector((state) =>
      selectIsPostWaitingForConnection(state, post.id),
    ),
  });
  return notice ? <Notice {...notice} {...noticeProps} /> : null;
}
