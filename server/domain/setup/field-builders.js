// A field is `{ path, section, group, label, type, scope, copy, isMechanical, vehicleType? }`.
// - `type`: number, text, notes, boolean, date, dateTime or status.
// - `scope`: car, axle, wheel or frontWheel. It decides the leaf paths (see POSITIONS_BY_SCOPE).
// - `copy`: always, sameCar or never.
// - `isMechanical`: a change to it voids the safety sign-off.
// A number also has `min`, `max` and `step` in its stored unit, and either a `quantity` with an
// `imperialStep`, or a fixed `symbol`. A value outside the range is saved with a warning, unless
// `isRangeEnforced`. `isMeasured` turns mirroring off, `isRequired` keeps a team from hiding the
// field, and `itemLabel` marks the expiry date of a safety item. `isInstalledPart` marks a `sameCar`
// field that describes a part now on the car, `isPerTireSet` a reading of one set of tires, and
// `isPerEvent` a reading that holds for one event.

export const POSITIONS_BY_SCOPE = {
  car: [null],
  axle: ['front', 'rear'],
  wheel: ['fl', 'fr', 'rl', 'rr'],
  frontWheel: ['fl', 'fr'],
};

export const READING = { copy: 'never', isMechanical: false };
export const SAME_CAR = { copy: 'sameCar' };
export const INSTALLED_PART = { ...SAME_CAR, isInstalledPart: true };
export const NOT_MECHANICAL = { isMechanical: false };
export const CARS_ONLY = { vehicleType: 'car' };
export const KARTS_ONLY = { vehicleType: 'kart' };

/** `traits` are merged in order, over a mechanical text field that is always copied. */
export function defineField(key, label, scope, ...traits) {
  const defaults = { type: 'text', copy: 'always', isMechanical: true };
  return Object.assign({ key, label, scope, ...defaults }, ...traits);
}

/** A number that converts to the user's unit. */
export function defineQuantity(quantity, [min, max], step, imperialStep) {
  return { type: 'number', quantity, min, max, step, imperialStep };
}

/** A number whose unit is the same for every user. */
export function defineNumber(symbol, [min, max], step) {
  return { type: 'number', symbol, min, max, step };
}

export function defineSection(section, fieldsByGroup) {
  const notes = defineField('notes', 'Notes', 'car', NOT_MECHANICAL, {
    type: 'notes',
    copy: section === 'safety' ? 'never' : 'always',
  });
  return Object.entries({ ...fieldsByGroup, Notes: [notes] }).flatMap(([group, fields]) =>
    fields.map(({ key, ...field }) => ({ ...field, path: `${section}.${key}`, section, group })),
  );
}

export function getLeafPath(field, position) {
  return position ? `${field.path}.${position}` : field.path;
}

export function listLeafPaths(field) {
  return POSITIONS_BY_SCOPE[field.scope].map((position) => getLeafPath(field, position));
}
