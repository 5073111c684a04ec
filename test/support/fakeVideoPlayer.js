import { EventEmitter } from 'node:events';

/** The players that useVideoPlayer has created under Jest, oldest first. */
export const createdPlayers = [];

/**
 * Stands in for expo-video's player. The test drives it with `finishLoading`, `advanceTo` and
 * `fail`, as the native player's events would.
 */
export function createFakeVideoPlayer(source) {
  const emitter = new EventEmitter();

  function setStatus(status) {
    player.status = status;
    emitter.emit('statusChange', { status });
  }

  function setIsPlaying(isPlaying) {
    if (player.playing !== isPlaying) {
      player.playing = isPlaying;
      emitter.emit('playingChange', { isPlaying });
    }
  }

  const player = {
    source,
    status: source ? 'loading' : 'idle',
    playing: false,
    currentTime: 0,
    duration: 0,
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    async replaceAsync(nextSource) {
      Object.assign(player, { source: nextSource, currentTime: 0, playing: false });
      setStatus('loading');
    },

    finishLoading(durationSec) {
      player.duration = durationSec;
      setStatus('readyToPlay');
    },
    advanceTo(currentTime) {
      player.currentTime = currentTime;
      emitter.emit('timeUpdate', { currentTime });
    },
    fail: () => setStatus('error'),
  };
  createdPlayers.push(player);
  return player;
}
