import { createReadyAsset } from '../../dev/media-client.js';
import { createPhoto } from '../../dev/media-fixtures.js';
import { linkFakeAccount, listFakePosts } from '../../dev/networks/client.js';
import { waitUntil } from '../../dev/wait-until.js';

export const MINUTE_MS = 60_000;

export const getTimeIn = (server, minutes) =>
  new Date(server.clock.now() + minutes * MINUTE_MS).toISOString();

/** A team with an author, a sponsor, one processed photo, and a fake account on each of `networks`. */
export async function createPublishingTeam(server, { networks = ['facebook'], tier } = {}) {
  const owner = await server.createOwner({ tier });
  const [author, sponsor, asset, ...accounts] = await Promise.all([
    owner.addMember('member'),
    owner.addMember('sponsor', { displayName: 'Sofia Petrov' }),
    createReadyAsset(owner, await createPhoto({ width: 640, height: 480 }), {
      name: 'Podium',
      kind: 'image',
    }),
    ...networks.map((network) => linkFakeAccount(owner, network)),
  ]);
  const accountsByNetwork = Object.fromEntries(
    accounts.map((account) => [account.network, account]),
  );
  return {
    owner,
    author,
    sponsor,
    asset,
    accounts: accountsByNetwork,
    listLivePosts: (network = 'facebook') => listFakePosts(server.url, accountsByNetwork[network]),
  };
}

/** Changes a member's row as the teams feature does, without telling publishing. */
export function deactivateMember(server, { member }) {
  return server.context.database.runInTeamTransaction(member.teamId, (transaction) =>
    transaction.query('UPDATE members SET is_active = false WHERE id = $1', [member.id]),
  );
}

export function listEmails(server, user, subjectPattern) {
  return server.context.mailer.messages.filter(
    ({ to, subject }) => to === user.email && subjectPattern.test(subject),
  );
}

export function waitForEmail(server, user, subjectPattern) {
  return waitUntil(() => listEmails(server, user, subjectPattern)[0]);
}
