import { useDispatch } from 'react-redux';
import { useShowError } from './useShowError';

/** Returns `save(thunk)` for controls that save on every tap. Unlike useAction, it drops no tap. */
export function useInstantSave() {
  const dispatch = useDispatch();
  const showError = useShowError();
  return (thunk) => dispatch(thunk).catch(showError);
}
