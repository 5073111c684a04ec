import { getDeliveryId } from '@outlap/domain/posts';
import { createFakeFixture } from './renderApp';

const VIDEO = { kind: 'video', width: 1920, height: 1080, durationSec: 22, hasWatermark: true };

const RENDITION_URLS = { url: '/files/rendition.mp4', thumbnailUrl: '/files/rendition.jpg' };
const PROFILE_URL = 'https://example.com/apex27';

export const APPROVED_VALUES = { state: 'scheduled', approvedContentVersion: 1 };

/** A fake team with a sponsor, a Facebook account and the processed video "Pit stop". */
export function createPublishingFixture(teamOptions) {
  const fixture = createFakeFixture(teamOptions);
  const { api, team, seed } = fixture;
  const sponsor = api.addMember(team, { role: 'sponsor', displayName: 'Sofia Petrov' });
  const { id: assetId } = seed('mediaAsset', { name: 'Pit stop', kind: 'video', status: 'ready' });
  const output = seed('mediaOutput', { ...VIDEO, assetId });
  const asset = seed('mediaAsset', { id: assetId, outputId: output.id, durationSec: 22 });
  const destination = { remoteId: '1', displayName: 'Apex 27' };
  seed('socialAccount', { ...destination, network: 'facebook', profileUrl: PROFILE_URL });
  api.addRoute('GET', '/posts/:id/renditions', ({ params }) => {
    const { contentVersion, networks } = team.getRecord('post', params.id);
    const renditions = networks.map((network) => ({ network, ...RENDITION_URLS }));
    return { body: { contentVersion, renditions } };
  });

  const seedPost = (values) =>
    seed('post', {
      mediaAssetId: assetId,
      outputId: output.id,
      title: 'Pit stop',
      media: VIDEO,
      networks: ['facebook'],
      destinations: { facebook: destination },
      networkOptions: { facebook: { isPaidPartnership: true, disclosureText: 'Ad' } },
      caption: 'Four tires in 21.8 seconds',
      needsApproval: true,
      sponsorMemberId: sponsor.member.id,
      state: 'awaiting_approval',
      submittedAt: '2020-05-16T12:00:00.000Z',
      scheduledAt: '2099-05-16T17:00:00.000Z',
      isMediaReady: true,
      ...values,
    });

  const seedDelivery = (post, network, values) =>
    seed('delivery', { id: getDeliveryId(post.id, network), postId: post.id, network, ...values });

  function seedPublishedPost() {
    const publishedAt = new Date().toISOString();
    const post = seedPost({
      state: 'published',
      approvedContentVersion: 1,
      approvedAt: publishedAt,
      publishedAt,
    });
    seedDelivery(post, 'facebook', {
      state: 'published',
      url: 'https://example.com/p/1',
      publishedAt,
    });
    return post;
  }

  const getStoredPost = () => team.listRecords('post')[0];

  return { ...fixture, getStoredPost, sponsor, asset, seedPost, seedDelivery, seedPublishedPost };
}
