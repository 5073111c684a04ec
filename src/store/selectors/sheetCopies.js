import { createSheetCopy, diffSections } from '@outlap/domain/setup';
import { selectRecord } from './records';
import { selectLatestCarSheet, selectSheet, selectSheetName } from './setups';

/**
 * Returns the values of a sheet for `carId` that starts from `sourceId`, or empty without one.
 * `carSheet` holds the car's latest values.
 */
export function selectCopy(state, sourceId, carId, carSheet) {
  const source = selectSheet(state, sourceId);
  if (!source) {
    return { carId };
  }
  const sourceCar = source.carId !== carId && selectRecord(state, 'car', source.carId);
  const sourceName = `${sourceCar ? `No. ${sourceCar.number} ` : ''}${selectSheetName(state, sourceId)}`;
  // One baseline of a car is no more current than another.
  const isCarSheetUsed = source.carId !== carId || !carSheet?.isBaseline;
  const carSections = isCarSheetUsed ? carSheet?.sections : undefined;
  return createSheetCopy({ source, sourceName, carId, carSections });
}

/** Returns the create payload of a session's sheet. Without `sourceId`, the sheet is empty. */
export function selectNewSheet(state, session, sourceId) {
  const copy = selectCopy(state, sourceId, session.carId, selectLatestCarSheet(state, session));
  return { ...copy, sessionId: session.id };
}

/**
 * Returns the update that gives the sheet `targetId` the setup of `sourceId`. The target keeps its
 * readings, and takes the source as its baseline only when the source is one.
 */
export function selectCopyUpdate(state, sourceId, targetId) {
  const target = selectSheet(state, targetId);
  const { sections, carId, ...baseline } = selectCopy(state, sourceId, target.carId, target);
  return {
    ...(selectSheet(state, sourceId).isBaseline && baseline),
    changes: diffSections(target.sections, sections),
    reason: `Copied from ${selectSheetName(state, sourceId)}`,
  };
}
