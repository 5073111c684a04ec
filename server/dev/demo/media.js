import { createAlignment } from '@outlap/domain/media';
import { createReadyAsset, uploadLogo } from '../media-client.js';
import { loadArtwork } from './artwork/cache.js';
import * as artwork from './artwork/index.js';

// The onboard video crosses the start line at this time.
const START_LINE_MS = 2000;

const ONBOARD_MARKERS = [
  { label: 'Late brake into Turn 1', inMs: 8000, outMs: 15_000 },
  { label: 'Closing on car 8', inMs: 41_000, outMs: 52_000 },
];

function listAssets({ cars, events: { past, live } }) {
  const session = live.sessions.find(
    ({ name, carId }) => name === 'Practice 2' && carId === cars[0].id,
  );
  const liveVideo = { kind: 'video', eventId: live.id };
  return {
    onboard: {
      ...liveVideo,
      name: 'Practice 2 onboard',
      sessionId: session.id,
      watermark: false,
      createFile: artwork.createOnboardVideo,
    },
    briefing: {
      ...liveVideo,
      name: 'Driver briefing',
      trimSilence: true,
      createFile: artwork.createBriefingVideo,
    },
    pitStop: { ...liveVideo, name: 'Pit stop', createFile: artwork.createPitStopVideo },
    paddock: {
      name: 'Paddock at sunrise',
      kind: 'image',
      eventId: live.id,
      createFile: artwork.createPaddockPhoto,
    },
    gridWalk: {
      name: 'Grid walk',
      kind: 'video',
      eventId: past.id,
      createFile: artwork.createGridWalkVideo,
    },
    podium: {
      name: 'Podium',
      kind: 'image',
      eventId: past.id,
      createFile: artwork.createPodiumPhoto,
    },
    radio: {
      name: 'Race 1 team radio',
      kind: 'audio',
      eventId: past.id,
      trimSilence: true,
      createFile: artwork.createRadioRecording,
    },
  };
}

/**
 * Returns the ready assets: `{ onboard, briefing, pitStop, paddock, gridWalk, podium, radio }`. Their
 * proxies may still be rendering.
 */
export async function seedMedia(demo) {
  const { owner, media, driver } = demo.users;
  await uploadLogo(owner, await artwork.createTeamLogo());
  const entries = await Promise.all(
    Object.entries(listAssets(demo)).map(async ([key, { createFile, ...fields }]) => [
      key,
      await createReadyAsset(media, await loadArtwork(createFile), fields),
    ]),
  );
  const assets = Object.fromEntries(entries);

  for (const marker of ONBOARD_MARKERS) {
    await driver.createRecord('clipMarker', { ...marker, mediaAssetId: assets.onboard.id });
  }
  return assets;
}

/** Aligns the onboard video with its session's best lap. */
export function alignOnboard({ users, media: { onboard }, telemetry }) {
  const [bestLap] = telemetry.lapsBySessionId[onboard.sessionId]
    .filter((lap) => lap.type === 'flying')
    .sort((a, b) => a.timeMs - b.timeMs);
  const alignment = createAlignment({
    telemetryFileId: bestLap.telemetryFileId,
    logMs: bestLap.startMs,
    sourceMs: START_LINE_MS,
  });
  return users.media.updateRecord('mediaAsset', onboard.id, { alignment });
}
