import {
  formatPathValue,
  getPathLabel,
  reviewChecklist,
  SECTION_LABELS,
} from '@outlap/domain/setup';
import { formatDateTime, joinParts } from '../../utils/format';
import { html } from '../../utils/html';
import { createSheetLayout, MAX_LISTED_CHANGE_COUNT } from './sheetPdfLayout';
import { SHEET_PDF_CSS } from './sheetPdfStyles';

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

function renderChanges({ changes, changesSince, event, units, teamFields }) {
  const options = { teamFields, timezone: event?.timezone, emptyText: 'empty' };
  const formatValue = (path, value) => formatPathValue(path, value, units, options);
  const items = changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(
    ({ path, oldValue, newValue }) =>
      html`<li>
        ☐ ${getPathLabel(path, teamFields)}: <s>${formatValue(path, oldValue)}</s> →
        <b>${formatValue(path, newValue)}</b>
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

/** Returns `{ html, fileName }` of one A4 page. */
export function createSheetPdf(pdfData, logoUri) {
  const { sheet, session, event, car, name, teamName, driverName, changes } = pdfData;
  const { columns, fontSizeVw } = createSheetLayout(pdfData);
  const title = session ? `${name} setup` : name;
  const eventText =
    event && joinParts(event.name, formatDateTime(session.gridTime, event.timezone));
  const baseline = sheet.baselineName && `Shaded values differ from ${sheet.baselineName}`;

  const body = html`<body style="font-size: ${fontSizeVw.toFixed(3)}vw">
    <header>
      <span class="plate">${car.number}</span>
      <div>
        <h1>${title}</h1>
        <p>${joinParts(car.name, driverName, eventText)}</p>
        <p class="muted">${joinParts(teamName, event?.track, baseline)}</p>
      </div>
      ${logoUri && html`<img src="${logoUri}" alt="" />`}
    </header>
    ${changes.length > 0 && renderChanges(pdfData)}
    ${session && html`<p class="box ${pdfData.safetyState}"><b>${describeSafety(pdfData)}</b></p>`}
    <main>${columns.map((column) => html`<div>${column.map(renderSection)}</div>`)}</main>
  </body>`;

  return {
    html: `<!doctype html><html><head><meta charset="utf-8"><style>${SHEET_PDF_CSS}</style></head>${body}</html>`,
    fileName: `No ${car.number} ${title}.pdf`,
  };
}
