// The choices that a post holds for each network. A draft may leave required ones open.
import { z } from 'zod';
import { createTextSchema } from '../validation/index.js';

const YOUTUBE_PRIVACY_LEVELS = ['public', 'unlisted', 'private'];
const TIKTOK_PRIVACY_LEVELS = [
  'PUBLIC_TO_EVERYONE',
  'FOLLOWER_OF_CREATOR',
  'MUTUAL_FOLLOW_FRIENDS',
  'SELF_ONLY',
];

export const PRIVACY_LABELS = {
  public: 'Public',
  unlisted: 'Unlisted',
  private: 'Private',
  PUBLIC_TO_EVERYONE: 'Everyone',
  FOLLOWER_OF_CREATOR: 'Followers',
  MUTUAL_FOLLOW_FRIENDS: 'Friends',
  SELF_ONLY: 'Only me',
};
export const FRAMING_LABELS = { original: 'Original', portrait: 'Portrait', square: 'Square' };
export const FIT_LABELS = { pad: 'Add bars', crop: 'Crop' };
export const BRANDED_PRIVATE_HINT = 'Branded content visibility cannot be set to private.';

const flagSchema = z.boolean().default(false);
const framingFields = {
  framing: z.enum(Object.keys(FRAMING_LABELS)).default('original'),
  fit: z.enum(Object.keys(FIT_LABELS)).default('pad'),
};

const OPTION_SCHEMAS = {
  youtube: z.object({
    ...framingFields,
    title: createTextSchema(200).default(''),
    privacy: z.enum(YOUTUBE_PRIVACY_LEVELS).nullable().default(null),
    isMadeForKids: z.boolean().nullable().default(null),
    isPaidPartnership: flagSchema,
  }),
  instagram: z.object({
    ...framingFields,
    isPaidPartnership: flagSchema,
    sponsorHandle: createTextSchema(60).default(''),
  }),
  facebook: z.object({
    ...framingFields,
    isPaidPartnership: flagSchema,
    sponsorPageId: createTextSchema(60).default(''),
    disclosureText: createTextSchema(200).default(''),
  }),
  // TikTok forbids preselecting the audience, the interactions and the disclosure.
  tiktok: z.object({
    ...framingFields,
    mode: z.enum(['direct', 'inbox']).default('direct'),
    privacy: z.enum(TIKTOK_PRIVACY_LEVELS).nullable().default(null),
    allowsComments: flagSchema,
    allowsDuet: flagSchema,
    allowsStitch: flagSchema,
    isCommercial: flagSchema,
    isOwnBrand: flagSchema,
    isBrandedContent: flagSchema,
  }),
};

export const networkOptionsSchema = z.object(OPTION_SCHEMAS).partial();

/** Returns the options of `network`, completed with defaults. */
export function getNetworkOptions(networkOptions, network) {
  return { ...OPTION_SCHEMAS[network].parse({}), ...networkOptions?.[network] };
}

/** TikTok's two brand choices count only while the commercial content toggle is on. */
export function getTikTokDisclosure({ isCommercial, isOwnBrand, isBrandedContent }) {
  return {
    isOwnBrand: isCommercial && isOwnBrand,
    isBrandedContent: isCommercial && isBrandedContent,
  };
}

/** Returns the audiences that `account` offers. Instagram and Facebook offer no choice. */
export function listPrivacyChoices(network, options, account) {
  const levelsByNetwork = {
    youtube: YOUTUBE_PRIVACY_LEVELS,
    tiktok: account?.capabilities?.privacyLevels,
  };
  return (levelsByNetwork[network] ?? []).map((value) => {
    const isDisabled = value === 'SELF_ONLY' && getTikTokDisclosure(options).isBrandedContent;
    const hint = isDisabled ? BRANDED_PRIVATE_HINT : undefined;
    return { value, label: PRIVACY_LABELS[value] ?? value, isDisabled, hint };
  });
}
