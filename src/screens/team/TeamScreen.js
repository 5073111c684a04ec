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
import { DangerRow, DeleteAccountRow } from '../../components/team/AccountActions';
import { ExportRow } from '../../components/team/ExportRow';
import { MemberList } from '../../components/team/MemberList';
import { TeamLogo } from '../../components/team/TeamLogo';
import { TIER_LABELS } from '../../config/labels';
import { usePermission, useTeam } from '../../hooks/useMember';
import { useRecordsWhere } from '../../hooks/useRecords';
import { updateRecord } from '../../store/thunks/edits';

// A longer name is set smaller, so that its words fit beside the logo.
const MAX_HEADING_LENGTH = 20;

function TeamCard({ team, canManage }) {
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <TeamLogo name={team.name} />
        <Column isFlexible gap="xs">
          <Text
            numberOfLines={3}
            variant={team.name.length > MAX_HEADING_LENGTH ? 'cardTitle' : 'heading'}
          >
            {team.name}
          </Text>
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

function ManagerSettings({ tier }) {
  const navigation = useNavigation();
  const isOwner = usePermission('team:own');
  const memberCount = useRecordsWhere('member', 'isActive', true).length;

  return (
    <>
      <SectionLabel icon="people-outline" label="People" />
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="Members"
          value={String(memberCount)}
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          icon="ticket-outline"
          tone="success"
          title="Invite codes"
          onPress={() => navigation.navigate('Invites')}
        />
      </ListGroup>
      <SectionLabel icon="megaphone-outline" label="Publishing" />
      <ListGroup>
        <ListRow
          icon="image-outline"
          tone="best"
          title="Logo and watermark"
          onPress={() => navigation.navigate('WatermarkSettings')}
        />
        <ListRow
          icon="share-social-outline"
          tone="warning"
          title="Social accounts"
          onPress={() => navigation.navigate('SocialAccounts')}
        />
      </ListGroup>
      <SectionLabel icon="shield-checkmark-outline" label="Plan and data" />
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title="Subscription"
          value={TIER_LABELS[tier]}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ExportRow />
        <DeleteAccountRow />
        {isOwner && (
          <DangerRow
            icon="trash-outline"
            title="Delete team"
            onPress={() => navigation.navigate('DeleteTeam')}
          />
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
