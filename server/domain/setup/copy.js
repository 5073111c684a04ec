import { diffSections, isReadingPath } from './diff.js';
import { describePath, getPathSection } from './fields.js';
import { applyChanges, getFieldValue, listFieldPaths } from './paths.js';

/** Returns a change for each filled path of `sections` whose field passes `isIncluded`. */
function listValues(sections, isIncluded) {
  return listFieldPaths(sections)
    .filter((path) => isIncluded(describePath(path).field))
    .map((path) => ({ path, newValue: getFieldValue(sections, path) }))
    .filter(({ newValue }) => newValue !== null);
}

/**
 * Returns the values of `sections` that carry over to a new sheet. For another car, pass that car's
 * latest sections as `carSections`: they supply the fields that describe one physical vehicle.
 */
export function copySections(sections, carSections = sections) {
  return applyChanges({}, [
    ...listValues(sections, (field) => field.copy === 'always'),
    ...listValues(carSections, (field) => field.copy === 'sameCar'),
  ]);
}

/** An older setup of a car does not bring back the engine or the harness that it had then. */
function copyWithinCar(sections, carSections) {
  const partValues = listValues(carSections, (field) => field.isInstalledPart);
  return applyChanges(copySections(sections), partValues);
}

/**
 * Returns the create payload's values for a sheet of `carId` that starts from the sheet `source`.
 * A session's sheet passes its own baseline on, so that highlights last through a weekend. Any other
 * source becomes the baseline, under `sourceName`. `carSections` are the car's latest values.
 */
export function createSheetCopy({ source, sourceName, carId, carSections = {} }) {
  const isSameCar = source.carId === carId;
  const sections = isSameCar
    ? copyWithinCar(source.sections, carSections)
    : copySections(source.sections, carSections);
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
