import { View } from 'react-native';
import { KIND_ICONS } from '../../config/mediaLabels';
import { getErrorMessage } from '../../config/messages';
import { detectFileKind, findFileError } from '../../services/media/pickedFiles';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { formatBytes } from '../../utils/format';
import { Column, IconButton, IconCircle, ListGroup, Row, Text } from '../common';
import { MediaThumbnail } from './MediaThumbnail';

const PREVIEW_SIZE = 40;

function FilePreview({ file, hasError }) {
  const kind = detectFileKind(file);
  if (hasError) {
    return <IconCircle name="alert-circle-outline" tone="danger" size={PREVIEW_SIZE} />;
  }
  if (kind === 'image') {
    const style = { width: PREVIEW_SIZE, borderRadius: RADII.small };
    return <MediaThumbnail url={file.uri} kind={kind} aspectRatio={1} style={style} />;
  }
  return <IconCircle name={KIND_ICONS[kind]} size={PREVIEW_SIZE} />;
}

function ChapterNumber({ chapterNumber }) {
  const styles = useStyles();
  return (
    <View style={styles.chapterNumber}>
      <Text variant="cardTitle" color="primary" aria-label={`Chapter ${chapterNumber}`}>
        {chapterNumber}
      </Text>
    </View>
  );
}

function PickedFileRow({ file, error, chapterNumber, onMoveUp, onRemove }) {
  return (
    <Row gap="md" style={{ paddingVertical: SPACING.sm }}>
      {chapterNumber && !error ? (
        <ChapterNumber chapterNumber={chapterNumber} />
      ) : (
        <FilePreview file={file} hasError={Boolean(error)} />
      )}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="secondary" color={error ? 'danger' : 'textMuted'} role={error && 'alert'}>
          {error ? getErrorMessage(error) : formatBytes(file.sizeBytes)}
        </Text>
      </Column>
      <Row gap={null} style={{ marginRight: -SPACING.md }}>
        {onMoveUp && (
          <IconButton
            label={`Move ${file.name} up`}
            icon="arrow-up"
            color="primary"
            size={20}
            onPress={onMoveUp}
          />
        )}
        <IconButton
          label={`Remove ${file.name}`}
          icon="close"
          color="textMuted"
          size={20}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

/** Lists picked files with the reason why one cannot be uploaded. Joined files can be reordered. */
export function PickedFileList({ files, maxFileBytes, isJoined, onChange }) {
  function moveFileUp(index) {
    const reorderedFiles = [...files];
    reorderedFiles.splice(index - 1, 2, files[index], files[index - 1]);
    onChange(reorderedFiles);
  }

  return (
    <ListGroup>
      {files.map((file, index) => (
        <PickedFileRow
          key={file.uri}
          file={file}
          error={findFileError(file, maxFileBytes)}
          chapterNumber={isJoined && index + 1}
          onMoveUp={isJoined && index > 0 ? () => moveFileUp(index) : undefined}
          onRemove={() => onChange(files.filter((otherFile) => otherFile !== file))}
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createUseStyles((colors) => ({
  chapterNumber: {
    minWidth: PREVIEW_SIZE,
    minHeight: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
}));
