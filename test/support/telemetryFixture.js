import { createCircleRecording, writeLoggerFile } from '../../server/dev/logger-files';
import { createFakeApi } from '../fakeApi';
import { addFakeTelemetry } from '../fakeApi/fakeTelemetry';

/** Three laps of 30 s after an out lap. */
export function createLoggerFile(dialect = 'xrk', recordingOptions) {
  return {
    fileName: `run.${dialect}`,
    bytes: writeLoggerFile(dialect, createCircleRecording(recordingOptions)),
  };
}

export const TEXT_FILE = { fileName: 'notes.txt', bytes: Buffer.from('Tire pressures') };

/** A fake API with the telemetry routes and one `session`, which starts now. */
export function createTelemetryFixture() {
  const api = createFakeApi();
  const team = api.createTeam();
  const seed = (entity, values) => api.seedRecord(team, entity, values);
  const gridTime = new Date().toISOString();
  const [startDate, endDate] = [gridTime.slice(0, 10), gridTime.slice(0, 10)];
  const event = seed('event', {
    name: 'Round 3',
    track: 'Lakeside',
    timezone: 'UTC',
    startDate,
    endDate,
  });
  const car = seed('car', { number: '27', name: 'Cayman GT4' });
  const addSession = (name) =>
    seed('session', {
      eventId: event.id,
      carId: car.id,
      type: 'practice',
      name,
      gridTime,
      durationMin: 30,
    });
  const fixture = { api, team, seed, addSession, session: addSession('Practice 1') };
  return { ...fixture, ...addFakeTelemetry(fixture) };
}

/** Puts a file where the device's picker finds it, and returns what the picker gives. */
export function stagePickerFile(device, { fileName, bytes, sizeBytes = bytes.length }) {
  const uri = `picker://${fileName}`;
  device.adapters.storage.pickedFiles.set(uri, bytes);
  return { uri, name: fileName, sizeBytes };
}
