import { isReadingOnSheet, READING_NAMES } from '@outlap/domain/debrief';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CONDITION_QUESTIONS } from '../../config/debriefLabels';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import { selectRunConditions } from '../../store/selectors/debriefs';
import { SPACING } from '../../theme';
import { listRunConditions } from '../../utils/debriefFormat';
import { Column, ListGroup, ListRow, Text } from '../common';
import { AnswerGrid } from './AnswerGrid';
import { QuestionCard } from './QuestionCard';
import { ReadingsSheet } from './ReadingsSheet';

/** Opens the setup sheet once that holds every reading, because they are then changed only there. */
function ReadingsCard({ sessionId }) {
  const navigation = useNavigation();
  const units = useUnits();
  const sheet = useRecord('setupSheet', sessionId);
  const conditions = useSelector((state) => selectRunConditions(state, sessionId));
  const [isEditing, setIsEditing] = useState(false);
  const readings = listRunConditions(conditions, units, READING_NAMES);
  const isFromSheet = READING_NAMES.every((name) => isReadingOnSheet(sheet, name));
  const openSetupSheet = () =>
    navigation.navigate('SetupSheet', { sheetId: sessionId, section: 'tires' });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="thermometer-outline"
          title="Tires, fuel and temperature"
          subtitle={
            isFromSheet ? 'From the setup sheet' : readings.length === 0 && 'Not recorded yet'
          }
          onPress={isFromSheet ? openSetupSheet : () => setIsEditing(true)}
        />
        {readings.length > 0 && (
          <Column style={{ paddingVertical: SPACING.md }}>
            <AnswerGrid answers={readings} />
          </Column>
        )}
      </ListGroup>
      {isEditing && <ReadingsSheet sessionId={sessionId} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function ConditionsStep({ sessionId }) {
  return (
    <>
      <QuestionCard sessionId={sessionId} questions={CONDITION_QUESTIONS} />
      <ReadingsCard sessionId={sessionId} />
      <Text variant="secondary" color="textMuted" align="center">
        Every answer is optional and saved as you tap.
      </Text>
    </>
  );
}
