import { planTrim, toggleKeptSilence } from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  MissingRecordScreen,
  Notice,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../components/common';
import { AssetPlayer } from '../../components/media/AssetPlayer';
import { ProcessingOptions } from '../../components/media/ProcessingOptions';
import { SilenceList } from '../../components/media/SilenceList';
import { TrimOutcomeNotice } from '../../components/media/TrimOutcomeNotice';
import { TrimSummaryCard } from '../../components/media/TrimSummaryCard';
import { WaitingNotice } from '../../components/media/WaitingNotice';
import { KIND_LABELS } from '../../config/mediaLabels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useAudioLevels } from '../../hooks/useAudioLevels';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import { selectIsOnline } from '../../store/selectors/sync';
import { requestProcessing } from '../../store/thunks/mediaAssets';
import { isJsonEqual } from '../../utils/equality';
import { formatDuration, joinParts } from '../../utils/format';

/** Whoever opens this screen means to trim, so that option starts on. */
function createInitialOptions(asset) {
  const { watermark, split, silenceThresholdDb, minSilenceMs, keptSilenceTimesMs } = asset;
  return {
    trimSilence: true,
    watermark,
    split,
    silenceThresholdDb,
    minSilenceMs,
    keptSilenceTimesMs,
  };
}

function previewTrim({ levelsDb, source, options }) {
  const plan = planTrim({ levelsDb, source, options });
  return options.trimSilence
    ? plan
    : { ...plan, silences: [], cuts: [], outputDurationMs: plan.sourceDurationMs };
}

function LevelsPlaceholder({ asset, error, onRetry }) {
  const isOnline = useSelector(selectIsOnline);
  if (!asset.source) {
    return (
      <Notice title="No waveform yet" message="It appears once the server has read this file." />
    );
  }
  if (error && !isOnline) {
    return <Notice title="No waveform yet" message="It appears once this phone is online." />;
  }
  if (error) {
    return (
      <>
        <Notice
          tone="danger"
          title="The waveform couldn’t be loaded"
          message={getErrorMessage(error)}
        />
        <Button label="Try again" variant="tinted" isCompact onPress={onRetry} />
      </>
    );
  }
  return (
    <Card accessible role="progressbar" aria-label="Loading the waveform">
      <Skeleton height={60} />
      <Skeleton width="40%" height={24} />
    </Card>
  );
}

function TrimEditor({ asset }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const assetPlayback = useAssetPlayback(asset);
  const { playback } = assetPlayback;
  const { source } = asset;
  const { levelsDb, error, reload } = useAudioLevels(asset);
  const [initialOptions] = useState(() => createInitialOptions(asset));
  const [options, setOptions] = useState(initialOptions);
  const allowLeaving = useLeaveGuard(!isJsonEqual(options, initialOptions));
  const plan = useMemo(
    () => levelsDb && previewTrim({ levelsDb, source, options }),
    [levelsDb, source, options],
  );

  // The original plays with the planned cuts skipped, which previews the result.
  useEffect(() => {
    const cuts = plan?.cuts ?? [];
    playback.setSkippedRanges(
      cuts.map(({ startMs, endMs }) => ({ startSec: startMs / 1000, endSec: endMs / 1000 })),
    );
  }, [playback, plan]);

  const toggleSilence = (silence) =>
    setOptions({
      ...options,
      keptSilenceTimesMs: toggleKeptSilence(options.keptSilenceTimesMs, silence),
    });

  const [processAsset, isSaving] = useAction(async () => {
    await dispatch(requestProcessing(asset.id, options));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={asset.name}
      subtitle={joinParts(
        KIND_LABELS[asset.kind],
        source && formatDuration(source.durationMs / 1000),
      )}
      footer={
        <Button
          label="Process"
          isFlexible
          isLoading={isSaving}
          disabled={!source}
          onPress={processAsset}
        />
      }
    >
      <ScrollBody>
        <WaitingNotice />
        <AssetPlayer assetPlayback={assetPlayback} />
        {!plan && <LevelsPlaceholder asset={asset} error={error} onRetry={reload} />}
        {plan && source.hasAudio && (
          <TrimSummaryCard
            playback={playback}
            levelsDb={levelsDb}
            plan={plan}
            options={options}
            onChange={setOptions}
          />
        )}
        {plan && options.trimSilence && <TrimOutcomeNotice plan={plan} options={options} />}
        {plan?.silences.length > 0 && (
          <SilenceList
            silences={plan.silences}
            assetPlayback={assetPlayback}
            onToggle={toggleSilence}
          />
        )}
        <ProcessingOptions kinds={[asset.kind]} value={options} onChange={setOptions} />
      </ScrollBody>
    </Screen>
  );
}

export function MediaTrimScreen({ route }) {
  const asset = useRecord('mediaAsset', route.params.assetId);
  return asset && asset.kind !== 'image' ? (
    <TrimEditor key={asset.id} asset={asset} />
  ) : (
    <MissingRecordScreen title="Trim silence" noun="recording" />
  );
}
