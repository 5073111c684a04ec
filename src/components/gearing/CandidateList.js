import { formatInteger } from '@outlap/domain/units';
import { joinParts } from '../../utils/format';
import { Badge, ListGroup, Text, Touchable } from '../common';
import { formatDrive, RATING_BADGES } from './gearingText';

const ROW_STYLE = { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 8 };

/** Every candidate with its peak and its rating. A row selects the candidate. */
export function CandidateList({ candidates, selectedName, onSelect }) {
  return (
    <ListGroup role="radiogroup" aria-label="Candidates">
      {candidates.map((candidate) => (
        <Touchable
          key={candidate.name}
          role="radio"
          aria-checked={candidate.name === selectedName}
          style={ROW_STYLE}
          onPress={() => onSelect(candidate.name)}
        >
          <Text
            variant="cardTitle"
            color={candidate.name === selectedName ? 'primary' : 'text'}
            style={{ minWidth: '26%' }}
          >
            {joinParts(candidate.name, formatDrive(candidate))}
          </Text>
          <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
            {candidate.result ? `peak ${formatInteger(candidate.result.peakRpm)}` : ''}
          </Text>
          <Badge {...RATING_BADGES[candidate.rating]} style={{ flexShrink: 0 }} />
        </Touchable>
      ))}
    </ListGroup>
  );
}
