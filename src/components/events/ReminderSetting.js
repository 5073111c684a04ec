import { useEffect, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useReminderMenu } from '../../hooks/useReminderMenu';
import { ListRow } from '../common';

/** A settings row for the grid time reminders of this device. */
export function ReminderSetting() {
  const { notifications, appState } = useAdapters();
  const { leadMin, leadLabel, openMenu } = useReminderMenu();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const readPermission = () => leadMin && notifications.hasPermission().then(setHasPermission);
    readPermission();
    return appState.addForegroundListener(readPermission);
  }, [notifications, appState, leadMin]);

  const isBlocked = leadMin !== null && !hasPermission;
  return (
    <ListRow
      title="Grid time reminders"
      subtitle={isBlocked ? 'Blocked in the phone’s settings' : leadLabel}
      icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
      tone={isBlocked ? 'warning' : 'primary'}
      onPress={openMenu}
    />
  );
}
