import { NETWORKS } from '@outlap/domain/networks';
import { injectFault, linkFakeAccount } from '../networks/client.js';
import {
  createNetworkOptions,
  createPost,
  reviewPost,
  sendIntent,
  submitPost,
  waitForPost,
} from '../post-client.js';

const HOUR_MS = 3_600_000;
const ALMOST_NOW_MS = 1500;
const PHOTO_NETWORKS = ['instagram', 'facebook'];

const getTimeIn = (durationMs) => new Date(Date.now() + durationMs).toISOString();
const getFullHourIn = (hours) =>
  new Date(Math.ceil(Date.now() / HOUR_MS + hours) * HOUR_MS).toISOString();

/** A deadline that passes while the demo is being seeded. */
async function submitOverduePost({ media: author, sponsor }, asset, caption) {
  const fields = {
    sponsor,
    networks: PHOTO_NETWORKS,
    caption,
    scheduledAt: getTimeIn(ALMOST_NOW_MS),
  };
  return waitForPost(author, await submitPost(author, asset, fields), { isOverdue: true });
}

async function seedLatePost(users, asset) {
  const post = await submitOverduePost(
    users,
    asset,
    'Garage doors up. Round 3 starts here. #SprintCup',
  );
  await reviewPost(users.sponsor, post, 'approve');
  return post;
}

async function seedSecondVersion({ media: author, sponsor }, asset) {
  const networkOptions = createNetworkOptions(NETWORKS, {
    title: 'A 21.8-second pit stop',
    isSponsored: true,
  });
  networkOptions.tiktok = { ...networkOptions.tiktok, framing: 'portrait', fit: 'crop' };
  const caption = 'Fastest stop of the day. #SprintCup';
  const scheduledAt = getFullHourIn(3);
  const post = await submitPost(author, asset, {
    sponsor,
    networks: NETWORKS,
    networkOptions,
    caption,
    scheduledAt,
  });
  await reviewPost(sponsor, post, 'reject', { comment: 'Please give the time of the stop.' });
  const editedPost = await author.updateRecord('post', post.id, {
    caption:
      'Four tires and a driver change in 21.8 seconds. That stop won us the race. #SprintCup #Round3',
  });
  await sendIntent(author, editedPost, 'requestApproval', { scheduledAt });
  return post;
}

async function seedRejectedPost({ media: author, sponsor }, asset) {
  const caption = 'Walk the grid with us, five minutes before lights out. #GridWalk';
  const post = await submitPost(author, asset, { sponsor, networks: ['instagram'], caption });
  const comment = 'A rival’s banner is in view here. Can you cut before it?';
  await reviewPost(sponsor, post, 'reject', { comment, atSec: 2 });
  return post;
}

async function publishApprovedPost({ media: author, sponsor }, asset, fields, state = 'published') {
  const post = await submitPost(author, asset, { sponsor, ...fields });
  await reviewPost(sponsor, post, 'approve');
  return waitForPost(author, post, { state });
}

/** In sequence, because an injected fault hits the account's next request. */
async function seedSentPosts(users, assets, accounts) {
  await injectFault(users.admin.baseUrl, accounts.instagram, { type: 'refuse' });
  const failedFields = {
    networks: PHOTO_NETWORKS,
    caption: 'Two cars, one garage, no sleep. #Paddock',
  };
  const failed = await publishApprovedPost(users, assets.paddock, failedFields, 'failed');
  const [published] = await Promise.all([
    publishApprovedPost(users, assets.pitStop, {
      networks: ['youtube', 'instagram', 'facebook'],
      caption: 'Pit stop practice until the floodlights came on. #SprintCup',
    }),
    publishApprovedPost(users, assets.podium, {
      networks: PHOTO_NETWORKS,
      caption: 'P2 and P3 in Round 2. Thank you to everyone on the banking. #SprintCup',
    }),
  ]);
  return { failed, published };
}

/** Links an account on each network, and returns one post in each state. */
export async function seedPosts({ users, media: assets }) {
  const linkAccount = async (network) => [
    network,
    await linkFakeAccount(users.admin, network, { name: 'Apex 27 Racing' }),
  ];
  const accounts = Object.fromEntries(await Promise.all(NETWORKS.map(linkAccount)));

  const [sentPosts, awaiting, overdue, late, rejected, scheduled, draft] = await Promise.all([
    seedSentPosts(users, assets, accounts),
    seedSecondVersion(users, assets.pitStop),
    submitOverduePost(users, assets.podium, 'Both cars on the podium. What a Sunday. #SprintCup'),
    seedLatePost(users, assets.paddock),
    seedRejectedPost(users, assets.gridWalk),
    submitPost(users.media, assets.podium, {
      networks: PHOTO_NETWORKS,
      caption: 'Race day. We would like more of these, please. #Round3',
      scheduledAt: getFullHourIn(22),
    }),
    createPost(users.media, assets.onboard, {
      networks: ['youtube'],
      caption: 'Ride with Luca around Lakeside Circuit.',
    }),
  ]);
  return { ...sentPosts, awaiting, overdue, late, rejected, scheduled, draft };
}
