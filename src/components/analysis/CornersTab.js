import { useNavigation } from '@react-navigation/native';
import { findMinBy } from '@outlap/domain/analysis';
import { useEffect, useMemo, useRef } from 'react';
import { SPACING } from '../../theme';
import { listDeltaTones } from '../../utils/analysisFormat';
import { useCursor } from '../charts/cursor';
import { Card, IconButton, Notice, ScrollBody, SectionLabel, Text } from '../common';
import { CornerNotes } from '../debrief/CornerNotes';
import { TimeLostMap } from './ColoredMaps';
import { CornerCard } from './CornerCard';
import { CornerTable } from './CornerTable';
import { NoLayoutNotice } from './NoLayoutNotice';

const PREVIOUS_STYLE = { position: 'absolute', left: 0, bottom: 0 };
const NEXT_STYLE = { position: 'absolute', right: 0, bottom: 0 };

function CornerBrowser({ sessionId, layout, corners, header, cornerNumber, onSelectNumber }) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const corner = corners[cornerNumber - 1] ?? findMinBy(corners, ({ timeLostMs }) => -timeLostMs);
  const cursor = useCursor(corner.apexM);
  const deltasMs = useMemo(() => corners.map(({ timeLostMs }) => timeLostMs), [corners]);
  const zones = useMemo(() => corners.map(({ zone }) => zone), [corners]);
  useEffect(() => cursor.moveTo(corner.apexM), [cursor, corner.apexM]);

  const selectNeighbor = (step) =>
    onSelectNumber(corners.at((corner.number - 1 + step) % corners.length).number);

  function selectFromTable({ number }) {
    onSelectNumber(number);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollBody ref={scrollRef} isRefreshable>
      {header}
      <Card style={{ paddingTop: SPACING.sm }}>
        <TimeLostMap
          layout={layout}
          deltasMs={deltasMs}
          zones={zones}
          cursor={cursor}
          height={170}
          selectedCornerId={corner.id}
          onSelectCorner={({ number }) => onSelectNumber(number)}
        />

        <IconButton
          label="Previous corner"
          icon="chevron-back"
          onPress={() => selectNeighbor(-1)}
          style={PREVIOUS_STYLE}
        />
        <IconButton
          label="Next corner"
          icon="chevron-forward"
          onPress={() => selectNeighbor(1)}
          style={NEXT_STYLE}
        />
      </Card>
      <CornerCard
        layout={layout}
        corner={corner}
        cursor={cursor}
        tone={listDeltaTones(deltasMs)[corner.number - 1]}
        hasBrakePoints={corner.bestPassLap.profile.brakePointsM !== null}
      />
      <CornerNotes sessionId={sessionId} corner={corner.number} />
      <SectionLabel
        label="Best lap by corner"
        detail="Edit corners"
        onPressDetail={() => navigation.navigate('TrackLayout', { layoutId: layout.id, sessionId })}
      />
      <CornerTable corners={corners} selectedId={corner.id} onSelect={selectFromTable} />
      <Text variant="secondary" color="textMuted">
        Lost compares a typical lap with the fastest pass through the corner.
      </Text>
    </ScrollBody>
  );
}

export function CornersTab({ laps, ...props }) {
  if (props.corners.length > 0) {
    return <CornerBrowser {...props} />;
  }
  return (
    <ScrollBody isRefreshable>
      {props.header}
      {props.layout ? (
        <Notice
          tone="neutral"
          title="No corner figures"
          message="They need a lap that counts. The Laps tab says why each one is left out."
        />
      ) : (
        <NoLayoutNotice laps={laps} />
      )}
    </ScrollBody>
  );
}
