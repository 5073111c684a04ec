import { Piscina } from 'piscina';

export const PARSER_THREAD_COUNT = 2;

/** Parses in worker threads, so that a large file never stalls the API. One thread stays loaded. */
export function createParserPool({ config }) {
  const pool = new Piscina({
    filename: new URL('./parser-worker.js', import.meta.url).href,
    minThreads: config.processRole === 'api' ? 0 : 1,
    maxThreads: PARSER_THREAD_COUNT,
    idleTimeout: 600_000,
    workerData: { storageDirectory: config.storageDirectory },
    // With the default, an idle thread blocks and keeps the last file's memory.
    atomics: 'disabled',
  });
  return { parseFile: (task) => pool.run(task), stop: () => pool.destroy() };
}
