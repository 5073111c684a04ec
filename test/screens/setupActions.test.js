import { getVisibilityId } from '@outlap/domain/setup';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import {
  BASELINE_SECTIONS,
  createSetupWorld,
  findButton,
  renderSheet,
} from '../support/setupWorld';

const CHANGED_SECTIONS = {
  ...BASELINE_SECTIONS,
  chassis: { brakeBias: 56, notes: '<script>alert(1)</script>' },
  tires: { ...BASELINE_SECTIONS.tires, hotPressure: { fl: 2.05 } },
};

async function chooseMenuItem(name, options) {
  const app = await renderSheet({ world: createSetupWorld(CHANGED_SECTIONS), ...options });
  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText(name));
  return app;
}

async function getSharedHtml() {
  const sharePdf = jest.fn();
  await chooseMenuItem('Share as PDF', { adapters: { sharing: { sharePdf } } });
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.calls[0][0].html;
}

test('marking a sheet as a baseline copies its settings without its readings', async () => {
  const { device } = await chooseMenuItem('Mark as baseline');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Lakeside dry');
  fireEvent.press(await findButton('Create baseline'));

  await screen.findByText('No. 27 · Baseline');
  const { sections } = device.listRecords('setupSheet').find(({ name }) => name === 'Lakeside dry');
  expect([sections.chassis.brakeBias, sections.tires.hotPressure]).toEqual([56, undefined]);
});

test('a sheet is copied to a session that has none', async () => {
  const { device, qualifying } = await chooseMenuItem('Copy to another car or session');

  fireEvent.press(await screen.findByText('No. 27 · Qualifying'));

  await waitFor(() =>
    expect(device.getRecord('setupSheet', qualifying.id)?.sections.chassis.brakeBias).toBe(56),
  );
});

test('a comparison lists the fields that differ from the baseline', async () => {
  await chooseMenuItem('Compare with another sheet');

  expect(await screen.findByLabelText('Brake bias: from 58 to 56 %')).toBeOnTheScreen();
});

test('the PDF marks a changed value with its baseline value', async () => {
  expect(await getSharedHtml()).toMatch(/class="changed">\s*56\s*<small>was 58/);
});

test('the PDF prints notes as text', async () => {
  expect(await getSharedHtml()).not.toContain('<script>');
});

test('a unit choice changes how the sheet shows a value', async () => {
  await chooseMenuItem('Units');

  fireEvent.press(await screen.findByLabelText('psi'));

  await waitFor(() => expect(screen.getByLabelText('Cold pressure FL')).toHaveDisplayValue('23.2'));
});

test('a team adds a field of its own', async () => {
  const { device } = await renderApp({ world: createSetupWorld(), path: 'setup-fields' });

  fireEvent.press(await findButton('Add a field'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Boost');
  fireEvent.press(await findButton('Save field'));

  await waitFor(() =>
    expect(device.listRecords('setupField')).toMatchObject([{ section: 'build', label: 'Boost' }]),
  );
});

test('a team hides a field', async () => {
  const { device } = await renderApp({ world: createSetupWorld(), path: 'setup-fields' });

  fireEvent(await screen.findByLabelText('Main jet'), 'valueChange', false);

  await waitFor(() =>
    expect(device.listRecords('setupFieldVisibility')).toMatchObject([
      { path: 'build.mainJet', isHidden: true },
    ]),
  );
});

test('a sheet shows the team’s fields and leaves out the hidden ones', async () => {
  const world = createSetupWorld();
  const path = 'build.mainJet';
  world.seed('setupFieldVisibility', { id: getVisibilityId(path), path, isHidden: true });
  world.seed('setupField', { section: 'build', label: 'Boost' });

  await renderSheet({ world, section: 'build' });

  expect(await screen.findByLabelText('Boost')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Main jet')).toBeNull();
});
