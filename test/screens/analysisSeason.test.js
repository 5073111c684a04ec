import { DomainError } from '@outlap/domain/errors';
import { screen, userEvent } from '@testing-library/react-native';
import { createAnalysisFixture } from '../support/analysisFixture';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PATH = 'season-comparison';

const findSessionRow = async (name) => (await screen.findAllByRole('button', { name }))[0];

/** The second session is about 2 % slower, with more pressure in the front left tire. */
function createSeason(teamOptions) {
  const fixture = createAnalysisFixture(teamOptions);
  [
    { name: 'Practice', gridTime: '2027-05-14T07:00:00.000Z', pace: 1, pressure: 1.6 },
    { name: 'Qualifying', gridTime: '2027-05-15T07:00:00.000Z', pace: 1.02, pressure: 1.7 },
  ].forEach(({ pressure, ...values }) => {
    const { id } = fixture.seedSession(values).session;
    const sections = { tires: { coldPressure: { fl: pressure } } };
    fixture.seed('setupSheet', { id, sessionId: id, carId: fixture.car.id, sections });
  });
  return fixture;
}

test('a later session is compared with the earliest one', async () => {
  await renderApp({ fixture: createSeason(), path: PATH });

  expect(await findSessionRow('Qualifying · 15 May')).toHaveTextContent(/\+1\.\d{3} s/);
  expect(screen.getAllByLabelText(/^Turn \d: \+0\.\d\d s, min speed/)).toHaveLength(9);
});

test('the setup differences between the two sessions are listed', async () => {
  await renderApp({ fixture: createSeason(), path: PATH });

  expect(await screen.findByLabelText(/from 1\.60 to 1\.70 bar/)).toBeOnTheScreen();
});

test('another session can become the reference', async () => {
  await renderApp({ fixture: createSeason(), path: PATH });

  await userEvent.press(await findSessionRow('Qualifying · 15 May'));
  await pressButton('Use as the reference');

  expect(await findSessionRow('Practice · 14 May')).toHaveTextContent(/−1\.\d{3} s/);
});

test('one session at a track leaves nothing to compare', async () => {
  const fixture = createAnalysisFixture();
  fixture.seedSession();
  await renderApp({ fixture, path: PATH });

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('the free tier sees an upgrade prompt and no comparison', async () => {
  await renderApp({ fixture: createSeason({ tier: 'free' }), path: PATH });

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(screen.queryByText('Best-lap trend')).toBeNull();
});

test("the server's refusal overrides the tier on the phone", async () => {
  const fixture = createSeason();
  fixture.api.addRoute('POST', '/analyses/season-comparison', () => {
    throw new DomainError('tier_limit', 'tier free', {
      tier: 'free',
      resource: 'seasonComparison',
    });
  });
  await renderApp({ fixture, path: PATH });

  expect(await screen.findByText('Upgrade your plan')).toBeOnTheScreen();
});
