import { z } from 'zod';

export const NETWORKS = ['youtube', 'instagram', 'facebook', 'tiktok'];
export const networkSchema = z.enum(NETWORKS);

export const NETWORK_LABELS = {
  youtube: 'YouTube',
  instagram: 'Instagram',
  facebook: 'Facebook',
  tiktok: 'TikTok',
};

/** In UTF-16 code units, which is the strictest unit that a network uses. */
export const MAX_CAPTION_LENGTH = 2200;

const MB = 1e6;
const GB = 1e9;
const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

/**
 * What each network accepts. A missing media kind is not accepted, and a missing limit does not
 * apply. Ratios are width / height. An account's capabilities may replace `maxDurationSec`.
 */
export const LIMITS = {
  youtube: {
    maxTitleLength: 100,
    maxDescriptionBytes: 5000,
    video: { maxDurationSec: 15 * MINUTE_SEC, maxBytes: 256 * GB },
  },
  instagram: {
    maxHashtagCount: 30,
    maxMentionCount: 20,
    video: {
      minDurationSec: 3,
      maxDurationSec: 15 * MINUTE_SEC,
      maxRatio: 10,
      maxWidth: 1920,
      maxBytes: 300 * MB,
    },
    image: { minRatio: 4 / 5, maxRatio: 1.91, maxWidth: 1080, maxBytes: 8 * MB },
  },
  facebook: {
    video: { maxDurationSec: 4 * HOUR_SEC, minRatio: 9 / 16, maxRatio: 16 / 9, maxBytes: 10 * GB },
    image: { maxLongSide: 2048, maxBytes: 4 * MB },
  },
  tiktok: {
    video: {
      minDurationSec: 3,
      maxDurationSec: 10 * MINUTE_SEC,
      minRatio: 1 / 10,
      maxRatio: 10,
      minShortSide: 360,
      maxLongSide: 4096,
      maxBytes: 4 * GB,
    },
    image: { maxShortSide: 1080, maxBytes: 20 * MB },
  },
};

export const YOUTUBE_LONG_UPLOAD_SEC = 12 * HOUR_SEC;
