import { displayNameSchema } from '@outlap/domain/accounts';
import { getUnit } from '@outlap/domain/units';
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
  Sheet,
  Text,
} from '../../components/common';
import { ReminderSetting } from '../../components/events/ReminderSetting';
import { UnitSettings } from '../../components/setup/UnitSettings';
import { AccountActions } from '../../components/team/AccountActions';
import { MembershipList } from '../../components/team/MembershipList';
import { JOB_TITLE_OPTIONS } from '../../components/team/roles';
import { useAction } from '../../hooks/useAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOwnMember, usePermission } from '../../hooks/useMember';
import { useUnits } from '../../hooks/useUnits';
import { fetchAccount } from '../../services/api/account';
import { updateRecord } from '../../store/thunks/edits';
import { savePreferences } from '../../store/thunks/preferences';
import { joinParts } from '../../utils/format';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SUMMARIZED_QUANTITIES = ['pressure', 'length', 'mass', 'temperature'];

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

function UnitsRow() {
  const [isOpen, setIsOpen] = useState(false);
  const units = useUnits();
  const symbols = SUMMARIZED_QUANTITIES.map((quantity) => getUnit(quantity, units).symbol);
  return (
    <>
      <ListRow
        icon="speedometer-outline"
        tone="success"
        title="Units"
        subtitle={joinParts(...symbols)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Units" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <UnitSettings />
      </Sheet>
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
        <ListRow icon="person-outline" title="Change name" onPress={() => setIsRenaming(true)} />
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
  const member = useOwnMember();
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
          {isCrew && <UnitsRow />}
          {isCrew && <ReminderSetting />}
        </ListGroup>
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
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
