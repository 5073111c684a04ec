import { accountMessages } from './account';
import { analysisMessages } from './analysis';
import { generalMessages } from './general';
import { mediaMessages } from './media';
import { networkMessages } from './networks';
import { publishingMessages } from './publishing';
import { scheduleMessages } from './schedule';
import { setupMessages } from './setup';

/** The user's words for each error code: a string, or a function of the error's `details`. */
const MESSAGES_BY_CODE = {
  ...generalMessages,
  ...accountMessages,
  ...scheduleMessages,
  ...setupMessages,
  ...analysisMessages,
  ...mediaMessages,
  ...networkMessages,
  ...publishingMessages,
};

export function getErrorMessage(error) {
  const message = MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Try again.';
  return typeof message === 'function' ? message(error.details) : message;
}

/** Returns `{ title, message, icon, tone }`. A missing connection is normal at a track, so it is neutral. */
export function describeError(error, title) {
  const appearance =
    error.code === 'offline'
      ? { title: 'This needs a connection', icon: 'cloud-offline-outline', tone: 'neutral' }
      : { title, icon: 'alert-circle-outline', tone: 'danger' };
  return { ...appearance, message: getErrorMessage(error) };
}
