import { getNewSlotFormValues, suggestSlotName } from '../../src/screens/events/sessionFormValues';

function getSuggestedTime(lastGridTime) {
  const slots = [{ gridTime: `2027-05-15T${lastGridTime}:00.000Z`, durationMin: 30, sessions: [] }];
  return getNewSlotFormValues({ slots, cars: [], date: '2027-05-15', timezone: 'UTC' }).time;
}

test('a new slot starts an hour after the last one of its day', () => {
  expect(getSuggestedTime('09:00')).toBe('10:30');
});

test('a new slot after a late session stays at the end of its day', () => {
  expect(getSuggestedTime('23:00')).toBe('23:55');
});

test('the first qualifying has no number', () => {
  expect(suggestSlotName('qualifying', [])).toBe('Qualifying');
});

test('a suggested name skips the number of a remaining slot', () => {
  expect(suggestSlotName('practice', [{ type: 'practice', name: 'Practice 2' }])).toBe(
    'Practice 3',
  );
});
