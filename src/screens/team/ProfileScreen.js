import { displayNameSchema } from '@outlap/domain/accounts';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  Column,
  ListGroup,
  ListRow,
  RecordSyncBadge,
  RenameSheet,
  Screen,
  ScrollBody,
  SectionLabel,
  SelectSheet,
  Text,
} from '../../components/common';
import { ReminderSetting } from '../../components/events/ReminderSetting';
import { UnitSettings } from '../../components/setup/UnitSettings';
import { AccountExits } from '../../components/team/AccountExits';
import { MembershipList } from '../../components/team/MembershipList';
import { JOB_TITLE_OPTIONS } from '../../components/team/roles';
import { useAction } from '../../hooks/useAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePermission, useSignedInMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { fetchAccount } from '../../services/api/account';
import { updateRecord } from '../../store/thunks/edits';
import { savePreferences } from '../../store/thunks/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function SelectRow({ title, icon, tone, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [saveValue] = useAction(onChange);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        value={label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={title}
        options={options}
        value={value}
        isOpen={isOpen}
        onChange={saveValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function PersonalDetails({ member, email, isCrew }) {
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const saveMember = (values) => dispatch(updateRecord('member', member.id, values));
  return (
    <>
      <Column gap="xs" align="center">
        <Avatar name={member.displayName} size={76} />
        <Text variant="heading" align="center">
          {member.displayName}
        </Text>
        {email ? (
          <Text color="textMuted" align="center">
            {email}
          </Text>
        ) : null}
        <RecordSyncBadge entity="member" id={member.id} />
      </Column>
      <ListGroup>
        <ListRow
          icon="person-outline"
          title="Name"
          value={member.displayName}
          onPress={() => setIsRenaming(true)}
        />
        {isCrew && (
          <SelectRow
            icon="construct-outline"
            tone="warning"
            title="Job title"
            options={JOB_TITLE_OPTIONS}
            value={member.jobTitle}
            onChange={(jobTitle) => saveMember({ jobTitle })}
          />
        )}
      </ListGroup>
      {isRenaming && (
        <RenameSheet
          title="Change your name"
          label="Your name"
          initialName={member.displayName}
          schema={displayNameSchema}
          onSave={(displayName) => saveMember({ displayName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const member = useRecord('member', useSignedInMember().id);
  const isCrew = usePermission('track:read');
  const theme = useSelector((state) => state.preferences.theme);
  const account = useApiQuery(fetchAccount).data;

  return (
    <Screen title="Profile">
      <ScrollBody>
        {member && <PersonalDetails member={member} email={account?.email} isCrew={isCrew} />}
        <SectionLabel icon="phone-portrait-outline" label="On this phone" />
        <ListGroup>
          <SelectRow
            icon="contrast-outline"
            tone="best"
            title="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => dispatch(savePreferences({ theme: value }))}
          />
          {isCrew && <ReminderSetting />}
        </ListGroup>
        {isCrew && <SectionLabel icon="speedometer-outline" label="Units" />}
        {isCrew && <UnitSettings />}
        <SectionLabel icon="people-outline" label="Teams" />
        <MembershipList memberships={account?.memberships} />
        <SectionLabel icon="lock-closed-outline" label="Account" />
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title="Password"
            onPress={() => navigation.navigate('Password')}
          />
          <ListRow
            icon="finger-print"
            tone="success"
            title="Passkeys"
            onPress={() => navigation.navigate('Passkeys')}
          />
        </ListGroup>
        <AccountExits />
      </ScrollBody>
    </Screen>
  );
}
