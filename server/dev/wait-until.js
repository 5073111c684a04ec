import { setTimeout } from 'node:timers/promises';

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult, { timeoutMs = 180_000, intervalMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  do {
    const result = await getResult();
    if (result) {
      return result;
    }
    await setTimeout(intervalMs);
  } while (Date.now() < deadline);
  throw new Error(`condition not met within timeoutMs ${timeoutMs}: ${getResult}`);
}
