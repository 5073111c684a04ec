import { act, screen } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import {
  createSetupFixture,
  listLoggedChanges,
  PASSED_CHECKLIST,
  renderSheet,
  saveSheet,
  syncDevice,
} from '../support/setupFixture';

function renderChecklist(valuesByPath) {
  const fixture = createSetupFixture({ ...PASSED_CHECKLIST, ...valuesByPath });
  return renderSheet({ fixture, section: 'safety' });
}

async function signOff() {
  await pressButton('Sign off');
  await pressButton('Sign off the car');
  await expectText('Signed off by Test owner');
}

const setIsOnline = (device, isOnline) => act(async () => device.adapters.setIsOnline(isOnline));

test('an incomplete checklist offers no sign-off', async () => {
  await renderSheet({ section: 'safety' });

  await pressControl('radio', 'Brakes: Pass');

  await expectText('1 of 22 checked');
  expect(screen.queryByLabelText('Sign off')).toBeNull();
});

test('a completed checklist can be saved for someone else to sign', async () => {
  const { device } = await renderChecklist({ 'safety.items.brakes.status': null });

  await pressControl('radio', 'Brakes: Pass');
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['safety.items.brakes.status', null, 'pass']]);
  expect(device.listRecords('safetySignOff')).toEqual([]);
});

test('a mechanical change that arrives by sync voids the sign-off and is named', async () => {
  const { device, saveTeammateChange } = await renderChecklist();
  await signOff();
  await syncDevice(device);

  saveTeammateChange('chassis.brakeBias', 58, 57);
  await syncDevice(device);

  await expectText(/^Brake bias changed \(Tom Okafor/);
});

test('an offline sign-off says that it waits to sync', async () => {
  const { device } = await renderChecklist();
  await setIsOnline(device, false);

  await signOff();

  await expectText(/ · Waiting to sync$/);
});

test('a sign-off that the server rejects is reported on the sheet', async () => {
  const { device, saveTeammateChange } = await renderChecklist();
  await setIsOnline(device, false);
  await signOff();

  saveTeammateChange('chassis.brakeBias', 58, 57);
  await setIsOnline(device, true);
  await syncDevice(device);

  await expectText('Your sign-off was refused');
});
