import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/useMember';
import { selectRecord, selectRecords, selectRecordsWhere } from '../../store/selectors/records';
import { saveLocalValue, selectLocalValue } from '../../store/thunks/localValues';
import { ListGroup, ListRow, SectionLabel } from '../common';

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
    { title: 'Add a car', icon: 'car-sport-outline', isDone: Boolean(carId), route: ['CarForm'] },
    {
      title: 'Save a baseline setup',
      icon: 'options-outline',
      isDone: hasBaseline,
      route: carId ? ['NewBaseline', { carId }] : ['CarForm'],
    },
    { title: 'Plan a race weekend', icon: 'flag-outline', isDone: hasEvent, route: ['EventForm'] },
    {
      title: 'Upload the team logo',
      icon: 'image-outline',
      isDone: hasLogo,
      route: ['WatermarkSettings'],
    },
    {
      title: 'Invite your crew',
      icon: 'person-add-outline',
      isDone: hasInvited,
      route: ['Invites', { isCreating: true }],
    },
  ];
}

/** A new owner's checklist. It lists only the steps that are still open. */
export function FirstSteps() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOwner = usePermission('team:own');
  const isHidden = useSelector((state) => selectLocalValue(state, IS_HIDDEN_NAME));
  const steps = listSteps(useSelector(selectProgress, shallowEqual));
  const [hideSteps] = useAction(() => dispatch(saveLocalValue(IS_HIDDEN_NAME, true)));
  const openSteps = steps.filter((step) => !step.isDone);

  if (!isOwner || isHidden || openSteps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        icon="rocket-outline"
        label={`First steps · ${steps.length - openSteps.length} of ${steps.length} done`}
        detail="Hide"
        onPressDetail={hideSteps}
      />
      <ListGroup>
        {openSteps.map(({ title, icon, route }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </ListGroup>
    </>
  );
}
