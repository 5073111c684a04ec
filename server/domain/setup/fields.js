import { v5 as createNameUuid } from 'uuid';
import { SECTION_LABELS, SETUP_FIELDS } from './catalog.js';
import {
  defineField,
  getLeafPath,
  defineNumber,
  POSITIONS_BY_SCOPE,
  READING,
} from './field-builders.js';
import { SECTION_NAMES } from './paths.js';

export const POSITION_LABELS = {
  fl: 'FL',
  fr: 'FR',
  rl: 'RL',
  rr: 'RR',
  front: 'Front',
  rear: 'Rear',
};
export const OPPOSITE_WHEELS = { fl: 'fr', fr: 'fl', rl: 'rr', rr: 'rl' };

// A team's own field is under one of these keys, so that its path alone gives its copy rule.
const TEAM_SETTING_KEY = 'custom';
const TEAM_READING_KEY = 'customReading';
const VISIBILITY_NAMESPACE = '7c0f4f0e-52b1-4c58-9d0b-3a1f6f7e2c41';

const listLeaves = (field) =>
  POSITIONS_BY_SCOPE[field.scope].map((position) => [
    getLeafPath(field, position),
    { field, position },
  ]);

const catalogLeaves = new Map(
  SETUP_FIELDS.flatMap(listLeaves).map(([path, leaf], index) => [path, { ...leaf, index }]),
);

/** The paths that hold fields and can never hold a value. */
export const GROUP_PATHS = new Set([
  ...[...catalogLeaves.keys()].flatMap(listAncestorPaths),
  ...SECTION_NAMES.flatMap((name) => [
    `${name}.${TEAM_SETTING_KEY}`,
    `${name}.${TEAM_READING_KEY}`,
  ]),
]);

/** `a.b.c` gives `a` and `a.b`. */
export function listAncestorPaths(path) {
  const keys = path.split('.');
  return keys.slice(1).map((_key, index) => keys.slice(0, index + 1).join('.'));
}

/** Returns the catalog's field for a leaf `path`, or undefined. */
export function getCatalogField(path) {
  return catalogLeaves.get(path)?.field;
}

/** Turns a `setupField` record into a field like those of the catalog. */
export function toTeamField({ id, section, label, type, scope, symbol, step, isReading }) {
  const { key, ...field } = defineField(
    `${isReading ? TEAM_READING_KEY : TEAM_SETTING_KEY}.${id}`,
    label,
    scope,
    type === 'number' && defineNumber(symbol, [-Infinity, Infinity], step),
    isReading && READING,
  );
  return { ...field, path: `${section}.${key}`, section, group: 'Team fields', recordId: id };
}

/**
 * Returns `{ field, position }` for any leaf path. A path that neither the catalog nor `teamFields`
 * declare, such as one from a newer app, gets a text field named after its key.
 */
export function describePath(path, teamFields = []) {
  const leaf =
    catalogLeaves.get(path) ??
    teamFields.flatMap(listLeaves).find(([leafPath]) => leafPath === path)?.[1];
  if (leaf) {
    return leaf;
  }
  const [section, key, ...remainingKeys] = path.split('.');
  const isTeamField = key === TEAM_SETTING_KEY || key === TEAM_READING_KEY;
  const words = [key, ...remainingKeys].join(' ').replace(/([a-z])([A-Z])/g, '$1 $2');
  const label = isTeamField ? 'Team field' : words[0].toUpperCase() + words.slice(1).toLowerCase();
  const field = defineField(key, label, 'car', key === TEAM_READING_KEY && READING);
  return { field: { ...field, path, section }, position: null };
}

/** Returns `Cold pressure FL`, `Front anti-roll bar` or `Brake bias`. */
export function getLeafLabel(field, position) {
  if (field.type === 'notes') {
    return `${SECTION_LABELS[field.section]} notes`;
  }
  if (field.scope === 'axle') {
    const label = field.label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
    return `${POSITION_LABELS[position]} ${label}`;
  }
  return position ? `${field.label} ${POSITION_LABELS[position]}` : field.label;
}

export function getPathLabel(path, teamFields) {
  const { field, position } = describePath(path, teamFields);
  return getLeafLabel(field, position);
}

export const getPathSection = (path) => path.slice(0, path.indexOf('.'));

/** Orders leaf paths by section, and then as the sheet shows them. */
export function comparePaths(pathA, pathB) {
  const getSectionIndex = (path) => SECTION_NAMES.indexOf(getPathSection(path));
  const getLeafIndex = (path) => catalogLeaves.get(path)?.index ?? catalogLeaves.size;
  return (
    getSectionIndex(pathA) - getSectionIndex(pathB) ||
    getLeafIndex(pathA) - getLeafIndex(pathB) ||
    (pathA < pathB ? -1 : 1)
  );
}

/** The ID of a field's `setupFieldVisibility` record, which is the same on every phone. */
export function getVisibilityId(fieldPath) {
  return createNameUuid(fieldPath, VISIBILITY_NAMESPACE);
}

/** The sign-off depends on the expiry dates, so a team cannot hide them. */
export const isHideable = (field) => !field.isRequired && !field.itemLabel;

/** Returns a section's fields in display order, with the team's own before the notes. */
export function listSectionFields(section, teamFields = []) {
  const isInSection = (field) => field.section === section && !field.isChecklist;
  const fields = SETUP_FIELDS.filter(isInSection);
  return [...fields.slice(0, -1), ...teamFields.filter(isInSection), fields.at(-1)];
}

/** Like listSectionFields, without the hidden fields and those of the other vehicle type. */
export function listVisibleFields(section, { teamFields, hiddenPaths = [], vehicleType }) {
  return listSectionFields(section, teamFields).filter(
    (field) =>
      (!field.vehicleType || field.vehicleType === vehicleType) &&
      !(isHideable(field) && hiddenPaths.includes(field.path)),
  );
}

/** Returns `[{ group, fields }]` in the order of `fields`. */
export function groupFields(fields) {
  return [...new Set(fields.map((field) => field.group))].map((group) => ({
    group,
    fields: fields.filter((field) => field.group === group),
  }));
}
