import { ChipGroup, Field } from '../common';
import { JOB_TITLE_OPTIONS, ROLE_DESCRIPTIONS, ROLE_OPTIONS } from './roles';

/** The role and job title of a member or an invite. Without `onChangeRole`, the role is hidden. */
export function RoleFields({ role, jobTitle, onChangeRole, onChangeJobTitle }) {
  return (
    <>
      {onChangeRole && (
        <Field label="Role" hint={ROLE_DESCRIPTIONS[role]}>
          <ChipGroup label="Role" options={ROLE_OPTIONS} value={role} onChange={onChangeRole} />
        </Field>
      )}
      {role !== 'sponsor' && (
        <Field label="Job title">
          <ChipGroup
            label="Job title"
            options={JOB_TITLE_OPTIONS}
            value={jobTitle}
            onChange={onChangeJobTitle}
          />
        </Field>
      )}
    </>
  );
}
