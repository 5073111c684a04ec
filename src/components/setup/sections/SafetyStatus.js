import { useSelector } from 'react-redux';
import { getMemberName } from '../../../config/labels';
import { useRecord } from '../../../hooks/useRecords';
import {
  selectChecklistReview,
  selectLatestSignOff,
  selectSafetyState,
  selectStaysSigned,
} from '../../../store/selectors/sheetSafety';
import { isJsonEqual } from '../../../utils/equality';
import { formatDate, formatDateTime, joinParts } from '../../../utils/format';
import { Card, Column, IconCircle, Notice, ProgressBar, Row, Text } from '../../common';
import { useSheetEditor } from '../SheetEditorContext';

function SignedCard() {
  const { sheetId, timezone } = useSheetEditor();
  const { safetySignedBy, safetySignedAt } = useRecord('setupSheet', sheetId);
  const signer = useRecord('member', safetySignedBy);
  const isQueued = useSelector((state) => selectLatestSignOff(state, sheetId)?.version === 0);
  const staysSigned = useSelector((state) => selectStaysSigned(state, sheetId));
  return (
    <Card stripe="success">
      <Row gap="md">
        <IconCircle name="shield-checkmark" tone="success" size={44} />
        <Column isFlexible>
          <Text variant="cardTitle">Signed off by {getMemberName(signer)}</Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(formatDateTime(safetySignedAt, timezone), isQueued && 'Waiting to sync')}
          </Text>
        </Column>
      </Row>
      {!staysSigned && <Notice tone="warning" message="Saving your changes voids this sign-off." />}
    </Card>
  );
}

function ProgressCard({ review: { itemCount, uncheckedItems, failedItems, isComplete } }) {
  const checkedCount = itemCount - uncheckedItems.length;
  const failedLabels = failedItems.map((item) => item.label).join(', ');
  return (
    <Card stripe={failedLabels ? 'danger' : 'warning'}>
      <Row gap="md">
        <IconCircle name="shield-outline" tone={failedLabels ? 'danger' : 'warning'} size={44} />
        <Column isFlexible>
          <Text variant="cardTitle">{isComplete ? 'Ready to sign off' : 'Not signed off'}</Text>
          <Text variant="secondary" color={failedLabels ? 'danger' : 'textMuted'} numberOfLines={2}>
            {failedLabels ? `Failed: ${failedLabels}` : `${checkedCount} of ${itemCount} checked`}
          </Text>
        </Column>
      </Row>
      <ProgressBar
        label="Checklist"
        color={failedLabels ? 'danger' : 'action'}
        fraction={checkedCount / itemCount}
      />
    </Card>
  );
}

export function SafetyStatus() {
  const { sheetId } = useSheetEditor();
  const isSigned = useSelector((state) => selectSafetyState(state, sheetId) === 'signed');
  const review = useSelector((state) => selectChecklistReview(state, sheetId), isJsonEqual);
  return (
    <>
      {isSigned ? <SignedCard /> : <ProgressCard review={review} />}
      {review.expiredItems.map(({ path, label, date }) => (
        <Notice
          key={path}
          tone="danger"
          title={`${label} is not valid through this event`}
          message={`Its last day is ${formatDate(date)}. Replace it and enter the new date below.`}
        />
      ))}
    </>
  );
}
