import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { createPlayback } from '../services/media/playback';
import { useFileUrl } from './useFileUrl';

/** Returns the playback (see createPlayback) of `url`. It pauses when its screen loses focus. */
export function usePlayback(url) {
  const navigation = useNavigation();
  const sourceUrl = useFileUrl(url);
  const player = useVideoPlayer(sourceUrl ?? null);
  const playback = useMemo(() => ({ ...createPlayback(player), sourceUrl }), [player, sourceUrl]);

  useEffect(() => playback.connect(), [playback]);
  useEffect(() => navigation.addListener('blur', playback.pause), [navigation, playback]);
  return playback;
}

/** Returns `select(state)`, and renders again only when that value changes. */
export function usePlaybackState(playback, select) {
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()));
}

export function usePlaybackTime(playback) {
  return usePlaybackState(playback, (state) => state.timeSec);
}
