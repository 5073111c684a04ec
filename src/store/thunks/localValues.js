import { LOCAL_PREFIX } from '../../services/cache/cacheNames';
import { localValueChanged } from '../slices/localSlice';
import { createSessionThunk } from './sessionThunk';

export const selectLocalValue = (state, name) => state.local[name];

/** Stores a small value for this member on this device. `undefined` removes it. */
export const saveLocalValue = createSessionThunk(async ({ cache, dispatch }, name, value) => {
  if (value === undefined) {
    await cache.removeEntries([LOCAL_PREFIX + name]);
  } else {
    await cache.writeEntries([[LOCAL_PREFIX + name, value]]);
  }
  dispatch(localValueChanged({ name, value }));
});
