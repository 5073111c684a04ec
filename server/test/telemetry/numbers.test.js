import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseNumber } from '../../domain/telemetry/text/numbers.js';

test('parseNumber equals Number for decimals of any length', () => {
  const decimals = fc.stringMatching(/^-?\d{0,10}\.?\d{0,12}$/);
  fc.assert(
    fc.property(decimals, (text) => assert.equal(parseNumber(text), Number(text))),
    { seed: 27 },
  );
});

test('parseNumber equals Number for text that is not a plain decimal', () => {
  for (const text of ['', '-', '.', '1.2.3', ' 4.5 ', '+7', '1e-3', 'north']) {
    assert.equal(parseNumber(text), Number(text));
  }
});

test('parseNumber reads only the range from start to end', () => {
  assert.equal(parseNumber('07:22:43.240Z', 6, 12), 43.24);
});
