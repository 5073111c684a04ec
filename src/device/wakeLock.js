import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, and a browser may deny the lock.
const ignoreFailure = () => {};

/** Keeps the screen on until the returned function is called. Each holder has its own `tag`. */
export function acquireWakeLock(tag) {
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(ignoreFailure);
  return () => activation.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
}
