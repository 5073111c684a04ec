import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPublishingWorld } from '../support/publishingWorld';
import { renderApp } from '../support/renderApp';

const APPROVED = { state: 'scheduled', approvedContentVersion: 1 };

async function openScreen(world, path, options) {
  const app = await renderApp({ world, role: 'member', path, ...options });
  const press = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, press };
}

const getStoredPost = (world) => world.team.listRecords('post')[0];
const typeCaption = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Caption'), text);

test('the composer sends a post to the only sponsor, marked as a paid partnership', async () => {
  const world = createPublishingWorld();
  const { press } = await openScreen(world, `compose?assetId=${world.asset.id}`);

  await press('Facebook', 'checkbox');
  fireEvent(screen.getByLabelText('Needs sponsor approval'), 'valueChange', true);
  await press('Send to sponsor');

  await waitFor(() =>
    expect(getStoredPost(world)).toMatchObject({
      state: 'awaiting_approval',
      sponsorMemberId: world.sponsor.member.id,
      networkOptions: { facebook: { isPaidPartnership: true } },
    }),
  );
});

test('the composer says at once that a network is not linked', async () => {
  const world = createPublishingWorld();
  const { press } = await openScreen(world, `compose?assetId=${world.asset.id}`);

  await press('Instagram', 'checkbox');

  expect(screen.getByText(/No Instagram account is linked/)).toBeOnTheScreen();
});

test('the composer counts a caption that is too long', async () => {
  await openScreen(createPublishingWorld(), 'compose');

  await typeCaption('x'.repeat(2201));

  expect(screen.getByText('2201 / 2200')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 2200 characters.')).toBeOnTheScreen();
});

test('scheduling on the free tier shows the upgrade prompt', async () => {
  const { press } = await openScreen(createPublishingWorld({ tier: 'free' }), 'compose');

  await press('Schedule', 'radio');

  expect(await screen.findByText(/doesn’t include scheduled publishing/)).toBeOnTheScreen();
});

test('the composer warns before an edit voids an approval', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost(APPROVED);
  await openScreen(world, `compose?postId=${post.id}`);

  await typeCaption('Another caption');

  expect(screen.getByText('These changes need a new approval')).toBeOnTheScreen();
});

test('the composer saves, but does not submit, a draft that a teammate changed meanwhile', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost({
    state: 'draft',
    needsApproval: false,
    sponsorMemberId: null,
    scheduledAt: null,
  });
  const { press, device } = await openScreen(world, `compose?postId=${post.id}`);
  await screen.findByLabelText('Caption');
  world.seed('post', { id: post.id, caption: 'From a teammate', contentVersion: 2 });
  await waitFor(async () => {
    await device.sync();
    expect(device.getRecord('post', post.id).contentVersion).toBe(2);
  });

  await press('Publish');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(device.adapters.toasts).toEqual([expect.stringContaining('A teammate also changed')]);
});

test('the Media tab counts the posts that need attention', async () => {
  const world = createPublishingWorld();
  world.seedPost({ isOverdue: true });
  world.seedPost({ state: 'draft', draftReason: 'rejected' });
  world.seedPost(APPROVED);

  await openScreen(world, 'media?tab=queue');

  expect(await screen.findByRole('tab', { name: 'Media, 2 waiting' })).toBeOnTheScreen();
});

test('a post whose sponsor has left says what to do next', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost();
  world.seed('member', { id: world.sponsor.member.id, isActive: false });

  await openScreen(world, `posts/${post.id}`);

  expect(
    await screen.findByText(/choose another sponsor or remove the approval/),
  ).toBeOnTheScreen();
});

test('a late-approved post can be published now', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost({ ...APPROVED, scheduledAt: null });
  const { press } = await openScreen(world, `posts/${post.id}`);

  await press('Publish now');
  await press('Publish');

  await waitFor(() => expect(getStoredPost(world).isPublishNow).toBe(true));
});

test('an unconfirmed delivery can be marked as live', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost({ ...APPROVED, state: 'failed' });
  world.seedDelivery(post, 'facebook', { state: 'unconfirmed', errorCode: 'outcome_unknown' });
  const { press } = await openScreen(world, `posts/${post.id}`);

  await press('It’s live');

  await waitFor(() => expect(getStoredPost(world).state).toBe('published'));
});

test('the delivery report is shared as a PDF with its links', async () => {
  const world = createPublishingWorld();
  world.seedPublishedPost();
  const sharing = { sharePdf: jest.fn() };
  const { press } = await openScreen(world, 'delivery-report', { adapters: { sharing } });

  await press('Share PDF');

  expect(sharing.sharePdf.mock.calls[0][0].html).toContain('href="https://example.com/p/1"');
});
