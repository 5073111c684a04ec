import { formatQuantity } from '@outlap/domain/units';
import {
  CHOSEN_FIELD_LABELS,
  ENTITY_NOUNS,
  POST_COMMAND_TITLES,
  TYPED_FIELD_LABELS,
} from '../../config/editLabels';
import { formatBalance } from '../../utils/debriefFormat';
import { formatDate, formatDateTime } from '../../utils/format';

const OP_VERBS = { create: 'New', update: 'Changed', delete: 'Deleted' };
const FIELD_LABELS = { ...TYPED_FIELD_LABELS, ...CHOSEN_FIELD_LABELS };

const formatTemperature = (value, { units }) => formatQuantity(value, 'temperature', units);
const formatTrackTime = (value, { timezone }) => formatDateTime(value, timezone);

const FORMATTERS_BY_FIELD = {
  startDate: formatDate,
  endDate: formatDate,
  gridTime: formatTrackTime,
  scheduledAt: formatTrackTime,
  entryBalance: formatBalance,
  midBalance: formatBalance,
  exitBalance: formatBalance,
  airTemperatureC: formatTemperature,
  trackTemperatureC: formatTemperature,
  fuelLiters: (value, { units }) => formatQuantity(value, 'volume', units),
};

export function getOpTitle({ op, entity, payload }) {
  const commandTitle = POST_COMMAND_TITLES[entity]?.[payload.type ?? payload.decision];
  return commandTitle ?? `${OP_VERBS[op]} ${ENTITY_NOUNS[entity]}`;
}

/** `topSpeed` gives `Top speed`, and true gives `Yes`. */
function formatChoice(value) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  const words = String(value).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}

function formatField(field, value, options) {
  const formatValue =
    FORMATTERS_BY_FIELD[field] ?? (field in CHOSEN_FIELD_LABELS ? formatChoice : String);
  return formatValue(value, options);
}

/**
 * Returns what the user entered, as `{ label, text }` lines. `options` are `units`, `timezone`, and
 * `setupFormat` from useSetupFormat.
 */
export function listOpContent({ op, entity, payload }, options) {
  // The payload of a create also holds the defaults of the fields that the user left alone.
  const emptyValues = [undefined, null, '', ...(op === 'create' ? [false] : [])];
  const fieldLines = Object.keys(FIELD_LABELS)
    .filter((field) => !emptyValues.includes(payload[field]))
    .filter((field) => !(entity === 'postReview' && field === 'decision'))
    .map((field) => ({
      label: FIELD_LABELS[field],
      text: formatField(field, payload[field], options),
    }));
  const { getLabel, formatValue } = options.setupFormat;
  const changes = (entity === 'setupSheet' && payload.changes) || [];
  const changeLines = changes.map(({ path, oldValue, newValue }) => ({
    label: getLabel(path),
    text: `${formatValue(path, oldValue)} → ${formatValue(path, newValue)}`,
  }));
  return [...fieldLines, ...changeLines];
}

export function formatContentLine({ label, text }) {
  return `${label}: ${text}`;
}

export function listTypedFields({ payload }) {
  return Object.keys(TYPED_FIELD_LABELS).filter((field) => typeof payload[field] === 'string');
}
