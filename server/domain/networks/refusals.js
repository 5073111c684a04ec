import { strToU8 } from 'fflate';
import { composeCaption } from './disclosure.js';
import { describeNetworkError } from './error-messages.js';
import { LIMITS, MAX_CAPTION_LENGTH, NETWORK_LABELS } from './limits.js';
import { BRANDED_PRIVATE_HINT, getTikTokDisclosure } from './options.js';

const HASHTAG_PATTERN = /#[^\s#@.,!?]/g;
const MENTION_PATTERN = /(^|\W)@\w/g;
const ANGLE_BRACKET_PATTERN = /[<>]/;
const INSTAGRAM_HANDLE_PATTERN = /^(@?[\w.]{1,30})?$/;
const PAGE_ID_PATTERN = /^\d*$/;

const createRefusal = (code, field, message) => ({ code, field, message });
const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

function formatDuration(durationSec) {
  return durationSec >= 3600 ? `${durationSec / 3600} hours` : `${durationSec / 60} minutes`;
}

function* checkAccount({ network, account }) {
  const code = account?.status === 'relink_required' ? 'link_revoked' : !account && 'not_linked';
  if (code) {
    yield createRefusal(code, 'account', describeNetworkError({ network, code }));
  }
}

function* refuseMediaKind({ network }) {
  const acceptedKinds = LIMITS[network].image ? 'videos and photos' : 'videos';
  yield createRefusal(
    'media_kind',
    'media',
    `${NETWORK_LABELS[network]} takes only ${acceptedKinds}.`,
  );
}

function* checkDuration({ network, media, account }) {
  if (media?.kind !== 'video') {
    return;
  }
  const label = NETWORK_LABELS[network];
  const limits = LIMITS[network].video;
  const maxDurationSec = account?.capabilities?.maxVideoDurationSec ?? limits.maxDurationSec;
  if (media.durationSec < limits.minDurationSec) {
    const message = `${label} needs a video of at least ${limits.minDurationSec} seconds.`;
    yield createRefusal('video_too_short', 'media', message);
  } else if (media.durationSec > maxDurationSec) {
    const message = `This ${label} account takes videos of up to ${formatDuration(maxDurationSec)}. Post a shorter clip.`;
    yield createRefusal('video_too_long', 'media', message);
  }
}

function* checkCaption({ network, caption, options }) {
  const excessLength = composeCaption(network, caption, options).length - MAX_CAPTION_LENGTH;
  if (excessLength > 0) {
    const message = `Shorten the caption by ${excessLength} characters for ${NETWORK_LABELS[network]}.`;
    yield createRefusal('caption_too_long', 'caption', message);
  }
}

function* checkPaidPartnership({ network, options, isSponsored }) {
  if (isSponsored && !options.isPaidPartnership) {
    const message = `${NETWORK_LABELS[network]} requires a sponsored post to be marked as a paid partnership.`;
    yield createRefusal('disclosure_required', 'isPaidPartnership', message);
  }
}

function* checkYouTube(post) {
  const { maxTitleLength, maxDescriptionBytes } = LIMITS.youtube;
  const { caption, options } = post;
  if (!options.title.trim()) {
    yield createRefusal('title_required', 'title', 'Enter a title for YouTube.');
  } else if (options.title.length > maxTitleLength) {
    const message = `A YouTube title has at most ${maxTitleLength} characters.`;
    yield createRefusal('title_too_long', 'title', message);
  }
  for (const [field, text] of Object.entries({ title: options.title, caption })) {
    if (ANGLE_BRACKET_PATTERN.test(text)) {
      yield createRefusal('angle_brackets', field, `YouTube doesn’t allow < or > in the ${field}.`);
    }
  }
  if (strToU8(caption).length > maxDescriptionBytes) {
    const message =
      'The caption is too long for YouTube, which counts some characters several times.';
    yield createRefusal('caption_too_long', 'caption', message);
  }
  if (!options.privacy) {
    yield createRefusal('privacy_required', 'privacy', 'Choose who can see the video on YouTube.');
  }
  if (options.isMadeForKids === null) {
    const message = 'Tell YouTube whether the video is made for kids.';
    yield createRefusal('audience_required', 'isMadeForKids', message);
  }
  yield* checkPaidPartnership(post);
}

function* checkInstagram(post) {
  const { maxHashtagCount, maxMentionCount } = LIMITS.instagram;
  const { caption, options } = post;
  const hashtagCount = countMatches(caption, HASHTAG_PATTERN);
  if (hashtagCount > maxHashtagCount) {
    const message = `Instagram allows ${maxHashtagCount} hashtags, and the caption has ${hashtagCount}.`;
    yield createRefusal('too_many_hashtags', 'caption', message);
  }
  const mentionCount = countMatches(caption, MENTION_PATTERN);
  if (mentionCount > maxMentionCount) {
    const message = `Instagram allows ${maxMentionCount} mentions, and the caption has ${mentionCount}.`;
    yield createRefusal('too_many_mentions', 'caption', message);
  }
  if (options.isPaidPartnership && !INSTAGRAM_HANDLE_PATTERN.test(options.sponsorHandle)) {
    const message = 'An Instagram username has only letters, digits, periods and underscores.';
    yield createRefusal('sponsor_invalid', 'sponsorHandle', message);
  }
  yield* checkPaidPartnership(post);
}

function* checkFacebook(post) {
  const { isPaidPartnership, sponsorPageId, disclosureText } = post.options;
  if (isPaidPartnership && !PAGE_ID_PATTERN.test(sponsorPageId)) {
    const message = 'A Facebook Page ID has only digits. The Page’s About section shows it.';
    yield createRefusal('sponsor_invalid', 'sponsorPageId', message);
  }
  if (isPaidPartnership && !sponsorPageId && !disclosureText) {
    const message = 'Enter the sponsor’s Facebook Page ID, or a disclosure line for the caption.';
    yield createRefusal('disclosure_required', 'disclosureText', message);
  }
  yield* checkPaidPartnership(post);
}

function* checkTikTokChoices({ options, account, isSponsored }) {
  const { isOwnBrand, isBrandedContent } = getTikTokDisclosure(options);
  if (!options.privacy) {
    yield createRefusal('privacy_required', 'privacy', 'Choose who can see the post on TikTok.');
  } else if (account?.capabilities?.privacyLevels?.includes(options.privacy) === false) {
    const code = 'privacy_unavailable';
    yield createRefusal(code, 'privacy', describeNetworkError({ network: 'tiktok', code }));
  } else if (isBrandedContent && options.privacy === 'SELF_ONLY') {
    yield createRefusal('branded_content_private', 'privacy', BRANDED_PRIVATE_HINT);
  }
  if (options.isCommercial && !isOwnBrand && !isBrandedContent) {
    const message =
      'You need to indicate if your content promotes yourself, a third party, or both.';
    yield createRefusal('disclosure_incomplete', 'isCommercial', message);
  } else if (isSponsored && !isBrandedContent) {
    const message = 'TikTok requires a sponsored post to be disclosed as branded content.';
    yield createRefusal('disclosure_required', 'isCommercial', message);
  }
}

function* checkTikTok(post) {
  const { canPostDirectly, canSendToInbox, blockCode } = post.account?.capabilities ?? {};
  const isDirect = post.options.mode === 'direct';
  if ((isDirect ? canPostDirectly : canSendToInbox) === false) {
    const message = isDirect
      ? 'This TikTok link can’t post directly. Send the post to the TikTok inbox instead.'
      : 'This TikTok link can’t send to the inbox. Post directly instead.';
    yield createRefusal('mode_unavailable', 'mode', message);
  } else if (isDirect && blockCode) {
    const message = describeNetworkError({ network: 'tiktok', code: blockCode });
    yield createRefusal(blockCode, 'account', message);
  } else if (isDirect) {
    yield* checkTikTokChoices(post);
  }
}

const CHECKS_BY_NETWORK = {
  youtube: checkYouTube,
  instagram: checkInstagram,
  facebook: checkFacebook,
  tiktok: checkTikTok,
};

/**
 * Returns why `post.network` would refuse `{ caption, options, media, account, isSponsored }`, as
 * `{ network, code, field, message }`. The rendition takes care of ratio, pixel size and bytes.
 */
export function listRefusals(post) {
  const { network, media } = post;
  // No option or caption can make up for an unsupported media kind, so it is the only refusal.
  const checks =
    media && !LIMITS[network][media.kind]
      ? [refuseMediaKind]
      : [checkAccount, checkDuration, checkCaption, CHECKS_BY_NETWORK[network]];
  return checks.flatMap((check) => [...check(post)]).map((refusal) => ({ network, ...refusal }));
}
