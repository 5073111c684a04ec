import { randomUUID } from 'node:crypto';
import {
  applyChanges,
  createSheetCopy,
  getFieldValue,
  getItemStatusPath,
  hashSignedContent,
  listFieldPaths,
  listSafetyItems,
} from '@outlap/domain/setup';
import moment from 'moment-timezone';
import {
  CHANGES_BY_EVENT,
  createDrySections,
  createReadingsAfter,
  createReadingsBefore,
  WET_VALUES,
} from './setup-values.js';

const PASSED_CHECKLIST = Object.fromEntries(
  listSafetyItems('car').map((item) => [getItemStatusPath(item), 'pass']),
);

const formatDate = (dayOffset) => moment().add(dayOffset, 'days').format('YYYY-MM-DD');

/** Turns `{ path: value }` into changes. A value may be a group, such as `{ fl, fr }`. */
function listChanges(sections, valuesByPath) {
  const changes = Object.entries(valuesByPath).map(([path, newValue]) => ({ path, newValue }));
  const values = applyChanges({}, changes);
  return listFieldPaths(values).map((path) => ({
    id: randomUUID(),
    path,
    oldValue: getFieldValue(sections, path),
    newValue: getFieldValue(values, path),
  }));
}

async function seedSheet({ engineer, admin }, session, source, { runIndex, valuesByReason }) {
  const getTime = (offsetMin) => moment(session.gridTime).add(offsetMin, 'minutes').toISOString();
  const copy = createSheetCopy({ source, sourceName: source.name, carId: session.carId });
  let sheet = await engineer.createRecord(
    'setupSheet',
    { ...copy, sessionId: session.id },
    session.id,
  );

  async function saveValues(user, valuesByPath, offsetMin, reason = '') {
    const details = { reason, at: getTime(offsetMin) };
    const changes = listChanges(sheet.sections, valuesByPath).map((change) => ({
      ...change,
      ...details,
    }));
    sheet = await user.updateRecord('setupSheet', sheet.id, { changes });
  }

  await saveValues(engineer, createReadingsBefore(runIndex), -85);
  for (const [index, [reason, values]] of Object.entries(valuesByReason).entries()) {
    await saveValues(engineer, values, -80 + 7 * index, reason);
  }
  if (moment(session.gridTime).isBefore()) {
    await saveValues(admin, PASSED_CHECKLIST, -20);
    const contentHash = hashSignedContent(sheet);
    await admin.createRecord('safetySignOff', {
      sheetId: sheet.id,
      contentHash,
      signedAt: getTime(-15),
    });
    await saveValues(engineer, createReadingsAfter(runIndex), session.durationMin + 3);
  }
  return sheet;
}

async function seedCar({ users, events }, car, carIndex) {
  const createBaseline = (name, sections) =>
    users.admin.createRecord('setupSheet', { carId: car.id, name, isBaseline: true, sections });
  const sections = createDrySections(carIndex, formatDate);
  const wetSections = applyChanges(sections, listChanges(sections, WET_VALUES));
  const baselines = [
    await createBaseline('Wet baseline', wetSections),
    await createBaseline('Dry baseline', sections),
  ];

  const sheets = [];
  for (const [eventKey, changeSets] of Object.entries(CHANGES_BY_EVENT)) {
    // The second car's qualifying sheet is left for the user to start.
    const sheetCount = changeSets.length - (eventKey === 'live' && carIndex > 0 ? 1 : 0);
    const sessions = events[eventKey].sessions.filter((session) => session.carId === car.id);
    for (const [runIndex, session] of sessions.slice(0, sheetCount).entries()) {
      const source = runIndex === 0 ? baselines[1] : sheets.at(-1);
      const valuesByReason = changeSets[runIndex];
      sheets.push(await seedSheet(users, session, source, { runIndex, valuesByReason }));
    }
  }
  return { baselines, sheets };
}

/** Returns `{ baselines, sheets }`. Each weekend starts from the dry baseline and evolves. */
export async function seedSetups(demo) {
  const results = await Promise.all(demo.cars.map((car, index) => seedCar(demo, car, index)));
  return {
    baselines: results.flatMap((result) => result.baselines),
    sheets: results.flatMap((result) => result.sheets),
  };
}
