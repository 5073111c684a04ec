import { waitFor } from '@testing-library/react-native';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createChangedFixture, renderDebrief } from '../support/renderDebrief';
import { createScheduleFixture } from '../support/scheduleFixture';

test('a new job is due before the car’s next session', async () => {
  await renderDebrief({ query: 'step=verdict' });

  await pressButton('Add job');
  await fillInput('What needs doing', 'Soften the bar');
  await pressButton('Save job');

  await expectText('Setup · before Qualifying');
});

test('a fourth driving goal warns that it moves to a later run', async () => {
  const fixture = createScheduleFixture();
  for (const text of ['Brake later', 'Use the curb', 'Short-shift']) {
    fixture.seed('actionItem', { sessionId: fixture.practice.id, kind: 'driving', text });
  }
  await renderDebrief({ fixture });

  await pressButton('Add job');
  await pressControl('radio', 'Driving');

  await expectText(/^Qualifying already has 3 driving goals/);
});

test('the driver stops being the owner when a goal becomes a repair', async () => {
  await renderDebrief();
  await pressButton('Add job');
  await pressControl('radio', 'Driving');
  await findButton('Owner: Luca Dorn');

  await pressControl('radio', 'Repair');

  expect(await findButton('Owner: Anyone')).toBeOnTheScreen();
});

test('the decision to revert becomes a job per setup change', async () => {
  const fixture = createChangedFixture();
  await renderDebrief({ fixture, session: fixture.qualifying, query: 'step=verdict' });

  await pressControl('radio', /Revert it$/);
  await pressButton('Add 1 job to revert it');

  await expectText('Revert Front anti-roll bar: 3 → 5');
});

test('ticking a setup job links the change that closed it', async () => {
  const fixture = createChangedFixture();
  const item = fixture.seed('actionItem', {
    sessionId: fixture.practice.id,
    kind: 'setup',
    text: 'Soften the bar',
  });
  const change = fixture.seed('setupChange', {
    sheetId: fixture.qualifying.id,
    path: 'suspension.antiRollBarPosition.front',
    oldValue: 5,
    newValue: 3,
  });
  const { device } = await renderDebrief({ fixture, query: 'step=verdict' });

  await pressControl('checkbox', 'Soften the bar');
  await pressControl('radio', /5 → 3/);

  await waitFor(() =>
    expect(device.getRecord('actionItem', item.id)).toMatchObject({
      isDone: true,
      setupChangeId: change.id,
    }),
  );
});
