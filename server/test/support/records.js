import { randomUUID } from 'node:crypto';

export const CAR = { number: '27', name: 'Cayman GT4' };

export const EVENT = {
  name: 'Round 3',
  track: 'Lakeside Circuit',
  startDate: '2027-05-14',
  endDate: '2027-05-16',
  timezone: 'Europe/Berlin',
};

export const SESSION = { type: 'practice', gridTime: '2027-05-15T07:00:00.000Z', durationMin: 30 };

/** Creates a car, an event and one session of both. */
export async function createWeekend(admin) {
  const car = await admin.createRecord('car', CAR);
  const event = await admin.createRecord('event', EVENT);
  const session = await admin.createRecord('session', {
    ...SESSION,
    eventId: event.id,
    carId: car.id,
  });
  return { car, event, session };
}

/** Creates a weekend whose session has a sheet with 1.6 bar in the front left tire. */
export async function createWeekendWithSheet(admin) {
  const weekend = await createWeekend(admin);
  const { session, car } = weekend;
  const sections = { tires: { coldPressure: { fl: 1.6 } } };
  const payload = { sessionId: session.id, carId: car.id, sections };
  return { ...weekend, sheet: await admin.createRecord('setupSheet', payload, session.id) };
}

export function createPressureChange(oldValue, newValue, wheelPosition = 'fl') {
  return { id: randomUUID(), path: `tires.coldPressure.${wheelPosition}`, oldValue, newValue };
}
