import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  copySections,
  createSheetCopy,
  diffSections,
  listCarMoveChanges,
} from '@outlap/domain/setup';

const SECTIONS = {
  build: { engineId: 'E-27' },
  tires: { coldPressure: { fl: 1.6 }, hotPressure: { fl: 2.05 }, setId: 'Set 4' },
  safety: { items: { brakes: { status: 'pass' } } },
};

test('a copy leaves out readings and checklist results', () => {
  assert.deepEqual(copySections(SECTIONS), {
    build: { engineId: 'E-27' },
    tires: { coldPressure: { fl: 1.6 } },
  });
});

test('a copy to another car keeps that car’s serials', () => {
  const copy = copySections(SECTIONS, { build: { engineId: 'E-72', engineMap: 9 } });

  assert.deepEqual(copy.build, { engineId: 'E-72' });
});

test('a team’s own setting is copied, and its own reading is not', () => {
  const sections = { chassis: { custom: { a1: 5 }, customReading: { b2: 7 } } };

  assert.deepEqual(copySections(sections), { chassis: { custom: { a1: 5 } } });
});

test('a copy of the last session inherits that session’s baseline', () => {
  const baselineSections = { tires: { coldPressure: { fl: 1.5 } } };
  const source = { id: 'fp1', carId: 'a', sections: SECTIONS, baselineId: 'dry', baselineSections };

  const copy = createSheetCopy({ source, sourceName: 'Practice 1', carId: 'a' });

  assert.deepEqual([copy.baselineId, copy.baselineSections], ['dry', baselineSections]);
});

test('a copy from another car starts without highlights', () => {
  const source = { id: 'dry', carId: 'a', isBaseline: true, sections: SECTIONS };
  const carSections = { build: { engineId: 'E-72' } };

  const copy = createSheetCopy({ source, sourceName: 'Dry', carId: 'b', carSections });

  assert.deepEqual(diffSections(copy.baselineSections, copy.sections), []);
});

test('a copy within a car takes the serials of the parts now installed', () => {
  const source = { id: 'dry', carId: 'a', isBaseline: true, sections: SECTIONS };
  const carSections = { build: { engineId: 'E-28' } };

  const copy = createSheetCopy({ source, sourceName: 'Dry', carId: 'a', carSections });

  assert.equal(copy.sections.build.engineId, 'E-28');
});

test('a copy within a car keeps the ballast of its source', () => {
  const source = { id: 'dry', carId: 'a', sections: { scales: { ballastWeight: 15 } } };
  const carSections = { scales: { ballastWeight: 30 } };

  const copy = createSheetCopy({ source, sourceName: 'Dry', carId: 'a', carSections });

  assert.equal(copy.sections.scales.ballastWeight, 15);
});

test('a diff leaves out readings', () => {
  const paths = diffSections({}, SECTIONS).map((change) => change.path);

  assert.deepEqual(paths, ['build.engineId', 'tires.coldPressure.fl']);
});

test('moving a sheet to another car replaces the serials and clears the checklist', () => {
  assert.deepEqual(listCarMoveChanges(SECTIONS, { build: { engineId: 'E-72' } }), [
    { path: 'build.engineId', oldValue: 'E-27', newValue: 'E-72' },
    { path: 'safety.items.brakes.status', oldValue: 'pass', newValue: null },
  ]);
});
