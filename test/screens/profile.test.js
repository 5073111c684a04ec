import { act } from '@testing-library/react-native';
import { updateRecord } from '../../src/store/thunks/edits';
import { editDraft } from '../../src/store/thunks/sheetDrafts';
import { createAccountFixture } from '../support/accountFixture';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createSetupFixture } from '../support/setupFixture';

const ONE_UNSENT_CHANGE = '1 change hasn’t reached the server and will be lost.';

test.each([
  ['profile', 'mara@example.com'],
  ['profile/password', 'Change password'],
  ['profile/passkeys', 'No passkeys yet'],
  ['profile/add-team', 'Join team'],
])('%s opens', async (path, expectedText) => {
  await renderApp({ fixture: createAccountFixture(), path });

  await expectText(expectedText);
});

test('the Units row shows the chosen units', async () => {
  await renderApp({ path: 'profile' });
  await pressButton('Units');

  await pressControl('radio', 'psi');

  await expectText('psi · mm · kg · °C');
});

test('sign-out says how much work is unsent', async () => {
  const { device, member } = await renderApp({ path: 'profile' });
  await act(() => {
    device.adapters.setIsOnline(false);
    return device.dispatch(updateRecord('member', member.id, { displayName: 'Mara' }));
  });

  await pressButton('Sign out');

  await expectText(ONE_UNSENT_CHANGE);
});

test('leaving the team counts an unsaved setup value as unsent work', async () => {
  const fixture = createSetupFixture();
  const { device } = await renderApp({ fixture, role: 'member', path: 'profile' });
  const edit = { path: 'tires.coldPressure.fl', newValue: 1.7 };
  await act(() => device.dispatch(editDraft(fixture.practice.id, [edit])));

  await pressButton('Leave this team');

  await expectText(ONE_UNSENT_CHANGE);
});

test('an owner who wants to delete their data is led to the members', async () => {
  const fixture = createAccountFixture();
  fixture.api.addMember(fixture.team, { role: 'admin' });
  await renderApp({ fixture, path: 'profile' });

  await pressButton('Delete my data');
  await pressButton('Choose a new owner');

  await expectText('Test admin');
});
