import { JOB_TITLE_LABELS } from '../../config/labels';
import { useCrew } from '../../hooks/useCrew';
import { Avatar, IconCircle } from '../common';

/** Returns the options of a driver picker. The last one is null, for no driver. */
export function useDriverOptions() {
  const options = useCrew('driver').map(({ id, displayName, jobTitle }) => ({
    value: id,
    label: displayName,
    subtitle: jobTitle === 'none' ? undefined : JOB_TITLE_LABELS[jobTitle],
    leading: <Avatar name={displayName} />,
  }));
  return [
    ...options,
    {
      value: null,
      label: 'No driver yet',
      leading: <IconCircle name="person-outline" tone="neutral" />,
    },
  ];
}
