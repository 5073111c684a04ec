import { fireEvent, screen } from '@testing-library/react-native';
import { Input } from '../../src/components/common/Input';
import { Text } from '../../src/components/common/Text';
import { renderSheet, syncDevice } from '../support/setupFixture';

// Everything on the sheet is drawn through these two, so their calls are its renders.
jest.mock('../../src/components/common/Input', () => {
  const original = jest.requireActual('../../src/components/common/Input');
  return { ...original, Input: jest.fn(original.Input) };
});
jest.mock('../../src/components/common/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/common/Text').Text),
}));

const listRenderedProps = (component, propName) => [
  ...new Set(component.mock.calls.map(([props]) => props[propName])),
];

test('a keystroke renders only its field and the values derived from it', async () => {
  const { device } = await renderSheet({ section: 'scales' });
  const input = screen.getByLabelText('Corner weight FL');
  // The first keystroke also changes the change counts and enables Save.
  fireEvent.changeText(input, '31');
  await syncDevice(device);
  Input.mockClear();
  Text.mockClear();

  fireEvent.changeText(input, '315');

  expect(listRenderedProps(Input, 'label')).toEqual(['Corner weight FL']);
  expect(listRenderedProps(Text, 'children')).toEqual([
    ...['FL', 'was 310'],
    ...['1285 kg', 'Total', '50.19 %', 'Cross', '47.86 %', 'Front', '51.36 %', 'Left'],
  ]);
});
