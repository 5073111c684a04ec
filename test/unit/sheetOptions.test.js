import { selectSheetOptions } from '../../src/components/setup/sheetOptions';
import { createFakeApi } from '../fakeApi';
import { startDevice } from '../support/testDevice';

const EVENT = { name: 'Round 3', startDate: '2027-05-15', timezone: 'UTC' };

test('the sheets after the latest 60 are dated by their year', async () => {
  const api = createFakeApi();
  const team = api.createTeam();
  const carId = api.seedRecord(team, 'car', { number: '27' }).id;
  const eventId = api.seedRecord(team, 'event', EVENT).id;
  for (let runNumber = 1; runNumber <= 61; runNumber += 1) {
    const gridTime = '2027-05-15T07:00:00.000Z';
    const { id } = api.seedRecord(team, 'session', { eventId, carId, gridTime, runNumber });
    api.seedRecord(team, 'setupSheet', { id, sessionId: id, carId });
  }
  const credentials = api.addMember(team, { role: 'owner' });
  const device = await startDevice({ credentials, httpAdapter: api.httpAdapter });
  await device.sync();

  const subtitles = selectSheetOptions(device.getState()).map((option) => option.subtitle);

  expect(subtitles.slice(59)).toEqual(['Round 3 · Sat 15 May', 'Round 3 · 2027']);
});
