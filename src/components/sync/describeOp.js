import { CHOSEN_FIELD_LABELS, ENTITY_NOUNS, TYPED_FIELD_LABELS } from '../../config/editLabels';
import { formatDate, formatDateTime } from '../../utils/format';

const OP_VERBS = { create: 'New', update: 'Changed', delete: 'Deleted' };
const FIELD_LABELS = { ...TYPED_FIELD_LABELS, ...CHOSEN_FIELD_LABELS };

export const isDateField = (field) => field.endsWith('Date');

export function getOpTitle(op) {
  return `${OP_VERBS[op.op]} ${ENTITY_NOUNS[op.entity]}`;
}

/** `record` is the op's record as the device knows it, if at all. */
export function getOpSubject(op, record) {
  const { name, displayName, title, label, fileName } = { ...record, ...op.payload };
  return name || displayName || title || label || fileName;
}

function formatFieldValue(field, value) {
  if (isDateField(field)) {
    return formatDate(value);
  }
  if (field === 'gridTime' || field === 'scheduledAt') {
    return formatDateTime(value);
  }
  const text = String(value);
  return field in CHOSEN_FIELD_LABELS ? text[0].toUpperCase() + text.slice(1) : text;
}

/** Returns what the user entered, as `{ label, text }` lines. `setupFormat` is useSetupFormat's. */
export function listOpContent({ entity, payload }, { getLabel, formatValue }) {
  const fieldLines = Object.keys(FIELD_LABELS)
    .filter((field) => ![undefined, null, ''].includes(payload[field]))
    .map((field) => ({
      label: FIELD_LABELS[field],
      text: formatFieldValue(field, payload[field]),
    }));
  const changes = (entity === 'setupSheet' && payload.changes) || [];
  const changeLines = changes.map(({ path, oldValue, newValue }) => ({
    label: getLabel(path),
    text: `${formatValue(path, oldValue)} → ${formatValue(path, newValue)}`,
  }));
  return [...fieldLines, ...changeLines];
}

export function listTypedFields({ payload }) {
  return Object.keys(TYPED_FIELD_LABELS).filter((field) => typeof payload[field] === 'string');
}
