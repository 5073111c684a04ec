import { BYTES_PER_GB, TIER_LIMITS } from '@outlap/domain/tiers';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { usePermission, useTeam } from '../../hooks/useMember';
import { useRecords } from '../../hooks/useRecords';
import { hasActiveFilter } from '../../services/media/libraryFilters';
import { createLibraryRows } from '../../services/media/libraryRows';
import { selectFilteredAssets, selectUsedMediaBytes } from '../../store/selectors/media';
import { formatBytes } from '../../utils/format';
import { Column, EmptyState, ListBody, Notice, Row, SectionLabel } from '../common';
import { AssetCard } from './AssetCard';
import { LibrarySkeleton } from './LibrarySkeleton';

const STORAGE_WARNING_FRACTION = 0.9;

function describeStorage(usedBytes, quotaBytes) {
  if (quotaBytes === Infinity) {
    return `${formatBytes(usedBytes)} used`;
  }
  return `${formatBytes(usedBytes).replace(' GB', '')} of ${quotaBytes / BYTES_PER_GB} GB`;
}

function StorageNotice({ isFull }) {
  const navigation = useNavigation();
  const isOwner = usePermission('team:own');
  return (
    <Notice
      tone={isFull ? 'danger' : 'warning'}
      title={`Storage is ${isFull ? 'full' : 'almost full'}`}
      message={`Delete what you no longer need, or ${isOwner ? '' : 'ask the owner to '}upgrade.`}
      onPress={isOwner ? () => navigation.navigate('Subscription') : undefined}
    />
  );
}

function AssetRow({ assets: [leftAsset, rightAsset] }) {
  return (
    <Row gap="md" align="stretch">
      <Column isFlexible>
        <AssetCard asset={leftAsset} />
      </Column>
      <Column isFlexible>{rightAsset && <AssetCard asset={rightAsset} />}</Column>
    </Row>
  );
}

export function MediaLibrary({ filters, onClearFilters, onUpload }) {
  const tier = useTeam()?.tier ?? 'free';
  const events = useRecords('event');
  const totalCount = useRecords('mediaAsset').length;
  const assets = useSelector((state) => selectFilteredAssets(state, filters), shallowEqual);
  const usedBytes = useSelector(selectUsedMediaBytes);
  const rows = useMemo(() => createLibraryRows(assets, events), [assets, events]);
  const quotaBytes = TIER_LIMITS[tier].mediaBytes;
  const isFiltered = hasActiveFilter(filters) && totalCount > 0;

  const summaryProps = isFiltered
    ? { detail: `${assets.length} of ${totalCount} · Show all`, onPressDetail: onClearFilters }
    : { detail: describeStorage(usedBytes, quotaBytes) };

  function renderRow({ item, index }) {
    return item.type === 'assets' ? (
      <AssetRow assets={item.assets} />
    ) : (
      <SectionLabel
        label={item.event?.name ?? 'No event'}
        icon={item.event ? 'flag-outline' : 'albums-outline'}
        {...(index === 0 && summaryProps)}
      />
    );
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title="Nothing matches this filter"
      action={{ label: 'Show all', variant: 'tinted', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="film-outline"
      title="No media yet"
      message="Upload onboards, photos and briefings. Outlap adds your logo and cuts the silence."
      action={{ label: 'Upload media', icon: 'cloud-upload-outline', onPress: onUpload }}
    />
  );

  return (
    <ListBody
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      emptyState={emptyState}
      skeleton={<LibrarySkeleton />}
      header={
        usedBytes >= quotaBytes * STORAGE_WARNING_FRACTION ? (
          <StorageNotice isFull={usedBytes >= quotaBytes} />
        ) : undefined
      }
    />
  );
}
