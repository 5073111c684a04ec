import moment from 'moment-timezone';

const TIMEZONES = [
  'Europe/Berlin',
  'Asia/Dubai',
  'Asia/Kuala_Lumpur',
  'Australia/Melbourne',
  'Pacific/Auckland',
  'America/Los_Angeles',
  'America/New_York',
  'America/Sao_Paulo',
];
const ANCHOR_HOUR = 13;
const SATURDAY = 6;

const CARS = [
  {
    number: '27',
    name: 'Cayman GT4',
    make: 'Porsche',
    model: '718 Cayman',
    trim: 'GT4 RS Clubsport',
    year: 2024,
    engineCc: 3996,
    chassisId: 'GT4-0227',
  },
  {
    number: '72',
    name: 'M4 GT4',
    make: 'BMW',
    model: 'M4',
    trim: 'GT4',
    year: 2023,
    engineCc: 2993,
    chassisId: 'G82-0072',
  },
];

// `startMin` counts from the event's anchor time. The live event is anchored at the present.
const TIMETABLE = [
  { type: 'practice', name: 'Practice 1', startMin: -270, durationMin: 30 },
  { type: 'practice', name: 'Practice 2', startMin: -130, durationMin: 30 },
  { type: 'qualifying', name: 'Qualifying', startMin: 45, durationMin: 20 },
  { type: 'race', name: 'Race 1', startMin: 24 * 60, durationMin: 50 },
];

const LOGISTICS_BY_TRACK = {
  'Lakeside Circuit': {
    transport:
      'Tom takes the truck, leaving the workshop at 05:30 on the day before.\nThe crew van follows at 09:00.',
    paddockSpot: 'Garage 14, truck bay B3',
    hotel: 'Lakeview Inn, 8 Shore Road. Six rooms under Apex 27, ten minutes from the gate.',
    logistics: 'Passes are at the welcome center. The tire service closes at 18:00.',
  },
  'Hillcrest Raceway': { paddockSpot: 'Garage 6, shared with one other team' },
};

const EVENTS = [
  { key: 'past', name: 'Round 2 · Sprint Cup', track: 'Lakeside Circuit', dayOffset: -28 },
  { key: 'live', name: 'Round 3 · Sprint Cup', track: 'Lakeside Circuit', dayOffset: 0 },
  { key: 'upcoming', name: 'Round 4 · Endurance', track: 'Hillcrest Raceway', dayOffset: 27 },
];

/** Puts the circuit where it is early afternoon now, so that the live event runs in daylight. */
function chooseTimezone() {
  const getHourDifference = (timezone) => Math.abs(moment.tz(timezone).hour() - ANCHOR_HOUR);
  return [...TIMEZONES].sort((a, b) => getHourDifference(a) - getHourDifference(b))[0];
}

function getAnchorTime(dayOffset, timezone) {
  const now = moment.tz(timezone).startOf('minute');
  return dayOffset === 0
    ? now.subtract(now.minute() % 5, 'minutes')
    : now.add(dayOffset, 'days').isoWeekday(SATURDAY).set({ hour: ANCHOR_HOUR, minute: 30 });
}

async function seedEvent(admin, { name, track, dayOffset, timezone }, entries) {
  const anchorTime = getAnchorTime(dayOffset, timezone);
  const getGridTime = (slot) => anchorTime.clone().add(slot.startMin, 'minutes');
  const event = await admin.createRecord('event', {
    name,
    track,
    ...LOGISTICS_BY_TRACK[track],
    timezone,
    startDate: getGridTime(TIMETABLE[0]).format('YYYY-MM-DD'),
    endDate: getGridTime(TIMETABLE.at(-1)).format('YYYY-MM-DD'),
  });
  const sessions = [];
  for (const slot of TIMETABLE) {
    for (const entry of entries) {
      const gridTime = getGridTime(slot).toISOString();
      const session = { ...slot, ...entry, eventId: event.id, gridTime };
      sessions.push(await admin.createRecord('session', session));
    }
  }
  return { ...event, sessions };
}

/** Returns `{ cars, events: { past, live, upcoming } }`. Each event lists its `sessions` in order. */
export async function seedSchedule({ admin, driver, secondDriver }) {
  const cars = await Promise.all(CARS.map((car) => admin.createRecord('car', car)));
  const entries = [driver, secondDriver].map(({ member }, index) => ({
    carId: cars[index].id,
    driverMemberId: member.id,
  }));
  const timezone = chooseTimezone();
  const events = {};
  for (const event of EVENTS) {
    events[event.key] = await seedEvent(admin, { ...event, timezone }, entries);
  }
  return { cars, events };
}
