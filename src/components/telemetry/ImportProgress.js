import { getMemberName } from '../../config/labels';
import { useSignedInMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { formatBytes } from '../../utils/format';
import { Column, ProgressBar, Row, Text } from '../common';

function LabeledProgress({ label, detail, fraction }) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="secondary" color="textMuted" style={{ flexShrink: 1 }}>
          {detail ?? label}
        </Text>
        <Text variant="secondaryStrong">{`${Math.round(fraction * 100)} %`}</Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

function describeWait({ file, upload, result, stage }, author, isOwnFile) {
  if (result !== file && result.status === 'ready') {
    return 'Read on this phone. Your team gets these laps once the file is uploaded.';
  }
  if (!upload && (file.status === 'queued' || file.status === 'uploading') && !isOwnFile) {
    return `The laps arrive when ${getMemberName(author)}’s phone has uploaded the file.`;
  }
  return stage === 'parsing' ? 'Uploaded. The laps appear here in a moment.' : null;
}

/** The progress of a file that the server has not parsed yet. `fileImport` is selectFileImport's. */
export function ImportProgress({ fileImport }) {
  const { file, upload, stage, localFraction } = fileImport;
  const author = useRecord('member', file.memberId);
  const isOwnFile = useSignedInMember()?.id === file.memberId;
  const waitText = describeWait(fileImport, author, isOwnFile);

  return (
    <>
      {localFraction !== undefined && (
        <LabeledProgress label="Finding laps on this phone" fraction={localFraction} />
      )}
      {upload && (stage === 'uploading' || upload.receivedBytes > 0) && (
        <LabeledProgress
          label="Upload progress"
          detail={`${formatBytes(upload.receivedBytes)} of ${formatBytes(upload.sizeBytes)}`}
          fraction={upload.receivedBytes / upload.sizeBytes}
        />
      )}
      {waitText && (
        <Text variant="secondary" color="textMuted">
          {waitText}
        </Text>
      )}
    </>
  );
}
