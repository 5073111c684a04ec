import { diffSections, isReadingPath } from './diff.js';
import { describePath, getPathSection } from './fields.js';
import { applyChanges, getFieldValue, listFieldPaths } from './paths.js';

function listValues(sections, copyRule) {
  return listFieldPaths(sections)
    .filter((path) => describePath(path).field.copy === copyRule)
    .map((path) => ({ path, newValue: getFieldValue(sections, path) }))
    .filter(({ newValue }) => newValue !== null);
}

/**
 * Returns the values of `sections` that carry over to a new sheet. For another car, pass that car's
 * latest sections as `carSections`: they supply the fields that describe one physical vehicle.
 */
export function copySections(sections, carSections = sections) {
  return applyChanges({}, [
    ...listValues(sections, 'always'),
    ...listValues(carSections, 'sameCar'),
  ]);
}

/**
 * Returns the create payload's values for a sheet of `carId` that starts from the sheet `source`.
 * A session's sheet passes its own baseline on, so that highlights last through a weekend. Any other
 * source becomes the baseline, under `sourceName`.
 */
export function createSheetCopy({ source, sourceName, carId, carSections = {} }) {
  const isSameCar = source.carId === carId;
  const sections = copySections(source.sections, isSameCar ? source.sections : carSections);
  if (isSameCar && !source.isBaseline && source.baselineSections) {
    const { baselineId, baselineName, baselineSections } = source;
    return { carId, sections, baselineId, baselineName, baselineSections };
  }
  return {
    carId,
    sections,
    baselineId: source.id,
    baselineName: sourceName.slice(0, 80),
    baselineSections: sections,
  };
}

/**
 * Returns the changes that fit `sections` to another car, whose latest values are `carSections`.
 * The inspection of the previous car is cleared, and the other readings stay.
 */
export function listCarMoveChanges(sections, carSections) {
  const copy = copySections(sections, carSections);
  return diffSections(sections, copy, { includesReadings: true }).filter(
    ({ path }) => !isReadingPath(path) || getPathSection(path) === 'safety',
  );
}
