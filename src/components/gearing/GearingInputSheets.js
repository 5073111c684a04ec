import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import {
  CANDIDATE_FIELDS,
  selectGearingSettings,
  selectVariantId,
  SHARED_FIELDS,
  SHARED_VARIANT,
} from '../../store/selectors/gearing';
import { removeCandidate, saveGearingSettings } from '../../store/thunks/gearing';
import { Badge, Button, ListGroup, Sheet, SwitchRow } from '../common';
import { FieldGrid } from '../setup/fields/FieldGrid';
import { GearFields } from '../setup/sections/SectionFields';
import { SheetEditorProvider } from '../setup/SheetEditorContext';
import { RATING_BADGES } from './gearingText';

const isSprocket = (field) => field.group === 'Chain drive';
const FIELDS_WITH_SPROCKETS_FIRST = [
  ...CANDIDATE_FIELDS.filter(isSprocket),
  ...CANDIDATE_FIELDS.filter((field) => !isSprocket(field)),
];

function VariantEditor({ session, name, children }) {
  const variantId = useSelector((state) => selectVariantId(state, session.id, name));
  const vehicleType = useRecord('car', session.carId)?.vehicleType ?? 'car';
  return (
    <SheetEditorProvider isEditable sheetId={variantId} vehicleType={vehicleType}>
      {children}
    </SheetEditorProvider>
  );
}

/** Edits one candidate's ratios. Values that differ from the sheet are highlighted. */
export function CandidateSheet({ session, candidate, isRemovable, onClose }) {
  const dispatch = useDispatch();
  const isKart = useRecord('car', session.carId)?.vehicleType === 'kart';
  const [deleteCandidate] = useAction(async () => {
    onClose();
    await dispatch(removeCandidate(session.id, candidate.name));
  });
  return (
    <Sheet
      isOpen
      title={`Candidate ${candidate.name}`}
      height="82%"
      accessory={<Badge {...RATING_BADGES[candidate.rating]} />}
      onClose={onClose}
      footer={
        <>
          {isRemovable && (
            <Button isFlexible variant="danger" label="Remove" onPress={deleteCandidate} />
          )}
          <Button isFlexible label="Done" onPress={onClose} />
        </>
      }
    >
      <VariantEditor session={session} name={candidate.name}>
        <GearFields fields={isKart ? FIELDS_WITH_SPROCKETS_FIRST : CANDIDATE_FIELDS} />
      </VariantEditor>
    </Sheet>
  );
}

export function SharedInputsSheet({ session, onClose }) {
  const dispatch = useDispatch();
  const settings = useSelector((state) => selectGearingSettings(state, session.id));
  const [setLaunchOnly] = useAction((isFirstGearLaunchOnly) =>
    dispatch(saveGearingSettings(session.id, { isFirstGearLaunchOnly })),
  );
  return (
    <Sheet
      isOpen
      title="Engine and tires"
      onClose={onClose}
      footer={<Button isFlexible label="Done" onPress={onClose} />}
    >
      <VariantEditor session={session} name={SHARED_VARIANT}>
        <FieldGrid fields={SHARED_FIELDS} />
      </VariantEditor>
      <ListGroup>
        <SwitchRow
          title="First gear is for starts only"
          value={settings.isFirstGearLaunchOnly}
          onChange={setLaunchOnly}
        />
      </ListGroup>
    </Sheet>
  );
}
