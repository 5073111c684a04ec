import {
  calculateRakeMm,
  calculateWeights,
  formatFieldValue,
  formatPathValue,
  getFieldSymbol,
  getFieldValue,
  getPathLabel,
  listLeafPaths,
  listVisibleFields,
  reviewChecklist,
  SECTION_LABELS,
  SECTION_NAMES,
} from '@outlap/domain/setup';
import { formatDecimal, formatQuantity } from '@outlap/domain/units';
import { formatDateTime, joinParts } from '../../utils/format';
import { html } from '../../utils/html';
import { SHEET_PDF_CSS } from './sheetPdfStyles';

const MAX_LISTED_CHANGE_COUNT = 24;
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
  const format = (value) =>
    formatFieldValue(field, value, units, { hasSymbol: false, timezone: event?.timezone });
  const cells = listLeafPaths(field).map((path) => {
    const value = getFieldValue(sheet.sections, path);
    const isTracked = sheet.baselineSections && field.copy !== 'never';
    const baselineValue = isTracked ? getFieldValue(sheet.baselineSections, path) : value;
    return {
      value,
      text: format(value),
      oldText: baselineValue !== value && format(baselineValue),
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
function createSection(section, printout) {
  const { sheet, car, teamFields, hiddenPaths } = printout;
  const fieldRows = listVisibleFields(section, {
    teamFields,
    hiddenPaths,
    vehicleType: car.vehicleType,
  })
    .filter((field) => field.type !== 'notes')
    .flatMap((field) => createFieldRow(field, printout));
  const listRows = (...scopes) => fieldRows.filter(({ field }) => scopes.includes(field.scope));
  const tables = [
    { headings: ['FL', 'FR', 'RL', 'RR'], rows: listRows('wheel', 'frontWheel') },
    { headings: ['Front', 'Rear'], rows: listRows('axle') },
    { headings: [], rows: [...listRows('car'), ...listDerivedRows(section, printout)] },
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

const renderCell = ({ text, oldText }) =>
  oldText
    ? html`<td class="changed">${text}<small>was ${oldText}</small></td>`
    : html`<td>${text}</td>`;

const renderRow = ({ label, symbol, cells }) =>
  html`<tr>
    <th>${label} <small>${symbol}</small></th>
    ${cells.map(renderCell)}
  </tr>`;

function renderTable({ headings, rows }) {
  const headingCells = headings.map((heading) => html`<td>${heading}</td>`);
  return html`<table>
    <colgroup>
      <col style="width: 46%" />
    </colgroup>
    ${
      headings.length > 0 &&
      html`<thead>
        <tr>
          <th></th>
          ${headingCells}
        </tr>
      </thead>`
    }
    ${rows.map(renderRow)}
  </table>`;
}

const renderSection = ({ section, tables, notes }) =>
  html`<section>
    <h2>${SECTION_LABELS[section]}</h2>
    ${tables.map(renderTable)} ${notes && html`<p class="notes">${notes}</p>`}
  </section>`;

function renderChanges({ changes, changesSince, units, teamFields }) {
  const format = (path, value) => formatPathValue(path, value, units, { teamFields });
  const items = changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(
    ({ path, oldValue, newValue }) =>
      html`<li>
        ☐ ${getPathLabel(path, teamFields)}: <s>${format(path, oldValue)}</s> →
        <b>${format(path, newValue)}</b>
      </li>`,
  );
  const remainingCount = changes.length - items.length;
  return html`<div class="box changes">
    <h2>Changes since ${changesSince}</h2>
    <ul>
      ${items}
    </ul>
    ${remainingCount > 0 && html`<p>and ${remainingCount} more: set every value below.</p>`}
  </div>`;
}

function describeSafety({ sheet, event, car, safetyState, signerName }) {
  if (safetyState === 'signed') {
    return `Safety signed off by ${signerName}, ${formatDateTime(sheet.safetySignedAt, event.timezone)}`;
  }
  const { failedItems } = reviewChecklist(sheet.sections, { vehicleType: car.vehicleType });
  return joinParts(
    safetyState === 'voided' ? 'Safety sign-off voided by a later change' : 'Safety not signed off',
    failedItems.length > 0 && `Failed: ${failedItems.map((item) => item.label).join(', ')}`,
  );
}

/** Returns `{ html, fileName }` of one A4 page. The font shrinks until every filled field fits. */
export function createSheetPdf(printout, logoUri) {
  const { sheet, session, event, car, name, teamName, driverName, changes } = printout;
  const columns = splitIntoColumns(SECTION_NAMES.flatMap((key) => createSection(key, printout)));
  const changeLineCount =
    changes.length && 3 + Math.min(changes.length, MAX_LISTED_CHANGE_COUNT) / 2;
  const lineCount = HEADER_LINE_COUNT + changeLineCount + Math.max(...columns.map(countLines));
  const fontSizeVw = Math.min(MAX_FONT_SIZE_VW, CONTENT_HEIGHT_VW / lineCount / LINE_HEIGHT_EM);
  const title = session ? `${name} setup` : name;
  const occasion = event && joinParts(event.name, formatDateTime(session.gridTime, event.timezone));
  const baseline = sheet.baselineName && `Shaded values differ from ${sheet.baselineName}`;

  const body = html`<body style="font-size: ${fontSizeVw.toFixed(3)}vw">
    <header>
      <span class="plate">${car.number}</span>
      <div>
        <h1>${title}</h1>
        <p>${joinParts(car.name, driverName, occasion)}</p>
        <p class="muted">${joinParts(teamName, event?.track, baseline)}</p>
      </div>
      ${logoUri && html`<img src="${logoUri}" alt="" />`}
    </header>
    ${changes.length > 0 && renderChanges(printout)}
    ${session && html`<p class="box ${printout.safetyState}"><b>${describeSafety(printout)}</b></p>`}
    <main>${columns.map((column) => html`<div>${column.map(renderSection)}</div>`)}</main>
  </body>`;

  return {
    html: `<!doctype html><html><head><meta charset="utf-8"><style>${SHEET_PDF_CSS}</style></head>${body}</html>`,
    fileName: `No ${car.number} ${title}.pdf`,
  };
}
