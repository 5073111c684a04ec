import { matchesSearch } from '../../src/utils/search';

test('a search ignores case and accents', () => {
  expect(matchesSearch('Nürburgring', 'NURBURG')).toBe(true);
});

test('a search needs every word of the query', () => {
  expect(matchesSearch('Porsche Cayman GT4', 'gt4 bmw')).toBe(false);
});
