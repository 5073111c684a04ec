import { DomainError } from '@outlap/domain/errors';
import pg from 'pg';
import { createQueryable, typeParsers } from './queryable.js';

const CONNECTION_TIMEOUT_MS = 10_000;

function createScopeSql(teamId) {
  return `SET LOCAL ROLE outlap_team; SET LOCAL app.team_id = ${pg.escapeLiteral(teamId)}`;
}

function createLockSql(teamId) {
  const teamIdLiteral = pg.escapeLiteral(teamId);
  return `SET LOCAL app.locked_team_id = ${teamIdLiteral};
    UPDATE teams SET revision = revision + 1 WHERE id = ${teamIdLiteral}`;
}

function createTransaction(client, teamId) {
  let commitPromise;
  return {
    ...createQueryable(client),
    teamId,
    client,

    /** Runs after the callback. A callback may instead send it together with its last query. */
    commit: () => (commitPromise ??= client.query('COMMIT')),

    /** Takes a team's lock inside a system transaction, which may then write its synced tables. */
    async lockTeam(lockedTeamId) {
      await client.query(createLockSql(lockedTeamId));
    },

    /** Runs `callback` without the team role, for tables that belong to no team. */
    async runAsSystem(callback) {
      if (!teamId) {
        return callback();
      }
      await client.query('SET LOCAL ROLE NONE');
      const result = await callback();
      await client.query('SET LOCAL ROLE outlap_team');
      return result;
    },

    /** Runs `callback` so that its failure undoes only its own writes. */
    async runInSavepoint(callback) {
      await client.query('SAVEPOINT operation');
      try {
        const result = await callback();
        await client.query('RELEASE SAVEPOINT operation');
        return result;
      } catch (error) {
        await client.query('ROLLBACK TO SAVEPOINT operation; RELEASE SAVEPOINT operation');
        throw error;
      }
    },
  };
}

/** `query` and `queryOne` bypass team isolation. They serve sign-in and other cross-team lookups. */
export function createDatabase({ config, logger }) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    // Queries that a transaction awaits together share one round trip.
    pipeline: true,
  });
  // A lost connection emits `error`, which would end the process. Its queries reject on their own.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost')),
  );
  pool.on('error', () => {});

  async function runTransaction(beginSql, teamId, callback, loadState) {
    const client = await pool.connect();
    let rollbackError;
    try {
      const transaction = createTransaction(client, teamId);
      const [beginResults, state] = await Promise.all([
        client.query(beginSql),
        loadState?.(transaction),
      ]);
      const result = await callback(transaction, beginResults, state);
      await transaction.commit();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  return {
    ...createQueryable(pool),

    /**
     * For writes to synced tables. It holds the team lock until it ends, so keep it short.
     * `loadState(transaction)` may only read. Its queries are sent with the lock request and run
     * once that is granted, and its result is the second argument of `callback`.
     */
    runInTeamTransaction(teamId, callback, loadState) {
      const beginSql = `BEGIN; ${createScopeSql(teamId)}; ${createLockSql(teamId)}`;
      function runLocked(transaction, beginResults, state) {
        if (beginResults.at(-1).rowCount === 0) {
          throw new DomainError('team_deleted', `team ${teamId} does not exist`);
        }
        return callback(transaction, state);
      }
      return runTransaction(beginSql, teamId, runLocked, loadState);
    },

    /** For reads, and for writes to team tables that are not synced. It takes no team lock. */
    runInTeamScope(teamId, callback) {
      return runTransaction(`BEGIN; ${createScopeSql(teamId)}`, teamId, callback);
    },

    /** For several reads that must see one state of the team. */
    runInTeamSnapshot(teamId, callback) {
      const beginSql = `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; ${createScopeSql(teamId)}`;
      return runTransaction(beginSql, teamId, callback);
    },

    /** For account tables. It bypasses team isolation. */
    runInSystemTransaction(callback) {
      return runTransaction('BEGIN', undefined, callback);
    },

    close: () => pool.end(),
  };
}
