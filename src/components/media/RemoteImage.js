import { Image } from 'expo-image';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/selectors/sync';

/** A decorative Image that loads again when the connection returns after a failure. */
export function RemoteImage(props) {
  const [hasFailed, setHasFailed] = useState(false);
  const shouldReload = useSelector((state) => hasFailed && selectIsOnline(state));
  // A new key mounts a new Image, which is the only way to repeat the request for the same source.
  return <Image key={String(shouldReload)} alt="" onError={() => setHasFailed(true)} {...props} />;
}
