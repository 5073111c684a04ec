export const SAFETY_STATUSES = ['unchecked', 'pass', 'fail', 'notApplicable'];

const defineGroup = (group, items) =>
  items.map(([id, label, detail, vehicleType]) => ({ id, label, detail, vehicleType, group }));

/** An item with a `vehicleType` applies only to that type. */
export const SAFETY_ITEMS = [
  ...defineGroup('Running gear', [
    ['wheelNuts', 'Wheel nuts', 'Torqued'],
    ['tireCondition', 'Tires', 'Uncut, right direction, valve caps on'],
    ['brakes', 'Brakes', 'Pedal firm; pads, discs and lines sound'],
    ['steeringPlay', 'Steering', 'No play in steering, joints or bearings'],
    ['fasteners', 'Fasteners', 'Everything touched since the last run is rechecked'],
    ['throttleReturn', 'Throttle', 'Returns closed'],
    ['chainGuard', 'Chain and guard', 'Tensioned and secure', 'kart'],
    ['brakeTether', 'Backup brake cable', 'Fitted and slack', 'kart'],
    ['retainingClips', 'Retaining clips', 'On the steering and pedal bolts', 'kart'],
  ]),
  ...defineGroup('Fluids and body', [
    ['fluids', 'Fluids', 'Levels correct, no leaks'],
    ['fuelCap', 'Fuel cap', 'Closed'],
    ['bodywork', 'Bodywork', 'Panels, pins and wings secure'],
    ['bumpers', 'Bumpers and pods', 'Secure', 'kart'],
    ['mountedItems', 'Mounted items', 'Ballast, battery and cameras bolted down'],
    ['lights', 'Lights', 'Brake and rain lights work'],
  ]),
  ...defineGroup('Cockpit', [
    ['harness', 'Harness', 'Undamaged and adjusted', 'car'],
    ['windowNet', 'Window net', 'Latches', 'car'],
    ['extinguisher', 'Extinguisher', 'Charged and armed', 'car'],
    ['masterSwitch', 'Master switch', 'Stops the engine'],
    ['driverEquipment', 'Driver equipment', 'Helmet, head restraint, suit, gloves, boots'],
    ['ribProtector', 'Rib protector', 'Worn', 'kart'],
    ['radioTransponder', 'Radio and transponder', 'Both work'],
  ]),
  ...defineGroup('Every event, and after contact', [
    ['rollCage', 'Roll cage', 'Cage and padding sound', 'car'],
    ['seatMounts', 'Seat', 'Seat and mounts sound'],
    ['fuelSystem', 'Fuel system', 'Cell and lines sound'],
    ['towPoints', 'Tow points', 'Fitted, with the safety decals'],
    ['egress', 'Driver exit', 'Out within the required time'],
  ]),
];

export const getItemStatusPath = (item) => `safety.items.${item.id}.status`;
export const getItemNotePath = (item) => `safety.items.${item.id}.note`;

export function listSafetyItems(vehicleType) {
  return SAFETY_ITEMS.filter((item) => !item.vehicleType || item.vehicleType === vehicleType);
}
