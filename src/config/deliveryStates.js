export const DELIVERY_STATES = {
  pending: { label: 'Waiting', icon: 'time', tone: 'warning' },
  sending: { label: 'Sending', icon: 'arrow-up-circle', tone: 'primary' },
  published: { label: 'Live', icon: 'checkmark-circle', tone: 'success' },
  inbox: { label: 'In the inbox', icon: 'checkmark-circle', tone: 'primary' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
  unconfirmed: { label: 'Unconfirmed', icon: 'help-circle', tone: 'warning' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'warning' },
  skipped: { label: 'Skipped', icon: 'remove-circle', tone: 'neutral' },
};

/** A delivery that the team stopped has the state `failed`, and is not shown as an error. */
export function getDeliveryBadge({ state, errorCode }) {
  return DELIVERY_STATES[state === 'failed' && errorCode === 'stopped' ? 'stopped' : state];
}
