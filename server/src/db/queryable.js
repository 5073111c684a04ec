import pg from 'pg';
import { toCamelCase } from './naming.js';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// Rows hold the values that the API sends: ISO strings for dates and times, and plain numbers.
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text) => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Wraps a pg pool or client. Statements are prepared, and rows have camelCase keys. */
export function createQueryable(connection) {
  async function query(text, values = []) {
    const name = getStatementName(text);
    const { fields, rows } = await connection.query({ name, text, values, rowMode: 'array' });
    const keys = fields.map((field) => toCamelCase(field.name));
    return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])));
  }

  return { query, queryOne: async (text, values) => (await query(text, values))[0] };
}
