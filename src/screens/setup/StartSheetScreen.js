import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  CheckRow,
  EmptyState,
  ListGroup,
  Notice,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { selectSheetOption } from '../../components/setup/sheetOptions';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { selectRecords } from '../../store/selectors/records';
import {
  selectCarBaselines,
  selectPreviousSheet,
  selectSheetName,
} from '../../store/selectors/setups';
import { startSheet } from '../../store/thunks/sheets';
import { isJsonEqual } from '../../utils/equality';
import { formatDay, joinParts } from '../../utils/format';

const EMPTY_OPTION = {
  value: null,
  label: 'Empty sheet',
  subtitle: 'Fill in every value yourself',
};

/** Returns the sources by group. The first option is the one that a crew normally starts from. */
function selectSourceGroups(state, session) {
  const previousSheet = selectPreviousSheet(state, session.id);
  const baselineOptions = selectCarBaselines(state, session.carId).map(({ id, updatedAt }) => ({
    value: id,
    label: selectSheetName(state, id),
    subtitle: `Updated ${formatDay(updatedAt)}`,
  }));
  const otherCarOptions = selectRecords(state, 'setupSheet')
    .filter((sheet) => sheet.isBaseline && sheet.carId !== session.carId)
    .map(({ id }) => selectSheetOption(state, id))
    .sort((a, b) => a.label.localeCompare(b.label));

  return [
    {
      label: 'This car’s last session',
      options: previousSheet
        ? [
            {
              ...selectSheetOption(state, previousSheet.id),
              label: selectSheetName(state, previousSheet.id),
            },
          ]
        : [],
    },
    { label: 'This car’s baselines', options: baselineOptions },
    { label: 'Other starting points', options: [EMPTY_OPTION, ...otherCarOptions] },
  ].filter((group) => group.options.length > 0);
}

/** Stands in for the sheet of a session that has none yet. */
export function StartSheetScreen({ session }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const car = useRecord('car', session.carId);
  const groups = useSelector((state) => selectSourceGroups(state, session), isJsonEqual);
  const [chosenId, setChosenId] = useState(undefined);
  const options = groups.flatMap((group) => group.options);
  const sourceId = (options.find((option) => option.value === chosenId) ?? options[0]).value;
  const [start, isStarting] = useAction(() => dispatch(startSheet(session, sourceId)));
  const title = `${getSessionName(session)} setup`;

  if (!car) {
    return (
      <Screen title={title}>
        <ScrollBody isRefreshable>
          <EmptyState
            icon="car-sport-outline"
            title="This session has no car yet"
            message="An owner or admin assigns one on the event. Its setup sheet can start then."
            action={{
              label: 'Open the event',
              variant: 'secondary',
              onPress: () => navigation.navigate('EventDetail', { eventId: session.eventId }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={joinParts(`No. ${car.number}`, car.name)}
      footer={<Button isFlexible label="Start sheet" isLoading={isStarting} onPress={start} />}
    >
      <ScrollBody isRefreshable>
        <Notice
          title="Where does this setup start?"
          message="Settings are copied. Readings and the safety sign-off never are."
        />
        {groups.map((group) => (
          <Fragment key={group.label}>
            <SectionLabel label={group.label} />
            <ListGroup>
              {group.options.map((option) => (
                <CheckRow
                  key={String(option.value)}
                  role="radio"
                  title={option.label}
                  subtitle={option.subtitle}
                  isChecked={option.value === sourceId}
                  onChange={() => setChosenId(option.value)}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
