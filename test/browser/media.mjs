import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { uploadTelemetry } from '../../server/dev/upload-telemetry.js';

export const LONG_NAME = 'Race 2 onboard from the last row of the grid to the podium, in the rain';

export const toPickedFile = (name, buffer, mimeType = 'video/mp4') => ({ name, mimeType, buffer });

export function waitForImage(page) {
  return page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 0));
}

/** Waits until the newest video element can play. */
export function waitForVideo(page) {
  return page.waitForFunction(
    () => [...document.querySelectorAll('video')].at(-1)?.readyState >= 3,
  );
}

/** Returns the state of the newest video element. */
export function readVideoState(page) {
  return page
    .locator('video')
    .last()
    .evaluate(({ currentTime, duration, paused, videoWidth }) => ({
      currentTime,
      duration,
      paused,
      videoWidth,
    }));
}

export async function createPracticeSession(owner, { eventName = 'Round 3' } = {}) {
  const dates = { startDate: '2026-05-15', endDate: '2026-05-17', timezone: 'Europe/Berlin' };
  const event = await owner.createRecord('event', { name: eventName, track: 'Lakeside', ...dates });
  return owner.createRecord('session', {
    eventId: event.id,
    type: 'practice',
    gridTime: '2026-05-15T08:00:00.000Z',
    durationMin: 30,
  });
}

/** Returns a session and its `laps`: an out lap, two flying laps and an in lap. */
export async function createSessionWithLaps(owner) {
  const session = await createPracticeSession(owner);
  const logFile = simulateLogFile({ circuit: 'lakeside', lapCount: 2 });
  return { session, ...(await uploadTelemetry(owner, session.id, logFile)) };
}

/**
 * Holds back every upload chunk after the first until the returned `release()` is called, so that a
 * test can act in the middle of an upload. `held` resolves when the first one is waiting.
 */
export async function holdLaterChunks(page) {
  let release;
  let reportHeld;
  const released = new Promise((resolve) => (release = resolve));
  const held = new Promise((resolve) => (reportHeld = resolve));
  await page.route(/\/uploads\/.*offset=[1-9]/, async (route) => {
    reportHeld();
    await released;
    await route.fallback();
  });
  return { held, release };
}

/**
 * Shows `valuesById` on top of the device's assets, for states that pass too quickly or take too
 * long to reach. An edit by `owner` makes the device pull each asset again.
 */
export async function overrideAssets(page, owner, valuesById) {
  await page.route(/\/sync(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    body.changes.forEach(({ id, record }) => record && Object.assign(record, valuesById[id]));
    await route.fulfill({ response, json: body });
  });
  for (const assetId of Object.keys(valuesById)) {
    await owner.updateRecord('mediaAsset', assetId, { split: true });
  }
}
