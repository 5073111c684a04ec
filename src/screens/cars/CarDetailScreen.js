import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { BaselineSection } from '../../components/cars/BaselineSection';
import { CarActionItemSection } from '../../components/cars/CarActionItemSection';
import { CarSpecCard } from '../../components/cars/CarSpecCard';
import { ExpiringSafetySection } from '../../components/cars/ExpiringSafetySection';
import { SetupHistoryCard } from '../../components/cars/SetupHistoryCard';
import {
  ListBody,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useRecord, useRecordsWhere } from '../../hooks/useRecords';
import { selectCarSheets } from '../../store/selectors/setups';
import { deleteRecord, updateRecord } from '../../store/thunks/edits';
import { formatCarLabel } from '../../utils/scheduleFormat';

function useCarMenu(car, navigation) {
  const dispatch = useDispatch();
  const { showMenu, askConfirmation } = useDialogs();
  const sessions = useRecordsWhere('session', 'carId', car.id);
  const sheets = useRecordsWhere('setupSheet', 'carId', car.id);
  const hasHistory = sessions.length > 0 || sheets.some((sheet) => sheet.sessionId);

  const [toggleRetired] = useAction(async () => {
    const isConfirmed =
      car.isRetired ||
      (await askConfirmation({
        title: `Retire ${car.name}?`,
        message:
          'It keeps its sheets, laps and debriefs, is no longer offered for new sessions, and stops counting toward your plan.',
        icon: 'archive-outline',
        confirmLabel: 'Retire car',
      }));
    if (isConfirmed) {
      await dispatch(updateRecord('car', car.id, { isRetired: !car.isRetired }));
    }
  });

  const [deleteCar] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${car.name}?`,
      message: 'Its baselines are deleted with it, for the whole team.',
      confirmLabel: 'Delete car',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord('car', car.id));
      navigation.goBack();
    }
  });

  return () =>
    showMenu(car.name, [
      {
        label: 'Edit car',
        icon: 'create-outline',
        onPress: () => navigation.navigate('CarForm', { carId: car.id }),
      },
      {
        label: car.isRetired ? 'Return to service' : 'Retire car',
        icon: 'archive-outline',
        onPress: toggleRetired,
      },
      !hasHistory && {
        label: 'Delete car',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: deleteCar,
      },
    ]);
}

function CarDetail({ car, navigation }) {
  const nowMs = useNow();
  const canEdit = usePermission('schedule:write');
  const openMenu = useCarMenu(car, navigation);
  const sheets = useSelector((state) => selectCarSheets(state, car.id), shallowEqual);
  const sessionSheets = sheets.filter((sheet) => sheet.sessionId);

  return (
    <Screen title={car.name} subtitle={formatCarLabel(car)} onOpenMenu={canEdit && openMenu}>
      <ListBody
        data={sessionSheets}
        renderItem={({ item }) => <SetupHistoryCard sessionId={item.id} />}
        header={
          <>
            {car.isRetired && (
              <Notice
                tone="neutral"
                icon="archive-outline"
                message="This car is retired. Its history stays here."
              />
            )}
            <CarSpecCard car={car} />
            <ExpiringSafetySection car={car} nowMs={nowMs} />
            <BaselineSection car={car} />
            <CarActionItemSection car={car} nowMs={nowMs} />
            <SectionLabel label="Setup history" icon="time-outline" />
            {sessionSheets.length > 1 && (
              <Text variant="secondary" color="textMuted">
                Changes count from the session before.
              </Text>
            )}
            {sessionSheets.length === 0 && (
              <ListGroup>
                <ListRow
                  title="No setup sheets"
                  titleColor="textMuted"
                  subtitle="Each session’s sheet is listed here."
                />
              </ListGroup>
            )}
          </>
        }
      />
    </Screen>
  );
}

export function CarDetailScreen({ route, navigation }) {
  const car = useRecord('car', route.params.carId);
  return car ? (
    <CarDetail car={car} navigation={navigation} />
  ) : (
    <MissingRecordScreen title="Car" noun="car" />
  );
}
