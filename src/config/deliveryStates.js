export const DELIVERY_STATES = {
  pending: { label: 'Waiting', icon: 'time', tone: 'warning' },
  sending: { label: 'Sending', icon: 'arrow-up-circle', tone: 'primary' },
  published: { label: 'Live', icon: 'checkmark-circle', tone: 'success' },
  inbox: { label: 'In the inbox', icon: 'checkmark-circle', tone: 'primary' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
  unconfirmed: { label: 'Unconfirmed', icon: 'help-circle', tone: 'warning' },
  skipped: { label: 'Skipped', icon: 'remove-circle', tone: 'neutral' },
};
