import { baselineNameSchema, SECTION_NAMES } from '@outlap/domain/setup';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  MissingRecordScreen,
  RenameSheet,
  Screen,
  ScrollBody,
  Sheet,
} from '../../components/common';
import { CopySheetPicker } from '../../components/setup/CopySheetPicker';
import { OpenJobsNotice } from '../../components/setup/OpenJobsNotice';
import { SectionLink } from '../../components/setup/SectionLink';
import { SafetyChecklist } from '../../components/setup/sections/SafetyChecklist';
import { SafetyStatus } from '../../components/setup/sections/SafetyStatus';
import { SectionFields } from '../../components/setup/sections/SectionFields';
import { SectionTabs } from '../../components/setup/SectionTabs';
import { SheetEditorProvider } from '../../components/setup/SheetEditorContext';
import { SheetFooter } from '../../components/setup/SheetFooter';
import { SheetNotices } from '../../components/setup/SheetNotices';
import { UnitSettings } from '../../components/setup/UnitSettings';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { selectSheetName } from '../../store/selectors/setups';
import { updateRecord } from '../../store/thunks/edits';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { StartSheetScreen } from './StartSheetScreen';
import { useSheetActions } from './useSheetActions';

// Pressures change before nearly every run.
const DEFAULT_SECTION = 'tires';

function SheetEditor({ sheet, session, section, onSelectSection }) {
  const dispatch = useDispatch();
  const car = useRecord('car', sheet.carId);
  const event = useRecord('event', session?.eventId);
  const name = useSelector((state) => selectSheetName(state, sheet.id));
  const canManage = usePermission('baseline:write');
  const [panel, setPanel] = useState(null);
  const title = session ? `${name} setup` : name;
  const origin = sheet.isBaseline ? 'Baseline' : sheet.baselineName && `from ${sheet.baselineName}`;
  const { openMenu, openGearing, sharePdf } = useSheetActions(sheet, title, setPanel);
  const closePanel = () => setPanel(null);
  const isSafety = section === 'safety';

  return (
    <SheetEditorProvider
      sheetId={sheet.id}
      isEditable={canManage || !sheet.isBaseline}
      vehicleType={car?.vehicleType ?? 'car'}
      timezone={event?.timezone}
    >
      <Screen
        title={title}
        subtitle={joinParts(formatCarLabel(car), origin)}
        onOpenMenu={openMenu}
        toolbar={<SectionTabs sheetId={sheet.id} section={section} onChange={onSelectSection} />}
        footer={<SheetFooter section={section} onSharePdf={sharePdf} />}
      >
        <ScrollBody key={section} isRefreshable>
          <SheetNotices onOpenSafety={isSafety ? undefined : () => onSelectSection('safety')} />
          {session && <OpenJobsNotice sessionId={session.id} />}
          {session && isSafety && <SafetyStatus />}
          {session && isSafety && <SafetyChecklist />}
          <SectionLink section={section} car={car} onOpenGearing={session && openGearing} />
          <SectionFields section={section} hasReadings={!sheet.isBaseline} />
        </ScrollBody>
      </Screen>
      {panel === 'copy' && <CopySheetPicker sheetId={sheet.id} onClose={closePanel} />}
      {panel === 'rename' && (
        <RenameSheet
          title="Rename baseline"
          label="Name"
          initialName={sheet.name}
          schema={baselineNameSchema}
          onSave={(newName) => dispatch(updateRecord('setupSheet', sheet.id, { name: newName }))}
          onClose={closePanel}
        />
      )}
      <Sheet title="Units" isOpen={panel === 'units'} onClose={closePanel}>
        <UnitSettings />
      </Sheet>
    </SheetEditorProvider>
  );
}

export function SetupSheetScreen({ route, navigation }) {
  const { sheetId, section } = route.params;
  const sheet = useRecord('setupSheet', sheetId);
  const session = useRecord('session', sheetId);

  if (sheet) {
    return (
      <SheetEditor
        key={sheetId}
        sheet={sheet}
        session={session}
        section={SECTION_NAMES.includes(section) ? section : DEFAULT_SECTION}
        onSelectSection={(name) => navigation.setParams({ section: name })}
      />
    );
  }
  return session ? (
    <StartSheetScreen session={session} />
  ) : (
    <MissingRecordScreen title="Setup sheet" noun="setup sheet" />
  );
}
