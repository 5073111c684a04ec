// Linking has four steps: begin, the network's callback, list the accounts, and choose one.
import { randomUUID } from 'node:crypto';
import { DomainError } from '@outlap/domain/errors';
import { idSchema } from '@outlap/domain/validation';
import { deleteRecord, insertRecord, updateRecord } from '../sync/record-queries.js';
import { runAsMember } from '../teams/membership.js';
import { getRelinkAt, revokeUnusedGrant } from './accounts.js';
import { createClient } from './clients/index.js';
import { translateNetworkErrors } from './network-error.js';
import * as queries from './queries.js';

const LINK_LIFETIME_MS = 30 * 60_000;

const getRedirectUri = ({ config }, network) => `${config.publicUrl}/oauth/${network}/callback`;
const getTicketOwnerId = (link) => `ticket:${link.id}`;

async function loadOwnLink({ clock }, transaction, member, id) {
  const link = await queries.selectLink(transaction, id);
  if (link?.memberId !== member.id) {
    throw new DomainError('not_found', `link ${id} does not exist`);
  }
  if (Date.parse(link.expiresAt) < clock.now()) {
    throw new DomainError('link_expired', `link ${id} expired at ${link.expiresAt}`);
  }
  return link;
}

export async function beginLink(context, member, { network, returnUrl }) {
  if (!context.networkSettings.returnUrlPattern.test(returnUrl) || !URL.canParse(returnUrl)) {
    throw new DomainError('invalid', `returnUrl ${returnUrl} is not an address of the app`);
  }
  const client = await translateNetworkErrors(network, () => createClient(context, network));
  const id = randomUUID();
  const expiresAt = new Date(context.clock.now() + LINK_LIFETIME_MS);
  await runAsMember(context, member, 'team:manage', (transaction) =>
    queries.insertLink(transaction, { id, memberId: member.id, network, returnUrl, expiresAt }),
  );
  const redirectUri = getRedirectUri(context, network);
  return { id, authorizationUrl: client.createAuthorizationUrl({ redirectUri, state: id }) };
}

/**
 * Returns the app address that the browser continues to, or undefined for an unknown `state`.
 * The code travels as a ticket that only the member who began the link can redeem. A consent link
 * that is forwarded to someone else, or a deep link that another app intercepts, links nothing.
 */
export async function createReturnUrl(context, network, { state, code }) {
  const isId = idSchema.safeParse(state).success;
  const link = isId ? await queries.selectLink(context.database, state) : undefined;
  if (link?.network !== network) {
    return undefined;
  }
  const url = new URL(link.returnUrl);
  if (code) {
    url.searchParams.set('ticket', context.tokenCipher.encrypt(code, getTicketOwnerId(link)));
  } else {
    url.searchParams.set('error', 'declined');
  }
  return url.href;
}

async function exchangeCode(context, member, link, code) {
  const redirectUri = getRedirectUri(context, link.network);
  const choices = await translateNetworkErrors(link.network, () =>
    createClient(context, link.network).listAccounts({ redirectUri, code }),
  );
  await context.database.runInTeamScope(member.teamId, (transaction) =>
    queries.updateLinkChoices(transaction, link.id, context.tokenCipher.encrypt(choices, link.id)),
  );
  return choices;
}

/** Redeems the ticket and returns the accounts that the member can choose from. */
export async function listLinkChoices(context, member, id, ticket) {
  const link = await context.database.runInTeamScope(member.teamId, (transaction) =>
    loadOwnLink(context, transaction, member, id),
  );
  const code = context.tokenCipher.decrypt(ticket, getTicketOwnerId(link));
  if (!code) {
    throw new DomainError('link_expired', `ticket does not belong to link ${id}`);
  }
  const choices = link.encryptedChoices
    ? context.tokenCipher.decrypt(link.encryptedChoices, link.id)
    : await exchangeCode(context, member, link, code);
  return choices.map(({ profile: { remoteId, displayName, handle }, unavailableReason }) => ({
    remoteId,
    displayName,
    handle,
    unavailableReason: unavailableReason ?? null,
  }));
}

/** Google can omit the refresh token when an account is authorized again. */
function mergeTokens({ tokenCipher }, network, sameAccount, newTokens) {
  const isLinked = sameAccount?.status === 'linked';
  const storedTokens = isLinked && tokenCipher.decrypt(sameAccount.encryptedTokens, sameAccount.id);
  const tokens = { ...storedTokens, ...newTokens };
  if (tokens.accessExpiresAtMs && !tokens.refreshToken) {
    const details = { network, reason: 'permission_missing' };
    throw new DomainError('network_failed', 'the grant has no refresh token', details);
  }
  return tokens;
}

/**
 * Stores the choice as the team's one account on `network`, and runs the entity's sync handler as an
 * op would. Another account gets another ID.
 */
async function storeAccount(context, transaction, network, choice) {
  const previous = await queries.selectAccountByNetwork(transaction, network);
  const sameAccount = previous?.remoteId === choice.profile.remoteId ? previous : undefined;
  if (previous && !sameAccount) {
    await deleteRecord(transaction, 'socialAccount', previous.id);
  }
  const id = sameAccount?.id ?? randomUUID();
  const tokens = mergeTokens(context, network, sameAccount, choice.tokens);
  const writeRecord = sameAccount ? updateRecord : insertRecord;
  const record = await writeRecord(transaction, 'socialAccount', {
    ...choice.profile,
    id,
    network,
    status: 'linked',
    relinkAt: getRelinkAt(tokens),
  });
  await queries.upsertCredentials(transaction, {
    accountId: id,
    grantId: choice.grantId,
    encryptedTokens: context.tokenCipher.encrypt(tokens, id),
  });
  await context.syncHandlers.socialAccount.afterWrite(context, transaction, { nextRecord: record });
  return { record, previous };
}

export async function completeLink(context, member, id, remoteId) {
  const result = await runAsMember(context, member, 'team:manage', async (transaction) => {
    const link = await loadOwnLink(context, transaction, member, id);
    const choices = context.tokenCipher.decrypt(link.encryptedChoices ?? '', link.id) ?? [];
    const choice = choices.find(({ profile, tokens }) => tokens && profile.remoteId === remoteId);
    if (!choice) {
      throw new DomainError('invalid', `remoteId ${remoteId} is not available in link ${id}`);
    }
    await queries.deleteLink(transaction, id);
    return storeAccount(context, transaction, link.network, choice);
  });
  if (result.previous) {
    await revokeUnusedGrant(context, result.previous);
  }
  return result.record;
}
