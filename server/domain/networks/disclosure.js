// The notices and labels in this file use the wording that the networks prescribe.
import { getTikTokDisclosure } from './options.js';

const YOUTUBE_TERMS_LINK = { label: 'Terms of Service', url: 'https://www.youtube.com/t/terms' };
const MUSIC_USAGE_LINK = {
  label: 'Music Usage Confirmation',
  url: 'https://www.tiktok.com/legal/page/global/music-usage-confirmation/en',
};
const BRANDED_CONTENT_LINK = {
  label: 'Branded Content Policy',
  url: 'https://www.tiktok.com/legal/page/global/bc-policy/en',
};

const createNotice = (text, links = []) => ({ text, links });

/** Returns the exact text that `network` receives. */
export function composeCaption(network, caption, options) {
  // Facebook has a label only for a sponsor with a Page, so the caption carries the disclosure.
  const hasDisclosureLine = network === 'facebook' && options.isPaidPartnership;
  return [caption, hasDisclosureLine && options.disclosureText].filter(Boolean).join('\n\n');
}

function getTikTokLabel(options) {
  const { isOwnBrand, isBrandedContent } = getTikTokDisclosure(options);
  if (options.mode === 'inbox' || !(isOwnBrand || isBrandedContent)) {
    return null;
  }
  return isBrandedContent ? 'Paid partnership' : 'Promotional content';
}

/** Returns the label that `network` shows on the post, or null. */
export function getDisclosureLabel(network, options) {
  if (network === 'tiktok') {
    return getTikTokLabel(options);
  }
  if (!options.isPaidPartnership || (network === 'facebook' && !options.sponsorPageId)) {
    return null;
  }
  return network === 'youtube' ? 'Includes paid promotion' : 'Paid partnership';
}

function listTikTokNotices(options, mediaKind) {
  const noun = mediaKind === 'image' ? 'photo' : 'video';
  const logoNotice = createNotice(
    `TikTok doesn’t allow logo overlays, so it gets the ${noun} without your logo.`,
  );
  if (options.mode === 'inbox') {
    const openChoices = noun === 'video' ? 'caption, audience' : 'audience';
    const text = `The ${noun} arrives in your TikTok inbox. Set its ${openChoices} and disclosure there, and post it yourself.`;
    return [logoNotice, createNotice(text)];
  }
  const label = getTikTokLabel(options);
  const links = getTikTokDisclosure(options).isBrandedContent
    ? [BRANDED_CONTENT_LINK, MUSIC_USAGE_LINK]
    : [MUSIC_USAGE_LINK];
  const policyNames = links.map((link) => link.label).join(' and ');
  return [
    logoNotice,
    ...(label ? [createNotice(`Your ${noun} will be labeled as '${label}'`)] : []),
    createNotice('TikTok can take a few minutes to process the post and show it on your profile.'),
    createNotice(`By posting, you agree to TikTok's ${policyNames}`, links),
  ];
}

/** Returns what the user must see before submitting. Each link's `label` occurs in its `text`. */
export function listNotices(network, options, mediaKind) {
  if (network === 'youtube') {
    const text =
      'By uploading, you certify that the video complies with YouTube’s Terms of Service and Community Guidelines.';
    return [createNotice(text, [YOUTUBE_TERMS_LINK])];
  }
  return network === 'tiktok' ? listTikTokNotices(options, mediaKind) : [];
}
