import { z } from 'zod';
import { DomainError } from '../errors/index.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
} from '../validation/index.js';
import { getCatalogField, getPathLabel, GROUP_PATHS, listAncestorPaths } from './fields.js';
import { getFieldValue, listFieldPaths, SECTION_NAMES, setFieldValue } from './paths.js';
import { SAFETY_STATUSES } from './safety-items.js';
import { formatFieldRange, isOutOfRange } from './values.js';

export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_REASON_LENGTH = 200;
const MAX_FIELD_COUNT = 1000;
const MAX_SHEET_LENGTH = 64_000;
const MAX_MAGNITUDE = 1e12;

const KEY_SOURCE = '[A-Za-z0-9][\\w-]{0,39}';
const PATH_PATTERN = new RegExp(`^(${SECTION_NAMES.join('|')})(\\.${KEY_SOURCE}){1,3}$`);

export const baselineNameSchema = createRequiredTextSchema(80, 'Enter a name for the baseline');

const numberSchema = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const valueSchema = z.union([
  numberSchema,
  z.string().max(MAX_NOTES_LENGTH),
  z.boolean(),
  z.null(),
]);

const SCHEMAS_BY_TYPE = {
  number: numberSchema,
  text: z.string().max(MAX_TEXT_LENGTH),
  notes: z.string(),
  boolean: z.boolean(),
  date: dateSchema,
  dateTime: dateTimeSchema,
  status: z.enum(SAFETY_STATUSES),
};

/** Paths outside the catalog are accepted, so that an older server stores a newer app's fields. */
function isLeafPath(path) {
  return (
    getCatalogField(path) !== undefined ||
    (PATH_PATTERN.test(path) &&
      path.split('.').every((key) => !(key in Object.prototype)) &&
      !GROUP_PATHS.has(path) &&
      !listAncestorPaths(path).some(getCatalogField))
  );
}

/** Returns why `value` cannot be stored at `path`, in the user's words, or undefined. */
function findValueError(path, value) {
  if (!isLeafPath(path)) {
    return 'This is not a field of the setup sheet';
  }
  const field = getCatalogField(path);
  if (!field || value === null) {
    return undefined;
  }
  if (!SCHEMAS_BY_TYPE[field.type].safeParse(value).success) {
    return `${getPathLabel(path)} can’t hold this value`;
  }
  if (field.isRangeEnforced && isOutOfRange(field, value)) {
    return `${field.label} must be from ${formatFieldRange(field)}`;
  }
}

const createGroupSchema = (childSchema) =>
  z.record(z.string().regex(new RegExp(`^${KEY_SOURCE}$`)), childSchema);
const createNodeSchema = (childSchema) => z.union([valueSchema, createGroupSchema(childSchema)]);

const isGroup = (node) => node !== null && typeof node === 'object';

/** Returns `{ path, message }` for each value of `group`, or group below it, that cannot be stored. */
function listValueErrors(group, prefix = '') {
  return Object.entries(group).flatMap(([key, node]) => {
    const path = prefix + key;
    if (isGroup(node) && !getCatalogField(path)) {
      return listValueErrors(node, `${path}.`);
    }
    const message = findValueError(path, node);
    return message ? { path, message } : [];
  });
}

function isWithinSizeLimit(sections) {
  return (
    JSON.stringify(sections).length <= MAX_SHEET_LENGTH &&
    listFieldPaths(sections).length <= MAX_FIELD_COUNT
  );
}

export const sectionsSchema = z
  .partialRecord(
    z.enum(SECTION_NAMES),
    createGroupSchema(createNodeSchema(createNodeSchema(valueSchema))),
  )
  .refine(isWithinSizeLimit, { error: 'This setup sheet is too large', abort: true })
  .superRefine((sections, context) => {
    for (const { path, message } of listValueErrors(sections)) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  });

const changeSchema = z
  .object({
    id: idSchema,
    path: z.string().max(200),
    oldValue: valueSchema.default(null),
    newValue: valueSchema,
    reason: createTextSchema(MAX_REASON_LENGTH).default(''),
    at: dateTimeSchema.optional(),
  })
  .superRefine(({ path, newValue }, context) => {
    const message = findValueError(path, newValue);
    if (message) {
      context.addIssue({ code: 'custom', path: ['path'], message });
    }
  });

export const changesSchema = z.array(changeSchema).max(MAX_FIELD_COUNT);

/** Returns the first of `changes` whose path runs through a value or ends on a group. */
export function findBlockedChange(sections, changes) {
  let current = sections;
  return changes.find(({ path, newValue }) => {
    if (getCatalogField(path)) {
      return false;
    }
    const ancestors = listAncestorPaths(path).map((ancestor) => getFieldValue(current, ancestor));
    const isBlocked =
      ancestors.some((node) => node !== null && !isGroup(node)) ||
      isGroup(getFieldValue(current, path));
    current = setFieldValue(current, path, newValue);
    return isBlocked;
  });
}

export function assertWithinSizeLimit(sections) {
  if (!isWithinSizeLimit(sections)) {
    throw new DomainError(
      'sheet_too_large',
      `sections exceed ${MAX_FIELD_COUNT} fields or ${MAX_SHEET_LENGTH} characters of JSON`,
    );
  }
}
