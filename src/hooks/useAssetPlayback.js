import { mapOutputToSourceMs, mapSourceToOutputMs } from '@outlap/domain/media';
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

/**
 * Plays the `original` or the `result` of an asset. Whichever plays, `getSourceMs`, `playSource` and
 * `seekToSource` speak source time. Pass the returned object to AssetPlayer.
 */
export function useAssetPlayback(asset, version = 'original') {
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
  const toPlayerSec = (sourceMs) => mapSourceToOutputMs(cuts, sourceMs) / 1000;

  return {
    asset,
    playback,
    url,
    urls,
    isAvailable,
    durationSec: isResult ? output.durationSec : (asset.source?.durationMs ?? 0) / 1000,
    getSourceMs: () => Math.round(mapOutputToSourceMs(cuts, playback.getState().timeSec * 1000)),
    seekToSource: (sourceMs) => playback.seekTo(toPlayerSec(sourceMs)),
    playSource: ({ inMs, outMs = Infinity }) =>
      playback.playRange({ startSec: toPlayerSec(inMs), endSec: toPlayerSec(outMs) }),
  };
}
