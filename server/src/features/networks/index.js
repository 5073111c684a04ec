import { jobs } from './jobs.js';
import { createRouter } from './routes.js';
import { publishPost } from './service.js';
import { createNetworkSettings, environment } from './settings.js';
import { createTokenCipher } from './token-cipher.js';

function createDependencies(context) {
  const networkSettings = context.networkSettings ?? createNetworkSettings(context.config);
  const { apps, isMediaUrlPublic } = networkSettings;
  if ((apps.instagram || apps.tiktok) && !isMediaUrlPublic) {
    context.logger.warn(
      'PUBLIC_URL is not a public HTTPS address, so Instagram and TikTok cannot fetch photos',
    );
  }
  return {
    networkSettings,
    tokenCipher: createTokenCipher(context.config),
    networks: { publish: (delivery) => publishPost(context, delivery) },
  };
}

export const networksFeature = { environment, createDependencies, createRouter, jobs };
