import { useState } from 'react';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { SPACING } from '../../../theme';
import { formatDuration, joinParts } from '../../../utils/format';
import { Card, Column, Field, Icon, Notice, Row, SelectSheet, Text } from '../../common';
import { AssetStatus } from '../../media/AssetStatus';
import { AssetThumbnail } from '../../media/AssetThumbnail';
import { ROW_THUMBNAIL_PROPS } from '../PostRow';

function describeMedia({ kind, durationSec, hasWatermark }) {
  const kindText = kind === 'image' ? 'Photo' : 'Video';
  return joinParts(
    kindText,
    durationSec && formatDuration(durationSec),
    hasWatermark && 'Team logo',
  );
}

function toOption(asset) {
  return {
    value: asset.id,
    label: asset.name,
    subtitle: asset.outputId ? describeMedia(asset) : 'Not processed yet',
    leading: <AssetThumbnail asset={asset} {...ROW_THUMBNAIL_PROPS} aspectRatio={16 / 10} />,
  };
}

/** `onChange` receives an asset, whose latest output the post then uses. */
export function MediaField({ assetId, output, error, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const asset = useRecord('mediaAsset', assetId);
  const assets = useRecords('mediaAsset')
    .filter(({ kind }) => kind !== 'audio')
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  return (
    <Field error={error}>
      <Card
        label={`Media: ${asset?.name ?? 'Choose a video or photo'}`}
        onPress={() => setIsOpen(true)}
        style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.md }}
      >
        <Row gap="md">
          <AssetThumbnail asset={asset} {...ROW_THUMBNAIL_PROPS} />
          <Column isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {asset?.name ?? 'Choose a video or photo'}
            </Text>
            {asset && !output ? (
              <AssetStatus asset={asset} />
            ) : (
              <Text variant="secondary" color="textMuted">
                {output ? describeMedia(output) : 'From the team’s library'}
              </Text>
            )}
          </Column>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Row>
      </Card>
      {output && asset && output.id !== asset.outputId && (
        <Notice
          icon="refresh"
          title="Use the newer version"
          message="This media was processed again. The post keeps the earlier version until you swap it."
          onPress={() => onChange(asset)}
        />
      )}
      <SelectSheet
        title="Choose media"
        options={isOpen ? assets.map(toOption) : []}
        value={assetId}
        emptyMessage="Upload a video or photo in the Library first."
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(id) => onChange(assets.find((entry) => entry.id === id))}
      />
    </Field>
  );
}
