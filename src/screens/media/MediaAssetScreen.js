import { getMarkerSourceRange } from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  ChipGroup,
  MissingRecordScreen,
  RecordSyncBadge,
  Row,
  Screen,
  ScrollBody,
} from '../../components/common';
import { AssetDetails } from '../../components/media/AssetDetails';
import { AssetPlayer } from '../../components/media/AssetPlayer';
import { AssetPosts } from '../../components/media/AssetPosts';
import { AssetResultRows } from '../../components/media/AssetResultRows';
import {
  LinkAssetSheet,
  ProcessingSheet,
  RenameAssetSheet,
} from '../../components/media/AssetSheets';
import { AssetStageCard } from '../../components/media/AssetStageCard';
import { AudioCover } from '../../components/media/AudioCover';
import { ClipSection } from '../../components/media/ClipSection';
import { getProcessingTitle, KIND_LABELS } from '../../config/mediaLabels';
import { useAssetActions } from '../../hooks/useAssetActions';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useScrollToPlayer } from '../../hooks/useScrollToPlayer';
import { FAILED_STAGES } from '../../services/media/assetStage';
import { selectAssetStage } from '../../store/selectors/media';
import { formatDuration, joinParts } from '../../utils/format';

const SHEETS = { rename: RenameAssetSheet, link: LinkAssetSheet, processing: ProcessingSheet };

function listVersionOptions({ source, durationSec }) {
  const createLabel = (name, seconds) => joinParts(name, seconds > 0 && formatDuration(seconds));
  return [
    { value: 'result', label: createLabel('Result', durationSec) },
    { value: 'original', label: createLabel('Original', source?.durationMs / 1000) },
  ];
}

/** The asset's own markers, and those of its session that fall inside it. */
function useAssetMarkers(asset) {
  const sessionId = asset.clip ? null : asset.sessionId;
  return useRecords('clipMarker').filter(
    (marker) =>
      marker.mediaAssetId === asset.id ||
      (sessionId && marker.sessionId === sessionId && getMarkerSourceRange(marker, asset)),
  );
}

function AssetView({ asset }) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const actions = useAssetActions(asset);
  const stage = useSelector((state) => selectAssetStage(state, asset));
  const markers = useAssetMarkers(asset);
  const [version, setVersion] = useState('result');
  const assetPlayback = useAssetPlayback(asset, { version });
  const [sheetName, setSheetName] = useState(null);
  const [scrollRef, scrollToPlayer] = useScrollToPlayer();
  const OpenSheet = SHEETS[sheetName];
  const hasResult = asset.outputId !== null;
  // A post can be written while its media still uploads or is processed.
  const canPost = asset.kind !== 'audio' && (hasResult || !FAILED_STAGES.includes(stage));

  const openMenu = () =>
    showMenu(asset.name, [
      { label: 'Rename', icon: 'create-outline', onPress: () => setSheetName('rename') },
      { label: 'Link to a session', icon: 'flag-outline', onPress: () => setSheetName('link') },
      {
        label: getProcessingTitle(asset),
        icon: 'refresh',
        onPress: () => setSheetName('processing'),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: actions.confirmDelete,
      },
    ]);

  const footer = (hasResult || canPost) && (
    <>
      {hasResult && (
        <Button
          label="Share"
          icon="share-outline"
          variant={canPost ? 'secondary' : 'primary'}
          isFlexible
          isLoading={actions.isSharing}
          onPress={actions.shareResult}
        />
      )}
      {canPost && (
        <Button
          label="Create post"
          isFlexible
          onPress={() => navigation.navigate('PostComposer', { assetId: asset.id })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={asset.name}
      subtitle={joinParts(
        KIND_LABELS[asset.kind],
        asset.durationSec && formatDuration(asset.durationSec),
      )}
      onOpenMenu={openMenu}
      footer={footer}
    >
      <ScrollBody ref={scrollRef} isRefreshable>
        <AssetPlayer
          assetPlayback={assetPlayback}
          markers={markers}
          audioCover={<AudioCover assetPlayback={assetPlayback} />}
        />
        {hasResult && (
          <Row isWrapping justify="space-between">
            <ChipGroup
              label="Version"
              options={listVersionOptions(asset)}
              value={version}
              onChange={setVersion}
            />
            {stage === 'ready' && <RecordSyncBadge entity="mediaAsset" id={asset.id} />}
          </Row>
        )}
        {stage !== 'ready' && <AssetStageCard asset={asset} stage={stage} actions={actions} />}
        {(asset.kind === 'image' ? hasResult : Boolean(asset.source)) && (
          <AssetResultRows asset={asset} onReprocess={() => setSheetName('processing')} />
        )}
        {asset.kind === 'video' && (assetPlayback.isAvailable || markers.length > 0) && (
          <ClipSection markers={markers} onPlay={scrollToPlayer} assetPlayback={assetPlayback} />
        )}
        <AssetPosts assetId={asset.id} />
        <AssetDetails asset={asset} onLink={() => setSheetName('link')} />
      </ScrollBody>
      {OpenSheet && <OpenSheet asset={asset} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

export function MediaAssetScreen({ route }) {
  const asset = useRecord('mediaAsset', route.params.assetId);
  return asset ? (
    <AssetView key={asset.id} asset={asset} />
  ) : (
    <MissingRecordScreen title="Media" noun="file" />
  );
}
