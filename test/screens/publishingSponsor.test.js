import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPublishingWorld } from '../support/publishingWorld';
import { renderApp } from '../support/renderApp';

async function openScreen(world, path) {
  const app = await renderApp({ world, credentials: world.sponsor, path });
  const press = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, press };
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
  const { press } = await openScreen(world, `approvals/${post.id}`);

  await press('Approve');
  await press('Approve post');

  await waitFor(() => expect(world.team.getRecord('post', post.id).state).toBe('scheduled'));
});

test('a second version says what changed, and shows the earlier comment on a tap', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost({ contentVersion: 2 });
  world.seed('postReview', {
    postId: post.id,
    memberId: world.sponsor.member.id,
    contentVersion: 1,
    decision: 'reject',
    comment: 'Give the time',
    content: { ...post, caption: 'Fastest stop' },
    decidedAt: '2020-05-16T11:00:00.000Z',
  });
  const { press } = await openScreen(world, 'approvals');

  await press(/Version 2. Caption changed since your comment./);

  expect(screen.getByText(/You wrote: “Give the time”/)).toBeOnTheScreen();
});

test('a rejection without a comment is not sent', async () => {
  const world = createPublishingWorld();
  world.seedPost();
  const { press } = await openScreen(world, 'approvals');

  await press('Reject');
  await press('Reject post');

  expect(await screen.findByText('Tell the team what to change')).toBeOnTheScreen();
  expect(world.team.listRecords('postReview')).toEqual([]);
});

test('a rejection can point to a moment of the video', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost();
  const { press } = await openScreen(world, 'approvals');

  await press('Reject');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Our logo is hidden');
  fireEvent(screen.getByLabelText('Point to a moment'), 'valueChange', true);
  await press('10 s later');
  await press('Reject post');

  await waitFor(() => expect(world.team.getRecord('post', post.id).rejectAtSec).toBe(10));
});

test('a published post opens from the Media tab, with its link', async () => {
  const world = createPublishingWorld();
  world.seedPublishedPost();
  const { press } = await openScreen(world, 'published');

  await press(/Pit stop/);

  expect(await screen.findByRole('link', { name: 'Open the post on Facebook' })).toBeOnTheScreen();
});
