import { useSelector } from 'react-redux';

/** Returns the device's unit choices, for the functions of `@outlap/domain/units`. */
export function useUnits() {
  return useSelector((state) => state.preferences.units);
}
