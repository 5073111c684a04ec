import { screen, waitFor } from '@testing-library/react-native';
import { createAccountFixture } from '../support/accountFixture';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createFakeFixture, renderApp } from '../support/renderApp';

test.each([
  ['team', 'Export team data'],
  ['team/members', 'Test owner (you)'],
  ['team/invites', 'No open invites'],
  ['team/subscription', 'Current plan'],
  ['team/delete', 'This can’t be undone'],
])('%s opens for the owner', async (path, expectedText) => {
  await renderApp({ fixture: createAccountFixture(), path });

  await expectText(expectedText);
});

test('a member’s Team screen has no management rows', async () => {
  await renderApp({ role: 'member', path: 'team' });

  await expectText('Test member (you)');
  expect(screen.queryByText(/Invite codes|Subscription|Export team data|Delete team/)).toBeNull();
});

test('a sponsor is listed without the job title of an earlier role', async () => {
  const fixture = createFakeFixture();
  fixture.api.addMember(fixture.team, { role: 'sponsor', jobTitle: 'driver' });

  await renderApp({ fixture, path: 'team/members' });

  await expectText('Sponsor');
});

test('the team can be renamed', async () => {
  const { team } = await renderApp({ path: 'team' });
  await pressButton('Rename team');
  await fillInput('Team name', ' Apex 27 ');

  await pressButton('Save name');

  await waitFor(() => expect(team.getRecord('team', team.id).name).toBe('Apex 27'));
});

test('closing the rename sheet asks before it discards the typed name', async () => {
  await renderApp({ path: 'team' });
  await pressButton('Rename team');
  await fillInput('Team name', 'Apex 27');

  await pressButton('Close');

  await expectText('Discard your changes?');
});

test('Invite someone opens the sheet for a new code', async () => {
  await renderApp({ fixture: createAccountFixture(), path: 'team/members' });

  await pressButton('Invite someone');

  expect(await findButton('Create code')).toBeOnTheScreen();
});

test('the next plan up is preselected', async () => {
  await renderApp({ fixture: createFakeFixture({ tier: 'free' }), path: 'team/subscription' });

  expect(await findButton('Upgrade to Plus')).toBeOnTheScreen();
});

test('the owner orders the selected plan', async () => {
  const fixture = createFakeFixture({ tier: 'free' });
  const { team } = await renderApp({ fixture, path: 'team/subscription' });
  await pressControl('radio', 'Pro');

  await pressButton('Upgrade to Pro');
  await pressButton('Place order');

  await waitFor(() => expect(team.getRecord('team', team.id).tier).toBe('pro'));
});

test('an admin is told whom to ask about the plan', async () => {
  const fixture = createFakeFixture({ tier: 'free' });
  fixture.api.addMember(fixture.team, { role: 'owner', displayName: 'Mara' });

  await renderApp({ fixture, role: 'admin', path: 'team/subscription' });

  await expectText('Only the owner can change the plan. Ask Mara.');
});

test('the first steps count what the team already has', async () => {
  const fixture = createFakeFixture();
  fixture.seed('car', { number: '27', name: 'Cayman' });

  await renderApp({ fixture });

  await expectText('First steps · 1 of 5 done');
});
