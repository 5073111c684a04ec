import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/useMember';
import { selectRecord, selectRecords, selectRecordsWhere } from '../../store/selectors/records';
import { saveLocalValue, selectLocalValue } from '../../store/thunks/localValues';
import { Icon, ListGroup, ListRow, SectionLabel } from '../common';

export const HAS_INVITED_NAME = 'firstSteps/hasInvited';
const IS_HIDDEN_NAME = 'firstSteps/isHidden';

function selectProgress(state) {
  return {
    carId: selectRecords(state, 'car')[0]?.id,
    hasBaseline: selectRecordsWhere(state, 'setupSheet', 'isBaseline', true).length > 0,
    hasEvent: selectRecords(state, 'event').length > 0,
    hasLogo: Boolean(selectRecord(state, 'watermarkSettings', state.auth.member?.teamId)?.logoId),
    hasInvited:
      selectRecords(state, 'member').length > 1 ||
      Boolean(selectLocalValue(state, HAS_INVITED_NAME)),
  };
}

function listSteps({ carId, hasBaseline, hasEvent, hasLogo, hasInvited }) {
  return [
    { title: 'Add a car', isDone: Boolean(carId), route: ['CarForm'] },
    {
      title: 'Save a baseline setup',
      isDone: hasBaseline,
      route: carId ? ['NewBaseline', { carId }] : ['CarForm'],
    },
    { title: 'Plan a race weekend', isDone: hasEvent, route: ['EventForm'] },
    { title: 'Upload the team logo', isDone: hasLogo, route: ['WatermarkSettings'] },
    { title: 'Invite your crew', isDone: hasInvited, route: ['Invites', { isCreating: true }] },
  ];
}

/** A new owner's checklist. It ticks itself off, and disappears when complete. */
export function FirstSteps() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOwner = usePermission('team:own');
  const isHidden = useSelector((state) => selectLocalValue(state, IS_HIDDEN_NAME));
  const steps = listSteps(useSelector(selectProgress, shallowEqual));
  const [hideSteps] = useAction(() => dispatch(saveLocalValue(IS_HIDDEN_NAME, true)));
  const doneCount = steps.filter((step) => step.isDone).length;

  if (!isOwner || isHidden || doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <SectionLabel
        icon="rocket-outline"
        label={`First steps · ${doneCount} of ${steps.length}`}
        detail="Hide"
        onPressDetail={hideSteps}
      />
      <ListGroup>
        {steps.map(({ title, isDone, route }) => (
          <ListRow
            key={title}
            title={title}
            titleColor={isDone ? 'textMuted' : 'text'}
            value={isDone ? 'Done' : undefined}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isDone ? 'success' : 'textMuted'}
              />
            }
            onPress={isDone ? undefined : () => navigation.navigate(...route)}
          />
        ))}
      </ListGroup>
    </>
  );
}
