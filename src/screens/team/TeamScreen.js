import { teamNameSchema } from '@outlap/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Badge,
  Card,
  Column,
  FirstSyncGate,
  IconButton,
  ListGroup,
  ListRow,
  RecordSyncBadge,
  RenameSheet,
  Row,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
} from '../../components/common';
import { DangerRow, DeleteAccountRow } from '../../components/team/AccountExits';
import { MemberList } from '../../components/team/MemberList';
import { TeamLogo } from '../../components/team/TeamLogo';
import { TIER_LABELS } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { usePermission, useTeam } from '../../hooks/useMember';
import { useRecordsWhere } from '../../hooks/useRecords';
import { exportTeam } from '../../services/api/team';
import { updateRecord } from '../../store/thunks/edits';
import { callApi } from '../../store/thunks/sessionThunk';

function TeamCard({ team, canManage }) {
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <TeamLogo name={team.name} />
        <Column isFlexible gap="xs">
          <Text variant="heading">{team.name}</Text>
          <Row isWrapping>
            <Badge tone="primary" icon="ribbon-outline" label={`${TIER_LABELS[team.tier]} plan`} />
            <RecordSyncBadge entity="team" id={team.id} />
          </Row>
        </Column>
        {canManage && (
          <IconButton
            icon="create-outline"
            color="textMuted"
            label="Rename team"
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Row>
      {isRenaming && (
        <RenameSheet
          title="Rename team"
          label="Team name"
          initialName={team.name}
          schema={teamNameSchema}
          onSave={(name) => dispatch(updateRecord('team', team.id, { name }))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

function ExportRow() {
  const dispatch = useDispatch();
  const { sharing, apiUrl } = useAdapters();
  const [shareExport, isExporting] = useAction(async () => {
    const { path, fileName } = await dispatch(callApi(exportTeam));
    await sharing.shareRemoteFile({ url: apiUrl + path, fileName, mimeType: 'application/zip' });
  });
  return (
    <ListRow
      icon="download-outline"
      tone="neutral"
      title="Export team data"
      subtitle={isExporting ? 'Preparing the export…' : 'As JSON and CSV'}
      onPress={shareExport}
    />
  );
}

function ManagerSettings({ tier }) {
  const navigation = useNavigation();
  const isOwner = usePermission('team:own');
  const memberCount = useRecordsWhere('member', 'isActive', true).length;
  const linkTo = (routeName) => () => navigation.navigate(routeName);

  return (
    <>
      <SectionLabel icon="people-outline" label="People" />
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="Members"
          value={String(memberCount)}
          onPress={linkTo('Members')}
        />
        <ListRow
          icon="ticket-outline"
          tone="success"
          title="Invite codes"
          onPress={linkTo('Invites')}
        />
      </ListGroup>
      <SectionLabel icon="megaphone-outline" label="Publishing" />
      <ListGroup>
        <ListRow
          icon="image-outline"
          tone="best"
          title="Logo and watermark"
          onPress={linkTo('WatermarkSettings')}
        />
        <ListRow
          icon="share-social-outline"
          tone="warning"
          title="Social accounts"
          onPress={linkTo('SocialAccounts')}
        />
      </ListGroup>
      <SectionLabel icon="shield-checkmark-outline" label="Plan and data" />
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title="Subscription"
          value={TIER_LABELS[tier]}
          onPress={linkTo('Subscription')}
        />
        <ExportRow />
        <DeleteAccountRow />
        {isOwner && (
          <DangerRow icon="trash-outline" title="Delete team" onPress={linkTo('DeleteTeam')} />
        )}
      </ListGroup>
    </>
  );
}

function MemberOverview() {
  return (
    <>
      <MemberList />
      <SectionLabel icon="shield-checkmark-outline" label="Your data" />
      <ListGroup>
        <DeleteAccountRow />
      </ListGroup>
    </>
  );
}

export function TeamScreen() {
  const team = useTeam();
  const canManage = usePermission('team:manage');
  return (
    <Screen title="Team">
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          {team && <TeamCard team={team} canManage={canManage} />}
          {canManage ? <ManagerSettings tier={team?.tier} /> : <MemberOverview />}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
