import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { usePermission } from '../../hooks/useMember';
import { selectGearingChanges } from '../../store/selectors/gearing';
import { selectCarBaselines, selectCarSessions } from '../../store/selectors/setups';
import { applyCandidate } from '../../store/thunks/gearing';
import { isJsonEqual } from '../../utils/equality';
import { Button, Notice, SelectField, Sheet } from '../common';
import { SetupDiffList } from '../setup/SetupDiffList';
import { selectSheetOption } from '../setup/sheetOptions';

const MAX_LATER_SESSION_COUNT = 8;

/**
 * Lists `preferredId` first, and otherwise the car's next session, because this session's sheet is
 * the record of what ran.
 */
function selectTargetOptions(state, { session, preferredId, includesBaselines }) {
  const carSessions = selectCarSessions(state, session.carId);
  const nextIndex = carSessions.findIndex(({ id }) => id === session.id) + 1;
  const ids = [
    ...carSessions.filter(({ id }) => id === preferredId),
    ...carSessions.slice(nextIndex, nextIndex + MAX_LATER_SESSION_COUNT),
    session,
    ...(includesBaselines ? selectCarBaselines(state, session.carId) : []),
  ].map(({ id }) => id);
  return [...new Set(ids)].map((id) => selectSheetOption(state, id));
}

/** Names the sheet and shows the changes before it writes them. Mount it only while it is open. */
export function ApplyGearingSheet({ session, name, preferredId, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useAdapters();
  const includesBaselines = usePermission('baseline:write');
  const options = useSelector(
    (state) => selectTargetOptions(state, { session, preferredId, includesBaselines }),
    isJsonEqual,
  );
  const [chosenId, setChosenId] = useState(null);
  const target = options.find((option) => option.value === chosenId) ?? options[0];
  const application = { sessionId: session.id, name, targetId: target.value };
  const changes = useSelector((state) => selectGearingChanges(state, application), isJsonEqual);

  const [applyGearing, isApplying] = useAction(async () => {
    await dispatch(applyCandidate(application));
    showToast(`Applied to ${target.label}`);
    onClose();
    const params = { sheetId: target.value, section: 'gearing' };
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.params?.sheetId === target.value) {
      navigation.popTo('SetupSheet', params);
    } else {
      navigation.push('SetupSheet', params);
    }
  });

  return (
    <Sheet
      isOpen
      title={`Apply candidate ${name}`}
      onClose={onClose}
      footer={
        <Button
          isFlexible
          label="Apply to this sheet"
          disabled={changes.length === 0}
          isLoading={isApplying}
          onPress={applyGearing}
        />
      }
    >
      <SelectField
        label="Setup sheet"
        hint={target.subtitle}
        options={options}
        value={target.value}
        onChange={setChosenId}
      />
      {target.value === session.id && (
        <Notice tone="warning" message="This changes the record of what ran in this session." />
      )}
      <SetupDiffList changes={changes} emptyMessage="That sheet already has this gearing." />
    </Sheet>
  );
}
