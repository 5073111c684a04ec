import VEHICLE_CATALOG from '../config/vehicleCatalog.json';

const normalizeName = (name) => name.trim().toLowerCase();
const listNames = (group = {}) => Object.keys(group).sort((a, b) => a.localeCompare(b));

/** Looks `name` up in any letter case, because it may have been typed. */
function findEntry(group = {}, name) {
  return Object.entries(group).find(([key]) => normalizeName(key) === normalizeName(name))?.[1];
}

/** Returns the catalog's `{ makes, models, trims }` for the values chosen so far. */
export function listCatalogOptions({ vehicleType, make, model }) {
  const modelsByMake = VEHICLE_CATALOG[vehicleType];
  const trimsByModel = findEntry(modelsByMake, make);
  return {
    makes: listNames(modelsByMake),
    models: listNames(trimsByModel),
    trims: findEntry(trimsByModel, model) ?? [],
  };
}
