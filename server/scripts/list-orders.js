// Prints every subscription order as CSV, for the operator to invoice.
import { createCsv } from '../src/csv.js';
import { runWithConnection } from '../src/db/migrations.js';
import { createQueryable } from '../src/db/queryable.js';
import { selectAllOrders } from '../src/features/billing/queries.js';
import { runWithDatabaseUrl } from './run-with-database.js';

const COLUMN_NAMES = ['createdAt', 'tier', 'teamId', 'teamName', 'ownerEmail'];

await runWithDatabaseUrl(async (databaseUrl) => {
  const orders = await runWithConnection(databaseUrl, (client) =>
    selectAllOrders(createQueryable(client)),
  );
  console.log(createCsv(COLUMN_NAMES, orders));
});
