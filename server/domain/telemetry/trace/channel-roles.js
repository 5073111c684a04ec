// Users name their channels, so a role is recognized by unit and name.

const MAX_CANDIDATES_PER_ROLE = 3;
const PRESSURE_UNIT = /^(bar|psi|[km]pa)$/;

/** Returns `text` in lower case, with letters, digits and the percent sign only. */
export const normalizeName = (text) => text.toLowerCase().replace(/[^a-z0-9%]/g, '');

/** `getRank` prefers the lowest. A value outside `range` is a placeholder for "no value". */
export const CHANNEL_ROLES = {
  rpm: {
    names: /rpm|enginespeed|^nmot|^nengine/,
    rejectedNames: /vrpm|limit|target|max|wheel|turbo|shaft|fan|pump/,
    rejectedUnits: /^(g|bar|kmh|%|m?v)$/,
    getRank: ({ unit }) => (unit === 'rpm' ? 0 : 1),
    range: [0, 30_000],
  },
  brake: {
    names: /brk|brake/,
    rejectedNames: /bias|hand|park|lite|light|lamp|temp|current|balance|wear|trigger|dist/,
    rejectedUnits: /^(g|c|f|a|calculated)$/,
    getRank: ({ name, unit }) =>
      (/sw/.test(name) ? 4 : 0) +
      (PRESSURE_UNIT.test(unit) || /press/.test(name) ? 0 : 2) +
      (/rear|^r(brk|brake)|(brk|brake|press)r$/.test(name) ? 1 : 0),
    range: [-1000, 30_000],
  },
  throttle: {
    names: /(^|ecu|obd|obdii|can)(tps|pps|aps)|throttle|pedal|accelerator|^accel$/,
    rejectedNames: /brake|brk|clutch|target|volt|map/,
    rejectedUnits: /^(g|ms2)$/,
    getRank: ({ name }) => (/pps|aps|pedal|accel/.test(name) ? 0 : 1),
    range: [-1000, 5000],
  },
  gear: {
    names: /^(ecu|obd|obdii|can|calculated|precalc|current|n)?gear(pos|position)?\d?(canbus|obd)?$/,
    getRank: ({ name }) => (/calc/.test(name) ? 1 : 0),
    range: [-1, 10],
    isStepped: true,
  },
};

/** `name` and `unit` are normalized. Returns undefined for a channel that has no role. */
export function findChannelRole({ name, unit }) {
  return Object.keys(CHANNEL_ROLES).find((role) => {
    const { names, rejectedNames, rejectedUnits } = CHANNEL_ROLES[role];
    return names.test(name) && !rejectedNames?.test(name) && !rejectedUnits?.test(unit);
  });
}

/** Returns the `channels` that can fill a role, each with its `role`, the preferred ones first. */
export function listRoleCandidates(channels) {
  const candidates = channels.map((channel) => ({ ...channel, role: findChannelRole(channel) }));
  return Object.entries(CHANNEL_ROLES).flatMap(([role, { getRank }]) =>
    candidates
      .filter((channel) => channel.role === role)
      .sort((a, b) => getRank(a) - getRank(b) || a.index - b.index)
      .slice(0, MAX_CANDIDATES_PER_ROLE),
  );
}
