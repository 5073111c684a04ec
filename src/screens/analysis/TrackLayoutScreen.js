import {
  findNextCorner,
  listCorners,
  MIN_CORNER_LENGTH_M,
  normalizeDistanceM,
} from '@outlap/domain/analysis';
import { formatQuantity } from '@outlap/domain/units';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PositionSheet } from '../../components/analysis/PositionSheet';
import { RenameCornerSheet } from '../../components/analysis/RenameCornerSheet';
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
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectLayout } from '../../store/selectors/analysis';
import { selectTracks } from '../../store/selectors/analysisEntries';
import { updateRecord } from '../../store/thunks/edits';
import { useTheme } from '../../theme';
import { formatCornerTitle } from '../../utils/analysisFormat';
import { formatCount, joinParts } from '../../utils/format';

const DIRECTION_LABELS = { left: 'Left', right: 'Right' };

const getLengthM = (corner) => Math.floor(corner.endM - corner.startM);

/** `editor` is `{ type, corner? }`. `onSave` takes the payload of the layout's update. */
function EditorSheet({ editor: { type, corner }, layout, onSave, ...sheetProps }) {
  const { createId } = useAdapters();
  const units = useUnits();
  const formatDistance = (distanceM) => formatQuantity(Math.abs(distanceM), 'distance', units);
  const saveCorner = (values) => onSave({ cornerEdit: { type, cornerId: corner.id, ...values } });

  if (type === 'rename') {
    return (
      <RenameCornerSheet
        corner={corner}
        onConfirm={(name) => saveCorner({ name })}
        {...sheetProps}
      />
    );
  }
  if (type === 'split') {
    return (
      <PositionSheet
        title={`Split Turn ${corner.number}`}
        message="Choose where the second corner begins. Later corners move up one number, and notes stay where they were written."
        layout={layout}
        highlight={corner}
        originM={corner.startM}
        initialValue={Math.round(getLengthM(corner) / 2)}
        min={MIN_CORNER_LENGTH_M}
        max={getLengthM(corner) - MIN_CORNER_LENGTH_M}
        formatValue={(offsetM) => `${formatDistance(offsetM)} into the corner`}
        confirmLabel="Split here"
        onConfirm={(offsetM) => saveCorner({ newCornerId: createId(), offsetM })}
        {...sheetProps}
      />
    );
  }
  const maxOffsetM = Math.floor(layout.lengthM / 2);
  return (
    <PositionSheet
      title="Move the start line"
      message="Corners are numbered from the line. Laps from GPS alone are timed again when you are online; laps that the logger timed keep their times."
      layout={layout}
      initialValue={0}
      min={-maxOffsetM}
      max={maxOffsetM}
      formatValue={(offsetM) =>
        offsetM === 0
          ? 'Where it is now'
          : `${formatDistance(offsetM)} ${offsetM > 0 ? 'later' : 'earlier'}`
      }
      confirmLabel="Move the line here"
      onConfirm={(offsetM) =>
        onSave({ startM: normalizeDistanceM(layout, layout.startM + offsetM) })
      }
      {...sheetProps}
    />
  );
}

function LayoutEditor({ layout }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const units = useUnits();
  const { askConfirmation, showMenu } = useDialogs();
  const [editor, setEditor] = useState(null);
  const isSynced = Boolean(useRecord('trackLayout', layout.id));
  const track = useSelector(selectTracks).find((entry) => entry.layout.id === layout.id);
  const corners = listCorners(layout);
  const segments = useMemo(
    () => corners.map((c, index) => ({ ...c, color: index % 2 ? colors.best : colors.primary })),
    [corners, colors],
  );
  const formatDistance = (distanceM) => formatQuantity(distanceM, 'distance', units);

  const [save, isSaving] = useAction(async (payload) => {
    await dispatch(updateRecord('trackLayout', layout.id, payload));
    setEditor(null);
  });

  async function mergeCorners(corner, nextCorner) {
    const isConfirmed = await askConfirmation({
      title: `Merge Turns ${corner.number} and ${nextCorner.number}?`,
      message: 'They become one corner in every session at this track, and keep their notes.',
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      await save({
        cornerEdit: { type: 'merge', cornerId: corner.id, nextCornerId: nextCorner.id },
      });
    }
  }

  function openCorner(corner) {
    const nextCorner = findNextCorner(layout, corner.id);
    showMenu(formatCornerTitle(corner), [
      {
        label: 'Rename',
        icon: 'pencil-outline',
        onPress: () => setEditor({ type: 'rename', corner }),
      },
      nextCorner && {
        label: `Merge with Turn ${nextCorner.number}`,
        icon: 'git-merge-outline',
        onPress: () => mergeCorners(corner, nextCorner),
      },
      getLengthM(corner) >= 2 * MIN_CORNER_LENGTH_M && {
        label: 'Split in two',
        icon: 'cut-outline',
        onPress: () => setEditor({ type: 'split', corner }),
      },
    ]);
  }

  const moveButton = isSynced && layout.isClosed && (
    <Button
      isFlexible
      variant="secondary"
      icon="flag-outline"
      label="Move the start line"
      onPress={() => setEditor({ type: 'startLine' })}
    />
  );

  return (
    <Screen
      title={track?.entries.at(-1).event.track ?? (layout.name || 'Track layout')}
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
                `${formatDistance(getLengthM(corner))} long`,
                `at ${formatDistance(corner.apexM)}`,
              )}
              onPress={isSynced ? () => openCorner(corner) : undefined}
            />
          ))}
        </ListGroup>
      </ScrollBody>
      {editor && (
        <EditorSheet
          {...{ editor, layout, isSaving }}
          onSave={save}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}

export function TrackLayoutScreen({ route }) {
  const layout = useSelector((state) => selectLayout(state, route.params.layoutId));
  return layout ? (
    <LayoutEditor layout={layout} />
  ) : (
    <MissingRecordScreen title="Track layout" noun="layout" />
  );
}
