import { analyzeLog, runSteps } from '@outlap/domain/analysis';
import { simulateLog } from '../../server/dev/simulator';
import {
  createLapLocator,
  getCornerSourceMs,
  listLapsInVideo,
} from '../../src/services/media/lapTimeline';

const { layout, laps } = runSteps(
  analyzeLog(simulateLog({ circuit: 'lakeside', lapCount: 2 }), { layouts: [] }),
);
const lap = laps[1];
const { timeMs, distanceM } = lap.trace;
const SAMPLE_INDEX = 400;

test("the map cursor is within 5 m of the logger's position", () => {
  const position = createLapLocator(layout, lap)(timeMs[SAMPLE_INDEX]);

  expect(Math.abs(position.distanceM - distanceM[SAMPLE_INDEX])).toBeLessThan(5);
});

test('the map cursor counts from a start line that the team has moved', () => {
  const movedLayout = { ...layout, startM: layout.startM + 300 };

  const position = createLapLocator(movedLayout, lap)(timeMs[SAMPLE_INDEX]);

  expect(Math.abs(position.distanceM - (distanceM[SAMPLE_INDEX] - 300))).toBeLessThan(5);
});

test("a corner's video starts 2 s before the car reaches it", () => {
  const corner = { startM: distanceM[SAMPLE_INDEX] };

  const sourceMs = getCornerSourceMs({ layout, lap, corner, alignment: { offsetMs: 5000 } });

  expect(Math.abs(sourceMs - (lap.startMs + timeMs[SAMPLE_INDEX] + 3000))).toBeLessThan(100);
});

test('laps before the video, after it or from another file are left out', () => {
  const createLap = (number, startMs, telemetryFileId = 'file') => ({
    number,
    startMs,
    timeMs: 90_000,
    telemetryFileId,
  });
  const sessionLaps = [
    createLap(1, 0),
    createLap(2, 90_000),
    createLap(3, 180_000),
    createLap(4, 90_000, 'other'),
  ];
  const asset = {
    alignment: { telemetryFileId: 'file', offsetMs: -100_000 },
    source: { durationMs: 60_000 },
  };

  expect(listLapsInVideo(sessionLaps, asset).map(({ number }) => number)).toEqual([2]);
});
