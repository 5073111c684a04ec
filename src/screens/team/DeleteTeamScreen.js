import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  ListGroup,
  Notice,
  Screen,
  ScrollBody,
  Text,
  TextField,
} from '../../components/common';
import { ExportRow } from '../../components/team/ExportRow';
import { useAction } from '../../hooks/useAction';
import { useTeam } from '../../hooks/useMember';
import { deleteTeam } from '../../store/thunks/account';

export function DeleteTeamScreen() {
  const dispatch = useDispatch();
  const teamName = useTeam()?.name ?? '';
  const [typedName, setTypedName] = useState('');
  const [submitDeletion, isDeleting] = useAction(() => dispatch(deleteTeam(typedName)));
  const isConfirmed = teamName !== '' && typedName.trim() === teamName;

  return (
    <Screen
      title="Delete team"
      subtitle={teamName}
      footer={
        <Button
          isFlexible
          variant="danger"
          icon="trash-outline"
          label="Delete for everyone"
          disabled={!isConfirmed}
          isLoading={isDeleting}
          onPress={submitDeletion}
        />
      }
    >
      <ScrollBody gap="lg">
        <Notice
          tone="danger"
          title="This can’t be undone"
          message="Every event, setup, lap, debrief, video and scheduled post is deleted, for all members and sponsors."
        />
        <Text color="textMuted">Posts that are already live stay on their networks.</Text>
        <ListGroup>
          <ExportRow />
        </ListGroup>
        <TextField
          label="Team name"
          hint={`Type “${teamName}” to confirm.`}
          value={typedName}
          onChange={setTypedName}
          autoCorrect={false}
        />
      </ScrollBody>
    </Screen>
  );
}
