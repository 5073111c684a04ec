import { createAlignment, mapLogToSourceMs } from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  MissingRecordScreen,
  Notice,
  Screen,
  ScrollBody,
  SelectField,
} from '../../components/common';
import { AssetPlayer } from '../../components/media/AssetPlayer';
import { FrameStepper } from '../../components/media/FrameStepper';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useRecord } from '../../hooks/useRecords';
import { listLapsInVideo } from '../../services/media/lapTimeline';
import { selectSessionLaps } from '../../store/selectors/laps';
import { updateRecord } from '../../store/thunks/edits';
import { formatLapTime } from '../../utils/format';

const TITLE = 'Align with laps';

/** An aligned video opens at its first crossing, so that the alignment can be checked and refined. */
function findInitialCrossing(asset, laps) {
  const crossings = (asset.alignment ? listLapsInVideo(laps, asset) : []).map((lap) => ({
    lapId: lap.id,
    sourceMs: mapLogToSourceMs(asset.alignment, lap.startMs),
  }));
  return crossings.find(({ sourceMs }) => sourceMs >= 0) ?? { lapId: laps[0].id, sourceMs: 0 };
}

function AlignmentEditor({ asset, laps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useAdapters();
  const [initialCrossing] = useState(() => findInitialCrossing(asset, laps));
  const [lapId, setLapId] = useState(initialCrossing.lapId);
  const lap = laps.find(({ id }) => id === lapId) ?? laps[0];
  const assetPlayback = useAssetPlayback(asset, { initialSourceMs: initialCrossing.sourceMs });

  const [saveAlignment, isSaving] = useAction(async () => {
    const alignment = createAlignment({
      telemetryFileId: lap.telemetryFileId,
      logMs: lap.startMs,
      sourceMs: assetPlayback.getSourceMs(),
    });
    await dispatch(updateRecord('mediaAsset', asset.id, { alignment }));
    showToast('Video aligned');
    navigation.goBack();
  });

  return (
    <Screen
      title={TITLE}
      subtitle={asset.name}
      footer={
        <Button
          label={`Lap ${lap.number} starts here`}
          icon="flag"
          isFlexible
          isLoading={isSaving}
          disabled={!assetPlayback.isAvailable}
          onPress={saveAlignment}
        />
      }
    >
      <ScrollBody>
        <Notice
          icon="flag-outline"
          message="Move the video to a frame where the car crosses the start line, and say which lap begins there."
        />
        <AssetPlayer assetPlayback={assetPlayback} />
        <FrameStepper assetPlayback={assetPlayback} />
        <SelectField
          label="Lap that begins"
          options={laps.map(({ id, number, timeMs }) => ({
            value: id,
            label: `Lap ${number}`,
            subtitle: formatLapTime(timeMs),
          }))}
          value={lap.id}
          onChange={setLapId}
        />
      </ScrollBody>
    </Screen>
  );
}

export function VideoAlignmentScreen({ route }) {
  const asset = useRecord('mediaAsset', route.params.assetId);
  const sessionLaps = useSelector((state) =>
    selectSessionLaps(state, asset?.sessionId ?? undefined),
  );
  // An out lap starts in the pits, and not on the line.
  const laps = sessionLaps.filter((lap) => lap.type !== 'out');

  if (!asset) {
    return <MissingRecordScreen title={TITLE} noun="video" />;
  }
  if (laps.length === 0) {
    return (
      <Screen title={TITLE} subtitle={asset.name}>
        <ScrollBody>
          <EmptyState
            icon="flag-outline"
            title="No lap to align with"
            message="Link this video to a session whose logger file has a start-line crossing."
          />
        </ScrollBody>
      </Screen>
    );
  }
  return <AlignmentEditor key={asset.id} asset={asset} laps={laps} />;
}
