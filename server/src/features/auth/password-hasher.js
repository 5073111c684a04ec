import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const DEFAULT_COST = 11;

/** bcryptjs blocks its thread, so it runs in workers and leaves half of the cores to the API. */
export function createPasswordHasher(cost = DEFAULT_COST) {
  const pool = new Piscina({
    filename: new URL('./password-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: 60_000,
  });
  // Checked when no account exists, so that the response takes as long as for a wrong password.
  const unmatchableHash = `$2b$${String(cost).padStart(2, '0')}$${'.'.repeat(53)}`;

  return {
    hashPassword: (password) => pool.run({ password, cost }, { name: 'hashPassword' }),
    verifyPassword: (password, hash) =>
      pool.run({ password, hash: hash ?? unmatchableHash }, { name: 'verifyPassword' }),
    stop: () => pool.destroy(),
  };
}
