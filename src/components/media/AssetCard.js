import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { createUseStyles, SPACING } from '../../theme';
import { Card, Column, Text } from '../common';
import { AssetStatus } from './AssetStatus';
import { AssetThumbnail } from './AssetThumbnail';

export const AssetCard = memo(function AssetCard({ asset }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('MediaAsset', { assetId: asset.id })}
      style={styles.card}
    >
      <AssetThumbnail asset={asset} />
      <Column style={styles.caption}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {asset.name}
        </Text>
        <Column style={styles.status}>
          <AssetStatus asset={asset} />
        </Column>
      </Column>
    </Card>
  );
});

const useStyles = createUseStyles(() => ({
  card: { flexGrow: 1 },
  caption: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  // As high as a progress bar with its text, so that a row keeps its height between states.
  status: { minHeight: 28, justifyContent: 'center' },
}));
