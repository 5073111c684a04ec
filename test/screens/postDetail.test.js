import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  findButton,
  pressButton,
} from '../support/interactions';
import { APPROVED_VALUES, createPublishingFixture } from '../support/publishingFixture';
import { renderApp } from '../support/renderApp';

const openScreen = (fixture, path) => renderApp({ fixture, role: 'member', path });

test('a post whose sponsor has left says what to do next', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost();
  fixture.seed('member', { id: fixture.sponsor.member.id, isActive: false });

  await openScreen(fixture, `posts/${post.id}`);

  await expectText(/choose another sponsor or remove the approval/);
});

test('a post whose sponsor has left offers no new time', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost();
  fixture.seed('member', { id: fixture.sponsor.member.id, isActive: false });

  await openScreen(fixture, `posts/${post.id}`);

  await findButton('Edit');
  expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
});

test('a late-approved post can be published now', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ ...APPROVED_VALUES, scheduledAt: null });
  await openScreen(fixture, `posts/${post.id}`);

  await pressButton('Publish now');
  await pressButton('Publish');

  await waitFor(() => expect(fixture.getStoredPost().isPublishNow).toBe(true));
});

test('an unconfirmed delivery can be marked as live', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ ...APPROVED_VALUES, state: 'failed' });
  fixture.seedDelivery(post, 'facebook', { state: 'unconfirmed', errorCode: 'outcome_unknown' });
  await openScreen(fixture, `posts/${post.id}`);

  await pressButton('It’s live');

  await waitFor(() => expect(fixture.getStoredPost().state).toBe('published'));
});

test('an unconfirmed delivery links to the account', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ ...APPROVED_VALUES, state: 'failed' });
  fixture.seedDelivery(post, 'facebook', { state: 'unconfirmed', errorCode: 'outcome_unknown' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openScreen(fixture, `posts/${post.id}`);

  await pressButton('Look on Facebook');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/apex27');
});

test('a post that is going out can be stopped', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ ...APPROVED_VALUES, state: 'publishing' });
  fixture.seedDelivery(post, 'facebook', { state: 'sending' });
  await openScreen(fixture, `posts/${post.id}`);

  await pressButton('Stop publishing');
  await pressButton('Stop');

  await waitFor(() => expect(fixture.getStoredPost().isStopped).toBe(true));
});

test('a post that was approved for another account leads to a new approval', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ ...APPROVED_VALUES, state: 'failed' });
  fixture.seedDelivery(post, 'facebook', { state: 'failed', errorCode: 'account_changed' });
  await openScreen(fixture, `posts/${post.id}`);

  await pressButton('Edit and submit');
  await pressButton('Send to sponsor');

  await waitFor(() => expect(fixture.getStoredPost().state).toBe('awaiting_approval'));
});

test('a published post names the account that it went to, not the current one', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPublishedPost();
  const destinations = { facebook: { remoteId: '0', displayName: 'Old Page' } };
  fixture.seed('post', { id: post.id, destinations });

  await openScreen(fixture, `posts/${post.id}`);

  await expectText('Old Page on Facebook');
});

test('a withdrawn post can be edited and submitted', async () => {
  const fixture = createPublishingFixture();
  await openScreen(fixture, `posts/${fixture.seedPost().id}`);

  await chooseMenuItem('Withdraw');
  await pressButton('Withdraw post');

  expect(await findButton('Edit and submit')).toBeOnTheScreen();
});

test('a draft that is saved offline does not claim that it will run', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ state: 'draft' });
  const { device } = await openScreen(fixture, `compose?postId=${post.id}`);
  await fillInput('Caption', 'Written in the pit lane');
  await act(async () => device.adapters.setIsOnline(false));

  await pressButton('Save draft');

  await expectText('Draft on this phone');
});
