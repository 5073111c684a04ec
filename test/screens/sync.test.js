import { ENTITIES } from '@outlap/domain/entities';
import { act, screen, waitFor } from '@testing-library/react-native';
import { CAR, EVENT, SESSION } from '../../server/test/support/records';
import { ENTITY_NOUNS } from '../../src/config/editLabels';
import { syncFailed } from '../../src/store/slices/syncSlice';
import { createRecord, deleteRecord, updateRecord } from '../../src/store/thunks/edits';
import { openSession } from '../../src/store/thunks/session';
import { expectText, pressButton } from '../support/interactions';
import { createPublishingFixture } from '../support/publishingFixture';
import { createFakeFixture, renderApp } from '../support/renderApp';

let releasePulls;
afterEach(() => releasePulls?.());

/** Leaves pulls unanswered until the test has ended. A round that never ends would leak its timer. */
function suspendPulls(api) {
  const response = new Promise((resolve) => (releasePulls = () => resolve({ status: 503 })));
  api.addRoute('GET', '/sync', () => response);
}

/** Opens Sync offline, with one queued edit of an event. */
async function renderWithQueuedEdit(payload) {
  const fixture = createFakeFixture();
  const event = fixture.seed('event', EVENT);
  const app = await renderApp({ fixture, path: 'sync' });
  await expectText('Everything is synced');
  await act(async () => {
    app.device.adapters.setIsOnline(false);
    await app.device.dispatch(updateRecord('event', event.id, payload));
  });
  return { ...app, event, reconnect: () => act(async () => app.device.adapters.setIsOnline(true)) };
}

test('every entity that users can edit has a noun', () => {
  const editableEntities = ENTITIES.filter(
    ({ permissions }) => Object.keys(permissions).length > 0,
  );

  expect(Object.keys(ENTITY_NOUNS).sort()).toEqual(editableEntities.map(({ name }) => name).sort());
});

test('Sync does not claim to be synced before the first pull of a launch has ended', async () => {
  const { api, device } = await renderApp({ role: null });
  await expectText('Create an account');
  suspendPulls(api);
  await act(() => device.dispatch(openSession(api.addMember(api.createTeam(), { role: 'owner' }))));

  await pressButton('Sync status: Pending');

  await expectText('Syncing');
});

test('a waiting edit shows its attempts', async () => {
  await renderWithQueuedEdit({ hotel: 'Seeblick' });

  await expectText(/\d attempts?$/);
});

test('the waiting answers of a debrief share one card, in the user’s words', async () => {
  const fixture = createFakeFixture();
  const [car, event] = [fixture.seed('car', CAR), fixture.seed('event', EVENT)];
  const { id } = fixture.seed('session', { ...SESSION, eventId: event.id, carId: car.id });
  const { device } = await renderApp({ fixture, path: 'sync' });

  await act(async () => {
    device.adapters.setIsOnline(false);
    await device.dispatch(createRecord('debrief', { sessionId: id, trackTemperatureC: 31 }, id));
    await device.dispatch(updateRecord('debrief', id, { limitation: 'topSpeed' }));
  });

  await expectText('Practice · No. 27');
  await expectText('Track temperature: 31 °C · Biggest limitation: Top speed');
});

test('a sponsor’s waiting rejection names its post', async () => {
  const fixture = createPublishingFixture();
  const { id: postId, contentVersion } = fixture.seedPost();
  const { device } = await renderApp({ fixture, credentials: fixture.sponsor, path: 'sync' });
  const review = { postId, contentVersion, decision: 'reject', comment: 'Logo is cut off' };

  await act(() => {
    device.adapters.setIsOnline(false);
    return device.dispatch(createRecord('postReview', review));
  });

  await expectText('Rejection');
  await expectText('Pit stop');
});

test('an edit of a deleted record stays, with the reason and its content', async () => {
  const { team, event, reconnect } = await renderWithQueuedEdit({ hotel: 'Seeblick' });
  team.writeRecord('event', event.id, null);

  await reconnect();

  await expectText('A teammate deleted this.');
  expect(screen.getByText('Seeblick')).toBeOnTheScreen();
});

test('a refused edit names its record after that was deleted', async () => {
  const { team, event, reconnect } = await renderWithQueuedEdit({ hotel: 'Seeblick' });
  team.writeRecord('event', event.id, null);

  await reconnect();

  await expectText('A teammate deleted this.');
  await expectText(new RegExp(`^${EVENT.name} · `));
});

test('a waiting deletion names its record', async () => {
  const { device, event } = await renderWithQueuedEdit({ hotel: 'Seeblick' });

  await act(() => device.dispatch(deleteRecord('event', event.id)));

  await expectText('Deleted event');
  await expectText(EVENT.name);
});

test('a refused edit is discarded only after a question', async () => {
  const { team, event, reconnect } = await renderWithQueuedEdit({ hotel: 'Seeblick' });
  team.writeRecord('event', event.id, null);
  await reconnect();

  await pressButton('Discard');
  await pressButton('Discard edit');

  await expectText('Everything is synced');
});

test('a refused edit can be fixed and sent again', async () => {
  const { team, seed, event, reconnect } = await renderWithQueuedEdit({
    endDate: '2027-05-14',
  });
  seed('event', { id: event.id, startDate: '2027-05-15' });
  await reconnect();

  await pressButton('Fix');
  await pressButton(/^End date/);
  await act(() => screen.UNSAFE_getByType('DateTimePicker').props.onChange('2027-05-17'));
  await pressButton('Save and retry');

  await waitFor(() => expect(team.getRecord('event', event.id).endDate).toBe('2027-05-17'));
});

test('a pin mismatch is shown in its own words', async () => {
  const { device, api } = await renderApp({ path: 'sync' });
  await expectText('Everything is synced');
  suspendPulls(api);

  act(() => void device.dispatch(syncFailed('insecure_connection')));

  expect(screen.getByText('Secure connection could not be verified')).toBeOnTheScreen();
});
