import { createClient } from './clients/index.js';
import { NetworkError } from './network-error.js';
import { lockTokens, markRelinkRequired, replaceTokens, selectAccountById } from './queries.js';

const REFRESH_MARGIN_MS = 5 * 60_000;

/** Returns the stored `account` with its `tokens`. They are unreadable after a SECRET_KEY change. */
function decryptAccount({ tokenCipher }, account) {
  if (!account) {
    throw new NetworkError('relink', 'not_linked', 'the team has no account on this network');
  }
  const tokens = tokenCipher.decrypt(account.encryptedTokens, account.id);
  if (!tokens || account.status !== 'linked') {
    throw new NetworkError('relink', 'link_revoked', `account ${account.id} has no usable tokens`);
  }
  return { ...account, tokens };
}

/** Refreshes one at a time and commits before use, because TikTok's refresh token works once. */
function refreshAccount(context, client, staleAccount) {
  return context.database.runInTeamScope(staleAccount.teamId, async (transaction) => {
    await lockTokens(transaction, staleAccount.id);
    const account = decryptAccount(context, await selectAccountById(transaction, staleAccount.id));
    if (account.encryptedTokens !== staleAccount.encryptedTokens) {
      return account;
    }
    const tokens = { ...account.tokens, ...(await client.refreshTokens(account.tokens)) };
    const encryptedTokens = context.tokenCipher.encrypt(tokens, account.id);
    await replaceTokens(transaction, account, encryptedTokens);
    return { ...account, tokens, encryptedTokens };
  });
}

/**
 * Runs `callback(client, account)` with valid tokens, and once more with new ones when the network
 * rejects them. A `relink` error marks the account.
 */
export async function runWithTokens(context, storedAccount, callback) {
  let account = storedAccount;
  try {
    account = decryptAccount(context, storedAccount);
    const client = createClient(context, account.network);
    if (account.tokens.accessExpiresAtMs < context.clock.now() + REFRESH_MARGIN_MS) {
      account = await refreshAccount(context, client, account);
    }
    return await callback(client, account).catch(async (error) => {
      if (error.code !== 'link_revoked' || !client.refreshTokens) {
        throw error;
      }
      account = await refreshAccount(context, client, account);
      return callback(client, account);
    });
  } catch (error) {
    if (error.kind === 'relink' && account) {
      await context.database.runInTeamTransaction(account.teamId, (transaction) =>
        markRelinkRequired(transaction, account),
      );
    }
    throw error;
  }
}
