import { isDeepStrictEqual } from 'node:util';
import { DomainError } from '@outlap/domain/errors';
import { deleteRecord, selectRecord, updateRecord } from '../sync/record-queries.js';
import { runAsMember } from '../teams/membership.js';
import { createClient } from './clients/index.js';
import { runWithTokens } from './credentials.js';
import { NetworkError, translateNetworkErrors } from './network-error.js';
import { isGrantInUse, selectAccountById } from './queries.js';

const createNotFoundError = (id) => new DomainError('not_found', `account ${id} does not exist`);

export function getRelinkAt({ linkExpiresAtMs }) {
  return linkExpiresAtMs ? new Date(linkExpiresAtMs).toISOString() : null;
}

function storeProfile({ database }, account, { capabilities, ...profile }) {
  return database.runInTeamTransaction(account.teamId, async (transaction) => {
    const record = await selectRecord(transaction, 'socialAccount', account.id);
    if (!record) {
      throw createNotFoundError(account.id);
    }
    const nextRecord = {
      ...record,
      ...profile,
      capabilities: { ...record.capabilities, ...capabilities },
      relinkAt: getRelinkAt(account.tokens),
    };
    return isDeepStrictEqual(record, nextRecord)
      ? record
      : updateRecord(transaction, 'socialAccount', nextRecord);
  });
}

/** Reads the account from its network again, and returns the updated record. */
export async function refreshProfile(context, { teamId, id }) {
  const storedAccount = await context.database.runInTeamScope(teamId, (transaction) =>
    selectAccountById(transaction, id),
  );
  if (!storedAccount) {
    throw createNotFoundError(id);
  }
  return translateNetworkErrors(storedAccount.network, () =>
    runWithTokens(context, storedAccount, async (client, account) =>
      storeProfile(context, account, await client.readProfile(account)),
    ),
  );
}

/** Tells the network that a deleted account's tokens are void, unless another link shares them. */
export async function revokeUnusedGrant(context, account) {
  const tokens = context.tokenCipher.decrypt(account.encryptedTokens, account.id);
  if (!tokens || (await isGrantInUse(context.database, account.grantId))) {
    return;
  }
  try {
    await createClient(context, account.network).revokeTokens(tokens);
  } catch (error) {
    if (!(error instanceof NetworkError)) {
      throw error;
    }
    context.logger.warn({ err: error, network: account.network }, 'token revocation failed');
  }
}

export async function unlinkAccount(context, member, id) {
  const account = await runAsMember(context, member, 'team:manage', async (transaction) => {
    const storedAccount = await selectAccountById(transaction, id);
    if (!storedAccount) {
      throw createNotFoundError(id);
    }
    await deleteRecord(transaction, 'socialAccount', id);
    return storedAccount;
  });
  await revokeUnusedGrant(context, account);
}
