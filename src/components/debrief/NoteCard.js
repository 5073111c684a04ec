import { getNoteTime } from '@outlap/domain/debrief';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { getMemberName, JOB_TITLE_LABELS } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useSignedInMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionEvent } from '../../store/selectors/timetable';
import { deleteRecord } from '../../store/thunks/edits';
import { MIN_TOUCH_SIZE } from '../../theme';
import { formatClipMarker } from '../../utils/debriefFormat';
import { formatTime, joinParts } from '../../utils/format';
import {
  Avatar,
  Badge,
  Card,
  Column,
  IconButton,
  RecordSyncBadge,
  Row,
  Text,
  Touchable,
} from '../common';

const BUTTON_STYLE = { marginVertical: -8, marginRight: -12 };
const CLIP_LINK_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  marginVertical: -8,
};

function ClipLink({ marker }) {
  const navigation = useNavigation();
  const openClip = () => navigation.navigate('ClipMarker', { markerId: marker.id });
  return (
    <Touchable onPress={openClip} style={CLIP_LINK_STYLE}>
      <Badge icon="play" tone="primary" label={formatClipMarker(marker)} />
    </Touchable>
  );
}

/** The author edits a note. Owners and admins can delete anyone's. */
function NoteButton({ note, onEdit }) {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const isAuthor = useSignedInMember()?.id === note.memberId;
  const canDelete = usePermission('team:manage');
  const [deleteNote] = useAction(async () => {
    const dialog = { title: 'Delete this note?', confirmLabel: 'Delete', isDestructive: true };
    if (await askConfirmation(dialog)) {
      await dispatch(deleteRecord('cornerNote', note.id));
    }
  });
  const buttonProps = { size: 18, color: 'textMuted', style: BUTTON_STYLE };

  if (isAuthor) {
    return <IconButton {...buttonProps} label="Edit note" icon="create-outline" onPress={onEdit} />;
  }
  return (
    canDelete && (
      <IconButton {...buttonProps} label="Delete note" icon="trash-outline" onPress={deleteNote} />
    )
  );
}

export function NoteCard({ note, cornerLabel, onEdit }) {
  const author = useRecord('member', note.memberId);
  const marker = useRecord('clipMarker', note.clipMarkerId);
  const timezone = useSelector((state) => selectSessionEvent(state, note.sessionId)?.timezone);
  const jobTitle = author?.jobTitle !== 'none' && JOB_TITLE_LABELS[author?.jobTitle];

  return (
    <Card style={{ gap: 8 }}>
      <Row>
        <Avatar name={getMemberName(author)} size={32} />
        <Column isFlexible align="flex-start">
          <Text variant="bodyStrong" numberOfLines={1}>
            {getMemberName(author)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(jobTitle, formatTime(getNoteTime(note), timezone))}
          </Text>
          <RecordSyncBadge entity="cornerNote" id={note.id} />
        </Column>
        {cornerLabel ? <Badge label={cornerLabel} /> : null}
        <NoteButton note={note} onEdit={onEdit} />
      </Row>
      <Text>{note.text}</Text>
      {marker && <ClipLink marker={marker} />}
    </Card>
  );
}
