import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ATTESTATION_ENTITIES } from '../../config/editLabels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { discardOp, retryOp } from '../../store/thunks/edits';
import { formatDateTime, joinParts } from '../../utils/format';
import { Button, Card, Column, IconButton, Notice, Row, Text } from '../common';
import { formatContentLine, getOpTitle, listTypedFields } from './describeOp';
import { FixEditSheet } from './FixEditSheet';
import { useOpDescription } from './useOpDescription';

// Other values cannot change these refusals.
const UNFIXABLE_CODES = [
  'deleted',
  'parent_deleted',
  'parent_not_found',
  'not_found',
  'forbidden',
  'tier_limit',
];
// A deleted record never returns.
const FINAL_CODES = ['deleted', 'parent_deleted'];

function ContentLines({ lines }) {
  return (
    <Column gap="xs">
      {lines.map(({ label, text }, index) => (
        <Row key={index} align="flex-start" gap="md">
          <Text variant="secondary" color="textMuted" style={{ flex: 2 }}>
            {label}
          </Text>
          <Text selectable variant="secondaryStrong" align="right" style={{ flex: 3 }}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function RefusedEditCard({ op }) {
  const dispatch = useDispatch();
  const { copyText, showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const { subject, lines } = useOpDescription(op);
  const [isFixing, setIsFixing] = useState(false);
  const canRetry =
    !ATTESTATION_ENTITIES.includes(op.entity) && !FINAL_CODES.includes(op.error.code);
  const canFix =
    canRetry && !UNFIXABLE_CODES.includes(op.error.code) && listTypedFields(op).length > 0;

  const [retryEdit] = useAction(() => dispatch(retryOp(op.key)));
  const [copyContent] = useAction(async () => {
    await copyText(lines.map(formatContentLine).join('\n'));
    showToast('Copied');
  });
  const [requestDiscard] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Discard this edit?',
      message: 'It exists only on this phone, so it can’t be brought back.',
      confirmLabel: 'Discard edit',
      isDestructive: true,
    });
    return isConfirmed && dispatch(discardOp(op.key));
  });

  return (
    <Card stripe="danger">
      <Row>
        <Column isFlexible>
          <Text variant="cardTitle">{getOpTitle(op)}</Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(subject, formatDateTime(op.queuedAt))}
          </Text>
        </Column>
        {lines.length > 0 && (
          <IconButton
            icon="copy-outline"
            color="textMuted"
            label="Copy what I entered"
            onPress={copyContent}
          />
        )}
      </Row>
      <Notice tone="danger" message={getErrorMessage(op.error)} />
      {lines.length > 0 && <ContentLines lines={lines} />}
      <Row>
        <Button isCompact isFlexible variant="secondary" label="Discard" onPress={requestDiscard} />
        {canRetry && (
          <Button isCompact isFlexible variant="tinted" label="Retry" onPress={retryEdit} />
        )}
        {canFix && <Button isCompact isFlexible label="Fix" onPress={() => setIsFixing(true)} />}
      </Row>
      {isFixing && <FixEditSheet op={op} onClose={() => setIsFixing(false)} />}
    </Card>
  );
}
