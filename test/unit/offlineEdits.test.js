import { createRecord } from '../../src/store/thunks/edits';
import { createFakeApi } from '../fakeApi';
import { startDevice } from '../support/testDevice';

test('an offline edit survives a restart', async () => {
  const api = createFakeApi();
  const credentials = api.addMember(api.createTeam(), { role: 'owner' });
  const device = await startDevice({ credentials, httpAdapter: api.httpAdapter });
  const carId = await device.dispatch(createRecord('car', { number: '27', name: 'Cayman' }));

  const restartedDevice = await device.restart();

  expect(restartedDevice.getRecord('car', carId).name).toBe('Cayman');
});
