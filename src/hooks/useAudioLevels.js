import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/selectors/sync';
import { loadAudioLevels } from '../store/thunks/mediaFiles';

const NO_LEVELS = [];

/** Returns `{ levelsDb, error, reload }`. The levels exist once the server has read the asset. */
export function useAudioLevels({ id, source }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});
  const [reloadCount, setReloadCount] = useState(0);
  const levelsDb = result.id === id ? result.levelsDb : undefined;
  const shouldLoad = Boolean(source?.hasAudio) && !levelsDb;

  useEffect(() => {
    if (shouldLoad) {
      dispatch(loadAudioLevels(id)).then(
        (loadedLevelsDb) => setResult({ id, levelsDb: loadedLevelsDb }),
        (error) => setResult((previousResult) => ({ ...previousResult, error })),
      );
    }
  }, [dispatch, id, shouldLoad, isOnline, reloadCount]);

  function reload() {
    setResult({});
    setReloadCount((count) => count + 1);
  }

  return {
    levelsDb: source?.hasAudio === false ? NO_LEVELS : levelsDb,
    error: result.error,
    reload,
  };
}
