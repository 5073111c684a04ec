import { useDispatch, useSelector } from 'react-redux';
import { savePreferences } from '../store/thunks/preferences';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';
import { useDialogs } from './useDialogs';

const LEAD_TIMES_MIN = [5, 10, 15, 30, 60, null];

const formatLeadTime = (leadMin) => (leadMin === null ? 'Off' : `${leadMin} min before`);

/** Returns `{ leadMin, leadLabel, openMenu }`. Choosing a time asks for the phone's permission. */
export function useReminderMenu() {
  const dispatch = useDispatch();
  const { notifications } = useAdapters();
  const { showMenu, askConfirmation } = useDialogs();
  const leadMin = useSelector((state) => state.preferences.reminderLeadMin);

  const [saveLeadTime] = useAction(async (reminderLeadMin) => {
    const isAllowed = reminderLeadMin === null || (await notifications.requestPermission());
    await dispatch(savePreferences({ reminderLeadMin }));
    const shouldOpenSettings =
      !isAllowed &&
      (await askConfirmation({
        title: 'Notifications are turned off',
        message: 'Allow notifications for Outlap in the phone’s settings to get your reminders.',
        icon: 'notifications-off-outline',
        tone: 'warning',
        confirmLabel: 'Open settings',
        cancelLabel: 'Not now',
      }));
    if (shouldOpenSettings) {
      await notifications.openSettings();
    }
  });

  const openMenu = () =>
    showMenu(
      'Remind me before grid time',
      LEAD_TIMES_MIN.map((option) => ({
        label: formatLeadTime(option),
        icon: option === leadMin ? 'radio-button-on' : 'radio-button-off',
        onPress: () => saveLeadTime(option),
      })),
    );

  return { leadMin, leadLabel: formatLeadTime(leadMin), openMenu };
}
