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
import { AssignmentSheet } from '../../components/events/AssignmentSheet';
import { selectSourceGroups } from '../../components/setup/sheetSources';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { startSheet } from '../../store/thunks/sheets';
import { isJsonEqual } from '../../utils/equality';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

function SourceList({ groups, sourceId, onChange }) {
  return (
    <>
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
                onChange={() => onChange(option.value)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}

function NoCarScreen({ session, title }) {
  const navigation = useNavigation();
  const canAssign = usePermission('schedule:write');
  const [isAssigning, setIsAssigning] = useState(false);
  const openEvent = () => navigation.navigate('EventDetail', { eventId: session.eventId });
  const nextStep = canAssign
    ? {
        message: 'Its setup sheet can start once it has one.',
        action: { label: 'Assign a car', onPress: () => setIsAssigning(true) },
      }
    : {
        message: 'An owner or admin assigns one on the event. Its setup sheet can start then.',
        action: { label: 'Open the event', variant: 'tinted', onPress: openEvent },
      };
  return (
    <Screen title={title}>
      <ScrollBody isRefreshable>
        <EmptyState icon="car-sport-outline" title="This session has no car yet" {...nextStep} />
      </ScrollBody>
      {isAssigning && (
        <AssignmentSheet kind="car" session={session} onClose={() => setIsAssigning(false)} />
      )}
    </Screen>
  );
}

/** Shown for a session that has no sheet yet. */
export function StartSheetScreen({ session }) {
  const dispatch = useDispatch();
  const car = useRecord('car', session.carId);
  const groups = useSelector((state) => selectSourceGroups(state, session), isJsonEqual);
  const [chosenId, setChosenId] = useState(undefined);
  const options = groups.flatMap((group) => group.options);
  const sourceId = (options.find((option) => option.value === chosenId) ?? options[0]).value;
  const [createSheet, isStarting] = useAction(() => dispatch(startSheet(session, sourceId)));
  const title = `${getSessionName(session)} setup`;

  if (!car) {
    return <NoCarScreen session={session} title={title} />;
  }

  return (
    <Screen
      title={title}
      subtitle={joinParts(formatCarLabel(car), car.name)}
      footer={
        <Button isFlexible label="Start sheet" isLoading={isStarting} onPress={createSheet} />
      }
    >
      <ScrollBody isRefreshable>
        {options.length > 1 ? (
          <SourceList groups={groups} sourceId={sourceId} onChange={setChosenId} />
        ) : (
          <EmptyState
            icon="clipboard-outline"
            title="This car’s first sheet"
            message="Fill in what you know now. Later sessions start from these values."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
