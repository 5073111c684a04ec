import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useExpiringSafetyItems } from '../../hooks/useExpiringSafetyItems';
import { selectCarSheets } from '../../store/selectors/setups';
import { formatDate } from '../../utils/format';
import { Badge, ListGroup, ListRow, SectionLabel } from '../common';

/** Each row opens the safety section of the car's latest sheet, where the dates are kept. */
export function ExpiringSafetySection({ car, nowMs }) {
  const navigation = useNavigation();
  const items = useExpiringSafetyItems(car, nowMs);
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
