import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectText, fillInput, pressButton, pressControl } from '../support/interactions';
import { APPROVED_VALUES, createPublishingWorld } from '../support/publishingWorld';
import { renderApp } from '../support/renderApp';

const openScreen = (world, path) => renderApp({ world, role: 'member', path });

test('the composer sends a post to the only sponsor, marked as a paid partnership', async () => {
  const world = createPublishingWorld();
  await openScreen(world, `compose?assetId=${world.asset.id}`);

  await pressControl('checkbox', 'Facebook');
  fireEvent(screen.getByLabelText('Needs sponsor approval'), 'valueChange', true);
  await pressButton('Send to sponsor');

  await waitFor(() =>
    expect(world.getStoredPost()).toMatchObject({
      state: 'awaiting_approval',
      sponsorMemberId: world.sponsor.member.id,
      networkOptions: { facebook: { isPaidPartnership: true } },
    }),
  );
});

test('the composer says at once that a network is not linked', async () => {
  const world = createPublishingWorld();
  await openScreen(world, `compose?assetId=${world.asset.id}`);

  await pressControl('checkbox', 'Instagram');

  expect(screen.getByText(/No Instagram account is linked/)).toBeOnTheScreen();
});

test('the composer counts a caption that is too long', async () => {
  await openScreen(createPublishingWorld(), 'compose');

  await fillInput('Caption', 'x'.repeat(2201));

  expect(screen.getByText('2201 / 2200')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 2200 characters.')).toBeOnTheScreen();
});

test('scheduling on the free tier shows the upgrade prompt', async () => {
  await openScreen(createPublishingWorld({ tier: 'free' }), 'compose');

  await pressControl('radio', 'Schedule');

  await expectText(/doesn’t include scheduled publishing/);
});

test('the composer warns before an edit voids an approval', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost(APPROVED_VALUES);
  await openScreen(world, `compose?postId=${post.id}`);

  await fillInput('Caption', 'Another caption');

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
  const { device } = await openScreen(world, `compose?postId=${post.id}`);
  await screen.findByLabelText('Caption');
  world.seed('post', { id: post.id, caption: 'From a teammate', contentVersion: 2 });
  await act(() => device.sync());

  await pressButton('Publish');

  await expectText('Draft');
  expect(device.adapters.toasts).toEqual([expect.stringContaining('A teammate also changed')]);
});

test('a submit with an open choice shows the error at its field, and saves nothing', async () => {
  const world = createPublishingWorld();
  world.seed('socialAccount', { network: 'youtube', displayName: 'Apex TV' });
  await openScreen(world, `compose?assetId=${world.asset.id}`);
  await pressControl('checkbox', 'YouTube');
  await pressControl('checkbox', 'Facebook');

  await pressButton('Publish');

  await expectText('Choose who can see the video on YouTube.');
  expect(world.getStoredPost()).toBeUndefined();
});

test('a copy of a post whose media was deleted asks for media before it is saved', async () => {
  const world = createPublishingWorld();
  const post = world.seedPublishedPost();
  world.team.writeRecord('mediaAsset', world.asset.id, null);
  await openScreen(world, `compose?sourcePostId=${post.id}`);

  await pressButton('Save draft');

  await expectText('Choose a video or photo.');
});

test('a member sees, but cannot change, the approver of a submitted post', async () => {
  const world = createPublishingWorld();

  await openScreen(world, `compose?postId=${world.seedPost().id}`);

  await expectText('Needs approval from Sofia Petrov');
  expect(screen.queryByLabelText('Needs sponsor approval')).toBeNull();
});

test('a TikTok link that cannot post directly starts on the inbox', async () => {
  const world = createPublishingWorld();
  world.seed('socialAccount', { network: 'tiktok', capabilities: { canPostDirectly: false } });
  await openScreen(world, `compose?assetId=${world.asset.id}`);

  await pressControl('checkbox', 'TikTok');

  expect(screen.getByRole('radio', { name: 'Send to inbox' })).toBeChecked();
});

test('media that is chosen after YouTube gives it a title', async () => {
  await openScreen(createPublishingWorld(), 'compose');
  await pressControl('checkbox', 'YouTube');

  await pressButton(/^Media:/);
  await pressControl('radio', /Pit stop/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pit stop');
});
