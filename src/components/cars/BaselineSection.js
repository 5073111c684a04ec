import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { usePermission } from '../../hooks/useMember';
import { selectCarBaselines } from '../../store/selectors/setups';
import { formatDay } from '../../utils/format';
import { ListGroup, ListRow, RecordSyncBadge, SectionLabel } from '../common';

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
            badge={<RecordSyncBadge entity="setupSheet" id={id} />}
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
