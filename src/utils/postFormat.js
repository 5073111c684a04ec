import {
  FRAMING_LABELS,
  getNetworkOptions,
  getRenditionSpec,
  NETWORK_LABELS,
  PRIVACY_LABELS,
} from '@outlap/domain/networks';
import { isSameValue, listContentChanges } from '@outlap/domain/posts';
import moment from 'moment-timezone';
import { formatDateTime } from './format';
import { formatTimezone, getPhoneTimezone } from './scheduleFormat';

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

function formatList(words) {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

export const formatNetworkList = (networks) =>
  formatList(networks.map((network) => NETWORK_LABELS[network]));

export const formatContentFields = (fields) =>
  formatList(fields.map((field) => CONTENT_LABELS[field]));

/** The time in the post's timezone, which is named when the phone's clock shows another time. */
export function formatPostTime(time, timezone = getPhoneTimezone()) {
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
  if (post.state === 'failed') {
    // It was sent on the later of its submission and its approval.
    const sentAt = post.approvedAt > post.submittedAt ? post.approvedAt : post.submittedAt;
    return formatPostTime(sentAt, post.timezone);
  }
  return post.state === 'awaiting_approval' ? 'On approval' : 'Right away';
}

/** Returns the networks whose account differs between two versions of a post's content. */
export function listAccountChanges(before, after) {
  return after.networks.filter((network) => {
    const [oldId, newId] = [before, after].map(
      ({ destinations }) => destinations?.[network]?.remoteId,
    );
    return oldId && newId && oldId !== newId;
  });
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
  const accountChanges = listAccountChanges(before, after).map(
    (network) => `${NETWORK_LABELS[network]} account`,
  );
  return formatList([
    ...fields.map((field) => CONTENT_LABELS[field]),
    ...optionChanges,
    ...accountChanges,
  ]);
}

/** Names how the file of `network` differs from the processed media. */
export function listRenditionLabels(network, media, options) {
  const { fit, hasLogo } = getRenditionSpec(network, media, options);
  const shape = options.framing === 'original' ? 'Fitted' : FRAMING_LABELS[options.framing];
  return [
    fit !== 'none' && `${shape}, ${fit === 'crop' ? 'cropped' : 'with bars'}`,
    media.hasWatermark && !hasLogo && 'No team logo',
  ].filter(Boolean);
}

/** Names the choices of `network` that its picture and caption do not show. */
export function listOptionLabels(network, options, mediaKind) {
  if (options.mode === 'inbox') {
    return ['The team finishes it in TikTok'];
  }
  const interactions = [
    options.allowsComments && 'comments',
    mediaKind === 'video' && options.allowsDuet && 'Duet',
    mediaKind === 'video' && options.allowsStitch && 'Stitch',
  ].filter(Boolean);
  const privacyLabel = PRIVACY_LABELS[options.privacy];
  const sponsorTag = options.sponsorHandle?.replace(/^@?(?=.)/, '@') || options.sponsorPageId;
  return [
    network === 'tiktok' && privacyLabel ? `Audience: ${privacyLabel}` : privacyLabel,
    options.isMadeForKids && 'Made for kids',
    network === 'tiktok' &&
      (interactions.length > 0 ? `Allows ${formatList(interactions)}` : 'No comments'),
    options.isPaidPartnership && sponsorTag && `Tags ${sponsorTag}`,
  ].filter(Boolean);
}
