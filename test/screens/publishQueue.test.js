import { screen } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { APPROVED_VALUES, createPublishingFixture } from '../support/publishingFixture';
import { renderApp } from '../support/renderApp';

const openScreen = (fixture, path, options) =>
  renderApp({ fixture, role: 'member', path, ...options });

test('the Media tab counts the posts that need attention', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost({ isOverdue: true });
  fixture.seedPost({ state: 'draft', draftReason: 'rejected' });
  fixture.seedPost(APPROVED_VALUES);

  await openScreen(fixture, 'media?tab=queue');

  expect(await screen.findByRole('tab', { name: 'Media, 2 waiting' })).toBeOnTheScreen();
});

test('a filter lists only the posts in its state', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost({ caption: 'With Sofia' });
  fixture.seedPost({ state: 'draft', caption: 'Still being written' });
  await openScreen(fixture, 'media?tab=queue');

  await pressControl('tab', 'Drafts');

  await expectText('Still being written');
  expect(screen.queryByText('With Sofia')).toBeNull();
});

test('a post that may be live is called unconfirmed, not failed', async () => {
  const fixture = createPublishingFixture();
  const post = fixture.seedPost({ ...APPROVED_VALUES, state: 'failed' });
  fixture.seedDelivery(post, 'facebook', { state: 'unconfirmed', errorCode: 'outcome_unknown' });

  await openScreen(fixture, 'media?tab=queue');

  await expectText('Unconfirmed');
});

test('the delivery report is shared as a PDF with its links', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPublishedPost();
  const sharing = { sharePdf: jest.fn() };
  await openScreen(fixture, 'delivery-report', { adapters: { sharing } });

  await pressButton('Share PDF');

  expect(sharing.sharePdf.mock.calls[0][0].html).toContain('href="https://example.com/p/1"');
});
