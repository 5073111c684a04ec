import { createUnknownOutcomeError, isPublishAttempted, NetworkError } from './network-error.js';

/**
 * The durable progress of one delivery. `persist(values)` commits before it resolves.
 * `fingerprint` identifies the content and the account, because an upload that was started for
 * other content must never be published.
 */
export function createCheckpoint({ clock, storedValues, fingerprint, persist }) {
  const isCurrent = storedValues?.fingerprint === fingerprint;
  if (!isCurrent && isPublishAttempted(storedValues)) {
    throw createUnknownOutcomeError('the content or account changed after a publish attempt');
  }
  let values = isCurrent ? storedValues : { fingerprint };

  async function replaceValues(nextValues, isBeforePublish = false) {
    await persist(nextValues, { isBeforePublish });
    values = nextValues;
  }

  const save = (changes) => replaceValues({ ...values, ...changes });

  /** Commits the attempt, runs `send`, and withdraws the attempt after a definite refusal. */
  async function sendIrreversibleRequest(send) {
    const earlierAttemptMs = values.publishAttemptedAtMs;
    await replaceValues({ ...values, publishAttemptedAtMs: earlierAttemptMs ?? clock.now() }, true);
    try {
      return await send();
    } catch (error) {
      if (error instanceof NetworkError && !error.isAmbiguous && !earlierAttemptMs) {
        await save({ publishAttemptedAtMs: null });
      }
      throw error;
    }
  }

  return {
    get values() {
      return values;
    },
    get isAttempted() {
      return isPublishAttempted(values);
    },
    save,
    /** Makes the next call start again. Only for a delivery that is known not to be live. */
    reset: () => replaceValues({ fingerprint }),
    sendIrreversibleRequest,
  };
}
