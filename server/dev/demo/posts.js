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
const OVERDUE_DELAY_MS = 1500;
const PHOTO_NETWORKS = ['instagram', 'facebook'];

const getTimeIn = (durationMs) => new Date(Date.now() + durationMs).toISOString();
const getFullHourIn = (hours) =>
  new Date(Math.ceil(Date.now() / HOUR_MS + hours) * HOUR_MS).toISOString();

/** The demo's users and assets, with functions that write posts in the live event's timezone. */
function createPublisher({ users, media: assets, events }, accounts) {
  const { media: author, sponsor } = users;
  const { timezone } = events.live;
  return {
    author,
    sponsor,
    assets,
    createDraft: (asset, fields) => createPost(author, asset, { timezone, ...fields }),
    submitDraft: (asset, fields) => submitPost(author, asset, { timezone, ...fields }),
    failNextRequest: (network, fault) => injectFault(author.baseUrl, accounts[network], fault),
  };
}

/** A deadline that passes while the demo is being seeded. */
async function submitOverduePost({ author, sponsor, submitDraft }, asset, caption) {
  const scheduledAt = getTimeIn(OVERDUE_DELAY_MS);
  const post = await submitDraft(asset, {
    sponsor,
    networks: PHOTO_NETWORKS,
    caption,
    scheduledAt,
  });
  return waitForPost(author, post, { isOverdue: true });
}

async function seedLatePost(publisher) {
  const caption = 'Garage doors up. Round 3 starts here. #SprintCup';
  const post = await submitOverduePost(publisher, publisher.assets.paddock, caption);
  await reviewPost(publisher.sponsor, post, 'approve');
  return post;
}

async function seedSecondVersion({ author, sponsor, assets, submitDraft }) {
  const networkOptions = createNetworkOptions(NETWORKS, {
    title: 'A 21.8-second pit stop',
    isSponsored: true,
  });
  networkOptions.tiktok = { ...networkOptions.tiktok, framing: 'portrait', fit: 'crop' };
  const scheduledAt = getFullHourIn(3);
  const post = await submitDraft(assets.pitStop, {
    sponsor,
    networks: NETWORKS,
    networkOptions,
    caption: 'Fastest stop of the day. #SprintCup',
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

async function seedRejectedPost({ sponsor, assets, submitDraft }) {
  const caption = 'Walk the grid with us, five minutes before lights out. #GridWalk';
  const post = await submitDraft(assets.gridWalk, { sponsor, networks: ['instagram'], caption });
  const comment = 'A rival’s banner is in view here. Can you cut before it?';
  await reviewPost(sponsor, post, 'reject', { comment, atSec: 2 });
  return post;
}

async function publishApprovedPost({ author, sponsor, submitDraft }, asset, fields, state) {
  const post = await submitDraft(asset, { sponsor, ...fields });
  await reviewPost(sponsor, post, 'approve');
  return waitForPost(author, post, { state });
}

/** The failed post goes first, because its fault hits Instagram's next request. */
async function seedSentPosts(publisher) {
  const { assets, failNextRequest } = publisher;
  await failNextRequest('instagram', { type: 'refuse' });
  const failedFields = {
    networks: PHOTO_NETWORKS,
    caption: 'Two cars, one garage, no sleep. #Paddock',
  };
  const failed = await publishApprovedPost(publisher, assets.paddock, failedFields, 'failed');
  const videoFields = {
    networks: ['youtube', 'instagram'],
    caption: 'Pit stop practice until the floodlights came on. #SprintCup',
  };
  const photoFields = {
    networks: PHOTO_NETWORKS,
    caption: 'P2 and P3 in Round 2. Thank you to everyone on the banking. #SprintCup',
  };
  const [published] = await Promise.all([
    publishApprovedPost(publisher, assets.pitStop, videoFields, 'published'),
    publishApprovedPost(publisher, assets.podium, photoFields, 'published'),
  ]);
  return { failed, published };
}

/** Facebook defers it for 20 minutes. Only a video has the step `create`, and no other video is sent there. */
async function seedPublishingPost({ assets, submitDraft, failNextRequest }) {
  await failNextRequest('facebook', { type: 'throttle', step: 'create' });
  return submitDraft(assets.pitStop, {
    networks: ['youtube', 'facebook'],
    caption: 'Meet the crew who go over the wall. #SprintCup',
  });
}

/** TikTok takes the photo and then refuses the status request. No other post is sent to TikTok. */
async function seedUnconfirmedPost({ assets, submitDraft, failNextRequest }) {
  await failNextRequest('tiktok', { type: 'refuse', step: 'status' });
  return submitDraft(assets.podium, {
    networks: ['tiktok'],
    caption: 'The view from the podium. #SprintCup',
  });
}

/** Links an account on each network, and returns one post in each state. */
export async function seedPosts(demo) {
  const linkAccount = async (network) => [
    network,
    await linkFakeAccount(demo.users.admin, network, { name: 'Apex 27 Racing' }),
  ];
  const accounts = Object.fromEntries(await Promise.all(NETWORKS.map(linkAccount)));
  const publisher = createPublisher(demo, accounts);
  const { assets, createDraft, submitDraft } = publisher;

  const [sentPosts, publishing, unconfirmed, awaiting, overdue, late, rejected, scheduled, draft] =
    await Promise.all([
      seedSentPosts(publisher),
      seedPublishingPost(publisher),
      seedUnconfirmedPost(publisher),
      seedSecondVersion(publisher),
      submitOverduePost(
        publisher,
        assets.podium,
        'Both cars on the podium. What a Sunday. #SprintCup',
      ),
      seedLatePost(publisher),
      seedRejectedPost(publisher),
      submitDraft(assets.podium, {
        networks: PHOTO_NETWORKS,
        caption: 'Race day. We would like more of these, please. #Round3',
        scheduledAt: getFullHourIn(22),
      }),
      createDraft(assets.onboard, {
        networks: ['youtube'],
        caption: 'Ride with Luca around Lakeside Circuit.',
      }),
    ]);
  const waitingPosts = { awaiting, overdue, late, rejected, scheduled, draft };
  return { ...sentPosts, publishing, unconfirmed, ...waitingPosts };
}
