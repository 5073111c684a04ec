import {
  groupFields,
  isHideable,
  listSectionFields,
  SECTION_LABELS,
  SECTION_NAMES,
} from '@outlap/domain/setup';
import { Fragment, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ChipTabs,
  FirstSyncGate,
  IconButton,
  ListGroup,
  Notice,
  Screen,
  ScrollBody,
  SectionLabel,
  SwitchRow,
} from '../../components/common';
import { TeamFieldSheet } from '../../components/setup/TeamFieldSheet';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { selectHiddenFieldPaths, selectTeamFields } from '../../store/selectors/setupFields';
import { setFieldHidden } from '../../store/thunks/sheets';
import { joinParts } from '../../utils/format';

const SECTION_OPTIONS = SECTION_NAMES.map((value) => ({ value, label: SECTION_LABELS[value] }));
const SCOPE_LABELS = { axle: 'Per axle', wheel: 'Per wheel', frontWheel: 'Per front wheel' };
const VEHICLE_LABELS = { car: 'Cars only', kart: 'Karts only' };

function FieldRow({ field, isHidden, onEdit }) {
  const dispatch = useDispatch();
  const [setShown] = useAction((isShown) => dispatch(setFieldHidden(field.path, !isShown)));
  return (
    <SwitchRow
      title={field.label}
      subtitle={joinParts(
        SCOPE_LABELS[field.scope],
        field.copy === 'never' && 'Each run',
        VEHICLE_LABELS[field.vehicleType],
        !isHideable(field) && 'Always shown',
      )}
      leading={
        field.recordId && (
          <IconButton
            label={`Edit ${field.label}`}
            icon="create-outline"
            size={18}
            color="primary"
            style={{ marginHorizontal: -8 }}
            onPress={onEdit}
          />
        )
      }
      value={!isHidden}
      disabled={!isHideable(field)}
      onChange={setShown}
    />
  );
}

export function SetupFieldsScreen() {
  const [section, setSection] = useState(SECTION_NAMES[0]);
  const [form, setForm] = useState(null);
  const editedRecord = useRecord('setupField', form?.recordId);
  const teamFields = useSelector(selectTeamFields, shallowEqual);
  const hiddenPaths = useSelector(selectHiddenFieldPaths, shallowEqual);

  return (
    <Screen
      title="Setup fields"
      subtitle="For every sheet of the team"
      toolbar={<ChipTabs options={SECTION_OPTIONS} value={section} onChange={setSection} />}
      footer={<Button isFlexible icon="add" label="Add a field" onPress={() => setForm({})} />}
    >
      <FirstSyncGate>
        <ScrollBody key={section} isRefreshable>
          <Notice message="A hidden field keeps its values, and its changes stay in the history." />
          {groupFields(listSectionFields(section, teamFields)).map(({ group, fields }) => (
            <Fragment key={group}>
              <SectionLabel label={group} />
              <ListGroup>
                {fields.map((field) => (
                  <FieldRow
                    key={field.path}
                    field={field}
                    isHidden={hiddenPaths.includes(field.path)}
                    onEdit={() => setForm({ recordId: field.recordId })}
                  />
                ))}
              </ListGroup>
            </Fragment>
          ))}
        </ScrollBody>
      </FirstSyncGate>
      {form && (
        <TeamFieldSheet section={section} record={editedRecord} onClose={() => setForm(null)} />
      )}
    </Screen>
  );
}
