import {
  calculateRakeMm,
  calculateWeights,
  formatFieldValue,
  getFieldSymbol,
  getFieldValue,
  listLeafPaths,
  listVisibleFields,
  SECTION_NAMES,
} from '@outlap/domain/setup';
import { formatDecimal, formatQuantity } from '@outlap/domain/units';

export const MAX_LISTED_CHANGE_COUNT = 24;
const MAX_NOTES_LENGTH = 360;
const NOTES_LINE_LENGTH = 50;
// The page is 141 vw tall. Sizes in vw are the same on every phone's print engine.
const CONTENT_HEIGHT_VW = 130;
const MAX_FONT_SIZE_VW = 1.65;
const LINE_HEIGHT_EM = 1.68;
const HEADER_LINE_COUNT = 8;

const truncateText = (text, maxLength) =>
  text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;

function createFieldRow(field, { sheet, event, units }) {
  const formatValue = (value) =>
    formatFieldValue(field, value, units, { hasSymbol: false, timezone: event?.timezone });
  const cells = listLeafPaths(field).map((path) => {
    const value = getFieldValue(sheet.sections, path);
    const isTracked = sheet.baselineSections && field.copy !== 'never';
    const baselineValue = isTracked ? getFieldValue(sheet.baselineSections, path) : value;
    return {
      value,
      text: formatValue(value),
      oldText: baselineValue !== value && formatValue(baselineValue),
    };
  });
  const isEmpty = cells.every((cell) => cell.value === null && !cell.oldText);
  return isEmpty ? [] : { field, label: field.label, symbol: getFieldSymbol(field, units), cells };
}

function listDerivedRows(section, { sheet, units }) {
  const getValue = (path) => getFieldValue(sheet.sections, path);
  const rakeMm = section === 'chassis' ? calculateRakeMm(getValue) : null;
  const weights = section === 'scales' && calculateWeights(getValue);
  return [
    rakeMm !== null && ['Rake', formatQuantity(rakeMm, 'length', units)],
    weights && ['Total', formatQuantity(weights.totalKg, 'mass', units)],
    weights && ['Cross weight', `${formatDecimal(weights.crossPercent, 2)} %`],
  ]
    .filter(Boolean)
    .map(([label, text]) => ({ label, cells: [{ text }] }));
}

/** Returns the section's filled rows, those per wheel first, and its height in lines. */
function createSection(section, pdfData) {
  const { sheet, car, teamFields, hiddenPaths } = pdfData;
  const fieldRows = listVisibleFields(section, {
    teamFields,
    hiddenPaths,
    vehicleType: car.vehicleType,
  })
    .filter((field) => field.type !== 'notes')
    .flatMap((field) => createFieldRow(field, pdfData));
  const listRows = (...scopes) => fieldRows.filter(({ field }) => scopes.includes(field.scope));
  const tables = [
    { headings: ['FL', 'FR', 'RL', 'RR'], rows: listRows('wheel', 'frontWheel') },
    { headings: ['Front', 'Rear'], rows: listRows('axle') },
    { headings: [], rows: [...listRows('car'), ...listDerivedRows(section, pdfData)] },
  ].filter((table) => table.rows.length > 0);
  const notes = truncateText(
    getFieldValue(sheet.sections, `${section}.notes`) ?? '',
    MAX_NOTES_LENGTH,
  );

  const lineCount = tables
    .flatMap(({ headings, rows }) => [
      headings.length > 0 ? 0.8 : 0,
      ...rows.map(({ cells }) => (cells.some((cell) => cell.oldText) ? 1.6 : 1)),
    ])
    .reduce((sum, count) => sum + count, 1.8 + Math.ceil(notes.length / NOTES_LINE_LENGTH));
  return tables.length > 0 || notes ? { section, tables, notes, lineCount } : [];
}

const countLines = (sections) => sections.reduce((sum, { lineCount }) => sum + lineCount, 0);

/** Puts each section, tallest first, into the shorter column. Each column keeps the sheet's order. */
function splitIntoColumns(sections) {
  const columns = [[], []];
  for (const section of [...sections].sort((a, b) => b.lineCount - a.lineCount)) {
    columns[countLines(columns[0]) <= countLines(columns[1]) ? 0 : 1].push(section);
  }
  const orderedColumns = columns[0].includes(sections[0]) ? columns : [columns[1], columns[0]];
  return orderedColumns.map((column) => sections.filter((section) => column.includes(section)));
}

/** Returns two `columns` of sections, and the largest font size at which they fit one page. */
export function createSheetLayout(pdfData) {
  const { changes } = pdfData;
  const columns = splitIntoColumns(SECTION_NAMES.flatMap((key) => createSection(key, pdfData)));
  const changeLineCount =
    changes.length && 3 + Math.min(changes.length, MAX_LISTED_CHANGE_COUNT) / 2;
  const lineCount = HEADER_LINE_COUNT + changeLineCount + Math.max(...columns.map(countLines));
  const fontSizeVw = Math.min(MAX_FONT_SIZE_VW, CONTENT_HEIGHT_VW / lineCount / LINE_HEIGHT_EM);
  return { columns, fontSizeVw };
}
