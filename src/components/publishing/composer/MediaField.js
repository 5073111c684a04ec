import { useNavigation } from '@react-navigation/native';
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

function createAssetOption(asset) {
  return {
    value: asset.id,
    label: asset.name,
    subtitle: asset.outputId ? describeMedia(asset) : 'Not processed yet',
    leading: <AssetThumbnail asset={asset} {...ROW_THUMBNAIL_PROPS} aspectRatio={16 / 10} />,
  };
}

/** `onChange` receives an asset, whose latest output the post then uses. */
export function MediaField({ assetId, output, error, onChange }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const asset = useRecord('mediaAsset', assetId);
  const assets = useRecords('mediaAsset')
    .filter(({ kind }) => kind !== 'audio')
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const hasAssets = assets.length > 0;
  const title = asset?.name ?? `${hasAssets ? 'Choose' : 'Upload'} a video or photo`;
  const libraryText = hasAssets ? 'From the team’s library' : 'The library is empty';

  return (
    <Field error={error}>
      <Card
        label={`Media: ${title}`}
        onPress={() => (hasAssets ? setIsOpen(true) : navigation.navigate('MediaUpload'))}
        style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.md }}
      >
        <Row gap="md">
          <AssetThumbnail asset={asset} {...ROW_THUMBNAIL_PROPS} />
          <Column isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            {asset && !output ? (
              <AssetStatus asset={asset} />
            ) : (
              <Text variant="secondary" color="textMuted">
                {output ? describeMedia(output) : libraryText}
              </Text>
            )}
          </Column>
          <Icon name={hasAssets ? 'chevron-down' : 'chevron-forward'} size={18} color="textMuted" />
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
        options={isOpen ? assets.map(createAssetOption) : []}
        value={assetId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(id) => onChange(assets.find((entry) => entry.id === id))}
      />
    </Field>
  );
}
