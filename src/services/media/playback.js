const TIME_UPDATE_INTERVAL_SEC = 0.1;
// A position this close to the end counts as the end, because players stop short of the last frame.
const END_TOLERANCE_SEC = 0.15;
const STALE_POSITION_TOLERANCE_SEC = 0.3;

/**
 * Wraps an expo-video player in an observable state: `{ status, isPlaying, hasStarted, timeSec,
 * durationSec }`, where `status` is loading, ready or error. Commands given before the source has
 * loaded are applied once it has.
 */
export function createPlayback(player) {
  const listeners = new Set();
  let state = {
    status: 'loading',
    isPlaying: false,
    hasStarted: false,
    timeSec: 0,
    durationSec: 0,
  };
  let isLoaded = false;
  let isPlayRequested = false;
  let stopAtSec = Infinity;
  let skippedRanges = [];
  let seekOriginSec = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setPosition(timeSec) {
    const clampedSec = Math.max(0, Math.min(timeSec, state.durationSec || Infinity));
    if (isLoaded) {
      seekOriginSec ??= state.timeSec;
      player.currentTime = clampedSec;
    }
    updateState({ timeSec: clampedSec, hasStarted: true });
  }

  /** Seeking is asynchronous, so a report that is already on its way names the earlier position. */
  function acceptPosition(timeSec) {
    const originDistanceSec = Math.abs(timeSec - (seekOriginSec ?? Infinity));
    const isStale =
      originDistanceSec < Math.min(STALE_POSITION_TOLERANCE_SEC, Math.abs(timeSec - state.timeSec));
    if (!isStale) {
      seekOriginSec = null;
    }
    return isLoaded && !isStale;
  }

  function startPlayer() {
    isPlayRequested = !isLoaded;
    if (isLoaded) {
      player.play();
    }
    updateState({ hasStarted: true });
  }

  function pause() {
    isPlayRequested = false;
    if (isLoaded) {
      player.pause();
    }
  }

  function seekTo(timeSec) {
    stopAtSec = Infinity;
    setPosition(timeSec);
  }

  function play() {
    stopAtSec = Infinity;
    // Neither native player restarts by itself after the end.
    if (isLoaded && state.timeSec >= state.durationSec - END_TOLERANCE_SEC) {
      setPosition(0);
    }
    startPlayer();
  }

  /** Plays the whole range, skipped parts included, and pauses at its end. */
  function playRange({ startSec, endSec = Infinity }) {
    setPosition(startSec);
    stopAtSec = endSec;
    startPlayer();
  }

  // Android reports `idle` at the end of a video, which stays seekable.
  function handleStatusChange({ status }) {
    if (status === 'readyToPlay' && !isLoaded) {
      isLoaded = true;
      updateState({ durationSec: player.duration });
      if (state.timeSec > 0) {
        setPosition(state.timeSec);
      }
      if (isPlayRequested) {
        startPlayer();
      }
    }
    if (status === 'error') {
      isLoaded = false;
      player.timeUpdateEventInterval = 0;
      updateState({ status, isPlaying: false });
    } else {
      updateState({ status: status === 'loading' || !isLoaded ? 'loading' : 'ready' });
    }
  }

  function handlePlayingChange({ isPlaying }) {
    // Reading the position blocks Android's main thread, so it is reported only while playing.
    player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_SEC : 0;
    const timeSec = player.currentTime;
    updateState({ isPlaying, ...(acceptPosition(timeSec) && { timeSec }) });
  }

  function handleTimeUpdate({ currentTime }) {
    if (!acceptPosition(currentTime)) {
      return;
    }
    const skippedRange =
      stopAtSec === Infinity &&
      skippedRanges.find(
        ({ startSec, endSec }) =>
          currentTime >= startSec && currentTime < endSec - END_TOLERANCE_SEC,
      );
    if (skippedRange) {
      setPosition(skippedRange.endSec);
      return;
    }
    if (currentTime >= stopAtSec) {
      pause();
    }
    updateState({ timeSec: currentTime });
  }

  return {
    player,
    play,
    pause,
    seekTo,
    playRange,
    getState: () => state,
    isWaitingToPlay: () => isPlayRequested,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** `ranges` are `{ startSec, endSec }`. Normal playback jumps over them. */
    setSkippedRanges(ranges) {
      skippedRanges = ranges;
    },

    /** Loads `url` again after an error, and continues from the same position. */
    reloadSource(url) {
      isPlayRequested = true;
      updateState({ status: 'loading' });
      player.replaceAsync(url).catch(() => updateState({ status: 'error' }));
    },

    /** Starts following the player, and returns a function that stops it. */
    connect() {
      const subscriptions = [
        player.addListener('statusChange', handleStatusChange),
        player.addListener('playingChange', handlePlayingChange),
        player.addListener('timeUpdate', handleTimeUpdate),
        player.addListener('playToEnd', () => updateState({ timeSec: state.durationSec })),
      ];
      handleStatusChange({ status: player.status });
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
