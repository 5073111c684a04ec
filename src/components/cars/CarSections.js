import { formatInteger } from '@outlap/domain/units';
import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useExpiringSafetyItems } from '../../hooks/useExpiringSafetyItems';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionBestLap } from '../../store/selectors/analysis';
import {
  selectCarBaselines,
  selectCarSheets,
  selectChangeCount,
} from '../../store/selectors/setups';
import { formatCount, formatDate, formatDay, formatLapTime, joinParts } from '../../utils/format';
import {
  Badge,
  Card,
  Column,
  Divider,
  ListGroup,
  ListRow,
  RecordSyncBadge,
  Row,
  SectionLabel,
  Text,
} from '../common';
import { CarHeading } from './CarHeading';

export function CarSpecCard({ car }) {
  const specs = [
    ['Chassis', car.chassisId],
    ['Year', car.year],
    ['Engine', car.engineCc && `${formatInteger(car.engineCc)} cc`],
  ].filter(([, value]) => value);

  return (
    <Card>
      <CarHeading car={car} />
      {specs.length > 0 && <Divider />}
      {specs.length > 0 && (
        <Row gap="md" align="flex-start" isWrapping style={{ columnGap: 28 }}>
          {specs.map(([label, value]) => (
            <Column key={label} accessible style={{ flexShrink: 1 }}>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

/** Each row opens the safety section of the car's latest sheet, where the dates are kept. */
export function ExpiringSafetySection({ car, now }) {
  const navigation = useNavigation();
  const items = useExpiringSafetyItems(car, now);
  const sheetId = useSelector((state) => selectCarSheets(state, car.id)[0]?.id);
  return (
    items.length > 0 && (
      <>
        <SectionLabel label="Safety items to renew" icon="shield-outline" />
        <ListGroup>
          {items.map(({ path, label, date, isExpired }) => (
            <ListRow
              key={path}
              title={label}
              subtitle={`Valid until ${formatDate(date)}`}
              trailing={
                <Badge
                  label={isExpired ? 'Expired' : 'Soon'}
                  icon="alert-circle"
                  tone={isExpired ? 'danger' : 'warning'}
                />
              }
              onPress={() => navigation.navigate('SetupSheet', { sheetId, section: 'safety' })}
            />
          ))}
        </ListGroup>
      </>
    )
  );
}

export function BaselineSection({ car }) {
  const navigation = useNavigation();
  const canCreate = usePermission('baseline:write') && !car.isRetired;
  const baselines = useSelector((state) => selectCarBaselines(state, car.id), shallowEqual);
  return (
    <>
      <SectionLabel label="Baselines" icon="bookmark-outline" />
      <ListGroup>
        {baselines.map(({ id, name, updatedAt }) => (
          <ListRow
            key={id}
            icon="bookmark"
            title={name || 'Baseline'}
            subtitle={`Updated ${formatDay(updatedAt)}`}
            onPress={() => navigation.navigate('SetupSheet', { sheetId: id })}
          />
        ))}
        {canCreate && (
          <ListRow
            icon="add"
            title="New baseline"
            titleColor="primary"
            subtitle={baselines.length === 0 && 'A known-good setup to start sessions from'}
            trailing={null}
            onPress={() => navigation.navigate('NewBaseline', { carId: car.id })}
          />
        )}
        {!canCreate && baselines.length === 0 && (
          <ListRow title="No baselines" titleColor="textMuted" />
        )}
      </ListGroup>
    </>
  );
}

export function SetupHistoryCard({ sessionId }) {
  const navigation = useNavigation();
  const session = useRecord('session', sessionId);
  const event = useRecord('event', session?.eventId);
  const changeCount = useSelector((state) => selectChangeCount(state, sessionId));
  const bestLap = useSelector((state) => selectSessionBestLap(state, sessionId));
  if (!event) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('SetupSheet', { sheetId: sessionId })}>
      <Row gap="md">
        <Column isFlexible align="flex-start">
          <Text variant="bodyStrong">{getSessionName(session)}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinParts(formatDay(session.gridTime, event.timezone), event.name)}
          </Text>
          <RecordSyncBadge entity="setupSheet" id={sessionId} />
        </Column>
        <Column gap="xs" align="flex-end">
          <Badge
            label={changeCount > 0 ? formatCount(changeCount, 'change') : 'Unchanged'}
            tone={changeCount > 0 ? 'warning' : 'neutral'}
          />
          {bestLap && <Text variant="secondaryStrong">{formatLapTime(bestLap.timeMs)}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
