import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { expectText, fillInput, pressButton } from '../support/interactions';
import { createPublishingWorld } from '../support/publishingWorld';
import { renderApp } from '../support/renderApp';

const openScreen = (world, path) => renderApp({ world, credentials: world.sponsor, path });

/** `review` is the decision on the first version, which had `earlierContent`. */
function createWorldWithSecondVersion(review, earlierContent) {
  const world = createPublishingWorld();
  const post = world.seedPost({ contentVersion: 2 });
  world.seed('postReview', {
    postId: post.id,
    memberId: world.sponsor.member.id,
    contentVersion: 1,
    content: { ...post, ...earlierContent },
    decidedAt: '2020-05-16T11:00:00.000Z',
    ...review,
  });
  return world;
}

test('the Approvals tab counts the waiting posts', async () => {
  const world = createPublishingWorld();
  world.seedPost();
  world.seedPost({ isOverdue: true });

  await openScreen(world, 'approvals');

  expect(await screen.findByRole('tab', { name: 'Approvals, 2 waiting' })).toBeOnTheScreen();
});

test('the link of an email opens the post for approval', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost();
  await openScreen(world, `approvals/${post.id}`);

  await pressButton('Approve');
  await pressButton('Approve post');

  await waitFor(() => expect(world.team.getRecord('post', post.id).state).toBe('scheduled'));
});

test('a second version names an account that changed since the approval', async () => {
  const destinations = { facebook: { remoteId: '0', displayName: 'Old Page' } };
  const world = createWorldWithSecondVersion({ decision: 'approve' }, { destinations });

  await openScreen(world, 'approvals');

  await expectText('Version 2. Facebook account changed since you approved it.');
});

test('a second version shows the earlier comment on a tap', async () => {
  const world = createWorldWithSecondVersion(
    { decision: 'reject', comment: 'Give the time' },
    { caption: 'Fastest stop' },
  );
  await openScreen(world, 'approvals');

  await pressButton(/Version 2. Caption changed since your comment./);

  expect(screen.getByText(/You wrote: “Give the time”/)).toBeOnTheScreen();
});

test('a rejection without a comment is not sent', async () => {
  const world = createPublishingWorld();
  world.seedPost();
  await openScreen(world, 'approvals');

  await pressButton('Reject');
  await pressButton('Reject post');

  await expectText('Tell the team what to change');
  expect(world.team.listRecords('postReview')).toEqual([]);
});

test('a rejection can point to a moment of the video', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost();
  await openScreen(world, 'approvals');

  await pressButton('Reject');
  await fillInput('Comment', 'Our logo is hidden');
  fireEvent(screen.getByLabelText('Point to a moment'), 'valueChange', true);
  await pressButton('10 s later');
  await pressButton('Reject post');

  await waitFor(() => expect(world.team.getRecord('post', post.id).rejectAtSec).toBe(10));
});

test('a published post opens from the Media tab, with its link', async () => {
  const world = createPublishingWorld();
  world.seedPublishedPost();
  await openScreen(world, 'published');

  await pressButton(/Pit stop/);

  expect(await screen.findByRole('link', { name: 'Open the post on Facebook' })).toBeOnTheScreen();
});

test('the picture of a post still shows after a restart without a connection', async () => {
  const world = createPublishingWorld();
  world.seedPost();
  const { device } = await openScreen(world, 'approvals');
  await waitFor(() => expect(device.getState().local.postThumbnailUrls).toBeDefined());
  await cleanupAsync();
  world.api.addRoute('GET', '/posts/:id/renditions', () => ({ status: 503 }));

  const adapters = { storage: device.adapters.storage };
  await renderApp({ world, credentials: world.sponsor, path: 'approvals', adapters });

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/rendition\.jpg$/),
  );
});

test('a decision on the new version clears the notice of the refused one', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost();
  const { device } = await openScreen(world, 'approvals');
  await pressButton('Approve');
  world.seed('post', { id: post.id, contentVersion: 2 });
  await pressButton('Approve post');
  await expectText('Your approval wasn’t recorded');

  await pressButton('Approve');
  await pressButton('Approve post');

  await waitFor(() => expect(device.getState().queue).toEqual([]));
});
