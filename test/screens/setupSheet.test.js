import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectFieldValue } from '../../src/store/selectors/sheetDrafts';
import { countUnsentWork } from '../../src/store/thunks/account';
import { savePreferences } from '../../src/store/thunks/preferences';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createSetupFixture,
  getInput,
  listLoggedChanges,
  renderSheet,
  saveSheet,
  syncDevice,
} from '../support/setupFixture';

function typeKeystrokes(label, texts) {
  texts.forEach((text) => fireEvent.changeText(getInput(label), text));
}

test('three keystrokes with a decimal comma are saved as one change', async () => {
  const { device } = await renderSheet();

  typeKeystrokes('Cold pressure FL', ['1', '1,', '1,7']);
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['tires.coldPressure.fl', 1.6, 1.7]]);
});

test('an empty input selects nothing on focus, which could replace a first digit', async () => {
  await renderSheet();

  expect(getInput('Hot pressure FL')).toHaveProp('selectTextOnFocus', false);
});

test('mirroring steps both wheels of an axle', async () => {
  await renderSheet();

  await pressControl('checkbox', 'Mirror Cold pressure left and right');
  await pressButton('Increase Cold pressure FL');

  expect(getInput('Cold pressure FR')).toHaveDisplayValue('1.61');
});

test('retyping a value in psi leaves nothing to save', async () => {
  const { device } = await renderSheet();
  await act(() => device.dispatch(savePreferences({ units: { pressure: 'psi' } })));

  typeKeystrokes('Cold pressure FL', ['2', '23.2']);

  expect(await findButton('Save')).toBeDisabled();
});

test('the sign button makes a value negative without a minus key', async () => {
  const { device } = await renderSheet({ section: 'suspension' });

  await pressButton('Change the sign of Camber FL');
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['suspension.camber.fl', 3, -3]]);
});

test('an implausible value shows the usual range', async () => {
  await renderSheet();

  await fillInput('Cold pressure FL', '17');

  await expectText('Usually 0.30 to 3.50 bar');
});

test('an implausible value is saved', async () => {
  const { device } = await renderSheet();

  await fillInput('Cold pressure FL', '17');
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['tires.coldPressure.fl', 1.6, 17]]);
});

test('text that is not a number stops the save and names the field', async () => {
  await renderSheet();

  await fillInput('Cold pressure FL', '1.7.');
  await pressButton('Save');

  await expectText(/^Cold pressure FL must be a number/);
});

test('a changed compound is highlighted on the tire set row', async () => {
  await renderSheet({ fixture: createSetupFixture({ 'tires.compound': 'Soft' }) });

  await expectText('was Medium');
});

test('the Build tab names the car’s model and chassis', async () => {
  const fixture = createSetupFixture();
  fixture.seed('car', { id: fixture.car.id, make: 'Porsche', model: '718', chassisId: 'C-114' });

  await renderSheet({ fixture, section: 'build' });

  expect(await findButton('Porsche 718')).toHaveTextContent(/Chassis C-114/);
});

test('the fuel used is divided among the logged laps', async () => {
  const fixture = createSetupFixture({ 'build.fuelStart': 55, 'build.fuelEnd': 50 });
  const sessionId = fixture.practice.id;
  const file = fixture.seed('telemetryFile', { sessionId, status: 'ready', lapCount: 2 });
  [1, 2].forEach((number) => fixture.seed('lap', { number, sessionId, telemetryFileId: file.id }));

  await renderSheet({ fixture, section: 'build' });

  expect(screen.getByLabelText('Per lap · 2 laps: 2.50 L')).toBeOnTheScreen();
});

test('an unsaved draft survives a restart', async () => {
  const { device, practice } = await renderSheet();

  await fillInput('Cold pressure FL', '1.7');

  await waitFor(async () => {
    const state = (await device.restart()).getState();
    expect(selectFieldValue(state, practice.id, 'tires.coldPressure.fl')).toBe(1.7);
  });
});

test('a drafted field counts as unsent work at sign-out', async () => {
  const { device } = await renderSheet();

  await fillInput('Cold pressure FL', '1.7');

  expect(await act(() => device.dispatch(countUnsentWork()))).toBe(1);
});

test('the draft of a deleted sheet does not count as unsent work', async () => {
  const { device, practice, deleteAsTeammate } = await renderSheet();
  await fillInput('Cold pressure FL', '1.7');

  deleteAsTeammate('session', practice.id);
  await syncDevice(device);

  await expectText('This setup sheet isn’t here');
  expect(await act(() => device.dispatch(countUnsentWork()))).toBe(0);
});

test('a revert removes the highlight and keeps both log entries', async () => {
  const { device } = await renderSheet();
  await fillInput('Cold pressure FL', '1.7');
  await saveSheet(device);

  await pressButton('1 change');
  await pressButton('Revert Cold pressure FL');
  await pressButton('Save changes');

  await waitFor(() => expect(listLoggedChanges(device)).toHaveLength(2));
  expect(screen.queryByText('was 1.60')).toBeNull();
});

test('a reason is saved with the change', async () => {
  const { device } = await renderSheet();
  await fillInput('Cold pressure FL', '1.7');

  await pressButton('1 change');
  await fillInput('Reason (optional)', 'Cold track');
  await pressButton('Save changes');

  await waitFor(() => expect(device.listRecords('setupChange')[0]?.reason).toBe('Cold track'));
});

test('a change that is saved offline says that it waits to sync', async () => {
  const { device } = await renderSheet();
  await act(async () => device.adapters.setIsOnline(false));
  await fillInput('Cold pressure FL', '1.7');
  await saveSheet(device);

  await pressButton('1 change');

  await expectText(/^Test owner · .* · Waiting to sync$/);
});

test('a pull does not overwrite a drafted field', async () => {
  const { device, saveTeammateChange } = await renderSheet();
  await fillInput('Cold pressure FL', '1.7');

  saveTeammateChange('tires.coldPressure.fl', 1.6, 1.65);
  saveTeammateChange('tires.coldPressure.fr', 1.6, 1.65);
  await syncDevice(device);

  await waitFor(() => expect(getInput('Cold pressure FR')).toHaveDisplayValue('1.65'));
  expect(getInput('Cold pressure FL')).toHaveDisplayValue('1.70');
});

test('a draft saved over a teammate’s change is merged by choice', async () => {
  const { device, team, practice, saveTeammateChange } = await renderSheet();
  await fillInput('Cold pressure FL', '1.7');
  saveTeammateChange('tires.coldPressure.fl', 1.6, 1.65);
  await syncDevice(device);
  await saveSheet(device);

  await syncDevice(device);
  await pressButton(/^You and a teammate changed 1 field differently/);
  await pressControl('radio', /^Cold pressure FL, yours: 1.70 bar/);
  await pressButton('Merge');

  await waitFor(() =>
    expect(team.getRecord('setupSheet', practice.id).sections.tires.coldPressure.fl).toBe(1.7),
  );
});

test('a member sees a baseline without a way to save', async () => {
  const fixture = createSetupFixture();

  await renderApp({ fixture, role: 'member', path: `sheets/${fixture.baseline.id}` });

  await expectText('Only an owner or admin can edit a baseline.');
  expect(screen.queryByLabelText('Save')).toBeNull();
});
