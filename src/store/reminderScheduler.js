import { shallowEqual } from 'react-redux';
import { selectRecords } from './selectors/records';
import { selectReminders } from './selectors/reminders';

const REMINDER_ENTITIES = ['session', 'event', 'car', 'member'];

function selectReminderInputs(state) {
  const recordLists = REMINDER_ENTITIES.map((entity) => selectRecords(state, entity));
  return [state.preferences.reminderLeadMin, ...recordLists];
}

/** Keeps the device's reminders equal to the timetable. Returns the function that stops it. */
export function startReminderScheduler(store, { notifications, appState, clock }) {
  let lastInputs;
  let scheduledJson;

  function updateReminders() {
    const reminders = selectReminders(store.getState(), clock.now());
    if (JSON.stringify(reminders) !== scheduledJson) {
      scheduledJson = JSON.stringify(reminders);
      notifications.replaceReminders(reminders).catch(console.error);
    }
  }

  function handleStateChange() {
    const inputs = selectReminderInputs(store.getState());
    if (!shallowEqual(inputs, lastInputs)) {
      lastInputs = inputs;
      updateReminders();
    }
  }

  // The permission may have been granted in the phone's settings meanwhile.
  function handleForeground() {
    scheduledJson = undefined;
    updateReminders();
  }

  handleStateChange();
  const unsubscribers = [
    store.subscribe(handleStateChange),
    appState.addForegroundListener(handleForeground),
  ];
  return function stopReminderScheduler() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    // After a sign-out this cancels the reminders. When the app merely closes, they stay.
    updateReminders();
  };
}
