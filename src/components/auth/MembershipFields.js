import { FormError, getNextFieldProps, NameField, TeamChoiceFields } from './AccountFields';

/** Takes the `fieldProps` of useMembershipForm. */
export function MembershipFields({ form, error, mode, onChangeMode }) {
  return (
    <>
      <TeamChoiceFields
        control={form.control}
        mode={mode}
        onChangeMode={onChangeMode}
        {...getNextFieldProps(form, 'displayName')}
      />
      <NameField control={form.control} />
      <FormError error={error} />
    </>
  );
}
