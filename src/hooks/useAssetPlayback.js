import { mapOutputToSourceMs, mapSourceToOutputMs } from '@outlap/domain/media';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectAssetUploads } from '../store/selectors/media';
import { useAssetUrls } from './useAssetUrls';
import { usePlayback } from './usePlayback';
import { useQueuedFileUri } from './useQueuedFileUri';
import { useRecord } from './useRecords';

const NO_CUTS = [];

/** Returns `{ isAvailable, url }` of the asset in source time. */
function chooseOriginal({ asset, output, urls, queuedUri }) {
  if (asset.hasProxy) {
    return { isAvailable: true, url: urls.proxyUrl };
  }
  if (output?.cuts.length === 0) {
    return { isAvailable: true, url: urls.outputUrl };
  }
  return { isAvailable: Boolean(queuedUri), url: queuedUri };
}

/** The file changes with the version, and when an upload, a proxy or a new result is finished. */
function useContinuousPlayback(playback, cuts, initialSourceMs) {
  const sourceMsRef = useRef(initialSourceMs);
  const shouldPlayRef = useRef(false);
  useEffect(() => {
    if (sourceMsRef.current !== undefined) {
      playback.seekTo(mapSourceToOutputMs(cuts, sourceMsRef.current) / 1000);
    }
    if (shouldPlayRef.current) {
      playback.play();
    }
    return () => {
      const { hasStarted, isPlaying, timeSec } = playback.getState();
      shouldPlayRef.current = isPlaying || playback.isWaitingToPlay();
      sourceMsRef.current = hasStarted ? mapOutputToSourceMs(cuts, timeSec * 1000) : undefined;
    };
  }, [playback, cuts]);
}

/**
 * Plays the `original` or the `result` of an asset. Whichever plays, `initialSourceMs`,
 * `getSourceMs` and `playSource` use source time. Pass the returned object to AssetPlayer.
 */
export function useAssetPlayback(asset, { version = 'original', initialSourceMs } = {}) {
  const urls = useAssetUrls(asset);
  const output = useRecord('mediaOutput', asset.outputId);
  const [upload] = useSelector((state) => selectAssetUploads(state, asset.id));
  const queuedUri = useQueuedFileUri(asset.fileCount === 1 ? upload : undefined);

  const isResult = version === 'result' && Boolean(output);
  const { isAvailable, url } = isResult
    ? { isAvailable: true, url: urls.outputUrl }
    : chooseOriginal({ asset, output, urls, queuedUri });
  const playback = usePlayback(asset.kind === 'image' ? undefined : url);
  const cuts = isResult ? output.cuts : NO_CUTS;
  useContinuousPlayback(playback, cuts, initialSourceMs);
  const toPlayerRange = ({ inMs, outMs = Infinity }) => ({
    startSec: mapSourceToOutputMs(cuts, inMs) / 1000,
    endSec: mapSourceToOutputMs(cuts, outMs) / 1000,
  });

  return {
    asset,
    playback,
    url,
    urls,
    isAvailable,
    isResult,
    cuts,
    durationSec: isResult ? output.durationSec : (asset.source?.durationMs ?? 0) / 1000,
    getSourceMs: () => Math.round(mapOutputToSourceMs(cuts, playback.getState().timeSec * 1000)),
    playSource: (sourceRange) => playback.playRange(toPlayerRange(sourceRange)),
    toPlayerRange,
  };
}
