import { isIP } from 'node:net';
import { z } from 'zod';

const PRIVATE_HOSTNAME_PATTERN = /^[^.]*$|\.(local|localhost|internal|lan)$/;

export const environment = {
  YOUTUBE_CLIENT_ID: z.string().optional(),
  YOUTUBE_CLIENT_SECRET: z.string().optional(),
  META_APP_ID: z.string().optional(),
  META_APP_SECRET: z.string().optional(),
  META_GRAPH_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/)
    .default('v26.0'),
  TIKTOK_CLIENT_KEY: z.string().optional(),
  TIKTOK_CLIENT_SECRET: z.string().optional(),
  TIKTOK_DIRECT_POST: z.stringbool().default(true),
  TIKTOK_VIDEO_TRANSFER: z.enum(['upload', 'pull']).default('upload'),
  NETWORK_TIMEOUT_MS: z.coerce.number().int().min(1).default(60_000),
};

function createApp(clientId, clientSecret) {
  return clientId && clientSecret ? { clientId, clientSecret } : undefined;
}

function isPublicHttpsUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' && !isIP(hostname) && !PRIVATE_HOSTNAME_PATTERN.test(hostname);
}

/** Every request to a network takes its origin from `getOrigin` and its credentials from `apps`. */
export function createNetworkSettings(config) {
  const metaApp = createApp(config.metaAppId, config.metaAppSecret);
  return {
    apps: {
      youtube: createApp(config.youtubeClientId, config.youtubeClientSecret),
      instagram: metaApp,
      facebook: metaApp,
      tiktok: createApp(config.tiktokClientKey, config.tiktokClientSecret),
    },
    getOrigin: (hostname) => `https://${hostname}`,
    isMediaUrlPublic: isPublicHttpsUrl(config.publicUrl),
    returnUrlPattern: /^outlap:\/\//,
    pollDelayMs: { min: 5000, max: 60_000 },
  };
}
