import { createPasswordHasher } from './password-hasher.js';
import { RESET_MAIL_QUEUE, sendResetCode } from './passwords.js';
import { createRouter } from './routes.js';
import { createTokenSigner } from './token-signer.js';

export const authFeature = {
  createDependencies: async (context) => ({
    accessTokens: await createTokenSigner(context, 'access-tokens'),
    // These prove who a user without a team is, so that they can join one or delete the account.
    accountTokens: await createTokenSigner(context, 'account-tokens'),
    passwordHasher: createPasswordHasher(),
  }),
  stop: ({ passwordHasher }) => passwordHasher.stop(),
  createRouter,
  jobs: [{ name: RESET_MAIL_QUEUE, run: sendResetCode }],
};
