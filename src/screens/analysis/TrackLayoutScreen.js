import { findNextCorner, listCorners, MIN_CORNER_LENGTH_M } from '@outlap/domain/analysis';
import { formatQuantity } from '@outlap/domain/units';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getCornerLengthM, LayoutEditSheet } from '../../components/analysis/LayoutEditSheet';
import { TrackMap } from '../../components/charts/TrackMap';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  Notice,
  RecordSyncBadge,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectLayout, selectSessionLayout } from '../../store/selectors/analysis';
import { selectLayoutTrackName } from '../../store/selectors/analysisEntries';
import { updateRecord } from '../../store/thunks/edits';
import { useTheme } from '../../theme';
import { formatCornerTitle } from '../../utils/analysisFormat';
import { formatCount, joinParts } from '../../utils/format';

const DIRECTION_LABELS = { left: 'Left', right: 'Right' };

function LayoutEditor({ layout }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const units = useUnits();
  const { askConfirmation, showMenu } = useDialogs();
  const [edit, setEdit] = useState(null);
  const isSynced = Boolean(useRecord('trackLayout', layout.id));
  const trackName = useSelector((state) => selectLayoutTrackName(state, layout.id));
  const corners = listCorners(layout);
  const segments = useMemo(
    () =>
      corners.map((corner, index) => ({
        ...corner,
        color: index % 2 ? colors.best : colors.primary,
      })),
    [corners, colors],
  );
  const formatDistance = (distanceM) => formatQuantity(distanceM, 'distance', units);

  const updateLayout = (payload) => dispatch(updateRecord('trackLayout', layout.id, payload));

  const [mergeCorners] = useAction(async (corner, nextCorner) => {
    const isConfirmed = await askConfirmation({
      title: `Merge Turns ${corner.number} and ${nextCorner.number}?`,
      message: 'They become one corner in every session at this track, and keep their notes.',
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      await updateLayout({
        cornerEdit: { type: 'merge', cornerId: corner.id, nextCornerId: nextCorner.id },
      });
    }
  });

  function openCorner(corner) {
    const nextCorner = findNextCorner(layout, corner.id);
    showMenu(formatCornerTitle(corner), [
      {
        label: 'Rename',
        icon: 'create-outline',
        onPress: () => setEdit({ type: 'rename', corner }),
      },
      nextCorner && {
        label: `Merge with Turn ${nextCorner.number}`,
        icon: 'git-merge-outline',
        onPress: () => mergeCorners(corner, nextCorner),
      },
      getCornerLengthM(corner) >= 2 * MIN_CORNER_LENGTH_M && {
        label: 'Split in two',
        icon: 'cut-outline',
        onPress: () => setEdit({ type: 'split', corner }),
      },
    ]);
  }

  const moveButton = isSynced && layout.isClosed && (
    <Button
      isFlexible
      variant="secondary"
      icon="flag-outline"
      label="Move the start line"
      onPress={() => setEdit({ type: 'startLine' })}
    />
  );

  return (
    <Screen
      title={trackName ?? (layout.name || 'Track layout')}
      subtitle={joinParts(formatDistance(layout.lengthM), formatCount(corners.length, 'corner'))}
      accessory={<RecordSyncBadge entity="trackLayout" id={layout.id} />}
      footer={moveButton}
    >
      <ScrollBody isRefreshable>
        <Card>
          <TrackMap
            layout={layout}
            segments={segments}
            height={220}
            onSelectCorner={isSynced ? openCorner : undefined}
          />
        </Card>
        <Notice
          tone={isSynced ? 'neutral' : 'warning'}
          message={
            isSynced
              ? 'Match the corners to the official map. Changes apply to every session at this track.'
              : 'This track is new to the team. You can edit its corners once the file has uploaded.'
          }
        />
        <SectionLabel label="Corners" />
        <ListGroup>
          {corners.map((corner) => (
            <ListRow
              key={corner.id}
              title={formatCornerTitle(corner)}
              subtitle={joinParts(
                DIRECTION_LABELS[corner.direction],
                `${formatDistance(getCornerLengthM(corner))} long`,
                `at ${formatDistance(corner.apexM)}`,
              )}
              onPress={isSynced ? () => openCorner(corner) : undefined}
            />
          ))}
        </ListGroup>
      </ScrollBody>
      {edit && (
        <LayoutEditSheet
          edit={edit}
          layout={layout}
          onSave={updateLayout}
          onClose={() => setEdit(null)}
        />
      )}
    </Screen>
  );
}

export function TrackLayoutScreen({ route }) {
  const { layoutId, sessionId } = route.params;
  // An upload replaces a layout that this phone derived with the server's, which has another ID.
  const layout = useSelector(
    (state) => selectLayout(state, layoutId) ?? selectSessionLayout(state, sessionId),
  );
  return layout ? (
    <LayoutEditor layout={layout} />
  ) : (
    <MissingRecordScreen title="Track layout" noun="layout" />
  );
}
