import { diffSections } from '@outlap/domain/setup';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Card,
  EmptyState,
  ListGroup,
  MissingRecordScreen,
  Screen,
  ScrollBody,
  SelectField,
  SwitchRow,
} from '../../components/common';
import { SetupDiffList } from '../../components/setup/SetupDiffList';
import { selectSheetOptions } from '../../components/setup/sheetOptions';
import { useRecord } from '../../hooks/useRecords';
import { selectPreviousSheet } from '../../store/selectors/setups';
import { formatCount } from '../../utils/format';

function Differences({ changes }) {
  if (!changes) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Choose a second sheet"
        message="Any session or baseline of any car can be compared."
      />
    );
  }
  if (changes.length === 0) {
    return <EmptyState icon="checkmark" tone="success" title="These setups are the same" />;
  }
  return (
    <Card>
      <SetupDiffList isComparison changes={changes} />
    </Card>
  );
}

export function SetupCompareScreen({ route, navigation }) {
  const { sheetId } = route.params;
  const [includesReadings, setIncludesReadings] = useState(false);
  const options = useSelector(selectSheetOptions);
  const sheet = useRecord('setupSheet', sheetId);
  const previousSheet = useSelector((state) => selectPreviousSheet(state, sheetId));
  const otherSheet = useRecord(
    'setupSheet',
    route.params.otherSheetId ?? previousSheet?.id ?? sheet?.baselineId,
  );

  if (!sheet) {
    return <MissingRecordScreen title="Compare setups" noun="setup sheet" />;
  }
  const changes =
    otherSheet && diffSections(otherSheet.sections, sheet.sections, { includesReadings });
  const getSubtitle = (id) => options.find((option) => option.value === id)?.subtitle;

  return (
    <Screen title="Compare setups" subtitle={changes && formatCount(changes.length, 'difference')}>
      <ScrollBody isRefreshable>
        <SelectField
          label="From"
          placeholder="Choose a sheet"
          hint={getSubtitle(otherSheet?.id)}
          options={options}
          value={otherSheet?.id}
          onChange={(id) => navigation.setParams({ otherSheetId: id })}
        />
        <SelectField
          label="To"
          hint={getSubtitle(sheetId)}
          options={options}
          value={sheetId}
          onChange={(id) => navigation.setParams({ sheetId: id, otherSheetId: otherSheet?.id })}
        />
        <ListGroup>
          <SwitchRow
            title="Include readings"
            value={includesReadings}
            onChange={setIncludesReadings}
          />
        </ListGroup>
        <Differences changes={changes} />
      </ScrollBody>
    </Screen>
  );
}
