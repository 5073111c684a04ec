import { getVisibilityId } from '@outlap/domain/setup';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  pressButton,
  pressControl,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createSetupFixture, getInput, renderSheet } from '../support/setupFixture';

async function getSharedHtml(valuesByPath) {
  const sharePdf = jest.fn();
  await renderSheet({
    fixture: createSetupFixture(valuesByPath),
    adapters: { sharing: { sharePdf } },
  });
  await chooseMenuItem('Share as PDF');
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.calls[0][0].html;
}

test('a comparison lists the fields that differ from the baseline', async () => {
  await renderSheet({ fixture: createSetupFixture({ 'chassis.brakeBias': 56 }) });

  await chooseMenuItem('Compare with another sheet');

  expect(await screen.findByLabelText('Brake bias: from 58 to 56 %')).toBeOnTheScreen();
});

test('the PDF marks a changed value with its baseline value', async () => {
  const html = await getSharedHtml({ 'chassis.brakeBias': 56 });

  expect(html).toMatch(/class="changed">\s*56\s*<small>was 58/);
});

test('the PDF lists a changed time in the event’s timezone', async () => {
  const html = await getSharedHtml({ 'scales.weighedAt': '2027-05-15T06:00:00.000Z' });

  expect(html).toContain('<b>15 May, 08:00</b>');
});

test('the PDF prints notes as text', async () => {
  const html = await getSharedHtml({ 'chassis.notes': '<script>alert(1)</script>' });

  expect(html).toContain('&lt;script&gt;');
});

test.each(['psi', 'US'])('the unit choice %s shows 1.6 bar as 23.2', async (choice) => {
  await renderSheet();

  await chooseMenuItem('Units');
  await pressControl('radio', choice);

  await waitFor(() => expect(getInput('Cold pressure FL')).toHaveDisplayValue('23.2'));
});

test('a baseline is renamed', async () => {
  const fixture = createSetupFixture();
  await renderApp({ fixture, path: `sheets/${fixture.baseline.id}` });

  await chooseMenuItem('Rename');
  await fillInput('Name', 'Low downforce');
  await pressButton('Save name');

  await expectText('Low downforce');
});

test('a team adds a field of its own', async () => {
  const { device } = await renderApp({ fixture: createSetupFixture(), path: 'setup-fields' });

  await pressButton('Add a field');
  await fillInput('Name', 'Boost');
  await pressButton('Save field');

  await waitFor(() =>
    expect(device.listRecords('setupField')).toMatchObject([{ section: 'build', label: 'Boost' }]),
  );
});

test('a team hides a field', async () => {
  const { device } = await renderApp({ fixture: createSetupFixture(), path: 'setup-fields' });

  fireEvent(await screen.findByLabelText('Main jet'), 'valueChange', false);

  await waitFor(() =>
    expect(device.listRecords('setupFieldVisibility')).toMatchObject([
      { path: 'build.mainJet', isHidden: true },
    ]),
  );
});

test('a sheet shows the team’s own fields', async () => {
  const fixture = createSetupFixture();
  fixture.seed('setupField', { section: 'build', label: 'Boost' });

  await renderSheet({ fixture, section: 'build' });

  expect(await screen.findByLabelText('Boost')).toBeOnTheScreen();
});

test('a sheet leaves out a hidden field', async () => {
  const fixture = createSetupFixture();
  const path = 'build.mainJet';
  fixture.seed('setupFieldVisibility', { id: getVisibilityId(path), path, isHidden: true });

  await renderSheet({ fixture, section: 'build' });

  await screen.findByLabelText('Air restrictor');
  expect(screen.queryByLabelText('Main jet')).toBeNull();
});
