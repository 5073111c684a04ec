import { screen } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { APPROVED_VALUES, createPublishingWorld } from '../support/publishingWorld';
import { renderApp } from '../support/renderApp';

const openScreen = (world, path, options) => renderApp({ world, role: 'member', path, ...options });

test('the Media tab counts the posts that need attention', async () => {
  const world = createPublishingWorld();
  world.seedPost({ isOverdue: true });
  world.seedPost({ state: 'draft', draftReason: 'rejected' });
  world.seedPost(APPROVED_VALUES);

  await openScreen(world, 'media?tab=queue');

  expect(await screen.findByRole('tab', { name: 'Media, 2 waiting' })).toBeOnTheScreen();
});

test('a filter lists only the posts in its state', async () => {
  const world = createPublishingWorld();
  world.seedPost({ caption: 'With Sofia' });
  world.seedPost({ state: 'draft', caption: 'Still being written' });
  await openScreen(world, 'media?tab=queue');

  await pressControl('tab', 'Drafts');

  await expectText('Still being written');
  expect(screen.queryByText('With Sofia')).toBeNull();
});

test('a post that may be live is called unconfirmed, not failed', async () => {
  const world = createPublishingWorld();
  const post = world.seedPost({ ...APPROVED_VALUES, state: 'failed' });
  world.seedDelivery(post, 'facebook', { state: 'unconfirmed', errorCode: 'outcome_unknown' });

  await openScreen(world, 'media?tab=queue');

  await expectText('Unconfirmed');
});

test('the delivery report is shared as a PDF with its links', async () => {
  const world = createPublishingWorld();
  world.seedPublishedPost();
  const sharing = { sharePdf: jest.fn() };
  await openScreen(world, 'delivery-report', { adapters: { sharing } });

  await pressButton('Share PDF');

  expect(sharing.sharePdf.mock.calls[0][0].html).toContain('href="https://example.com/p/1"');
});
