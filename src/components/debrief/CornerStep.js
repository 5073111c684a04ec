import { MAX_CORNER_COUNT } from '@outlap/domain/debrief';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { useInstantSave } from '../../hooks/useInstantSave';
import { selectCornerCount, selectDebriefLayout } from '../../store/selectors/debriefs';
import { saveDebriefAnswers } from '../../store/thunks/debriefs';
import { TrackMap } from '../charts/TrackMap';
import { Card, ChipTabs, Column, Row, Stepper, Text } from '../common';
import { CornerCard } from './CornerCard';
import { CornerNotes } from './CornerNotes';

const MAP_HEIGHT = 140;
// On a shorter screen, the corner picker goes below the scales so that they stay in view.
const MIN_HEIGHT_FOR_TOP_PICKER = 740;

function CornerCountCard({ sessionId }) {
  const saveEdit = useInstantSave();
  const cornerCount = useSelector((state) => selectCornerCount(state, sessionId));
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="bodyStrong">Corners on this track</Text>
          <Text variant="secondary" color="textMuted">
            The map appears with the first logger file.
          </Text>
        </Column>
        <Stepper
          label="corner count"
          value={cornerCount}
          min={1}
          max={MAX_CORNER_COUNT}
          onChange={(count) => saveEdit(saveDebriefAnswers(sessionId, { cornerCount: count }))}
        />
      </Row>
    </Card>
  );
}

/** `corner` is the selected one of `corners`. `onSelectCorner` receives a number. */
export function CornerStep({ sessionId, corners, corner, onSelectCorner }) {
  const layout = useSelector((state) => selectDebriefLayout(state, sessionId));
  const hasMap = layout?.corners.length > 0;
  const isPickerOnTop = useWindowDimensions().height >= MIN_HEIGHT_FOR_TOP_PICKER;
  const selectMapCorner = useCallback(({ number }) => onSelectCorner(number), [onSelectCorner]);

  const cornerOptions = corners.map(({ number, isRated }) => ({
    value: number,
    label: `T${number}`,
    icon: isRated ? 'checkmark' : undefined,
  }));
  const cornerPicker = (
    <Card isFlush>
      {hasMap ? (
        <TrackMap
          layout={layout}
          height={MAP_HEIGHT}
          selectedCornerId={corner.id}
          onSelectCorner={selectMapCorner}
        />
      ) : (
        <ChipTabs options={cornerOptions} value={corner.number} onChange={onSelectCorner} />
      )}
    </Card>
  );

  return (
    <>
      {isPickerOnTop && cornerPicker}
      <CornerCard sessionId={sessionId} corner={corner} />
      {!isPickerOnTop && cornerPicker}
      {corner.notes.length > 0 && (
        <CornerNotes sessionId={sessionId} corner={corner.number} hasAddButton={false} />
      )}
      {!hasMap && <CornerCountCard sessionId={sessionId} />}
    </>
  );
}
