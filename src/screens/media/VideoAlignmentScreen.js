import { createAlignment, mapLogToSourceMs } from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ChipTabs,
  EmptyState,
  MissingRecordScreen,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/common';
import { AssetPlayer } from '../../components/media/AssetPlayer';
import { FrameStepper } from '../../components/media/FrameStepper';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useRecord } from '../../hooks/useRecords';
import { listAlignableLaps, listLapsInVideo } from '../../services/media/lapTimeline';
import { selectSessionLaps } from '../../store/selectors/laps';
import { updateRecord } from '../../store/thunks/edits';

const TITLE = 'Align with laps';

/** Returns `{ lapId, sourceMs }` of each start-line crossing that the saved alignment puts in the video. */
function listCrossings(asset, laps) {
  return (asset.alignment ? listLapsInVideo(laps, asset) : [])
    .map((lap) => ({ lapId: lap.id, sourceMs: mapLogToSourceMs(asset.alignment, lap.startMs) }))
    .filter(({ sourceMs }) => sourceMs >= 0);
}

function AlignmentEditor({ asset, laps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useAdapters();
  // An aligned video opens at its first crossing, so that the alignment can be checked and refined.
  const [initialCrossing] = useState(
    () => listCrossings(asset, laps)[0] ?? { lapId: laps[0].id, sourceMs: 0 },
  );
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
      toolbar={
        <ChipTabs
          options={laps.map(({ id, number }) => ({ value: id, label: `Lap ${number}` }))}
          value={lap.id}
          onChange={setLapId}
        />
      }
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
        <AssetPlayer assetPlayback={assetPlayback} />
        <FrameStepper assetPlayback={assetPlayback} />
        <Notice
          icon="flag-outline"
          message={`Move the video to the frame where the car crosses the start line to begin lap ${lap.number}. Any lap will do: choose it at the top.`}
        />
      </ScrollBody>
    </Screen>
  );
}

export function VideoAlignmentScreen({ navigation, route }) {
  const asset = useRecord('mediaAsset', route.params.assetId);
  const sessionLaps = useSelector((state) =>
    selectSessionLaps(state, asset?.sessionId ?? undefined),
  );
  const laps = listAlignableLaps(sessionLaps);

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
            action={{
              label: 'Open the video',
              variant: 'tinted',
              onPress: () => navigation.replace('MediaAsset', { assetId: asset.id }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return <AlignmentEditor key={asset.id} asset={asset} laps={laps} />;
}
