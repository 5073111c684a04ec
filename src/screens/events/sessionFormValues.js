import { getEntity } from '@outlap/domain/entities';
import { getEndMs, getTrackDate, MS_PER_MINUTE, toGridTime } from '@outlap/domain/schedule';
import { z } from 'zod';
import { SESSION_TYPE_LABELS } from '../../config/labels';
import { getErrorMessage } from '../../config/messages';
import { formatTime } from '../../utils/format';
import { createNumberInputSchema } from '../../utils/formValues';

const FIRST_GRID_TIME = '09:00';
const LAST_GRID_TIME = '23:55';
const DEFAULT_GAP_MIN = 60;
const DEFAULT_DURATION_MIN = 30;

const { shape } = getEntity('session').createSchema;

/** Parses the form into `{ type, name, gridTime, durationMin, entries }`. */
export function createSessionFormSchema(timezone) {
  return z
    .object({
      type: shape.type,
      name: shape.name,
      date: z.string(),
      time: z.string(),
      durationMin: createNumberInputSchema(shape.durationMin),
      entries: z.array(z.object({ carId: shape.carId, driverMemberId: shape.driverMemberId })),
    })
    .transform(({ date, time, ...values }, context) => {
      try {
        return { ...values, gridTime: toGridTime(date, time, timezone) };
      } catch (error) {
        context.addIssue({ code: 'custom', path: ['time'], message: getErrorMessage(error) });
        return z.NEVER;
      }
    });
}

export function getSlotFormValues({ type, name, gridTime, durationMin }, timezone) {
  return {
    type,
    name,
    date: getTrackDate(gridTime, timezone),
    time: formatTime(gridTime, timezone),
    durationMin: String(durationMin),
    entries: [],
  };
}

function getTimeAfter(slot, timezone) {
  const startMs = getEndMs(slot) + DEFAULT_GAP_MIN * MS_PER_MINUTE;
  const isSameDay = getTrackDate(startMs, timezone) === getTrackDate(slot.gridTime, timezone);
  return isSameDay ? formatTime(startMs, timezone) : LAST_GRID_TIME;
}

/** A new slot follows the last one of its day, with the cars and drivers of the event's last slot. */
export function getNewSlotFormValues({ slots, cars, date, timezone }) {
  const lastSlotOfDay = slots
    .filter((slot) => getTrackDate(slot.gridTime, timezone) === date)
    .pop();
  const lastSessions = slots.at(-1)?.sessions ?? [];
  const entries = cars.flatMap((car) => {
    const session = lastSessions.find(({ carId }) => carId === car.id);
    const isEntered = session || cars.length === 1;
    return isEntered ? [{ carId: car.id, driverMemberId: session?.driverMemberId ?? null }] : [];
  });
  return {
    type: 'practice',
    name: '',
    date,
    time: lastSlotOfDay ? getTimeAfter(lastSlotOfDay, timezone) : FIRST_GRID_TIME,
    durationMin: String(DEFAULT_DURATION_MIN),
    entries,
  };
}

/** Numbers practices from the first, and other types from the second: `Practice 1`, `Race 2`. */
export function suggestSlotName(type, slots) {
  const slotsOfType = slots.filter((slot) => slot.type === type);
  const usedNumbers = slotsOfType.map(({ name }) => Number(name.match(/ (\d\d?)$/)?.[1] ?? 0));
  const slotNumber = Math.max(slotsOfType.length, ...usedNumbers) + 1;
  const isNumbered = type === 'practice' || slotNumber > 1;
  return isNumbered ? `${SESSION_TYPE_LABELS[type]} ${slotNumber}` : SESSION_TYPE_LABELS[type];
}
