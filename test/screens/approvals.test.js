import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { expectText, fillInput, pressButton } from '../support/interactions';
import { createPublishingFixture } from '../support/publishingFixture';
import { renderApp } from '../support/renderApp';

const openScreen = (fixture, path) => renderApp({ fixture, credentials: fixture.sponsor, path });

/** `review` is the decision on the first version, which had `earlierContent`. */
function createFixtureWithSecondVersion(review, earlierContent) {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ contentVersion: 2 });
  fixture.seed('postReview', {
    postId: post.id,
    memberId: fixture.sponsor.member.id,
    contentVersion: 1,
    content: { ...post, ...earlierContent },
    decidedAt: '2020-05-16T11:00:00.000Z',
    ...review,
  });
  return fixture;
}

test('the Approvals tab counts the waiting posts', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost();
  fixture.seedPost({ isOverdue: true });

  await openScreen(fixture, 'approvals');

  expect(await screen.findByRole('tab', { name: 'Approvals, 2 waiting' })).toBeOnTheScreen();
});

test('the link of an email opens the post for approval', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost();
  await openScreen(fixture, `approvals/${post.id}`);

  await pressButton('Approve');
  await pressButton('Approve post');

  await waitFor(() => expect(fixture.team.getRecord('post', post.id).state).toBe('scheduled'));
});

test('a second version names an account that changed since the approval', async () => {
  const destinations = { facebook: { remoteId: '0', displayName: 'Old Page' } };
  const fixture = createFixtureWithSecondVersion({ decision: 'approve' }, { destinations });

  await openScreen(fixture, 'approvals');

  await expectText('Version 2. Facebook account changed since you approved it.');
});

test('a second version shows the earlier comment on a tap', async () => {
  const fixture = createFixtureWithSecondVersion(
    { decision: 'reject', comment: 'Give the time' },
    { caption: 'Fastest stop' },
  );
  await openScreen(fixture, 'approvals');

  await pressButton(/Version 2. Caption changed since your comment./);

  expect(screen.getByText(/You wrote: “Give the time”/)).toBeOnTheScreen();
});

test('a rejection without a comment is not sent', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost();
  await openScreen(fixture, 'approvals');

  await pressButton('Reject');
  await pressButton('Reject post');

  await expectText('Tell the team what to change');
  expect(fixture.team.listRecords('postReview')).toEqual([]);
});

test('a rejection can point to a moment of the video', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost();
  await openScreen(fixture, 'approvals');

  await pressButton('Reject');
  await fillInput('Comment', 'Our logo is hidden');
  fireEvent(screen.getByLabelText('Point to a moment'), 'valueChange', true);
  await pressButton('10 s later');
  await pressButton('Reject post');

  await waitFor(() => expect(fixture.team.getRecord('post', post.id).rejectAtSec).toBe(10));
});

test('a published post opens from the Media tab, with its link', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPublishedPost();
  await openScreen(fixture, 'published');

  await pressButton(/Pit stop/);

  expect(await screen.findByRole('link', { name: 'Open the post on Facebook' })).toBeOnTheScreen();
});

test('the picture of a post still shows after a restart without a connection', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost();
  const { device } = await openScreen(fixture, 'approvals');
  await waitFor(() => expect(device.getState().local.postThumbnailUrls).toBeDefined());
  await cleanupAsync();
  fixture.api.addRoute('GET', '/posts/:id/renditions', () => ({ status: 503 }));

  const adapters = { storage: device.adapters.storage };
  await renderApp({ fixture, credentials: fixture.sponsor, path: 'approvals', adapters });

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/rendition\.jpg$/),
  );
});

test('a decision on the new version clears the notice of the refused one', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost();
  const { device } = await openScreen(fixture, 'approvals');
  await pressButton('Approve');
  fixture.seed('post', { id: post.id, contentVersion: 2 });
  await pressButton('Approve post');
  await expectText('Your approval wasn’t recorded');

  await pressButton('Approve');
  await pressButton('Approve post');

  await waitFor(() => expect(device.getState().queue).toEqual([]));
});
