import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { describeTrimOutcome, STAGE_BADGES } from '../../config/mediaLabels';
import { useRecord, useRecordsWhere } from '../../hooks/useRecords';
import { getUploadProgress } from '../../services/media/assetStage';
import { selectAssetStage, selectAssetUploads } from '../../store/selectors/media';
import { joinParts } from '../../utils/format';
import { describeProcessingProgress, formatProgress } from '../../utils/mediaFormat';
import { Badge, Column, Icon, ProgressBar, RecordSyncBadge, Row, Text } from '../common';

// In order of precedence, for an asset with several posts.
const POST_BADGES = [
  { state: 'failed', label: 'Post failed', icon: 'alert-circle', tone: 'danger' },
  { state: 'awaiting_approval', label: 'With sponsor', icon: 'time-outline', tone: 'warning' },
  { state: 'scheduled', label: 'Scheduled', icon: 'calendar-outline', tone: 'primary' },
  { state: 'published', label: 'Published', icon: 'checkmark-circle', tone: 'success' },
];

// Below this width, at normal text size, the longest badge is wider than a card of the grid.
const MIN_BADGE_WINDOW_WIDTH = 385;

function StatusProgress({ label, fraction, text }) {
  return (
    <Column gap="xs">
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="secondary" color="textMuted">
        {text}
      </Text>
    </Column>
  );
}

function StatusBadge(badge) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_BADGE_WINDOW_WIDTH) {
    return <Badge {...badge} />;
  }
  return (
    <Row gap="xs" isFlexible>
      <Icon name={badge.icon} size={13} color={badge.tone} />
      <Text variant="caption" color={badge.tone} style={{ flex: 1 }}>
        {badge.label}
      </Text>
    </Row>
  );
}

function ReadyBadge({ asset }) {
  const output = useRecord('mediaOutput', asset.outputId);
  const posts = useRecordsWhere('post', 'mediaAssetId', asset.id);
  const postBadge = POST_BADGES.find(({ state }) => posts.some((post) => post.state === state));
  const trimBadge = output?.trimOutcome === 'trimmed' && {
    label: describeTrimOutcome(output),
    icon: 'cut-outline',
    tone: 'primary',
  };
  const badge = <StatusBadge {...(postBadge || trimBadge || STAGE_BADGES.ready)} />;
  return <RecordSyncBadge entity="mediaAsset" id={asset.id} fallback={badge} />;
}

/** The state of a mediaAsset record in one line: a progress bar while it works, else a badge. */
export function AssetStatus({ asset }) {
  const stage = useSelector((state) => selectAssetStage(state, asset));
  const uploads = useSelector((state) => selectAssetUploads(state, asset.id));

  if (stage === 'uploading') {
    const { fraction } = getUploadProgress(uploads);
    const text = joinParts('Uploading', formatProgress(fraction));
    return <StatusProgress label="Uploading" fraction={fraction} text={text} />;
  }
  if (stage === 'processing') {
    const text = describeProcessingProgress(asset.progress);
    return (
      <StatusProgress label="Processing" fraction={asset.progress?.fraction ?? 0} text={text} />
    );
  }
  return (
    <Row>
      {stage === 'ready' ? <ReadyBadge asset={asset} /> : <StatusBadge {...STAGE_BADGES[stage]} />}
    </Row>
  );
}
