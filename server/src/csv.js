import Papa from 'papaparse';

// The byte order mark makes spreadsheets read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function createCsv(columnNames, rows) {
  const options = { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: columnNames, data: rows }, options);
}
