import { showToast } from '../DevToast';

// setTimeout fires at once for a delay above 2^31 − 1 ms.
const MAX_DELAY_MS = 2 ** 31 - 1;

let timers = [];

// Tests set the global to deny the permission.
const hasPermission = async () => !globalThis.OUTLAP_DENY_NOTIFICATIONS;

/** Shows each reminder as a toast, while the page stays open. */
export const notifications = {
  hasPermission,
  requestPermission: hasPermission,
  openSettings: async () => {},
  getLaunchPath: () => undefined,
  addOpenListener: () => () => {},

  async replaceReminders(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .map(({ title, remindAtMs }) => ({ title, delayMs: remindAtMs - Date.now() }))
      .filter(({ delayMs }) => delayMs <= MAX_DELAY_MS)
      .map(({ title, delayMs }) => setTimeout(() => showToast(title), delayMs));
  },
};
