import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChipTabs, Column, FloatingButton, IconButton, Row, Screen } from '../../components/common';
import { LibraryFilterSheet } from '../../components/media/LibraryFilterSheet';
import { MediaLibrary } from '../../components/media/MediaLibrary';
import { PublishQueue } from '../../components/publishing/PublishQueue';
import { DeliveryReportButton, NewPostButton } from '../../components/publishing/QueueButtons';
import { useBackgroundRefresh } from '../../hooks/useBackgroundRefresh';
import { useTabBadges } from '../../hooks/useTabBadges';
import { hasActiveFilter, NO_FILTERS } from '../../services/media/libraryFilters';
import { selectRecords } from '../../store/selectors/records';
import { refreshMediaLimits } from '../../store/thunks/mediaUploads';
import { SPACING } from '../../theme';
import { joinParts } from '../../utils/format';

export function MediaScreen({ navigation, route }) {
  const isLibrary = route.params?.tab !== 'queue';
  const hasAssets = useSelector((state) => selectRecords(state, 'mediaAsset').length > 0);
  const attentionCount = useTabBadges().MediaTab;
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isFiltered = hasActiveFilter(filters);
  useBackgroundRefresh(refreshMediaLimits);

  function openUpload() {
    // A filter could hide what is about to be added.
    setFilters(NO_FILTERS);
    navigation.navigate('MediaUpload');
  }

  // The library's empty state has an upload button of its own.
  const uploadButton = hasAssets && (
    <FloatingButton label="Upload" icon="cloud-upload-outline" onPress={openUpload} />
  );
  const toolbar = (
    <Row gap={null} style={{ paddingRight: SPACING.sm }}>
      <Column isFlexible>
        <ChipTabs
          options={[
            { value: 'library', label: 'Library' },
            { value: 'queue', label: joinParts('Publish queue', attentionCount) },
          ]}
          value={isLibrary ? 'library' : 'queue'}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </Column>
      {!isLibrary && <DeliveryReportButton />}
      {isLibrary && hasAssets && (
        <IconButton
          label={isFiltered ? 'Filter, active' : 'Filter'}
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color={isFiltered ? 'primary' : 'textMuted'}
          size={20}
          onPress={() => setIsFilterOpen(true)}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title="Media"
      toolbar={toolbar}
      floatingButton={isLibrary ? uploadButton : <NewPostButton />}
    >
      {isLibrary ? (
        <MediaLibrary
          filters={filters}
          onClearFilters={() => setFilters(NO_FILTERS)}
          onUpload={openUpload}
        />
      ) : (
        <PublishQueue />
      )}
      <LibraryFilterSheet
        filters={filters}
        onChange={setFilters}
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}
