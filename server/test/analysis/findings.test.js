import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  extractFindings,
  isSummaryGrounded,
  summarizeCorners,
  writeAdvice,
  writeSummary,
} from '@outlap/domain/analysis';
import { analyzeSimulation } from './support.js';

const FINDING = {
  rank: 1,
  cornerNumber: 3,
  cornerName: '130R',
  timeLostSec: 0.31,
  bestLapNumber: 9,
  brakeLaterM: 14,
  minSpeedKph: 70,
  minSpeedGainKph: 5,
  exitSpeedGainKph: 0,
};

function listFindings(options) {
  const { layout, laps } = analyzeSimulation(options);
  return extractFindings(summarizeCorners(layout, laps));
}

test('the corner where the driver brakes early is the first finding', () => {
  const [finding] = listFindings({ lapCount: 6, weakCorner: 7 });

  assert.equal(finding.cornerNumber, 7);
  assert.ok(finding.brakeLaterM > 0);
});

test('there are at most three findings', () => {
  assert.deepEqual(
    listFindings({ lapCount: 6 }).map((finding) => finding.rank),
    [1, 2, 3],
  );
});

test('a single lap gives no findings', () => {
  assert.deepEqual(listFindings({ lapCount: 1 }), []);
});

test('the summary says where the time is and what to do', () => {
  assert.equal(
    writeSummary([FINDING]),
    'Turn 3 (130R) costs 0.31 s a lap. Brake 14 m later and carry 5 km/h more to the apex (70 km/h), as on lap 9.',
  );
});

test('the advice follows the units of the reader', () => {
  assert.equal(
    writeAdvice(FINDING, { speed: 'mph' }),
    'Brake 46 ft later and carry 3 mph more to the apex (43 mph), as on lap 9.',
  );
});

test('braking earlier is not advised when it gained no speed', () => {
  assert.equal(
    writeAdvice({ ...FINDING, brakeLaterM: -20, minSpeedGainKph: 0 }),
    'Repeat lap 9, which was quickest here with 70 km/h at the apex.',
  );
});

test('a text that uses only the findings is grounded', () => {
  const summary =
    'Focus on 130R. Turn 3 costs 0.31 s: brake 14 meters later, as on lap 9, for 70 km/h.';

  assert.equal(isSummaryGrounded(summary, [FINDING]), true);
});

const UNGROUNDED_SUMMARIES = {
  'an invented number': 'Turn 3 costs 0.45 s.',
  'an invented corner': 'Turn 3 costs 0.31 s, and Turn 5 does too.',
  'an invented corner in a list': 'Turns 3 and 14 cost 0.31 s.',
  'an invented lap': 'Drive Turn 3 as on lap 14.',
  'a known number in the wrong unit': 'In Turn 3, brake 70 m later.',
  'a number in words': 'In Turn 3, brake twenty meters later.',
  'no corner': 'Drive faster.',
  'no content': '',
};

for (const [fault, summary] of Object.entries(UNGROUNDED_SUMMARIES)) {
  test(`a text with ${fault} is not grounded`, () => {
    assert.equal(isSummaryGrounded(summary, [FINDING]), false);
  });
}
