import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectFieldValue } from '../../src/store/selectors/sheetDrafts';
import { countUnsentWork } from '../../src/store/thunks/account';
import { savePreferences } from '../../src/store/thunks/preferences';
import { renderApp } from '../support/renderApp';
import {
  BASELINE_SECTIONS,
  createSetupWorld,
  findButton,
  listLoggedChanges,
  passChecklist,
  renderSheet,
} from '../support/setupWorld';

const getInput = (label) => screen.getByLabelText(label);
const typeInto = (label, text) => fireEvent.changeText(getInput(label), text);
const pressButton = async (name) => fireEvent.press(await findButton(name));

async function saveSheet(device) {
  await pressButton('Save');
  await waitFor(() => expect(device.adapters.toasts.at(-1)).toMatch(/^Saved/));
}

test('three keystrokes with a decimal comma are saved as one change', async () => {
  const { device } = await renderSheet();

  ['1', '1,', '1,7'].forEach((text) => typeInto('Cold pressure FL', text));
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['tires.coldPressure.fl', 1.6, 1.7]]);
});

test('mirroring steps both wheels of an axle', async () => {
  await renderSheet();

  fireEvent.press(screen.getByLabelText('Mirror Cold pressure left and right'));
  await pressButton('Increase Cold pressure FL');

  expect(getInput('Cold pressure FR')).toHaveDisplayValue('1.61');
});

test('retyping a value in psi leaves nothing to save', async () => {
  const { device } = await renderSheet();
  await act(() => device.dispatch(savePreferences({ units: { pressure: 'psi' } })));

  ['2', '23.2'].forEach((text) => typeInto('Cold pressure FL', text));

  expect(await findButton('Save')).toBeDisabled();
});

test('the sign button makes a value negative without a minus key', async () => {
  const { device } = await renderSheet({ section: 'suspension' });

  fireEvent.press(screen.getByLabelText('Change the sign of Camber FL'));
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['suspension.camber.fl', 3, -3]]);
});

test('an implausible value warns and still saves', async () => {
  const { device } = await renderSheet();

  typeInto('Cold pressure FL', '17');
  fireEvent(getInput('Cold pressure FL'), 'blur');
  await saveSheet(device);

  expect(screen.getByText('Usually 0.30 to 3.50 bar')).toBeOnTheScreen();
  expect(listLoggedChanges(device)).toEqual([['tires.coldPressure.fl', 1.6, 17]]);
});

test('text that is not a number stops the save and names the field', async () => {
  await renderSheet();

  typeInto('Cold pressure FL', '1.7.');
  await pressButton('Save');

  expect(await screen.findByText(/^Cold pressure FL must be a number/)).toBeOnTheScreen();
});

test('an unsaved draft survives a restart', async () => {
  const { device, practice } = await renderSheet();

  typeInto('Cold pressure FL', '1.7');

  await waitFor(async () => {
    const state = (await device.restart()).getState();
    expect(selectFieldValue(state, practice.id, 'tires.coldPressure.fl')).toBe(1.7);
  });
});

test('a drafted field counts as unsent work at sign-out', async () => {
  const { device } = await renderSheet();

  typeInto('Cold pressure FL', '1.7');

  expect(await device.dispatch(countUnsentWork())).toBe(1);
});

test('a revert removes the highlight and keeps both log entries', async () => {
  const { device } = await renderSheet();
  typeInto('Cold pressure FL', '1.7');
  await saveSheet(device);

  await pressButton('1 change');
  await pressButton('Revert Cold pressure FL');
  await pressButton('Save changes');

  await waitFor(() => expect(listLoggedChanges(device)).toHaveLength(2));
  expect(screen.queryByText('was 1.60')).toBeNull();
});

test('a reason is saved with the change', async () => {
  const { device } = await renderSheet();
  typeInto('Cold pressure FL', '1.7');

  await pressButton('1 change');
  fireEvent.changeText(
    await screen.findByLabelText('Reason for the unsaved changes'),
    'Cold track',
  );
  await pressButton('Save changes');

  await waitFor(() => expect(device.listRecords('setupChange')[0]?.reason).toBe('Cold track'));
});

test('a pull does not overwrite a drafted field', async () => {
  const { device, saveTeammateChange } = await renderSheet();
  typeInto('Cold pressure FL', '1.7');

  saveTeammateChange('tires.coldPressure.fl', 1.6, 1.65);
  saveTeammateChange('tires.coldPressure.fr', 1.6, 1.65);
  await act(device.sync);

  await waitFor(() => expect(getInput('Cold pressure FR')).toHaveDisplayValue('1.65'));
  expect(getInput('Cold pressure FL')).toHaveDisplayValue('1.7');
});

test('a draft saved over a teammate’s change is merged by choice', async () => {
  const { device, team, practice, saveTeammateChange } = await renderSheet();
  typeInto('Cold pressure FL', '1.7');
  saveTeammateChange('tires.coldPressure.fl', 1.6, 1.65);
  await act(device.sync);
  await saveSheet(device);

  await act(device.sync);
  fireEvent.press(await screen.findByText('You and a teammate changed 1 field differently'));
  fireEvent.press(await screen.findByLabelText(/^Cold pressure FL, yours: 1.70 bar/));
  await pressButton('Merge');

  await waitFor(() =>
    expect(team.getRecord('setupSheet', practice.id).sections.tires.coldPressure.fl).toBe(1.7),
  );
});

test('an incomplete checklist offers no sign-off', async () => {
  await renderSheet({ section: 'safety' });

  fireEvent.press(screen.getByLabelText('Brakes: Pass'));

  expect(screen.getByText('1 of 22 checked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sign off')).toBeNull();
});

test('a mechanical change that arrives by sync voids the sign-off and is named', async () => {
  const world = createSetupWorld(passChecklist(BASELINE_SECTIONS));
  const { device } = await renderSheet({ world, section: 'safety' });
  await pressButton('Sign off');
  await pressButton('Sign off the car');
  await screen.findByText('Signed off by Test owner');
  await act(device.sync);

  world.saveTeammateChange('chassis.brakeBias', 58, 57);
  await act(device.sync);

  expect(await screen.findByText(/^Brake bias changed \(Tom Okafor/)).toBeOnTheScreen();
});

test('a new sheet suggests cold pressures from the last run, and names it', async () => {
  const tires = { ...BASELINE_SECTIONS.tires, hotPressure: { fl: 2.05 } };
  const world = createSetupWorld({ ...BASELINE_SECTIONS, tires });
  await renderApp({ world, path: `sheets/${world.qualifying.id}` });
  await pressButton('Start sheet');
  await screen.findByText(/^From Practice, assuming the same temperature/);

  await pressButton('Use the suggested cold pressures');

  expect(getInput('Cold pressure FL')).toHaveDisplayValue('1.56');
});

test('a sheet moves to the car that its session has now', async () => {
  const world = createSetupWorld();
  const otherCar = world.seed('car', { number: '72', name: 'M4' });
  world.seed('session', { id: world.practice.id, carId: otherCar.id });
  const { device } = await renderSheet({ world });

  fireEvent.press(screen.getByText('This sheet was written for No. 27'));
  await pressButton('Move sheet');

  await waitFor(() =>
    expect(device.getRecord('setupSheet', world.practice.id).carId).toBe(otherCar.id),
  );
  expect(listLoggedChanges(device)).toContainEqual(['build.engineId', 'E-27', null]);
});

test('a member sees a baseline without a way to save', async () => {
  const world = createSetupWorld();

  await renderApp({ world, role: 'member', path: `sheets/${world.baseline.id}` });

  expect(await screen.findByText('Only an owner or admin can edit a baseline.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save')).toBeNull();
});
