import {
  FRAMING_LABELS,
  getNetworkOptions,
  getRenditionSpec,
  NETWORK_LABELS,
  PRIVACY_LABELS,
} from '@outlap/domain/networks';
import { isMissingTime, isOverdue, isSameValue, listContentChanges } from '@outlap/domain/posts';
import moment from 'moment-timezone';
import { WAITING_FOR_CONNECTION } from '../config/labels';
import { formatDateTime, formatTimeSpan } from './format';
import { formatTimezone, getPhoneTimezone } from './scheduleFormat';

const STATE_BADGES = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'neutral' },
  awaiting_approval: { label: 'With sponsor', icon: 'time-outline', tone: 'warning' },
  scheduled: { label: 'Scheduled', icon: 'calendar-outline', tone: 'primary' },
  publishing: { label: 'Publishing', icon: 'paper-plane-outline', tone: 'primary' },
  published: { label: 'Published', icon: 'checkmark', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
};
const DRAFT_REASON_LABELS = { rejected: 'Rejected', media_failed: 'Not prepared' };
const OVERDUE_BADGE = { label: 'Overdue', icon: 'alert-circle', tone: 'danger' };

const CONTENT_LABELS = {
  outputId: 'media',
  caption: 'caption',
  networks: 'networks',
  networkOptions: 'network settings',
};
const OPTION_GROUPS = {
  framing: ['framing', 'fit'],
  title: ['title'],
  audience: ['privacy', 'isMadeForKids', 'mode', 'allowsComments', 'allowsDuet', 'allowsStitch'],
  disclosure: [
    'isPaidPartnership',
    'sponsorHandle',
    'sponsorPageId',
    'disclosureText',
    'isCommercial',
    'isOwnBrand',
    'isBrandedContent',
  ],
};

export function formatList(words) {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

export const formatNetworkList = (networks) => formatList(networks.map((n) => NETWORK_LABELS[n]));

export const formatContentFields = (fields) => formatList(fields.map((f) => CONTENT_LABELS[f]));

/** The time in the post's timezone, which is named when the phone's clock shows another time. */
export function formatPostTime(time, timezone) {
  const zonedTime = moment.tz(time, timezone);
  const isPhoneTime = zonedTime.utcOffset() === moment.tz(time, getPhoneTimezone()).utcOffset();
  const zoneName = isPhoneTime ? '' : formatTimezone(timezone, zonedTime.format('YYYY-MM-DD'));
  return `${formatDateTime(time, timezone)} ${zoneName}`.trim();
}

export function describePostTime(post) {
  const time = post.publishedAt ?? post.scheduledAt;
  if (time) {
    return formatPostTime(time, post.timezone);
  }
  if (!post.isPublishNow) {
    return 'No time yet';
  }
  return post.state === 'awaiting_approval' ? 'On approval' : 'Right away';
}

export const isPostOverdue = (post, nowMs) =>
  post.isOverdue || isOverdue(post, new Date(nowMs).toISOString());

/** Returns Badge props. */
export function describePostStatus(post, { nowMs, hasSponsorLeft, isWaitingForConnection }) {
  if (isWaitingForConnection) {
    return { label: WAITING_FOR_CONNECTION, icon: 'cloud-offline-outline', tone: 'neutral' };
  }
  if (hasSponsorLeft) {
    return { label: 'Sponsor left', icon: 'alert-circle', tone: 'danger' };
  }
  if (isPostOverdue(post, nowMs)) {
    return OVERDUE_BADGE;
  }
  if (isMissingTime(post)) {
    return { label: 'Needs a time', icon: 'alarm-outline', tone: 'warning' };
  }
  if (post.state === 'draft' && DRAFT_REASON_LABELS[post.draftReason]) {
    return { label: DRAFT_REASON_LABELS[post.draftReason], icon: 'arrow-undo', tone: 'danger' };
  }
  if (post.state === 'scheduled' && post.isPublishNow) {
    return STATE_BADGES.publishing;
  }
  return STATE_BADGES[post.state];
}

/** Returns Badge props for the sponsor's deadline. */
export function describeDeadline(post, nowMs) {
  if (isPostOverdue(post, nowMs)) {
    return OVERDUE_BADGE;
  }
  const timeSpan = post.scheduledAt && formatTimeSpan(Date.parse(post.scheduledAt) - nowMs);
  const label = timeSpan ? `Due in ${timeSpan.replace(/ h .*/, ' h')}` : 'Waiting';
  return { label, icon: 'time-outline', tone: 'warning' };
}

/** Names what differs between two versions of a post's content: `caption and TikTok framing`. */
export function describeContentChanges(before, after) {
  const fields = listContentChanges(before, after).filter((field) => field !== 'networkOptions');
  const keptNetworks = after.networks.filter((network) => before.networks.includes(network));
  const optionChanges = keptNetworks.flatMap((network) => {
    const [oldOptions, newOptions] = [before, after].map((content) =>
      getNetworkOptions(content.networkOptions, network),
    );
    return Object.entries(OPTION_GROUPS)
      .filter(([, names]) => names.some((name) => !isSameValue(oldOptions[name], newOptions[name])))
      .map(([group]) => `${NETWORK_LABELS[network]} ${group}`);
  });
  return formatList([...fields.map((field) => CONTENT_LABELS[field]), ...optionChanges]);
}

/** Names how the file of `network` differs from the processed media. */
export function listRenditionFacts(network, media, options) {
  const { fit, hasLogo } = getRenditionSpec(network, media, options);
  const shape = options.framing === 'original' ? 'Fitted' : FRAMING_LABELS[options.framing];
  return [
    fit !== 'none' && `${shape}, ${fit === 'crop' ? 'cropped' : 'with bars'}`,
    media.hasWatermark && !hasLogo && 'No team logo',
  ].filter(Boolean);
}

/** Names the choices of `network` that its picture and caption do not show. */
export function listOptionFacts(network, options, mediaKind) {
  if (options.mode === 'inbox') {
    return ['The team finishes this post in the TikTok app'];
  }
  const interactions = [
    options.allowsComments && 'comments',
    mediaKind === 'video' && options.allowsDuet && 'Duet',
    mediaKind === 'video' && options.allowsStitch && 'Stitch',
  ].filter(Boolean);
  const sponsorTag = options.sponsorHandle?.replace(/^@?(?=.)/, '@') || options.sponsorPageId;
  return [
    PRIVACY_LABELS[options.privacy],
    options.isMadeForKids && 'Made for kids',
    network === 'tiktok' &&
      (interactions.length > 0 ? `Allows ${formatList(interactions)}` : 'No comments'),
    options.isPaidPartnership && sponsorTag && `Tags ${sponsorTag}`,
  ].filter(Boolean);
}
