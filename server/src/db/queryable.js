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

function memoize(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}

let statementCount = 0;
const getStatementName = memoize(() => `statement_${statementCount++}`);
const getRowKey = memoize(toCamelCase);

function createRowObject(keys, row) {
  const object = {};
  keys.forEach((key, index) => (object[key] = row[index]));
  return object;
}

/** Wraps a pg pool or client. Statements are prepared, and rows have camelCase keys. */
export function createQueryable(connection) {
  async function query(text, values = []) {
    const name = getStatementName(text);
    const { fields, rows } = await connection.query({ name, text, values, rowMode: 'array' });
    const keys = fields.map((field) => getRowKey(field.name));
    return rows.map((row) => createRowObject(keys, row));
  }

  return { query, queryOne: async (text, values) => (await query(text, values))[0] };
}
