import { getErrorMessage } from '../../config/messages';
import { FormField, Notice, SegmentedControl } from '../common';

const TEAM_MODES = [
  { value: 'create', label: 'Create a team' },
  { value: 'join', label: 'Join with a code' },
];

/** Returns the input props whose return key moves on to the field `nextName` of `form`. */
export function getNextFieldProps(form, nextName) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  return (
    <FormField
      isPassword
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters' : undefined}
      {...props}
    />
  );
}

export function NameField(props) {
  return (
    <FormField
      name="displayName"
      label="Your name"
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function CodeField(props) {
  return (
    <FormField icon="key-outline" autoCapitalize="characters" autoCorrect={false} {...props} />
  );
}

/** The choice between a new team and an invite code. `mode` is `create` or `join`. */
export function TeamChoiceFields({ control, mode, onChangeMode, ...inputProps }) {
  return (
    <>
      <SegmentedControl label="Team" options={TEAM_MODES} value={mode} onChange={onChangeMode} />
      {mode === 'create' ? (
        <FormField
          key="teamName"
          control={control}
          name="teamName"
          label="Team name"
          icon="flag-outline"
          autoCapitalize="words"
          {...inputProps}
        />
      ) : (
        <CodeField
          key="inviteCode"
          control={control}
          name="inviteCode"
          label="Invite code"
          {...inputProps}
        />
      )}
    </>
  );
}

/** The refusal of a whole form, as useSubmit reports it. */
export function FormError({ error }) {
  if (!error) {
    return null;
  }
  const appearance =
    error.code === 'offline'
      ? { tone: 'warning', icon: 'cloud-offline-outline' }
      : { tone: 'danger' };
  return <Notice {...appearance} message={getErrorMessage(error)} />;
}
