import { createAccessTokens } from './access-tokens.js';
import { createPasswordHasher } from './password-hasher.js';
import { createRouter } from './routes.js';

export const authFeature = {
  createDependencies: async (context) => ({
    accessTokens: await createAccessTokens(context),
    passwordHasher: createPasswordHasher(),
  }),
  stop: ({ passwordHasher }) => passwordHasher.stop(),
  createRouter,
};
