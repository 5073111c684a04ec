import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectText, fillInput, pressButton, pressControl } from '../support/interactions';
import { APPROVED_VALUES, createPublishingFixture } from '../support/publishingFixture';
import { renderApp } from '../support/renderApp';

const openScreen = (fixture, path) => renderApp({ fixture, role: 'member', path });

test('the composer sends a post to the only sponsor, marked as a paid partnership', async () => {
  const fixture = createPublishingFixture();
  await openScreen(fixture, `compose?assetId=${fixture.asset.id}`);

  await pressControl('checkbox', 'Facebook');
  fireEvent(screen.getByLabelText('Needs sponsor approval'), 'valueChange', true);
  await pressButton('Send to sponsor');

  await waitFor(() =>
    expect(fixture.getStoredPost()).toMatchObject({
      state: 'awaiting_approval',
      sponsorMemberId: fixture.sponsor.member.id,
      networkOptions: { facebook: { isPaidPartnership: true } },
    }),
  );
});

test('the composer says at once that a network is not linked', async () => {
  const fixture = createPublishingFixture();
  await openScreen(fixture, `compose?assetId=${fixture.asset.id}`);

  await pressControl('checkbox', 'Instagram');

  expect(screen.getByText(/No Instagram account is linked/)).toBeOnTheScreen();
});

test('the composer counts a caption that is too long', async () => {
  await openScreen(createPublishingFixture(), 'compose');

  await fillInput('Caption', 'x'.repeat(2201));

  expect(screen.getByText('2201 / 2200')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 2200 characters.')).toBeOnTheScreen();
});

test('scheduling on the free tier shows the upgrade prompt', async () => {
  await openScreen(createPublishingFixture({ tier: 'free' }), 'compose');

  await pressControl('radio', 'Schedule');

  await expectText(/doesn’t include scheduled publishing/);
});

test('the composer warns before an edit voids an approval', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost(APPROVED_VALUES);
  await openScreen(fixture, `compose?postId=${post.id}`);

  await fillInput('Caption', 'Another caption');

  expect(screen.getByText('These changes need a new approval')).toBeOnTheScreen();
});

test('the composer saves, but does not submit, a draft that a teammate changed meanwhile', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({
    state: 'draft',
    needsApproval: false,
    sponsorMemberId: null,
    scheduledAt: null,
  });
  const { device } = await openScreen(fixture, `compose?postId=${post.id}`);
  await screen.findByLabelText('Caption');
  fixture.seed('post', { id: post.id, caption: 'From a teammate', contentVersion: 2 });
  await act(() => device.sync());

  await pressButton('Publish');

  await expectText('Draft');
  expect(device.adapters.toasts).toEqual([expect.stringContaining('A teammate also changed')]);
});

test('a submit with an open choice shows the error at its field, and saves nothing', async () => {
  const fixture = createPublishingFixture();
  fixture.seed('socialAccount', { network: 'youtube', displayName: 'Apex TV' });
  await openScreen(fixture, `compose?assetId=${fixture.asset.id}`);
  await pressControl('checkbox', 'YouTube');
  await pressControl('checkbox', 'Facebook');

  await pressButton('Publish');

  await expectText('Choose who can see the video on YouTube.');
  expect(fixture.getStoredPost()).toBeUndefined();
});

test('a copy of a post whose media was deleted asks for media before it is saved', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPublishedPost();
  fixture.team.writeRecord('mediaAsset', fixture.asset.id, null);
  await openScreen(fixture, `compose?sourcePostId=${post.id}`);

  await pressButton('Save draft');

  await expectText('Choose a video or photo.');
});

test('a member sees, but cannot change, the approver of a submitted post', async () => {
  const fixture = createPublishingFixture();

  await openScreen(fixture, `compose?postId=${fixture.seedPost().id}`);

  await expectText('Needs approval from Sofia Petrov');
  expect(screen.queryByLabelText('Needs sponsor approval')).toBeNull();
});

test('a TikTok link that cannot post directly starts on the inbox', async () => {
  const fixture = createPublishingFixture();
  fixture.seed('socialAccount', { network: 'tiktok', capabilities: { canPostDirectly: false } });
  await openScreen(fixture, `compose?assetId=${fixture.asset.id}`);

  await pressControl('checkbox', 'TikTok');

  expect(screen.getByRole('radio', { name: 'Send to inbox' })).toBeChecked();
});

test('media that is chosen after YouTube gives it a title', async () => {
  await openScreen(createPublishingFixture(), 'compose');
  await pressControl('checkbox', 'YouTube');

  await pressButton(/^Media:/);
  await pressControl('radio', /Pit stop/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pit stop');
});
