export { composeCaption, getDisclosureLabel, listNotices } from './disclosure.js';
export { describeNetworkError } from './error-messages.js';
export {
  LIMITS,
  MAX_CAPTION_LENGTH,
  NETWORK_LABELS,
  NETWORKS,
  networkSchema,
  YOUTUBE_LONG_UPLOAD_SEC,
} from './limits.js';
export {
  FIT_LABELS,
  FRAMING_LABELS,
  getNetworkOptions,
  getTikTokDisclosure,
  listPrivacyChoices,
  networkOptionsSchema,
  PRIVACY_LABELS,
} from './options.js';
export { listRefusals } from './refusals.js';
export { getRenditionSpec } from './rendition.js';
