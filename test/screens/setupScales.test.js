import { act, screen } from '@testing-library/react-native';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  createSetupFixture,
  listLoggedChanges,
  renderSheet,
  saveSheet,
} from '../support/setupFixture';

const WEIGHED_AT = '2020-05-15T07:00:00.000Z';
const STALE_TITLE = /^These weights may be out of date/;

function renderScales(fixture = createSetupFixture({ 'scales.weighedAt': WEIGHED_AT })) {
  return renderSheet({ fixture, section: 'scales' });
}

async function pickValue(label, value) {
  await pressButton(label);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  await act(async () => {
    picker.props.onChange(value);
    picker.props.onClose();
  });
}

function renderStaleScales() {
  const fixture = createSetupFixture({ 'scales.weighedAt': WEIGHED_AT });
  fixture.saveTeammateChange('chassis.rideHeight.rl', null, 80);
  return renderScales(fixture);
}

test('an earlier weigh-in is entered in the event’s timezone', async () => {
  const { device } = await renderScales(createSetupFixture());

  await pressButton('Weighed: not set');
  await pickValue(/^Date: /, '2020-05-15');
  await pickValue(/^Track time: /, '09:00');
  await pressButton('Set the time');
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['scales.weighedAt', null, WEIGHED_AT]]);
});

test('a weigh-in in the future is refused', async () => {
  await renderScales();

  await pressButton(/^Weighed: /);
  await pickValue(/^Date: /, '2999-01-01');
  await pressButton('Set the time');

  await expectText('This is still in the future');
});

test('a weigh-in time can be cleared', async () => {
  await renderScales();

  await pressButton(/^Weighed: /);
  await pressButton('Clear');

  expect(await findButton('Weighed: not set')).toBeOnTheScreen();
});

test('a ride height change after the weigh-in marks the weights as stale', async () => {
  await renderStaleScales();

  await expectText(/^Ride height RL changed after the car was weighed/);
});

test('a new weigh-in time removes the stale weight notice', async () => {
  await renderStaleScales();

  await pressButton(STALE_TITLE);
  await pressButton('Set the time');

  await findButton(/^Weighed: (?!Fri 15 May, 09:00)/);
  expect(screen.queryByText(STALE_TITLE)).toBeNull();
});

test('ballast that is saved together with the weigh-in leaves the weights current', async () => {
  const { device } = await renderScales();

  await fillInput('Ballast', '20');
  await pressButton(/^Weighed: /);
  await pickValue(/^Date: /, '2020-05-16');
  await pressButton('Set the time');
  await saveSheet(device);

  expect(screen.queryByText(STALE_TITLE)).toBeNull();
});

test('one tap says that the driver was aboard', async () => {
  const { device } = await renderScales();

  await pressControl('radio', 'Yes');
  await saveSheet(device);

  expect(listLoggedChanges(device)).toEqual([['scales.includesDriver', null, true]]);
});
